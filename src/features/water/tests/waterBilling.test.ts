import { screen } from '@testing-library/react-native';
import { fillField, pressControl, setOnline } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, type TestAdmin } from '../../../../dev/testing/testUsers';
import {
  createWaterAdmin,
  openWaterBilling,
  postWaterBill,
} from '../../../../dev/testing/testWater';

const server = setUpTestServer();

function addWaterExpense({ api, query }: TestAdmin) {
  return api.createExpense({
    query,
    body: { category: 'water', amount: 240_000, date: '2026-12-10' },
  });
}

async function openPreview() {
  await fillField('Tanker cost', '4000');
  await pressControl('Preview shares');
  await screen.findByRole('button', { name: 'Post water charges' });
}

describe('Water billing', () => {
  it("prefills the cost from the month's water expenses", async () => {
    const admin = await createWaterAdmin(server);
    await addWaterExpense(admin);

    await openWaterBilling(admin);

    expect(await screen.findByLabelText('Tanker cost')).toHaveDisplayValue('2,400.00');
  });

  it('keeps a typed cost when the expenses change', async () => {
    const admin = await createWaterAdmin(server);
    await openWaterBilling(admin);
    await openPreview();

    await addWaterExpense(admin);
    await pressControl('Back');

    await screen.findByText(/1 water expense/);
    expect(screen.getByLabelText('Tanker cost')).toHaveDisplayValue('4000');
  });

  it('asks before going back discards a typed cost', async () => {
    await openWaterBilling(await createWaterAdmin(server));
    await fillField('Tanker cost', '4000');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Tanker cost')).toHaveDisplayValue('4000');
  });

  it('asks before a change of month discards a typed cost', async () => {
    await openWaterBilling(await createWaterAdmin(server));
    await fillField('Tanker cost', '4000');

    await pressControl('Month: Dec 2026');
    await pressControl('January 2027', 'radio');
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Month: Jan 2027' })).toBeOnTheScreen();
  });

  it('posts the charges to the chosen month', async () => {
    await openWaterBilling(await createWaterAdmin(server));
    await openPreview();

    await pressControl('Dec 2026', 'radio');
    await pressControl('Post water charges');

    expect(await screen.findByText('Posted')).toBeOnTheScreen();
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it('shows the new shares after a stale preview, and then posts them', async () => {
    const admin = await createWaterAdmin(server);
    await openWaterBilling(admin);
    await openPreview();
    await admin.api.correctReading({
      query: admin.query,
      body: { flatId: admin.flats[0]!.id, month: '2026-12', reading: 120 },
    });

    await pressControl('Post water charges');
    expect(await screen.findByText(/changed after this preview/)).toBeOnTheScreen();
    expect(await screen.findByText('₹1,600.00')).toBeOnTheScreen();

    await pressControl('Post water charges');
    expect(await screen.findByText('Posted')).toBeOnTheScreen();
  });

  it('reopens the month of a reversed bill', async () => {
    const admin = await createWaterAdmin(server);
    await postWaterBill(admin);
    await openWaterBilling(admin);
    await pressControl('Past bills');
    await pressControl(/December 2026/);

    await pressControl('Reverse bill');
    await pressControl('Reverse bill');

    expect(await screen.findByText('Meter readings · 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview shares' })).toBeEnabled();
  });

  it('splits the cost equally without meters', async () => {
    await openWaterBilling(await createWaterAdmin(server, [null, null]));

    await pressControl('Split the cost: By meter');
    await pressControl('Equally, we have no meters', 'radio');
    await screen.findByText('No readings needed');
    await openPreview();

    expect(screen.getAllByText('₹2,000.00')).toHaveLength(2);
  });

  it('explains the two readings of a first bill', async () => {
    await openWaterBilling(await createAdmin(server));

    expect(await screen.findByText(/of each flat: December and January/)).toBeOnTheScreen();
  });

  it('names blocked flats together by reason', async () => {
    await openWaterBilling(await createWaterAdmin(server, [null, -1, null]));

    const expectedText = 'A-101 and C-101 have no reading. B-101 is lower than last month.';
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('finds a flat by search', async () => {
    await openWaterBilling(await createWaterAdmin(server, Array(13).fill(10)));

    await fillField('Search', 'm101');

    expect(screen.getAllByRole('button', { name: /-101/ })).toHaveLength(1);
    expect(screen.getByText('M-101')).toBeOnTheScreen();
  });

  it('says why posting is unavailable offline', async () => {
    const admin = await createWaterAdmin(server);
    await openWaterBilling(admin);
    await screen.findByText('10 units');

    await setOnline(admin.device, false);

    expect(screen.getByText(/Connect to post or reverse/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview shares' })).toBeDisabled();
  });
});

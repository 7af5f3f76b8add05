import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { createUpiBuilding, submitClaim } from '../../../../dev/testing/testClaims';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment, type TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openRecordPayment(admin: TestAdmin) {
  await renderApp(admin.device);
  await openTab('Collections');
  await pressControl('A-101');
  await screen.findByText('Total due');
  return admin;
}

async function listPayments({ api, query }: TestAdmin) {
  return (await api.listPayments({ query })).data.items;
}

async function submitWithLostResponse({ device }: TestAdmin) {
  device.network.injectFault('dropResponse', /POST/);
  await pressControl(/^Record ₹/);
  await screen.findByText(/We couldn't reach Nilayam/);
  device.network.clearFault();
}

describe('Record payment', () => {
  it('marks the flat paid with the third tap from Home', async () => {
    await openRecordPayment(await createAdmin(server));

    await pressControl('Record ₹2,000.00');

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  it("points to the flat's pending claim", async () => {
    const building = await createUpiBuilding(server);
    await submitClaim(building);

    await openRecordPayment(building.admin);

    expect(await screen.findByText(/confirm the claim instead/)).toBeOnTheScreen();
  });

  it('stores the entered amount, method, date and reference', async () => {
    const admin = await openRecordPayment(await createAdmin(server));

    await fillField('Amount', '₹ 1,200.5');
    await pressControl('Cheque', 'radio');
    await pressControl(/^Date/);
    await fillField('Date picker', '2027-01-05');
    await fillField('Reference', '004217');
    await pressControl('Record ₹1,200.50');
    await screen.findByText('₹1,200.50 recorded for A-101. Receipt 1.');

    expect(await listPayments(admin)).toMatchObject([
      { amount: 120_050, method: 'cheque', paidOn: '2027-01-05', ref: '004217' },
    ]);
  });

  it('says which months the amount clears', async () => {
    await openRecordPayment(await createAdmin(server, { startMonth: '2026-11' }));

    expect(await screen.findByText('Clears November, December and January')).toBeOnTheScreen();
  });

  it('replaces a suggested amount that came from an outdated cache', async () => {
    const admin = await openRecordPayment(await createAdmin(server));
    await pressControl('Back');
    await recordPayment(admin, { amount: 50_000 });

    await pressControl('A-101');

    expect(await screen.findByRole('button', { name: 'Record ₹1,500.00' })).toBeOnTheScreen();
  });

  it('shows a message under an amount with three decimals', async () => {
    await openRecordPayment(await createAdmin(server));

    await fillField('Amount', '10.005');
    await pressControl('Record payment');

    expect(screen.getByText('Enter an amount like 1,200 or 1,200.50.')).toBeOnTheScreen();
  });

  it('ignores a second tap while saving', async () => {
    const { device } = await openRecordPayment(await createAdmin(server));
    device.network.injectFault('hold', /POST/);

    await pressControl('Record ₹2,000.00');
    await pressControl('Record ₹2,000.00');

    expect(device.network.requestLog.filter(line => line === 'POST /payments')).toHaveLength(1);
  });

  it('stores one payment when a lost response is retried', async () => {
    const admin = await openRecordPayment(await createAdmin(server));
    await submitWithLostResponse(admin);

    await pressControl('Record ₹2,000.00');
    await screen.findByText(/recorded for A-101/);

    expect(await listPayments(admin)).toHaveLength(1);
  });

  it('reports the first attempt when the amount is changed after a lost response', async () => {
    await submitWithLostResponse(await openRecordPayment(await createAdmin(server)));

    await fillField('Amount', '500');
    await pressControl('Record ₹500.00');

    expect(await screen.findByText(/Your earlier try was saved/)).toBeOnTheScreen();
  });

  it('says why it is unavailable offline', async () => {
    const { device } = await openRecordPayment(await createAdmin(server));

    await setOnline(device, false);

    expect(screen.getByText("You're offline. Connect to record a payment.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record ₹2,000.00' })).toBeDisabled();
  });

  it('records a repeated reference after a confirmation', async () => {
    const admin = await createAdmin(server);
    await recordPayment(admin, { flatId: admin.flats[1]!.id, ref: 'UTR1' });
    await openRecordPayment(admin);
    await fillField('Reference', 'UTR1');
    await pressControl('Record ₹2,000.00');
    await screen.findByText('This reference is already on receipt 1 for A-102.');

    await pressControl('Save anyway');

    expect(await screen.findByText('₹2,000.00 recorded for A-101. Receipt 2.')).toBeOnTheScreen();
  });

  it('asks before discarding typed input', async () => {
    await openRecordPayment(await createAdmin(server));
    await fillField('Reference', 'UTR1');

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createMember, recordPayment, type TestAdmin } from '../../../../dev/testing/testUsers';
import { createWaterAdmin, postWaterBill } from '../../../../dev/testing/testWater';

const server = setUpTestServer();

async function openMyWater(admin: TestAdmin) {
  await renderApp((await createMember(server, admin)).device);
  await openTab('More');
  await pressControl('My water');
}

describe('My water', () => {
  it('shows the readings and the arithmetic of a share', async () => {
    const admin = await createWaterAdmin(server);
    await postWaterBill(admin);

    await openMyWater(admin);

    expect(await screen.findByText('₹4,000.00 × 10 ÷ 40 = ₹1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('100 → 110')).toBeOnTheScreen();
    expect(screen.getByText('Due 10 Feb')).toBeOnTheScreen();
  });

  it('shows an equal split when no flat used any water', async () => {
    const admin = await createWaterAdmin(server, [0, 0]);
    await postWaterBill(admin);

    await openMyWater(admin);

    expect(await screen.findByText('₹4,000.00 ÷ 2 = ₹2,000.00')).toBeOnTheScreen();
  });

  it('shows what remains of a share and opens Pay', async () => {
    const admin = await createWaterAdmin(server);
    await postWaterBill(admin);
    await recordPayment(admin, { amount: 240_000 });
    await openMyWater(admin);
    expect(await screen.findByText('₹600.00 is still to pay.')).toBeOnTheScreen();

    await pressControl('Pay dues');

    expect(await screen.findByRole('button', { name: "I've paid" })).toBeOnTheScreen();
  });

  it('marks an unpaid share as overdue after its due date', async () => {
    const admin = await createWaterAdmin(server);
    await postWaterBill(admin);
    const { device } = await createMember(server, admin);
    device.clock.getNow.mockReturnValue(Date.parse('2027-02-11T04:00:00Z'));

    await renderApp(device);
    await openTab('More');
    await pressControl('My water');

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
    expect(screen.getByText('10 Feb 2027')).toBeOnTheScreen();
  });

  it('marks a reversed bill as cancelled', async () => {
    const admin = await createWaterAdmin(server);
    const { id } = await postWaterBill(admin);
    await admin.api.reverseWaterBill({ query: admin.query, path: { id } });

    await openMyWater(admin);

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await openMyWater(await createWaterAdmin(server));

    expect(await screen.findByText('No water bills yet')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressControl,
  renderApp,
  waitForLongPoll,
} from '../../../../dev/testing/appDriver';
import { createUpiBuilding, submitClaim } from '../../../../dev/testing/testClaims';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

describe('Resident home', () => {
  it('itemizes the dues with their due date', async () => {
    await renderApp((await createUpiBuilding(server)).owner.device);

    expect(await screen.findByText('January maintenance')).toBeOnTheScreen();
    expect(screen.getByText('Was due 10 Jan')).toBeOnTheScreen();
  });

  it('shows the advance of a paid flat', async () => {
    const { admin, owner } = await createUpiBuilding(server);
    await recordPayment(admin, { amount: 250_000 });

    await renderApp(owner.device);

    expect(await screen.findByText('Advance for future dues')).toBeOnTheScreen();
    expect(screen.getByText('₹500.00')).toBeOnTheScreen();
  });

  it('opens Pay from the statement', async () => {
    await renderApp((await createUpiBuilding(server)).owner.device);
    await pressControl('Statement');
    await screen.findByText('Total due');

    await pressControl(/^Pay$/);

    expect(await screen.findByText('Tell the committee')).toBeOnTheScreen();
  });

  it('offers Pay again after a claim is withdrawn', async () => {
    const building = await createUpiBuilding(server);
    await submitClaim(building);
    await renderApp(building.owner.device);

    await pressControl('Withdraw');
    await screen.findByText(/The committee will not record this ₹2,000.00/);
    await pressControl('Withdraw');

    expect(await screen.findByRole('button', { name: 'Pay ₹2,000.00' })).toBeOnTheScreen();
  });

  it('shows a rejection with its reason without a manual refresh', async () => {
    const building = await createUpiBuilding(server);
    const { admin, owner } = building;
    const claim = await submitClaim(building);
    await renderApp(owner.device);
    await screen.findByText('Waiting for the committee');
    await waitForLongPoll(owner.device);

    await admin.api.rejectClaims({
      query: admin.query,
      body: { claimIds: [claim.id], reason: 'Not in the bank' },
    });

    expect(await screen.findByText('Not in the bank')).toBeOnTheScreen();
  });

  it('shows only the finances to a resident without a flat', async () => {
    const { admin, owner } = await createUpiBuilding(server);
    await admin.api.grantAdminRole({ query: admin.query, path: { userId: owner.userId } });
    await owner.api.revokeAdminRole({ query: admin.query, path: { userId: admin.userId } });

    await renderApp(admin.device);

    expect(await screen.findByText('No flat to show')).toBeOnTheScreen();
    expect(screen.getByText('Corpus balance')).toBeOnTheScreen();
  });

  it("opens an earlier year of the building's finances", async () => {
    const admin = await createAdmin(server, { startMonth: '2026-03' });
    await recordPayment(admin, { month: '2026-03', paidOn: '2026-03-05' });
    await renderApp((await createMember(server, admin)).device);

    await pressControl('Details');
    await pressControl('2025-26', 'radio');

    expect(await screen.findByText('March 2026')).toBeOnTheScreen();
    expect(screen.getByText('+₹2,000.00')).toBeOnTheScreen();
  });
});

describe('My flat', () => {
  it('lets an admin pay for the second of two own flats', async () => {
    const flats = ['101', '102'].map(number => ({ number, isOwnFlat: true }));
    await renderApp((await createAdmin(server, { flats })).device);
    await openTab('More');
    await pressControl('My flat');
    await screen.findByText('You owe · 101');

    await pressControl('Pay ₹2,000.00');

    expect(await screen.findByText('102 · Green Meadows')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, restartApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function restartWithFault(faultKind: 'hold' | 'dropRequest') {
  const { device } = await createAdmin(server);
  await renderApp(device);
  await screen.findByText('₹6,000.00 pending');
  device.network.injectFault(faultKind);
  await restartApp(device);
}

describe('Admin home', () => {
  it('updates its totals after a payment is recorded', async () => {
    await renderApp((await createAdmin(server)).device);
    await pressControl('Quick actions');
    await pressControl('Record payment');
    await pressControl('A-101');

    await pressControl('Record ₹2,000.00');
    await openTab('Home');

    expect(await screen.findByText('1 of 3 flats paid')).toBeOnTheScreen();
    expect(screen.getByText('₹4,000.00 pending')).toBeOnTheScreen();
  });

  it('leads a new building from its checklist to the caretaker invite', async () => {
    await renderApp((await createAdmin(server)).device);

    await pressControl('Add your caretaker');

    expect(await screen.findByRole('button', { name: 'Invite a caretaker' })).toBeOnTheScreen();
  });

  it('drops a completed step from the checklist', async () => {
    const admin = await createAdmin(server);
    await createMember(server, admin);

    await renderApp(admin.device);

    expect(await screen.findByText('2 of 4 steps done')).toBeOnTheScreen();
    expect(screen.queryByText('Invite the owners')).toBeNull();
  });

  it('opens the overdue flats', async () => {
    const admin = await createAdmin(server);
    await recordPayment(admin);
    await renderApp(admin.device);

    await pressControl('2 flats overdue');

    expect(await screen.findAllByText(/^[AB]-\d+$/)).toHaveLength(2);
  });

  it('shows cached totals before any response on a warm start', async () => {
    await restartWithFault('hold');

    expect(await screen.findByText('₹6,000.00 pending')).toBeOnTheScreen();
  });

  it('marks cached totals as outdated when the server is unreachable', async () => {
    await restartWithFault('dropRequest');

    expect(await screen.findByText(/Couldn't refresh. Last updated/)).toBeOnTheScreen();
  });
});

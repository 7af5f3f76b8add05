import { act, screen, waitFor } from '@testing-library/react-native';
import {
  pressControl,
  renderApp,
  restartApp,
  waitForLongPoll,
} from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, recordPayment } from '../../../../dev/testing/testUsers';
import { checkInboxInBackground } from '../../../app/bootstrap/checkInboxInBackground';

const server = setUpTestServer();

async function createAdminAndOwner() {
  const admin = await createAdmin(server);
  const owner = await createMember(server, admin);
  return { admin, owner, device: owner.device };
}

describe('an arriving notification', () => {
  it('refreshes the open screen', async () => {
    const { admin, device } = await createAdminAndOwner();
    await renderApp(device);
    await waitForLongPoll(device);

    await recordPayment(admin);

    expect(await screen.findByText(/Receipt 1/)).toBeOnTheScreen();
  });

  it('is displayed once by the background check', async () => {
    const { admin, device } = await createAdminAndOwner();
    await checkInboxInBackground(device);
    await recordPayment(admin);

    await checkInboxInBackground(device);
    await checkInboxInBackground(device);

    expect(device.notifier.displayNotification.mock.calls).toMatchObject([
      [{ title: 'Payment received' }, 'Building updates'],
    ]);
  });

  it('opens its screen in its building when it is tapped', async () => {
    const { admin, owner, device } = await createAdminAndOwner();
    await recordPayment(admin);
    const [notification] = (await owner.api.listNotifications()).data.items;
    const otherBuilding = await owner.api.createBuilding({
      body: { name: 'Sai Enclave', dueAmount: 100, corpusOpening: 0, flats: [] },
    });
    await owner.sessionStore.selectBuilding(otherBuilding.data.id);
    await renderApp(device);
    await screen.findByText('Sai Enclave');

    await act(async () => device.notifier.tappedNotification.setValue(notification!));

    expect(await screen.findByText('A-101 · Receipt 1')).toBeOnTheScreen();
  });
});

describe('Inbox', () => {
  it('has an empty state', async () => {
    await renderApp((await createAdminAndOwner()).device);

    await pressControl('Notifications');

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });

  it('marks an opened notification read', async () => {
    const { admin, device } = await createAdminAndOwner();
    await Promise.all([recordPayment(admin), recordPayment(admin)]);
    await renderApp(device);

    await pressControl('Notifications, 2 unread');
    await pressControl('Payment received');
    await pressControl('Back');

    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  it('marks all notifications read', async () => {
    const { admin, owner, device } = await createAdminAndOwner();
    await Promise.all([recordPayment(admin), recordPayment(admin)]);
    await renderApp(device);

    await pressControl('Notifications, 2 unread');
    await pressControl('Mark all as read');

    await waitFor(async () =>
      expect((await owner.api.countUnreadNotifications()).data.unreadCount).toBe(0),
    );
  });

  it('opens the system settings when the permission is denied', async () => {
    const { device } = await createAdminAndOwner();
    device.notifier.hasPermission.mockResolvedValue(false);
    await renderApp(device);

    await pressControl('Notifications');
    await pressControl('Open settings');

    expect(device.urlOpener.openAppSettings).toHaveBeenCalled();
  });
});

describe('notification permission', () => {
  it('is requested once after joining', async () => {
    const { device } = await createAdminAndOwner();
    await renderApp(device);
    await screen.findByText('Green Meadows');

    await restartApp(device);
    await screen.findByText('Green Meadows');

    expect(device.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });
});

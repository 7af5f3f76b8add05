import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, waitForLongPoll } from '../../../../dev/testing/appDriver';
import type { TestDevice } from '../../../../dev/testing/createTestDevice';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function readCacheText({ cacheStorage }: TestDevice) {
  const keys = await cacheStorage.getAllKeys();
  return (await Promise.all(keys.map(key => cacheStorage.getItem(key)))).join();
}

async function openInboxAsOwner() {
  const admin = await createAdmin(server);
  const { device, userId } = await createMember(server, admin);
  await recordPayment(admin);
  await renderApp(device);
  await waitForLongPoll(device);
  await pressControl(/^Notifications/);
  await waitFor(async () => expect(await readCacheText(device)).toContain('Payment received'));

  const removeOwner = () => admin.api.removeMember({ query: admin.query, path: { userId } });
  return { device, removeOwner };
}

describe('removal from a building', () => {
  it('closes the building in the open app', async () => {
    const { removeOwner } = await openInboxAsOwner();

    await removeOwner();

    expect(await screen.findByLabelText('Join code')).toBeOnTheScreen();
  });

  it('erases its notifications and records from the persisted cache', async () => {
    const { device, removeOwner } = await openInboxAsOwner();

    await removeOwner();

    await waitFor(async () =>
      expect(await readCacheText(device)).not.toMatch(/Green Meadows|Payment received|A-101/),
    );
  });

  it('deletes downloads and displayed notifications on the next start', async () => {
    const { device, removeOwner } = await openInboxAsOwner();
    const deleteDownloads = jest.spyOn(device.fileStore, 'deleteDownloads');
    device.notifier.dismissAll.mockClear();
    screen.unmount();
    await removeOwner();

    await renderApp(device);

    await waitFor(() => expect(deleteDownloads).toHaveBeenCalledTimes(1));
    expect(device.notifier.dismissAll).toHaveBeenCalledTimes(1);
  });
});

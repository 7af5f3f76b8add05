import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { openMenuItem } from '../../../../dev/testing/openMenuItem';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, createSignedInUser } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

describe('Leave building', () => {
  it('opens Join and clears the building from the device', async () => {
    const owner = await createMember(server, await createAdmin(server));
    await openMenuItem(owner, 'Leave building');
    const readCacheKeys = async () => (await owner.device.cacheStorage.getAllKeys()).join();
    await waitFor(async () => expect(await readCacheKeys()).toContain(owner.query.buildingId));

    await pressControl('Leave building');
    await pressControl('Leave now');

    expect(await screen.findByText('Join your building')).toBeOnTheScreen();
    await waitFor(async () => expect(await readCacheKeys()).not.toContain(owner.query.buildingId));
  });

  it('tells the last admin to appoint another', async () => {
    await openMenuItem(await createAdmin(server), 'Leave building');

    expect(await screen.findByRole('button', { name: 'You are the only admin' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('signs out a user who has no building', async () => {
    await renderApp((await createSignedInUser(server)).device);
    await pressControl('Privacy and account');

    await pressControl('Delete my account');
    await pressControl('Delete for good');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('names the building that needs another admin', async () => {
    const admin = await createAdmin(server);
    await createMember(server, admin);
    await openMenuItem(admin, 'Privacy and account');

    await pressControl('Delete my account');
    await pressControl('Delete for good');

    expect(await screen.findByText(/You are the only admin of Green Meadows/)).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, restartApp, setOnline } from '../../../../dev/testing/appDriver';
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage';
import {
  createStaffedBuilding,
  listTickedJobs,
  openCaretakerHome,
} from '../../../../dev/testing/testCaretakers';
import { setUpTestServer } from '../../../../dev/testing/testServer';

const server = setUpTestServer();

async function openOfflineHome() {
  const building = await openCaretakerHome(await createStaffedBuilding(server));
  await setOnline(building.device, false);
  return building;
}

async function tickSweeping() {
  await pressControl(/Jobs/);
  await pressControl('Sweeping', 'checkbox');
  await screen.findByRole('checkbox', { name: 'Sweeping', checked: true });
}

async function logGuest() {
  await pressControl(/Visitors/);
  await pressControl('B-101');
  await pressControl('Guest', 'radio');
  await pressControl('Save');
}

describe('caretaker mode without a connection', () => {
  it('works after a cold start with a discarded query cache', async () => {
    const { device } = await openOfflineHome();
    await tickSweeping();

    await restartApp({ ...device, cacheStorage: createMemoryStorage() });
    expect(await screen.findByText('1 / 5')).toBeOnTheScreen();
    await logGuest();

    expect(await screen.findByRole('button', { name: /Saved on this phone/ })).toHaveTextContent(
      /2$/,
    );
  });

  it('resets the jobs on the next day and keeps the earlier tick queued', async () => {
    const { device } = await openOfflineHome();
    await tickSweeping();

    device.clock.getNow.mockReturnValue(Date.parse('2027-01-13T00:05:00+05:30'));
    await restartApp(device);

    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
    expect(screen.getByText('0 / 5')).toBeOnTheScreen();
  });

  it('shows a rejected item with its reason until it is deleted', async () => {
    const { admin, device } = await openOfflineHome();
    await logGuest();
    await admin.api.removeFlat({ query: admin.query, path: { id: admin.flats[2]!.id } });
    await setOnline(device, true);

    await pressControl(/Could not be sent/);
    expect(await screen.findByText('This flat is no longer on the list.')).toBeOnTheScreen();
    await pressControl('Delete');
    await pressControl('Delete');

    expect(await screen.findByText('The committee can see all your work.')).toBeOnTheScreen();
  });

  it('names the unsent items before signing out', async () => {
    await openOfflineHome();
    await tickSweeping();
    await pressControl('Back');

    await pressControl('My account');
    await pressControl('Sign out');

    expect(await screen.findByText(/^Not sent: 1\./)).toBeOnTheScreen();
  });

  it('erases the building from the device after removal', async () => {
    const { admin, caretaker, device } = await openOfflineHome();
    await tickSweeping();
    await admin.api.removeMember({ query: admin.query, path: { userId: caretaker.userId } });

    await setOnline(device, true);

    await waitFor(async () =>
      expect((await device.storage.getAllKeys()).join()).not.toContain('caretaker'),
    );
  });

  it('explains why there are no flats before the first connection', async () => {
    const { device } = await createStaffedBuilding(server);
    device.network.injectFault('dropRequest', /snapshot/);
    await renderApp(device);

    await pressControl(/Visitors/);

    expect(await screen.findByText(/We couldn't reach Nilayam/)).toBeOnTheScreen();
  });

  it('does not confirm a tick that the device could not store', async () => {
    const { device } = await openOfflineHome();
    await pressControl(/Jobs/);
    jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Simulated ENOSPC'));

    await pressControl('Sweeping', 'checkbox');

    expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Sweeping' })).not.toBeChecked();
  });

  it("dates a tick by the server's clock when the device's is a week behind", async () => {
    const building = await createStaffedBuilding(server);
    building.device.clock.getNow.mockReturnValue(Date.parse('2027-01-05T04:00:00Z'));
    await openCaretakerHome(building);

    await tickSweeping();

    await waitFor(async () => expect(await listTickedJobs(building.admin)).toEqual(['sweeping']));
  });
});

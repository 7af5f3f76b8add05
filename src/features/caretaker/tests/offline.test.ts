import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, restartApp, setOnline } from '../../../../dev/testing/appDriver';
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage';
import {
  createStaffedBuilding,
  listTickedJobs,
  openCaretakerHome,
} from '../../../../dev/testing/testCaretakers';
import { buildPickedFile } from '../../../../dev/testing/testFiles';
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

  it('says when the list of flats was last updated', async () => {
    await openOfflineHome();

    await pressControl(/Visitors/);

    expect(await screen.findByText(/^Last updated 9:4\d am$/)).toBeOnTheScreen();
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

  it('warns about unsent items and erases them when the account is deleted', async () => {
    const { device } = await openCaretakerHome(await createStaffedBuilding(server));
    const deleteRetainedFile = jest.spyOn(device.fileStore, 'deleteRetainedFile');
    device.photoPicker.pickPhoto.mockResolvedValue(
      buildPickedFile('photo.jpg', Buffer.from('not an image')),
    );
    for (const label of [/Problem/, 'Take photo', 'Send']) {
      await pressControl(label);
    }
    await screen.findByText('Could not be sent');
    for (const label of ['Back', 'My account', 'Privacy and account', 'Delete my account']) {
      await pressControl(label);
    }
    expect(await screen.findByText(/^Not sent: 1\./)).toBeOnTheScreen();

    await pressControl('Delete for good');

    await waitFor(() => expect(deleteRetainedFile).toHaveBeenCalledTimes(1));
    expect((await device.storage.getAllKeys()).join()).not.toContain('caretaker');
  });

  it("offers no retry for a reading that the admin's later one has replaced", async () => {
    const { admin, device } = await openOfflineHome();
    for (const label of [/Meter/, 'A-101', '7', 'Save']) {
      await pressControl(label);
    }
    await screen.findByRole('heading', { name: 'A-102' });
    await admin.api.correctReading({
      query: admin.query,
      body: { flatId: admin.flats[0]!.id, month: '2027-01', reading: 8 },
    });
    await pressControl('Back');
    await pressControl('Back');
    await setOnline(device, true);

    await pressControl(/Could not be sent/);

    expect(await screen.findByText(/^A newer reading/)).toBeOnTheScreen();
    expect(screen.queryByText('Send again')).not.toBeOnTheScreen();
  });

  it('lists the meters of the last synced month after the device clock is reset', async () => {
    const { device } = await openOfflineHome();

    device.clock.getNow.mockReturnValue(Date.parse('2020-01-01T00:00:00Z'));
    await restartApp(device);
    await pressControl(/Meter/);

    expect(await screen.findByText('January 2027')).toBeOnTheScreen();
    expect(screen.getByText('Next: A-101')).toBeOnTheScreen();
  });

  it('sends a reading that was taken with the device clock in a future month', async () => {
    const { admin, device } = await openOfflineHome();
    device.clock.getNow.mockReturnValue(Date.parse('2027-03-20T04:00:00Z'));
    await restartApp(device);
    for (const label of [/Meter/, 'A-101', '7', 'Save']) {
      await pressControl(label);
    }
    await screen.findByRole('heading', { name: 'A-102' });

    await setOnline(device, true);

    await waitFor(async () =>
      expect((await admin.api.getWaterMonth({ query: admin.query })).data.flats[0]?.reading).toBe(
        7,
      ),
    );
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

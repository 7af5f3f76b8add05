import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl } from '../../../../dev/testing/appDriver';
import { openMenuItem } from '../../../../dev/testing/openMenuItem';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function createAdminAndOwner() {
  const admin = await createAdmin(server);
  return { admin, owner: await createMember(server, admin, { name: 'Divya Menon' }) };
}

async function stepDownAsAdmin() {
  await openTab('Committee');
  await pressControl('Anita Rao');
  await pressControl('Step down');
  await pressControl('Step down');
}

describe('Members', () => {
  it('filters the flats that have not joined', async () => {
    await openMenuItem((await createAdminAndOwner()).admin, 'Members');

    await pressControl('Not joined 2', 'radio');

    expect(screen.getByText('A-102')).toBeOnTheScreen();
    expect(screen.queryByText('A-101')).toBeNull();
  });

  it("finds a flat by a resident's name", async () => {
    await openMenuItem((await createAdminAndOwner()).admin, 'Members');

    await fillField('Search', 'divya');

    expect(screen.getByText('A-101')).toBeOnTheScreen();
    expect(screen.queryByText('A-102')).toBeNull();
  });

  it('appoints a resident as admin', async () => {
    await openMenuItem((await createAdminAndOwner()).admin, 'Members');
    await openTab('Committee');
    await pressControl('Add an admin');

    await pressControl('Divya Menon');
    await pressControl('Make admin');

    expect(await screen.findByText('Admin · A-101')).toBeOnTheScreen();
  });

  it('refuses to let the last admin step down', async () => {
    await openMenuItem(await createAdmin(server), 'Members');

    await stepDownAsAdmin();

    expect(await screen.findByText(/A building needs an admin/)).toBeOnTheScreen();
  });

  it("opens the resident's tabs after stepping down", async () => {
    const { admin, owner } = await createAdminAndOwner();
    await admin.api.grantAdminRole({ query: admin.query, path: { userId: owner.userId } });
    await openMenuItem(admin, 'Members');

    await stepDownAsAdmin();

    expect(await screen.findByRole('tab', { name: 'Notices' })).toBeOnTheScreen();
  });

  it('removes a caretaker after a confirmation', async () => {
    const admin = await createAdmin(server);
    await createMember(server, admin, { role: 'caretaker', name: 'Ramesh' });
    await openMenuItem(admin, 'Members');
    await openTab('Caretakers');
    await pressControl('Ramesh');

    await pressControl('Remove from building');
    await pressControl('Remove from building');

    expect(await screen.findByText('No caretaker yet')).toBeOnTheScreen();
  });

  it('removes an unlisted owner who is flagged on the Flat screen', async () => {
    const { admin } = await createAdminAndOwner();
    await admin.api.updateFlat({
      query: admin.query,
      path: { id: admin.flats[0]!.id },
      body: { ownerPhone: '9123456789' },
    });
    await openMenuItem(admin, 'Flats');
    await pressControl('A-101');

    await pressControl(/Not the listed owner/);
    await pressControl('Remove Divya Menon');
    await pressControl('Remove from flat');

    expect(await screen.findByText('Divya Menon removed from A-101')).toBeOnTheScreen();
  });
});

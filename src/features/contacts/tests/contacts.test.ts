import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/appDriver';
import { openMenuItem } from '../../../../dev/testing/openMenuItem';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

describe('Contacts', () => {
  it('dials a neighbour who opted in', async () => {
    const admin = await createAdmin(server);
    const owner = await createMember(server, admin, { name: 'Divya Menon' });
    await owner.api.updateProfile({ body: { showPhone: true } });
    await openMenuItem(admin, 'Contacts');

    await pressControl('Call Divya Menon');

    expect(admin.device.urlOpener.openUrl).toHaveBeenCalledWith(`tel:${owner.phone}`);
  });

  it('shows an admin who has not opted in without a call button', async () => {
    await openMenuItem(await createMember(server, await createAdmin(server)), 'Contacts');

    expect(await screen.findByText('Anita Rao')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call Anita Rao' })).toBeNull();
  });
});

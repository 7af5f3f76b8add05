import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openProfile() {
  const admin = await createAdmin(server);
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Anita Rao');
  return admin;
}

describe('Profile', () => {
  it('saves the email and the choice to show the number', async () => {
    const { api } = await openProfile();

    await fillField('Email', ' anita@example.com ');
    await pressControl('Show my number to neighbours', 'switch');
    await pressControl('Save');
    await screen.findByText('Profile saved');

    expect((await api.getProfile()).data).toMatchObject({
      email: 'anita@example.com',
      showPhone: true,
    });
  });

  it('follows a refetch in the fields that are not edited', async () => {
    const { api, device } = await openProfile();
    await fillField('Your name', 'Anita R');
    await api.updateProfile({ body: { email: 'anita@example.com' } });

    await setOnline(device, false);
    await setOnline(device, true);

    expect(await screen.findByDisplayValue('anita@example.com')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Anita R');
  });

  it('shows a message under an invalid email', async () => {
    await openProfile();

    await fillField('Email', 'anita@example');
    await pressControl('Save');

    expect(screen.getByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  });

  it('stores a changed language on the server', async () => {
    const { api } = await openProfile();

    await pressControl('हिन्दी', 'radio');

    await waitFor(async () => expect((await api.getProfile()).data.language).toBe('hi'));
  });
});

describe('Welcome', () => {
  it('does not offer a caretaker to show their number', async () => {
    const admin = await createAdmin(server);
    const caretaker = await createMember(server, admin, { role: 'caretaker', name: '' });

    await renderApp(caretaker.device);

    expect(await screen.findByText('Welcome to Nilayam')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../dev/testing/appDriver';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { readSmsCode, setServerClock, setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, generatePhone, type TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openCodeScreen(phone = generatePhone()) {
  const device = createTestDevice(server);
  await renderApp(device);
  await fillField('Mobile number', phone);
  await pressControl('Send code');
  await screen.findByText('Enter the code');
  return { device, code: await readSmsCode(server, phone) };
}

async function signOutAdmin(admin: TestAdmin) {
  await renderApp(admin.device);
  await screen.findByText('Collected this month');
  await openTab('More');
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByLabelText('Mobile number');
  return admin;
}

describe('Sign in', () => {
  it('shows a message under an incomplete number', async () => {
    await renderApp(createTestDevice(server));

    await fillField('Mobile number', '98765');
    await pressControl('Send code');

    expect(screen.getByRole('alert', { name: 'Enter a valid mobile number.' })).toBeOnTheScreen();
  });

  it('keeps the number and offers a retry when the server is unreachable', async () => {
    const device = createTestDevice(server);
    device.network.injectFault('dropRequest');
    await renderApp(device);

    await fillField('Mobile number', '+91 98765 43210');
    await pressControl('Send code');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('98765 43210');
  });

  it('keeps the chosen language after a restart', async () => {
    const device = createTestDevice(server);
    await renderApp(device);

    await pressControl('తెలుగు', 'radio');
    await restartApp(device);

    expect(await screen.findByLabelText('మొబైల్ నంబర్')).toBeOnTheScreen();
  });

  it('shows "Code not valid" for a wrong code', async () => {
    const { code } = await openCodeScreen();

    await fillField('6-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  });

  it('disables resend at first', async () => {
    await openCodeScreen();

    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('sends a new code after the countdown', async () => {
    const { device } = await openCodeScreen();
    await setServerClock(server, '2027-01-12T04:14:00Z');
    device.clock.getNow.mockReturnValue(Date.parse('2027-01-12T04:11:30Z'));

    await pressControl('Send a new code');

    expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
  });

  it('leads a user without a building to Join', async () => {
    const { code } = await openCodeScreen();

    await fillField('6-digit code', code);

    expect(await screen.findByText('Join your building')).toBeOnTheScreen();
  });

  it('leads a member to the building picker', async () => {
    const { code } = await openCodeScreen((await createAdmin(server)).phone);

    await fillField('6-digit code', code);

    expect(await screen.findByText('Your buildings')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('erases the tokens and the cache', async () => {
    const { device } = await signOutAdmin(await createAdmin(server));

    expect(await device.storage.getItem('session')).toBeNull();
    expect(await device.secretStorage.getSecret('refreshToken')).toBeNull();
    expect(await device.cacheStorage.getAllKeys()).toEqual([]);
  });

  it('erases the tokens when the keychain cannot be read', async () => {
    const admin = await createAdmin(server);
    const { secretStorage, storage } = admin.device;
    const readSecret = secretStorage.getSecret;
    secretStorage.getSecret = () => Promise.reject(new Error('Keychain decryption failed'));

    await signOutAdmin(admin);

    expect(await storage.getItem('session')).toBeNull();
    expect(await readSecret('refreshToken')).toBeNull();
  });

  it('revokes the session on the server', async () => {
    const { device } = await signOutAdmin(await createAdmin(server));

    await waitFor(() => expect(device.network.requestLog).toContain('POST /auth/sign-out'));
  });
});

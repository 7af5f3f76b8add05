import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, type TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();
let admin: TestAdmin;

beforeEach(async () => {
  admin = await createAdmin(server);
  await createMember(server, admin);
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Overdue');
  await screen.findByText('Overdue from 3 flats');
});

describe('Overdue', () => {
  it('says how many flats a reminder reached', async () => {
    await pressControl('Remind now');

    await pressControl('Remind now');

    expect(await screen.findByText('Reminded 1 of 3 flats')).toBeOnTheScreen();
  });

  it("shares a reminder with the flat's total", async () => {
    await pressControl('Share a reminder for A-102');

    expect(admin.device.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Green Meadows: ₹2,000.00 is due for A-102.'),
    );
  });

  it('names no flat or amount in the group message', async () => {
    await pressControl('Group message');

    expect(admin.device.shareSheet.shareText).toHaveBeenCalledWith(expect.not.stringMatching(/\d/));
  });

  it('says why reminders are unavailable offline', async () => {
    await setOnline(admin.device, false);

    expect(screen.getByText("You're offline. Connect to send reminders.")).toBeOnTheScreen();
  });
});

describe('Statement', () => {
  it('shows the balance after a due is changed', async () => {
    await pressControl('A-101');
    await pressControl('January maintenance');

    await fillField('Amount', '1500');
    await pressControl('Save');

    expect(await screen.findByText('Balance ₹1,500.00')).toBeOnTheScreen();
  });

  it('says why a flat without residents was not reminded', async () => {
    await pressControl('A-102');
    await screen.findByText('Share reminder');

    await pressControl('Remind now');

    expect(await screen.findByText(/Nobody from this flat uses the app/)).toBeOnTheScreen();
  });
});

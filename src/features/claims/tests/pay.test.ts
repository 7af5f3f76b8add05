import { act, screen } from '@testing-library/react-native';
import { AppState, Platform, ScrollView, type AppStateStatus } from 'react-native';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  waitForLongPoll,
} from '../../../../dev/testing/appDriver';
import type { TestDevice } from '../../../../dev/testing/createTestDevice';
import { createUpiBuilding, listClaims, TEST_UPI_ID } from '../../../../dev/testing/testClaims';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember, recordPayment } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
const LINK_QUERY = `pa=${TEST_UPI_ID}&pn=Green%20Meadows&am=2000.00&cu=INR&tn=A-101%20dues%20Jan%202027`;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function returnFromUpiApp() {
  for (const state of ['background', 'active'] as const) {
    AppState.currentState = state;
    await act(async () => appStateListeners.forEach(listener => listener(state)));
  }
}

async function openPay(configureUrlOpener?: (urlOpener: TestDevice['urlOpener']) => void) {
  const building = await createUpiBuilding(server);
  const { device } = building.owner;
  configureUrlOpener?.(device.urlOpener);
  await renderApp(device);
  await pressControl('Pay ₹2,000.00');
  return { building, device };
}

describe('Pay', () => {
  it('pays and claims in three taps', async () => {
    const { building, device } = await openPay();
    await pressControl('Open UPI app');
    await returnFromUpiApp();

    await pressControl("Yes, I've paid");

    await screen.findByText('Waiting for the committee');
    expect(device.urlOpener.openUrl).toHaveBeenCalledWith(`upi://pay?${LINK_QUERY}`);
    expect(await listClaims(building)).toMatchObject([{ amount: 200_000, paidOn: '2027-01-12' }]);
  });

  it('claims nothing when the resident answers "Not yet"', async () => {
    const { building } = await openPay();
    await pressControl('Open UPI app');
    await returnFromUpiApp();

    await pressControl('Not yet');

    expect(await listClaims(building)).toEqual([]);
  });

  it('offers only the installed apps on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { device } = await openPay(({ canOpenUrl }) =>
      canOpenUrl.mockImplementation(async url => /^(phonepe|bhim):/.test(url)),
    );

    await pressControl('Open PhonePe');

    expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(2);
    expect(device.urlOpener.openUrl).toHaveBeenCalledWith(`phonepe://pay?${LINK_QUERY}`);
  });

  it('offers the ID to copy when no app handles the link', async () => {
    const { device } = await openPay(({ openUrl }) => openUrl.mockResolvedValue(false));

    await pressControl('Open UPI app');
    await pressControl('Copy');

    expect(await screen.findByText('No UPI app on this phone')).toBeOnTheScreen();
    expect(device.clipboard.copyText).toHaveBeenCalledWith(TEST_UPI_ID);
  });

  it('encodes the link in the QR code', async () => {
    await openPay();

    await pressControl('Show QR code');

    const image = await screen.findByRole('img', { name: `QR code for ${TEST_UPI_ID}` });
    expect(image.props.children.props.value).toBe(`upi://pay?${LINK_QUERY}`);
  });

  it('claims a changed amount with its reference and date', async () => {
    const { building } = await openPay();
    await pressControl('Change amount');
    await fillField('Amount', '500');
    await fillField('UPI reference', ' 700912340087 ');
    await pressControl(/^Date paid/);
    await fillField('Date picker', '2027-01-09');

    await pressControl("I've paid");

    await screen.findByRole('button', { name: 'Pay ₹1,500.00' });
    expect(await listClaims(building)).toMatchObject([
      { amount: 50_000, ref: '700912340087', paidOn: '2027-01-09' },
    ]);
  });

  it('opens no app for an invalid amount', async () => {
    const { device } = await openPay();
    await pressControl('Change amount');
    await fillField('Amount', '0');

    await pressControl('Open UPI app');

    expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
    expect(device.urlOpener.openUrl).not.toHaveBeenCalled();
  });

  it('stores one claim when a lost response is retried', async () => {
    const { building, device } = await openPay();
    device.network.injectFault('dropResponse', /POST \/claims/);
    await pressControl("I've paid");
    await screen.findByText(/We couldn't reach Nilayam/);
    device.network.clearFault();

    await pressControl("I've paid");

    await screen.findByText('Waiting for the committee');
    expect(await listClaims(building)).toHaveLength(1);
  });

  it('disables the claim offline', async () => {
    const { device } = await openPay();

    await setOnline(device, false);

    expect(screen.getByRole('button', { name: "I've paid" })).toBeDisabled();
  });

  it('explains that the building has no UPI ID', async () => {
    await renderApp((await createMember(server, await createAdmin(server))).device);

    await pressControl('Pay ₹2,000.00');

    expect(await screen.findByText('The building has no UPI ID yet')).toBeOnTheScreen();
    expect(screen.queryByText('Open UPI app')).toBeNull();
  });
});

describe('a payment that is recorded while Pay is open', () => {
  async function openPayAndPoll() {
    const { building, device } = await openPay();
    await waitForLongPoll(device);
    return building;
  }

  it('reduces an untouched amount', async () => {
    const { admin } = await openPayAndPoll();

    await recordPayment(admin, { amount: 50_000 });

    expect(await screen.findByText('₹1,500.00')).toBeOnTheScreen();
    expect(screen.queryByText('Your dues have changed')).toBeNull();
  });

  it('clears an untouched amount when it settles the dues', async () => {
    const { admin } = await openPayAndPoll();

    await recordPayment(admin);

    await screen.findByText('Nothing is left to pay');
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  });

  it.each(['Copy', 'Open UPI app'])('keeps the amount after "%s"', async label => {
    const { admin } = await openPayAndPoll();
    await pressControl(label);

    await recordPayment(admin, { amount: 50_000 });

    await screen.findByText(/₹1,500.00 is now left to pay/);
    expect(screen.getByText('₹2,000.00')).toBeOnTheScreen();
  });

  it('keeps the amount of the QR code', async () => {
    const { admin } = await openPayAndPoll();
    await pressControl('Show QR code');

    await recordPayment(admin, { amount: 50_000 });

    await screen.findByText('Your dues have changed', { includeHiddenElements: true });
    expect(screen.getByText('Scan to pay ₹2,000.00')).toBeOnTheScreen();
  });

  it('scrolls to the warning', async () => {
    const { admin } = await openPayAndPoll();
    await pressControl('Copy');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await recordPayment(admin, { amount: 50_000 });

    await screen.findByText('Your dues have changed');
    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  it('keeps a typed amount', async () => {
    const { admin } = await openPayAndPoll();
    await pressControl('Change amount');
    await fillField('Amount', '700');

    await recordPayment(admin, { amount: 50_000 });

    await screen.findByText('Your dues have changed');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('700');
  });
});

describe('a restart after a UPI app was opened', () => {
  it("asks about that payment's amount and date", async () => {
    const { building, device } = await openPay();
    device.clock.getNow.mockReturnValue(Date.parse('2027-01-11T23:59:00+05:30'));
    await restartApp(device);
    await pressControl('Pay ₹2,000.00');
    await pressControl('Change amount');
    await fillField('Amount', '500');
    await pressControl('Open UPI app');
    device.clock.getNow.mockReturnValue(Date.parse('2027-01-12T00:05:00+05:30'));

    await restartApp(device);
    await pressControl("Yes, I've paid");

    await screen.findByText('Waiting for the committee');
    expect(await listClaims(building)).toMatchObject([{ amount: 50_000, paidOn: '2027-01-11' }]);
  });

  it('does not ask again after "Not yet"', async () => {
    const { device } = await openPay();
    await pressControl('Open UPI app');
    await restartApp(device);
    await pressControl('Not yet');

    await restartApp(device);

    await screen.findByRole('button', { name: 'Pay ₹2,000.00' });
    expect(screen.queryByText("I've paid?")).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import type { TestDevice } from '../../../../dev/testing/createTestDevice';
import { readSharedFile } from '../../../../dev/testing/readSharedFile';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import {
  createAdmin,
  createMember,
  recordPayment,
  type TestAdmin,
} from '../../../../dev/testing/testUsers';

const server = setUpTestServer();
let admin: TestAdmin;

beforeEach(async () => {
  admin = await createAdmin(server, { corpusOpening: 5_000_000 });
});

async function openHandovers(device: TestDevice) {
  await renderApp(device);
  await openTab('More');
  await pressControl('Handover');
}

async function openSuccessors() {
  await openHandovers(admin.device);
  await pressControl('Hand over the books');
}

async function openReview() {
  await createMember(server, admin);
  await openSuccessors();
  await pressControl('Meera Nair');
  await screen.findByText('Claims to confirm');
}

async function createHandover() {
  const { userId } = await createMember(server, admin);
  await admin.api.createHandover({ query: admin.query, body: { toUserId: userId } });
}

describe('Handover', () => {
  it('offers neither the admin nor a caretaker as successor', async () => {
    await createMember(server, admin, { role: 'caretaker', flatId: undefined, name: 'Ramesh' });

    await openSuccessors();

    expect(await screen.findByText('Nobody else has joined')).toBeOnTheScreen();
  });

  it('says when a search matches no member', async () => {
    await createMember(server, admin);
    await openSuccessors();

    await fillField('Search', 'B-101');

    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
  });

  it('shows the balance and arrears for review', async () => {
    await recordPayment(admin);

    await openReview();

    expect(screen.getByText('₹52,000.00')).toBeOnTheScreen();
    expect(screen.getByText('₹4,000.00')).toBeOnTheScreen();
  });

  it('is unavailable until the summary has loaded', async () => {
    await createMember(server, admin);
    await openSuccessors();
    admin.device.network.injectFault('dropRequest', /handover\/summary/);

    await pressControl('Meera Nair');

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Hand over' })).toBeNull();
  });

  it('is unavailable offline', async () => {
    await openReview();

    await setOnline(admin.device, false);

    expect(screen.getByRole('button', { name: 'Hand over' })).toBeDisabled();
  });

  it('shows the new figures when the books changed during the review', async () => {
    await openReview();
    await recordPayment(admin);

    await pressControl('Hand over');
    await pressControl('Yes, hand over');

    expect(await screen.findByText(/The books changed just now/)).toBeOnTheScreen();
    expect(await screen.findByText('₹52,000.00')).toBeOnTheScreen();
  });

  it("opens the resident's tabs when the response is lost", async () => {
    await openReview();
    admin.device.network.injectFault('dropResponse', /POST \/handover/);

    await pressControl('Hand over');
    await pressControl('Yes, hand over');

    expect(await screen.findByRole('tab', { name: 'Notices' })).toBeOnTheScreen();
  });

  it('lets the former admin share the report later', async () => {
    await createHandover();
    await openHandovers(admin.device);

    await pressControl('Share audit report');

    expect((await readSharedFile(admin.device)).name).toBe('Handover-2027-01-12.pdf');
  });

  it('shows another resident the parties without any action', async () => {
    const neighbour = await createMember(server, admin, {
      name: 'Imran Ali',
      flatId: admin.flats[1]!.id,
    });
    await createHandover();

    await openHandovers(neighbour.device);

    expect(await screen.findByText('Took over from Anita Rao on 12 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Share audit report|Hand over/ })).toBeNull();
  });
});

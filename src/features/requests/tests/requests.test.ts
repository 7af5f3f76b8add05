import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../dev/testing/appDriver';
import { describeListStates } from '../../../../dev/testing/describeListStates';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import {
  createAdmin,
  createMember,
  type TestAdmin,
  type TestUser,
} from '../../../../dev/testing/testUsers';

const TITLE = 'Tap leaks';

const server = setUpTestServer();
let admin: TestAdmin;
let owner: TestUser;

beforeEach(async () => {
  admin = await createAdmin(server);
  owner = await createMember(server, admin);
});

async function raiseRequest() {
  const { query, flats } = admin;
  return (await owner.api.createRequest({ query, body: { flatId: flats[0]!.id, title: TITLE } }))
    .data;
}

async function openRequests(user: TestUser) {
  await renderApp(user.device);
  await openTab('Requests');
}

async function fillNewRequest(user: TestUser) {
  await openRequests(user);
  await pressControl('Raise a request');
  await fillField('What needs fixing?', TITLE);
}

async function openUpdateForm() {
  await openRequests(admin);
  await pressControl(TITLE);
  await pressControl('Update request');
}

async function listExpenses() {
  return (await admin.api.listExpenses({ query: admin.query })).data.items;
}

describeListStates('Requests', {
  getDevice: () => owner.device,
  requestPattern: /GET \/requests$/,
  emptyTitle: 'No requests yet',
  createItem: raiseRequest,
  itemText: TITLE,
});

describe('Raise a request', () => {
  it('shows the description and photo to an admin', async () => {
    await fillNewRequest(owner);
    await fillField('Details', 'Under the sink');
    await pressControl('Take photo');
    await screen.findByText('Tap to view');
    await pressControl('Send request');
    await screen.findByText('Sent to the committee');

    await restartApp(admin.device);
    await openTab('Requests');
    await pressControl(TITLE);

    expect(await screen.findByText('Tap to view')).toBeOnTheScreen();
    expect(screen.getByText('Under the sink')).toBeOnTheScreen();
  });

  it('sends without a photo when the camera permission is denied', async () => {
    owner.device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await fillNewRequest(owner);
    await pressControl('Take photo');
    await screen.findByRole('button', { name: 'Open settings' });

    await pressControl('Send request');

    expect(await screen.findByRole('button', { name: TITLE })).toBeOnTheScreen();
  });

  it('is available to an admin who owns a flat', async () => {
    await fillNewRequest(await createAdmin(server, { flats: [{ number: '1', isOwnFlat: true }] }));

    await pressControl('Send request');

    expect(await screen.findByRole('radio', { name: 'Open: 1' })).toBeOnTheScreen();
  });
});

describe('Request board', () => {
  it('shows the source and age of a request', async () => {
    await raiseRequest();
    admin.device.clock.getNow.mockReturnValue(Date.parse('2027-01-15T00:10:00+05:30'));

    await openRequests(admin);

    expect(await screen.findByText('A-101 · Meera Nair')).toBeOnTheScreen();
    expect(screen.getByText('3 days old')).toBeOnTheScreen();
  });

  it('lists a request under its state only', async () => {
    const { id, version } = await raiseRequest();
    await admin.api.updateRequest({
      query: admin.query,
      path: { id },
      body: { version, state: 'done' },
    });
    await openRequests(admin);
    await screen.findByText('No open requests');

    await pressControl('Done: 1', 'radio');

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });
});

describe('Update request', () => {
  beforeEach(raiseRequest);

  it("puts the state, note and vendor on the author's timeline", async () => {
    await admin.api.createVendor({
      query: admin.query,
      body: { name: 'Balaji', trade: 'Plumber' },
    });
    await openUpdateForm();
    await pressControl('In progress', 'radio');
    await fillField('Note', 'Coming at 5');
    await pressControl(/^Vendor/);
    await pressControl('Balaji · Plumber', 'radio');
    await pressControl('Save');
    await screen.findByText('Request updated');

    await restartApp(owner.device);
    await openTab('Requests');
    await pressControl(TITLE);

    expect(await screen.findByText('Anita Rao started the work')).toBeOnTheScreen();
    expect(screen.getByText('Coming at 5')).toBeOnTheScreen();
    expect(screen.getByText('Vendor: Balaji')).toBeOnTheScreen();
  });

  it('keeps one expense when the cost is recorded and then corrected', async () => {
    await openUpdateForm();
    await fillField('Cost', '500');
    await pressControl('Save');
    await screen.findByText('Cost: ₹500.00');

    await pressControl('Update request');
    await fillField('Cost', '650');
    await pressControl('Save');
    await screen.findByText('Cost: ₹650.00');

    expect(await listExpenses()).toMatchObject([{ amount: 65_000, note: TITLE }]);
  });

  it("saves a typed note over another admin's update", async () => {
    const { api, query } = admin;
    await openUpdateForm();
    await fillField('Note', 'Coming at 5');
    const { id, version } = (await api.listRequests({ query })).data.items[0]!;
    await api.updateRequest({ query, path: { id }, body: { version, state: 'in_progress' } });
    await pressControl('Save');
    await screen.findByText('Someone else just changed this');

    await pressControl('Save');

    await screen.findByText('Coming at 5');
    expect((await api.getRequest({ query, path: { id } })).data.state).toBe('in_progress');
  });

  it('links the created expense to the request', async () => {
    await openUpdateForm();
    await fillField('Cost', '500');
    await pressControl('Save');
    await screen.findByText('Cost: ₹500.00');
    await restartApp(admin.device);
    await openTab('Expenses');
    await pressControl(TITLE);
    await screen.findByText('Category');

    await pressControl(TITLE);

    expect(await screen.findByRole('button', { name: 'Update request' })).toBeOnTheScreen();
  });

  it('records a cost without an expense', async () => {
    await openUpdateForm();
    await fillField('Cost', '500');
    await pressControl('Add to expenses', 'switch');

    await pressControl('Save');

    expect(await screen.findByText('Cost, not in expenses')).toBeOnTheScreen();
    expect(await listExpenses()).toEqual([]);
  });

  it('rejects a cost with three decimals', async () => {
    await openUpdateForm();
    await fillField('Cost', '1.005');

    await pressControl('Save');

    expect(screen.getByText(/Enter an amount like/)).toBeOnTheScreen();
  });
});

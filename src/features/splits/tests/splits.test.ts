import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { describeListStates } from '../../../../dev/testing/describeListStates';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import {
  createAdmin,
  createMember,
  type TestAdmin,
  type TestUser,
} from '../../../../dev/testing/testUsers';

const server = setUpTestServer();
let admin: TestAdmin;
let creator: TestUser;
let neighbour: TestUser;

beforeEach(async () => {
  admin = await createAdmin(server);
  creator = await createMember(server, admin);
  neighbour = await createMember(server, admin, { name: 'Imran Ali', flatId: admin.flats[1]!.id });
});

function createSplit() {
  const shares = [creator, neighbour].map(({ userId }) => ({ userId }));
  return creator.api.createSplit({
    query: admin.query,
    body: { title: 'Sweets', total: 10_000, method: 'equal', shares },
  });
}

async function openParticipantsStep(method: 'Equally' | 'Custom amounts') {
  await renderApp(creator.device);
  await openTab('Splits');
  await pressControl('New split');
  await fillField('What was it for?', 'Sweets');
  await fillField('Total you paid', '100');
  await pressControl(method, 'radio');
  await pressControl('Choose people');
}

async function fillCustomShares(ownShare: string, neighbourShare: string) {
  await openParticipantsStep('Custom amounts');
  await pressControl(/Imran Ali/, 'checkbox');
  await fillField('Share: You', ownShare);
  await fillField('Share: Imran Ali', neighbourShare);
}

async function openSplitAsNeighbour() {
  await restartApp(neighbour.device);
  await openTab('Splits');
  await pressControl('Sweets');
}

describeListStates('Splits', {
  getDevice: () => neighbour.device,
  requestPattern: /GET \/splits$/,
  emptyTitle: 'No splits yet',
  createItem: createSplit,
  itemText: 'Sweets',
});

describe('New split', () => {
  it('gives a neighbour the previewed share of an equal split', async () => {
    await openParticipantsStep('Equally');
    await pressControl('Select all');
    await screen.findByText('₹33.34');
    await pressControl('Save split');
    await screen.findByText('₹66.67 to collect');

    await openSplitAsNeighbour();

    expect(await screen.findByText('You owe Meera Nair ₹33.34')).toBeOnTheScreen();
  });

  it('selects only the matches of a search', async () => {
    await openParticipantsStep('Equally');

    await fillField('Search', 'a102');
    await pressControl('Select all');

    expect(screen.getByText('2 people selected')).toBeOnTheScreen();
  });

  it('says when a search has no results', async () => {
    await openParticipantsStep('Equally');

    await fillField('Search', 'zzz');

    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
  });

  it.each([
    ['60', '40.01', '₹0.01 over'],
    ['60', '30', '₹10.00 short'],
    ['100', 'abc', 'Enter an amount for everyone you chose.'],
  ])('blocks shares of %s and %s with "%s"', async (ownShare, neighbourShare, expectedText) => {
    await fillCustomShares(ownShare, neighbourShare);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();

    await pressControl('Save split');

    expect(creator.device.network.requestLog).not.toContain('POST /splits');
  });

  it('saves balanced custom shares', async () => {
    await fillCustomShares('60', '40');

    await pressControl('Save split');

    expect(await screen.findByText('₹40.00 to collect')).toBeOnTheScreen();
  });

  it('cannot be saved offline', async () => {
    await openParticipantsStep('Equally');

    await setOnline(creator.device, false);

    expect(screen.getByRole('button', { name: 'Save split' })).toBeDisabled();
  });
});

describe('Split', () => {
  beforeEach(async () => {
    await createSplit();
    await renderApp(creator.device);
    await openTab('Splits');
    await pressControl('Sweets');
  });

  it('shows a neighbour that the creator settled their share', async () => {
    await pressControl('Settled: Imran Ali', 'checkbox');
    await screen.findByText('2 of 2 settled');

    await openSplitAsNeighbour();

    expect(await screen.findByText('Your share of ₹50.00 is settled.')).toBeOnTheScreen();
  });

  it('has no edit or delete once another share is settled', async () => {
    await pressControl('Settled: Imran Ali', 'checkbox');

    expect(await screen.findByText(/can't be edited or deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /(Edit|Delete) split/ })).toBeNull();
  });

  it('recalculates the shares after an edit', async () => {
    await pressControl('Edit split');
    await fillField('Total you paid', '300');
    await pressControl('Choose people');
    await pressControl('Save split');
    await screen.findByText('Split saved');

    await openSplitAsNeighbour();

    expect(await screen.findByText('You owe Meera Nair ₹150.00')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressControl('Delete split');
    await screen.findByText(/Every share is cancelled/);
    await pressControl('Delete split');

    expect(await screen.findByText('No splits yet')).toBeOnTheScreen();
  });
});

it('offers invites instead of the form while no neighbour has joined', async () => {
  await renderApp((await createAdmin(server)).device);
  await openTab('More');
  await pressControl('Splits');

  await pressControl('New split');

  expect(await screen.findByText('Nobody to split with yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite the owners' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createSignedInUser, type TestUser } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function fillDetails() {
  const user = await createSignedInUser(server);
  await renderApp(user.device);
  await pressControl('Create building');
  await fillField('Building name', 'Green Meadows');
  await fillField('Monthly due per flat', '2000');
  return user;
}

async function submitFlatList(flatList: string) {
  await pressControl('Continue');
  await pressControl('Type a list', 'radio');
  await fillField('Flat numbers', flatList);
  await pressControl('Continue');
}

async function submitBuilding({ api }: TestUser) {
  await pressControl('Create building');
  await screen.findByText('Green Meadows is ready');
  const building = (await api.listBuildings()).data.items[0]!;
  const flats = (await api.listFlats({ query: { buildingId: building.id } })).data.items;
  return { building, flatLabels: flats.map(flat => flat.label) };
}

describe('Create building', () => {
  it('omits a flat that is removed in the preview', async () => {
    const user = await fillDetails();
    await submitFlatList('101-103, G1');

    await pressControl('102');
    await pressControl('Remove from the list');

    expect((await submitBuilding(user)).flatLabels).toEqual(['101', '103', 'G1']);
  });

  it('creates the flats of a list that is edited in the preview', async () => {
    const user = await fillDetails();
    await submitFlatList('101-103');

    await pressControl('Edit list');
    await fillField('Flat numbers', '101, PH1');
    await pressControl('Done');

    expect((await submitBuilding(user)).flatLabels).toEqual(['101', 'PH1']);
  });

  it('makes the creator the owner of the flat they mark', async () => {
    const user = await fillDetails();
    await submitFlatList('101-103');

    await pressControl('102');
    await pressControl('This is my flat');

    expect((await submitBuilding(user)).building.flats).toMatchObject([{ label: '102' }]);
  });

  it('names the first day of the start month under the opening balance', async () => {
    await fillDetails();

    await pressControl(/^Start month/);
    await pressControl('August 2026', 'radio');

    expect(screen.getByText(/in cash on 1 Aug 2026/)).toBeOnTheScreen();
  });

  it('shows the opening balance as the corpus', async () => {
    const user = await fillDetails();
    await fillField('Corpus opening balance', '1,50,000.5');
    await submitFlatList('101');

    await submitBuilding(user);

    expect(await screen.findByText('₹1,50,000.50')).toBeOnTheScreen();
  });

  it('names a flat that is listed twice', async () => {
    await fillDetails();

    await submitFlatList('101-104, 103');

    expect(screen.getByText('103 is listed twice.')).toBeOnTheScreen();
  });

  it('keeps the details on the way back from the second step', async () => {
    await fillDetails();
    await pressControl('Continue');

    await pressControl('Back');

    expect(screen.getByLabelText('Building name')).toHaveDisplayValue('Green Meadows');
  });

  it('shows "Add your flats" for a building without flats', async () => {
    const user = await fillDetails();
    await pressControl('Continue');
    await pressControl('Add flats later');

    await submitBuilding(user);

    expect(await screen.findByText('Add your flats')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment, type TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openCollections(admin: TestAdmin) {
  await renderApp(admin.device);
  await openTab('Collections');
  return admin;
}

async function findFlatLabels() {
  return (await screen.findAllByText(/^[AB]-\d+$/)).map(label => label.props.children);
}

describe('Collections filters', () => {
  it.each(['imran', 'a102'])('finds a flat by the search text %s', async searchText => {
    await openCollections(await createAdmin(server));

    await fillField('Search', searchText);

    expect(await findFlatLabels()).toEqual(['A-102']);
  });

  it('filters by block', async () => {
    await openCollections(await createAdmin(server));

    await pressControl('Block: All blocks');
    await pressControl('Block B', 'radio');

    expect(await findFlatLabels()).toEqual(['B-101']);
  });

  it('filters by status', async () => {
    const admin = await createAdmin(server);
    await recordPayment(admin, { amount: 50_000 });
    await openCollections(admin);

    await pressControl('Partial 1', 'radio');

    expect(await findFlatLabels()).toEqual(['A-101']);
  });

  it('shows the statuses of an earlier month', async () => {
    const admin = await createAdmin(server, { startMonth: '2026-12' });
    await recordPayment(admin, { month: '2026-12' });
    await openCollections(admin);

    await pressControl('Month: Jan 2027');
    await pressControl('December 2026', 'radio');

    expect(await screen.findByRole('radio', { name: 'Paid 1' })).toBeOnTheScreen();
  });

  it('clears a search without results', async () => {
    await openCollections(await createAdmin(server));
    await fillField('Search', 'Z-9');

    await pressControl('Clear filters');

    expect(await findFlatLabels()).toHaveLength(3);
  });
});

describe('Collections states', () => {
  it('shows a skeleton while loading', async () => {
    const admin = await createAdmin(server);
    admin.device.network.injectFault('hold', /collections/);

    await openCollections(admin);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const admin = await createAdmin(server);
    admin.device.network.injectFault('dropRequest', /collections/);
    await openCollections(admin);
    await screen.findByText(/We couldn't reach Nilayam/);

    admin.device.network.clearFault();
    await pressControl('Retry');

    expect(await findFlatLabels()).toHaveLength(3);
  });

  it('shows cached flats with their age after an offline restart', async () => {
    const { device } = await openCollections(await createAdmin(server));
    await findFlatLabels();

    await setOnline(device, false);
    await restartApp(device);
    await openTab('Collections');

    expect(await findFlatLabels()).toHaveLength(3);
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText("You're offline. Connect to record a payment.")).toBeOnTheScreen();
  });

  it('refetches on reconnect', async () => {
    const admin = await openCollections(await createAdmin(server));
    await findFlatLabels();
    await setOnline(admin.device, false);
    await recordPayment(admin);

    await setOnline(admin.device, true);

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });
});

describe('Quick collect', () => {
  async function collectAllWithHeldRefetch() {
    const { network } = (await openCollections(await createAdmin(server))).device;
    await pressControl('Select all');
    await pressControl('Quick collect');
    network.injectFault('hold', /GET \/collections/);
    network.requestLog.length = 0;
    await pressControl('Record ₹6,000.00');
    await waitFor(() => expect(network.requestLog).toContain('GET /collections'));
    return network;
  }

  it('records 2 flats with the fifth tap from Home', async () => {
    await openCollections(await createAdmin(server));
    await pressControl('Select A-101', 'checkbox');
    await pressControl('Select B-101', 'checkbox');
    await pressControl('Quick collect');

    await pressControl('Record ₹4,000.00');

    expect(await screen.findAllByText('Paid')).toHaveLength(2);
  });

  it('reports success once the list has refetched', async () => {
    const network = await collectAllWithHeldRefetch();
    expect(screen.queryByText(/recorded for 3 flats/)).toBeNull();

    network.clearFault();

    expect(await screen.findByText(/recorded for 3 flats/)).toBeOnTheScreen();
  });

  it('reports success after a timeout if the list does not refetch', async () => {
    await collectAllWithHeldRefetch();

    expect(await screen.findByText(/recorded for 3 flats/)).toBeOnTheScreen();
  });

  it("selects a partly paid flat's remaining balance", async () => {
    const admin = await createAdmin(server);
    await recordPayment(admin, { amount: 50_000 });
    await openCollections(admin);

    await pressControl('Select A-101', 'checkbox');
    await pressControl('Quick collect');
    await pressControl(/^Record ₹/);

    expect(await screen.findByText('₹1,500.00 recorded for 1 flat')).toBeOnTheScreen();
  });

  it('lists a flat whose balance changed as not recorded', async () => {
    const admin = await openCollections(await createAdmin(server));
    await pressControl('Select all');
    await pressControl('Quick collect');
    await recordPayment(admin, { amount: 50_000 });

    await pressControl('Record ₹6,000.00');

    expect(await screen.findByText('2 of 3 saved')).toBeOnTheScreen();
    expect(screen.getByText('Its dues changed after you selected it.')).toBeOnTheScreen();
  });
});

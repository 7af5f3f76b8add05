import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createSignedInUser } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

describe('Join', () => {
  it('shows "Code not valid" for an unknown code', async () => {
    await renderApp((await createSignedInUser(server)).device);

    await fillField('Join code', 'ACDE FGHJ');
    await pressControl('Join');

    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  });

  it("leads an owner through Welcome to their flat's dues", async () => {
    const { api, query, flats } = await createAdmin(server);
    const { device, phone } = await createSignedInUser(server, null);
    const { data } = await api.createJoinCode({
      query,
      body: { role: 'owner', flatId: flats[0]!.id, phone },
    });
    await renderApp(device);

    await fillField('Join code', data.code);
    await pressControl('Join');
    await fillField('Your name', 'Meera Nair');
    await pressControl('Continue');

    expect(await screen.findByText('January maintenance')).toBeOnTheScreen();
  });
});

describe('Building picker', () => {
  it("shows none of the previous building's data while the next one loads", async () => {
    const { api, device } = await createAdmin(server);
    await api.createBuilding({
      body: { name: 'Sai Enclave', dueAmount: 100, corpusOpening: 0, flats: [] },
    });
    await renderApp(device);
    await screen.findByText('₹6,000.00 pending');
    device.network.injectFault('hold');

    await pressControl('Green Meadows');
    await pressControl('Sai Enclave');

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('₹6,000.00 pending', { includeHiddenElements: true })).toBeNull();
  });

  it('returns to Home when the open building is picked', async () => {
    await renderApp((await createAdmin(server)).device);

    await pressControl('Green Meadows');
    await pressControl('Green Meadows');

    expect(await screen.findByText('Collected this month')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, recordPayment, type TestAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openFlats(admin: TestAdmin) {
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Flats');
}

describe('Flats', () => {
  it('lists the flats that are added from the empty state', async () => {
    await openFlats(await createAdmin(server, { flats: [] }));

    await pressControl('Add flats');
    await fillField('Blocks or towers', 'C');
    await fillField('Floors', '1');
    await fillField('Flats per floor', '2');
    await pressControl('Continue');
    await pressControl('Add 2 flats');

    expect(await screen.findAllByText(/^C-10[12]$/)).toHaveLength(2);
  });

  it('shows a message under a number that another flat has', async () => {
    await openFlats(await createAdmin(server));
    await pressControl('A-101');
    await pressControl('Edit flat');

    await fillField('Flat number', '102');
    await pressControl('Save');

    expect(await screen.findByText(/Flat A-102 already exists/)).toBeOnTheScreen();
  });

  it('makes an admin without a flat its owner after a confirmation', async () => {
    const admin = await createAdmin(server);
    await openFlats(admin);
    await pressControl('B-101');

    await pressControl('This is my flat');
    await pressControl('Yes, it is mine');
    await screen.findByText('B-101 is now your flat');

    expect((await admin.api.listBuildings()).data.items).toMatchObject([
      { role: 'admin', flats: [{ label: 'B-101', role: 'owner' }] },
    ]);
  });

  it('deletes a flat without history after a confirmation', async () => {
    await openFlats(await createAdmin(server));
    await pressControl('A-101');

    await pressControl('Delete flat');
    await screen.findByText(/its ₹2,000.00 of dues/);
    await pressControl('Delete');

    expect(await screen.findByText('2 flats')).toBeOnTheScreen();
  });

  it('archives a flat with a payment after a confirmation', async () => {
    const admin = await createAdmin(server);
    await recordPayment(admin);
    await openFlats(admin);
    await pressControl('A-101');

    await pressControl('Archive flat');
    await pressControl('Archive');

    expect(await screen.findByRole('radio', { name: 'Archived 1' })).toBeOnTheScreen();
  });

  it("keeps another admin's change to a field that was not edited", async () => {
    const admin = await createAdmin(server);
    const request = { query: admin.query, path: { id: admin.flats[0]!.id } };
    await openFlats(admin);
    await pressControl('A-101');
    await pressControl('Edit flat');
    await admin.api.updateFlat({ ...request, body: { ownerPhone: '+919123456789' } });

    await fillField("Owner's name", 'M. Nair');
    await pressControl('Save');
    await screen.findByText('A-101 saved');

    expect((await admin.api.getFlat(request)).data.ownerPhone).toBe('+919123456789');
  });

  it('restores an archived flat', async () => {
    const admin = await createAdmin(server);
    const { flatId } = await recordPayment(admin);
    await admin.api.removeFlat({ query: admin.query, path: { id: flatId } });
    await openFlats(admin);

    await pressControl('Archived 1', 'radio');
    await pressControl('A-101');
    await pressControl('Restore flat');

    expect(await screen.findByText('A-101 restored')).toBeOnTheScreen();
  });
});

describe('Blocks', () => {
  it('relabels the flats of a renamed block', async () => {
    await openFlats(await createAdmin(server));
    await pressControl('Blocks');

    await pressControl('Rename Block B');
    await fillField('Block name', 'West');
    await pressControl('Save');
    await screen.findByText('West saved');
    await pressControl('Back');

    expect(await screen.findByText('West-101')).toBeOnTheScreen();
  });

  it('removes a block after a confirmation', async () => {
    await openFlats(await createAdmin(server));
    await pressControl('Blocks');

    await pressControl('Remove Block B');
    await pressControl('Remove block');

    expect(await screen.findByText('Block B archived')).toBeOnTheScreen();
  });
});

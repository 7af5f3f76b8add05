import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createSignedInUser, type TestAdmin } from '../../../../dev/testing/testUsers';
import { pickFile, readSample } from './pickFile';

const server = setUpTestServer();

async function openImport() {
  const admin = await createAdmin(server);
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Flats');
  await pressControl('Import');
  return admin;
}

async function pasteRows(text: string) {
  await fillField('Or paste rows', text);
  await pressControl('Continue');
}

async function findImportedFlat({ api, query }: TestAdmin, label: string) {
  await screen.findByText(/^Flats imported/);
  return (await api.listFlats({ query })).data.items.find(flat => flat.label === label);
}

describe('Import flat list', () => {
  it('previews new, changed and unchanged flats', async () => {
    await openImport();

    await pasteRows('Block,Flat,Owner\nA,101,Meera Nair\nA,102,Sana Ali\nC,1,Mary');

    expect(await screen.findByText('Owner: Imran Ali → Sana Ali')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'New 1' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Unchanged 1' })).toBeOnTheScreen();
  });

  it('lists the imported flats in Flats', async () => {
    await openImport();
    await pasteRows('Block,Flat,Owner\nC,1,Mary');

    await pressControl('Import 1 flat');

    expect(await screen.findByText('4 flats')).toBeOnTheScreen();
  });

  it('shows the row, column and cause of an error', async () => {
    await pickFile(await openImport(), readSample('flats-errors.csv'));

    const row = await screen.findByRole('button', { name: /^Row 2/ });
    expect(row).toHaveTextContent(/Phone · 9\.19E\+11.*cut digits off/);
  });

  it('imports a row that is corrected in the preview', async () => {
    const admin = await openImport();
    await pasteRows('Flat,Phone\n201,9.19E+11');

    await pressControl('Fix 1 row');
    await fillField('Phone', '90000 00101');
    await pressControl('Done');
    await pressControl('Import 1 flat');

    expect(await findImportedFlat(admin, '201')).toMatchObject({ ownerPhone: '+919000000101' });
  });

  it('keeps the row open while its correction is invalid', async () => {
    await openImport();
    await pasteRows('Flat,Phone\n201,9.19E+11');

    await pressControl('Fix 1 row');
    await fillField('Phone', '90000');
    await pressControl('Done');

    await screen.findAllByText(/10-digit mobile/);
    expect(await screen.findByRole('alert', { name: /10-digit mobile/ })).toBeOnTheScreen();
  });

  it('omits a row that is left out', async () => {
    const admin = await openImport();
    await pasteRows('Flat,Owner\n201,Mary\n201,John');

    await pressControl('Fix 1 row');
    await pressControl('Leave this row out');
    await pressControl('Import 1 flat');

    expect(await findImportedFlat(admin, '201')).toMatchObject({ ownerName: 'Mary' });
  });

  it('asks for the columns of rows without a header', async () => {
    const admin = await openImport();
    await pasteRows('Mary\t201');

    await screen.findByText('Flat number: which column?');
    await pressControl(/^Column 2/);
    await pressControl('None of these');
    await pressControl(/^Column 1/);
    await pressControl('Import 1 flat');

    expect(await findImportedFlat(admin, '201')).toMatchObject({ ownerName: 'Mary' });
  });

  it('keeps the rows of a file after a step back', async () => {
    await pickFile(await openImport(), 'Flat\n201');
    await screen.findByText('New 1');

    await pressControl('Back');
    await pressControl('Continue');

    expect(await screen.findByRole('button', { name: 'Import 1 flat' })).toBeOnTheScreen();
  });

  it('keeps pasted rows when the device is offline', async () => {
    const { device } = await openImport();
    await setOnline(device, false);

    await pasteRows('201');

    expect(await screen.findByRole('alert', { name: /offline/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Or paste rows')).toHaveDisplayValue('201');
  });
});

describe('Create building', () => {
  it("creates the flats of a workbook, with the creator's own flat", async () => {
    const user = await createSignedInUser(server);
    await renderApp(user.device);
    await pressControl('Create building');
    await fillField('Building name', 'Lake View');
    await fillField('Monthly due per flat', '2500');
    await pressControl('Continue');

    await pressControl(/^Import flat list/);
    await pickFile(user, readSample('flats-typed.xlsx'));
    await pressControl(/^A-103/);
    await pressControl('This is my flat', 'switch');
    await pressControl('Done');
    await pressControl('Create building');

    await screen.findByText('Lake View is ready');
    const building = (await user.api.listBuildings()).data.items[0]!;
    const flats = await user.api.listFlats({ query: { buildingId: building.id } });
    expect(building.flats).toMatchObject([{ label: 'A-103' }]);
    expect(flats.data.items).toHaveLength(5);
  });
});

import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

beforeEach(async () => {
  await renderApp((await createAdmin(server)).device);
  await openTab('More');
  await pressControl('Levies');
  await screen.findByText('No levies yet');
  await pressControl('New levy');
  await fillField('What it is for', 'Painting');
  await fillField('Amount for each flat', '1500');
});

describe('Levies', () => {
  it('lists a levy on all flats with its totals', async () => {
    await pressControl('Charge 3 flats');

    expect(await screen.findByText('₹0.00 of ₹4,500.00 collected')).toBeOnTheScreen();
  });

  it('charges one block', async () => {
    await pressControl('One block', 'radio');

    await pressControl('Charge 2 flats');

    expect(await screen.findByText('Painting charged to 2 flats')).toBeOnTheScreen();
  });

  it('charges chosen flats', async () => {
    await pressControl('Some flats', 'radio');
    await pressControl('Continue');
    await pressControl(/B-101/, 'checkbox');

    await pressControl('Charge 1 flat');

    expect(await screen.findByText('Painting charged to 1 flat')).toBeOnTheScreen();
  });

  it('cancels a levy after a confirmation', async () => {
    await pressControl('Charge 3 flats');
    await pressControl('Painting');
    await pressControl('Cancel levy');

    await pressControl('Cancel levy');

    expect(await screen.findByText('No levies yet')).toBeOnTheScreen();
  });
});

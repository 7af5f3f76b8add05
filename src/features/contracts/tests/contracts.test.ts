import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { createContract } from '../../../../dev/testing/testExpenses';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openContracts() {
  const admin = await createAdmin(server);
  await createContract(admin);
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Contracts');
  return admin;
}

describe('Contracts', () => {
  it('counts the remaining days of an ending contract', async () => {
    await openContracts();

    expect(await screen.findByText('19 days left')).toBeOnTheScreen();
  });

  it('shows an edit in the history', async () => {
    await openContracts();
    await pressControl(/^Lift contract/);
    await pressControl('Edit contract');
    await fillField('Title', 'Lift AMC');

    await pressControl('Save');

    expect(
      await screen.findByLabelText('Name changed from Lift contract to Lift AMC'),
    ).toBeOnTheScreen();
  });

  it('keeps an ended contract on Admin home', async () => {
    const admin = await createAdmin(server);
    await createContract(admin, { endDate: '2027-01-09' });

    await renderApp(admin.device);

    expect(await screen.findByText('Lift contract ended 3 days ago')).toBeOnTheScreen();
  });

  it('adds a one-year contract with a PDF', async () => {
    const { api, query } = await openContracts();

    await pressControl('Add contract or bill');
    await fillField('Title', 'Insurance');
    await pressControl('PDF');
    await screen.findByText('PDF · Tap to open or share');
    await pressControl('Save');

    await screen.findByText('Insurance saved');
    expect((await api.listContracts({ query })).data.items[1]).toMatchObject({
      endDate: '2028-01-11',
      pendingReminderDate: '2027-12-12',
      fileId: expect.any(String),
    });
  });

  it('reports an end date before the start date', async () => {
    await openContracts();
    await pressControl('Lift contract');
    await pressControl('Edit contract');

    await pressControl(/^Start date/);
    await fillField('Date picker', '2027-06-01');
    await pressControl('Save');

    expect(
      await screen.findByText("The end date can't be before the start date."),
    ).toBeOnTheScreen();
  });

  it('renews a contract for the next term', async () => {
    await openContracts();

    await pressControl('Lift contract');
    await pressControl('Renew contract');
    await pressControl('Save');
    await pressControl('See the new contract');

    expect(await screen.findByText('Until 31 Jan 2028')).toBeOnTheScreen();
  });

  it('deletes a contract after confirmation', async () => {
    await openContracts();

    await pressControl('Lift contract');
    await pressControl('Delete contract');
    await pressControl('Delete contract');

    expect(await screen.findByText('No contracts yet')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openSetting(name: string) {
  const admin = await createAdmin(server);
  await renderApp(admin.device);
  await openTab('More');
  await pressControl('Settings');
  await pressControl(name);
  return admin;
}

describe('Settings', () => {
  it('schedules a new amount for next month', async () => {
    await openSetting('Monthly dues');

    await fillField('New amount for each flat', '2,500');
    await pressControl('Save');

    expect(await screen.findByText('₹2,000.00 a flat · ₹2,500.00 from Feb 2027')).toBeOnTheScreen();
  });

  it('reprices the current month after a confirmation', async () => {
    await openSetting('Monthly dues');
    await fillField('New amount for each flat', '2,500');
    await pressControl(/^Starts from/);
    await pressControl(/^Jan/, 'radio');
    await pressControl('Save');

    await screen.findByText(/^Maintenance for Jan 2027 changes/);
    await pressControl('Change the dues');

    expect(await screen.findByText('₹2,500.00 a flat')).toBeOnTheScreen();
  });

  it('undoes a scheduled amount', async () => {
    await openSetting('Monthly dues');
    await fillField('New amount for each flat', '2,500');
    await pressControl('Save');
    await screen.findByText('₹2,000.00 a flat · ₹2,500.00 from Feb 2027');
    await pressControl('Monthly dues');

    await pressControl('Undo ₹2,500.00 from Feb 2027');
    await pressControl('Undo the change');

    await waitFor(() =>
      expect(screen.queryByText('₹2,500.00 from Feb 2027')).not.toBeOnTheScreen(),
    );
  });

  it("undoes a flat's scheduled rate", async () => {
    const { api, query } = await openSetting('Flat rates');
    await pressControl(/A-101/, 'checkbox');
    await pressControl('Set rate for 1 flat');
    await fillField('Monthly amount', '3000');
    await pressControl('Save');
    await pressControl(/A-101/, 'checkbox');
    await pressControl('Set rate for 1 flat');

    await pressControl('Undo ₹3,000.00 from Feb 2027');
    await pressControl('Undo the change');
    await screen.findByText('Change undone');

    const { data } = await api.listFlatRates({ query });
    expect(data.items[0]?.scheduledRates).toEqual([]);
  });

  it('previews next month for a due day that has passed', async () => {
    await openSetting('Due day and reminders');

    await fillField('Due day of each month', '3');

    expect(await screen.findByText('January keeps its due date.')).toBeOnTheScreen();
    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it('previews the typed reminder schedule', async () => {
    await openSetting('Due day and reminders');

    await fillField('Days between reminders', '10');

    expect(await screen.findByText('Unpaid flats are reminded on 5, 15 and 25')).toBeOnTheScreen();
  });

  it('refuses day 29 as the due day', async () => {
    await openSetting('Due day and reminders');

    await fillField('Due day of each month', '29');
    await pressControl('Save');

    expect(screen.getByText('Enter a number from 1 to 28.')).toBeOnTheScreen();
  });

  it("keeps another admin's change to a field that was not edited", async () => {
    const { api, query } = await openSetting('Due day and reminders');
    await api.updateSettings({ query, body: { dueDay: 15 } });

    await fillField('Days between reminders', '1');
    await pressControl('Save');

    expect(await screen.findByText('Due on day 15 · Daily reminders from day 5')).toBeOnTheScreen();
  });

  it('renames the building', async () => {
    await openSetting('Building name');

    await fillField('Building name', 'Palm Grove');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Palm Grove' })).toBeOnTheScreen();
  });

  it('changes the opening corpus', async () => {
    await openSetting('Opening corpus');

    await fillField('Balance on 1 Jan 2027', '1,50,000');
    await pressControl('Save');

    expect(await screen.findByText('₹1,50,000.00')).toBeOnTheScreen();
  });

  it('sets the rate of two flats at once', async () => {
    await openSetting('Flat rates');
    await pressControl(/A-101/, 'checkbox');
    await pressControl(/B-101/, 'checkbox');
    await pressControl('Set rate for 2 flats');

    await fillField('Monthly amount', '3000');
    await pressControl('Save');

    expect(await screen.findAllByText('₹3,000.00 from Feb 2027')).toHaveLength(2);
  });

  it('stores an opening advance', async () => {
    const { api, query, flats } = await openSetting('Opening balances');
    await pressControl('A-101');

    await pressControl('Advance', 'radio');
    await fillField('Amount', '2500');
    await pressControl('Save');
    await screen.findByText('Opening balance saved for A-101');

    const { data } = await api.getFlatBalance({ query, path: { id: flats[0]!.id } });
    expect(data.advanceAmount).toBe(50_000);
  });
});

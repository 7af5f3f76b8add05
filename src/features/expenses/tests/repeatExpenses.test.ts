import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  restartApp,
} from '../../../../dev/testing/appDriver';
import { createExpense } from '../../../../dev/testing/testExpenses';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openRepeatForm() {
  const admin = await createAdmin(server, { startMonth: '2026-12' });
  const date = '2026-12-03';
  const salary = await createExpense(admin, {
    date,
    category: 'salary',
    amount: 900_000,
    note: 'Watchman',
  });
  await createExpense(admin, {
    date,
    category: 'electricity',
    amount: 400_000,
    note: 'Power bill',
  });
  await createExpense(admin, { date });
  await renderApp(admin.device);
  await openTab('Expenses');
  await pressControl('Repeat last month');
  await screen.findByText('Watchman');
  return { ...admin, salary };
}

describe('Repeat last month', () => {
  it('adds the regular expenses with a corrected amount', async () => {
    const { api, query } = await openRepeatForm();

    await pressControl('Change Power bill');
    await fillField('Amount', '4250');
    await pressControl('Add 2 expenses');

    await screen.findByText('2 expenses added');
    const { data } = await api.listExpenses({ query: { ...query, month: '2027-01' } });
    expect(data.items).toMatchObject([
      { note: 'Power bill', amount: 425_000, date: '2027-01-03' },
      { note: 'Watchman', amount: 900_000, date: '2027-01-03' },
    ]);
  });

  it('does not offer an expense a second time', async () => {
    await openRepeatForm();
    await pressControl('Add 2 expenses');
    await screen.findByText('2 expenses');

    await pressControl('Repeat last month');

    expect(await screen.findAllByText('Added')).toHaveLength(2);
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Terrace valve');
  });

  it('ignores the invalid amount of a deselected expense', async () => {
    await openRepeatForm();
    await pressControl('Change Power bill');
    await fillField('Amount', '');

    await pressControl('Power bill', 'checkbox');
    await pressControl('Add 1 expense');

    expect(await screen.findByText('1 expense added')).toBeOnTheScreen();
  });

  it('names an expense that another admin repeated first', async () => {
    const { api, query, salary } = await openRepeatForm();
    await api.createExpensesInBulk({
      query,
      body: { items: [{ ...salary, date: '2027-01-03', repeatedFromId: salary.id }] },
    });

    await pressControl('Add 2 expenses');

    expect(await screen.findByText('1 of 2 saved')).toBeOnTheScreen();
    expect(screen.getByText('This expense has already been added.')).toBeOnTheScreen();
  });
});

describe('Repeat last month with a cached list', () => {
  it('shows the refetched expenses', async () => {
    const { api, query, device, salary } = await openRepeatForm();
    await api.updateExpense({
      query,
      path: { id: salary.id },
      body: { version: 1, note: 'Guard' },
    });

    await restartApp(device);
    await openTab('Expenses');
    await pressControl('Repeat last month');

    expect(await screen.findByText('Guard')).toBeOnTheScreen();
  });
});

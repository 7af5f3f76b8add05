import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { createExpense } from '../../../../dev/testing/testExpenses';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

describe('Expense search', () => {
  it('finds a category in all months from a month without expenses', async () => {
    const admin = await createAdmin(server, { startMonth: '2026-12' });
    await createExpense(admin, { category: 'salary', note: 'Watchman', date: '2026-12-01' });
    await renderApp(admin.device);
    await openTab('Expenses');

    await fillField('Search', 'Salaries');
    await pressControl('All months', 'radio');

    expect(await screen.findByText('1 Dec 2026 · Salaries')).toBeOnTheScreen();
  });
});

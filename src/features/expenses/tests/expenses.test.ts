import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressControl,
  renderApp,
  setOnline,
} from '../../../../dev/testing/appDriver';
import { createExpense } from '../../../../dev/testing/testExpenses';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin, createMember } from '../../../../dev/testing/testUsers';

const server = setUpTestServer();

async function openExpenses() {
  const admin = await createAdmin(server, { startMonth: '2026-12' });
  const repair = await createExpense(admin);
  await createExpense(admin, { category: 'salary', amount: 300_000, note: 'Watchman' });
  await renderApp(admin.device);
  await openTab('Expenses');
  await screen.findByText('Watchman');
  return { ...admin, repair };
}

async function openEmptyExpenses() {
  const admin = await createAdmin(server);
  await renderApp(admin.device);
  await openTab('Expenses');
  await screen.findByText('No expenses yet');
  return admin;
}

describe('Expenses', () => {
  it("shows each category's share of the month", async () => {
    await openExpenses();

    expect(await screen.findByText('₹4,000.00')).toBeOnTheScreen();
    expect(screen.getByText('75%')).toBeOnTheScreen();
  });

  it('shows "No expenses yet" for a month without any', async () => {
    await openExpenses();

    await pressControl('Month: Jan 2027');
    await pressControl('December 2026', 'radio');

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await openExpenses();

    await pressControl('Show: All');
    await pressControl('Salaries', 'radio');

    expect(await screen.findByText('Watchman')).toBeOnTheScreen();
    expect(screen.queryByText('Terrace valve')).toBeNull();
  });

  it('clears a search that matches nothing', async () => {
    await openExpenses();
    await fillField('Search', 'diesel');

    await pressControl('Clear filters');

    expect(await screen.findByText('Watchman')).toBeOnTheScreen();
  });

  it('disables adding while offline', async () => {
    const { device } = await openEmptyExpenses();

    await setOnline(device, false);

    expect(screen.getByText("You're offline. Connect to add an expense.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add expense' })).toBeDisabled();
  });

  it('moves a deleted expense to the Deleted filter', async () => {
    await openExpenses();
    await pressControl('Terrace valve');

    await pressControl('Delete expense');
    await pressControl('Delete expense');
    await screen.findByText('1 expense');
    await pressControl('Show: All');
    await pressControl('Deleted', 'radio');

    expect(await screen.findByText('Terrace valve')).toBeOnTheScreen();
  });

  it('is read-only for a resident', async () => {
    const admin = await createAdmin(server);
    await createExpense(admin);
    await renderApp((await createMember(server, admin)).device);

    await openTab('More');
    await pressControl('Expenses');
    await screen.findByText('Terrace valve');
    expect(screen.queryByLabelText('Add expense')).toBeNull();

    await pressControl('Terrace valve');
    await screen.findByText('Category');
    expect(screen.queryByLabelText(/(Edit|Delete) expense/)).toBeNull();
  });
});

describe('Expense form', () => {
  it('adds an expense to the list', async () => {
    await openEmptyExpenses();

    await pressControl('Add expense');
    await fillField('Amount', '3,600.50');
    await pressControl('Water', 'radio');
    await fillField('Note', 'Tanker');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Tanker' })).toHaveTextContent(
      /12 Jan · Water₹3,600.50/,
    );
  });

  it('selects a vendor that is added from the form', async () => {
    const { api, query } = await openEmptyExpenses();
    await pressControl('Add expense');
    await fillField('Amount', '500');

    await pressControl('Vendor: No vendor');
    await pressControl('Add vendor');
    await fillField('Name', 'Raju');
    await pressControl('Carpenter');
    await pressControl('Save');
    await screen.findByLabelText('Vendor: Raju');
    await pressControl('Save');

    await screen.findByText('1 expense');
    expect((await api.listExpenses({ query })).data.items).toMatchObject([
      { vendorName: 'Raju', amount: 50_000 },
    ]);
  });

  it("saves its changed fields over another admin's edit", async () => {
    const { api, query, repair } = await openExpenses();
    await pressControl('Terrace valve');
    await pressControl('Edit expense');
    await api.updateExpense({ query, path: { id: repair.id }, body: { version: 1, amount: 1 } });

    await fillField('Note', 'Valve');
    await pressControl('Save');

    await screen.findByText('Someone else just changed this');
    await pressControl('Save');

    await screen.findByRole('button', { name: 'Edit expense' });
    const { data } = await api.getExpense({ query, path: { id: repair.id } });
    expect(data).toMatchObject({ amount: 1, note: 'Valve' });
  });
});

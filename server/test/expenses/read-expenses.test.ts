import { describe, expect, it } from 'vitest';
import type { Expense } from '../../src/modules/expenses/schemas.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { createExpense, createVendor } from '../support/expenses.ts';

const context = setUpTestContext();

async function createBuildingWithExpenses() {
  const building = await createTestBuilding(context, { startMonth: '2026-12' });
  const { id: vendorId } = await createVendor(building);
  await createExpense(building, { note: 'Pump', date: '2026-12-31', vendorId });
  await createExpense(building, { note: 'Valve', amount: 120_050, vendorId });
  await createExpense(building, { note: 'Gate 50% advance' });
  await createExpense(building, {
    note: 'Watchman',
    category: 'salary',
    amount: 900_000,
    date: '2027-01-01',
  });
  const { id: deletedId } = await createExpense(building, { note: 'Duplicate' });
  await building.admin.delete(`/expenses/${deletedId}`, { version: 1 });
  return { ...building, vendorId, deletedId };
}

describe('GET /expenses', () => {
  it.each([
    [{}, ['Gate 50% advance', 'Valve', 'Watchman']],
    [{ month: '2026-12' }, ['Pump']],
    [{ category: 'salary' }, ['Watchman']],
    [{ search: 'VAL' }, ['Valve']],
    [{ search: 'balaji' }, ['Valve']],
    [{ search: '₹1,200.5' }, ['Valve']],
    [{ search: '%' }, ['Gate 50% advance']],
    [{ search: '\\' }, []],
    [{ state: 'deleted' }, ['Duplicate']],
  ])('filters by %j', async (query, expectedNotes) => {
    const { admin } = await createBuildingWithExpenses();

    const expenses = await listItems<Expense>(admin, '/expenses', {
      month: CURRENT_MONTH,
      ...query,
    });

    expect(expenses.map(expense => expense.note)).toEqual(expectedNotes);
  });

  it.each(['Salaries', 'salary', 'జీతా'])('finds the category %s in every month', async search => {
    const building = await createTestBuilding(context, { startMonth: '2026-11' });
    await createExpense(building, { category: 'salary', date: '2026-11-01' });
    await createExpense(building, { category: 'salary', date: '2027-01-01' });
    await createExpense(building);

    expect(await listItems(building.admin, '/expenses', { search })).toMatchObject([
      { date: '2027-01-01' },
      { date: '2026-11-01' },
    ]);
  });

  it("lists a vendor's expenses of every month", async () => {
    const { admin, vendorId } = await createBuildingWithExpenses();

    expect(await listItems(admin, '/expenses', { vendorId })).toMatchObject([
      { note: 'Valve' },
      { note: 'Pump' },
    ]);
  });

  it('continues a page that ends within a date', async () => {
    const { admin } = await createBuildingWithExpenses();
    const { nextCursor } = (await admin.get('/expenses', { limit: 1 })).json();

    const expenses = await listItems<Expense>(admin, '/expenses', { cursor: nextCursor });

    expect(expenses.map(expense => expense.note)).toEqual(['Valve', 'Watchman', 'Pump']);
  });

  it.each([{ cursor: '2027-02-30_1' }, { cursor: 'abc' }])('returns 400 for %j', async query => {
    const { admin } = await createTestBuilding(context);

    expect((await admin.get('/expenses', query)).statusCode).toBe(400);
  });
});

describe('GET /expenses/summary', () => {
  it("totals the month's undeleted expenses by category, largest first", async () => {
    const { admin } = await createBuildingWithExpenses();

    const response = await admin.get('/expenses/summary', { month: CURRENT_MONTH });

    expect(response.json()).toEqual({
      totalAmount: 1_120_050,
      expenseCount: 3,
      deletedCount: 1,
      categories: [
        { category: 'salary', amount: 900_000, expenseCount: 1 },
        { category: 'repair', amount: 220_050, expenseCount: 2 },
      ],
    });
  });
});

describe('a resident', () => {
  it('lists expenses', async () => {
    const tenant = await addTestMember(await createBuildingWithExpenses(), 'tenant');

    expect(await listItems(tenant, '/expenses')).toHaveLength(4);
  });

  it('cannot list deleted expenses', async () => {
    const tenant = await addTestMember(await createBuildingWithExpenses(), 'tenant');

    expect((await tenant.get('/expenses', { state: 'deleted' })).statusCode).toBe(403);
  });

  it('cannot read a deleted expense', async () => {
    const building = await createBuildingWithExpenses();
    const tenant = await addTestMember(building, 'tenant');

    expect((await tenant.get(`/expenses/${building.deletedId}`)).statusCode).toBe(404);
  });
});

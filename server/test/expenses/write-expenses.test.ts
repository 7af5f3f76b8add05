import { describe, expect, it } from 'vitest';
import { runBuildingTransaction } from '../../src/database/building-transaction.ts';
import { updateExpenses } from '../../src/modules/expenses/update-expenses.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { buildExpense, createExpense, createVendor } from '../support/expenses.ts';
import { getFinances } from '../support/ledger.ts';

const context = setUpTestContext();

describe('POST /expenses', () => {
  it('reduces the corpus', async () => {
    const building = await createTestBuilding(context, { corpusOpening: 500_000 });

    await createExpense(building);

    expect(await getFinances(building)).toMatchObject({
      expenseAmount: 100_000,
      corpusBalance: 400_000,
    });
  });

  it.each([
    [{ date: '2027-01-13' }, 'date_in_future'],
    [{ date: '2026-12-31' }, 'date_before_start_month'],
    [{ amount: 0 }, 'validation_failed'],
    [{ amount: 10.5 }, 'validation_failed'],
    [{ category: 'travel' }, 'validation_failed'],
  ])('refuses %j with %s', async (overrides, expectedCode) => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.post('/expenses', buildExpense(overrides));

    expect(response.json().code).toBe(expectedCode);
  });

  it('returns 404 for a vendor of another building', async () => {
    const { admin } = await createTestBuilding(context);
    const vendor = await createVendor(await createTestBuilding(context));

    const response = await admin.post('/expenses', buildExpense({ vendorId: vendor.id }));

    expect(response.statusCode).toBe(404);
  });

  it('stores one expense for a repeated Idempotency-Key', async () => {
    const { admin } = await createTestBuilding(context);
    const headers = { 'idempotency-key': 'first-expense' };

    await admin.post('/expenses', buildExpense(), headers);
    await admin.post('/expenses', buildExpense(), headers);

    expect(await listItems(admin, '/expenses')).toHaveLength(1);
  });
});

describe('PATCH /expenses/:id', () => {
  it('audits the old value, the new value and the user', async () => {
    const building = await createTestBuilding(context);
    const secondAdmin = await addTestMember(building, 'admin');
    const { id } = await createExpense(building);

    await secondAdmin.patch(`/expenses/${id}`, { version: 1, amount: 120_000 });

    expect(await listItems(building.admin, '/audit', { entityId: id })).toMatchObject([
      {
        action: 'update',
        byUser: secondAdmin.identity.userId,
        before: { amount: 100_000 },
        after: { amount: 120_000 },
      },
      { action: 'create', byUser: building.admin.identity.userId },
    ]);
  });

  it('moves the amount to the month of a new date', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-12' });
    const { id } = await createExpense(building);

    await building.admin.patch(`/expenses/${id}`, { version: 1, date: '2026-12-31' });

    const { recentMonths } = await getFinances(building);
    expect(recentMonths.slice(-2).map(totals => totals.expenseAmount)).toEqual([100_000, 0]);
  });

  it('clears a null field and keeps an omitted one', async () => {
    const building = await createTestBuilding(context);
    const vendor = await createVendor(building);
    const { id } = await createExpense(building, { vendorId: vendor.id, note: 'Valve' });

    await building.admin.patch(`/expenses/${id}`, { version: 1, vendorId: null });

    expect((await building.admin.get(`/expenses/${id}`)).json()).toMatchObject({
      vendorName: null,
      note: 'Valve',
      version: 2,
    });
  });

  it('adds no audit entry when nothing changes', async () => {
    const building = await createTestBuilding(context);
    const { id, amount } = await createExpense(building);

    await building.admin.patch(`/expenses/${id}`, { version: 1, amount });

    expect(await listItems(building.admin, '/audit', { entityId: id })).toHaveLength(1);
  });

  it('accepts one of two concurrent edits', async () => {
    const building = await createTestBuilding(context);
    const { id } = await createExpense(building);

    const responses = await Promise.all(
      [1, 2].map(amount => building.admin.patch(`/expenses/${id}`, { version: 1, amount })),
    );

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('returns 404 for an expense of another building', async () => {
    const { admin } = await createTestBuilding(context);
    const { id } = await createExpense(await createTestBuilding(context));

    expect((await admin.patch(`/expenses/${id}`, { version: 1, amount: 1 })).statusCode).toBe(404);
  });
});

describe('updateExpenses', () => {
  it('changes several expenses and keeps their undefined fields', async () => {
    const building = await createTestBuilding(context);
    const valve = await createExpense(building, { note: 'Valve' });
    const pump = await createExpense(building, { note: 'Pump' });
    const actor = { buildingId: building.id, actorId: building.admin.identity.userId };

    await runBuildingTransaction(context, actor, writeContext =>
      updateExpenses(writeContext, [
        { id: valve.id, amount: 100, note: undefined },
        { id: pump.id, amount: 200 },
      ]),
    );

    expect(await listItems(building.admin, '/expenses')).toMatchObject([
      { note: 'Pump', amount: 200 },
      { note: 'Valve', amount: 100 },
    ]);
  });
});

describe('DELETE /expenses/:id', () => {
  async function createDeletedExpense() {
    const building = await createTestBuilding(context);
    const { id } = await createExpense(building);
    await building.admin.delete(`/expenses/${id}`, { version: 1 });
    return { building, id };
  }

  it('restores the corpus', async () => {
    const { building } = await createDeletedExpense();

    expect((await getFinances(building)).corpusBalance).toBe(0);
  });

  it('keeps the history', async () => {
    const { building, id } = await createDeletedExpense();

    expect(await listItems(building.admin, '/audit', { entityId: id })).toMatchObject([
      { action: 'delete' },
      { action: 'create' },
    ]);
  });

  it.each(['patch', 'delete'] as const)('refuses a later %s', async method => {
    const { building, id } = await createDeletedExpense();

    const response = await building.admin[method](`/expenses/${id}`, { version: 2 });

    expect(response.json().code).toBe('expense_deleted');
  });
});

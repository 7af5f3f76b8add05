import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { MaintenanceRequest } from '../../src/modules/requests/schemas.ts';
import { listItems } from '../support/buildings.ts';
import { setUpTestContext, TODAY } from '../support/context.ts';
import { setUpRequestFixture } from './fixture.ts';

const EXPENSE_FIELDS = { date: TODAY, method: 'cash' };

const fixture = setUpRequestFixture(setUpTestContext());

/** Returns the URL of the linked expense. */
async function recordCostAsExpense(cost = 50_000) {
  const { expense } = await readBody<MaintenanceRequest>(
    fixture.patchRequest({ cost, expense: EXPENSE_FIELDS }),
  );
  return `/expenses/${expense!.id}`;
}

function listExpenses() {
  return listItems(fixture.admin, '/expenses');
}

describe("a request's cost", () => {
  it('creates no expense unless one is requested', async () => {
    await fixture.patchRequest({ cost: 50_000 });

    expect(await fixture.getDetail()).toMatchObject({ cost: 50_000, expense: null });
    expect(await listExpenses()).toEqual([]);
  });

  it('can be recorded as an expense later', async () => {
    await fixture.patchRequest({ cost: 50_000 });

    await fixture.patchRequest({ expense: EXPENSE_FIELDS });

    expect(await listExpenses()).toMatchObject([
      { ...EXPENSE_FIELDS, category: 'repair', amount: 50_000 },
    ]);
  });

  it('updates the linked expense and never creates a second', async () => {
    await recordCostAsExpense(50_000);

    await recordCostAsExpense(70_000);

    expect(await listExpenses()).toMatchObject([{ amount: 70_000 }]);
    expect(await readBody(fixture.owner.get('/finances'))).toMatchObject({
      corpusBalance: -70_000,
    });
  });

  it('follows a direct edit of the expense', async () => {
    const { admin } = fixture;
    const expenseUrl = await recordCostAsExpense();
    const { id } = await readBody<{ id: string }>(
      admin.post('/vendors', { name: 'Balaji', trade: 'Plumber' }),
    );

    await admin.patch(expenseUrl, { version: 1, amount: 65_000, vendorId: id });

    expect(await fixture.getDetail()).toMatchObject({ cost: 65_000, vendor: { id } });
  });

  it('does not overwrite a direct edit that the admin has not seen', async () => {
    await fixture.admin.patch(await recordCostAsExpense(), { version: 1, amount: 65_000 });

    const response = await fixture.patchRequest({ cost: 70_000, expenseVersion: 1 });

    expect(response.json().code).toBe('version_conflict');
  });

  it('is removed when the expense is deleted', async () => {
    await fixture.admin.delete(await recordCostAsExpense(), { version: 1 });

    expect(await fixture.getDetail()).toMatchObject({ cost: null, expense: null });
  });

  it('can be recorded again after the expense is deleted', async () => {
    await fixture.admin.delete(await recordCostAsExpense(), { version: 1 });

    await recordCostAsExpense(30_000);

    expect(await listExpenses()).toMatchObject([{ amount: 30_000 }]);
  });

  it('cannot be removed while the expense exists', async () => {
    await recordCostAsExpense();

    const response = await fixture.patchRequest({ cost: null });

    expect(response.json().code).toBe('request_cost_required');
  });

  it('leaves the request unchanged when the expense is rejected', async () => {
    const response = await fixture.patchRequest({
      state: 'done',
      cost: 100,
      expense: { date: '2027-02-01' },
    });

    expect(response.json().code).toBe('date_in_future');
    expect(await fixture.getDetail()).toMatchObject({ state: 'open', cost: null });
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { BulkExpenseResult, RepeatCandidate } from '../../src/modules/expenses/schemas.ts';
import { createTestBuilding, listItems, type TestBuilding } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext, TODAY } from '../support/context.ts';
import { buildExpense, createExpense } from '../support/expenses.ts';
import { getFinances } from '../support/ledger.ts';

const context = setUpTestContext();
const SALARY = { category: 'salary', amount: 900_000, note: 'Watchman' };

async function createBuildingWithSalary(date = '2026-12-01') {
  const building = await createTestBuilding(context, { startMonth: '2026-10' });
  const { id: salaryId } = await createExpense(building, { ...SALARY, date });
  return { ...building, salaryId };
}

function listCandidates({ admin }: TestBuilding, month = CURRENT_MONTH) {
  return listItems<RepeatCandidate>(admin, '/expenses/repeat-candidates', { month });
}

async function postItems({ admin }: TestBuilding, overrides: object[]) {
  const response = admin.post('/expenses/bulk', { items: overrides.map(buildExpense) });
  return (await readBody<{ results: BulkExpenseResult[] }>(response)).results;
}

describe('GET /expenses/repeat-candidates', () => {
  it('marks a salary regular and a repair occasional', async () => {
    const building = await createBuildingWithSalary();
    await createExpense(building, { date: '2026-12-02' });

    expect(await listCandidates(building)).toMatchObject([
      { status: 'regular' },
      { status: 'occasional' },
    ]);
  });

  it('marks an expense regular if it was itself a repetition', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-11' });
    const { id } = await createExpense(building, { date: '2026-11-05' });
    await postItems(building, [{ date: '2026-12-05', repeatedFromId: id }]);

    expect(await listCandidates(building)).toMatchObject([{ status: 'regular' }]);
  });

  it('marks an expense that is already repeated', async () => {
    const building = await createBuildingWithSalary();
    await postItems(building, [{ repeatedFromId: building.salaryId }]);

    expect(await listCandidates(building)).toMatchObject([{ status: 'repeated' }]);
  });

  it.each([
    ['Sweeper', ['regular', 'similar_recorded']],
    ['January pay', ['similar_recorded', 'regular']],
  ])('matches a manual "%s" to one of two equal salaries', async (note, expectedStatuses) => {
    const building = await createBuildingWithSalary();
    await createExpense(building, { ...SALARY, note: 'Sweeper', date: '2026-12-01' });
    await createExpense(building, { ...SALARY, note });

    const candidates = await listCandidates(building);

    expect(candidates.map(candidate => candidate.status)).toEqual(expectedStatuses);
  });

  it.each([{ amount: 950_000 }, { note: 'January pay' }])(
    'detects the same expense entered manually with %j',
    async overrides => {
      const building = await createBuildingWithSalary();
      await createExpense(building, { ...SALARY, ...overrides });

      expect(await listCandidates(building)).toMatchObject([{ status: 'similar_recorded' }]);
    },
  );

  it.each([
    ['2026-12-05', '2027-01', '2027-01-05'],
    ['2026-12-28', '2027-01', TODAY],
    ['2026-10-31', '2026-11', '2026-11-30'],
  ])('moves %s into %s as %s', async (date, month, expectedDate) => {
    const building = await createBuildingWithSalary(date);

    expect(await listCandidates(building, month)).toMatchObject([{ suggestedDate: expectedDate }]);
  });
});

describe('POST /expenses/bulk', () => {
  it('stores the valid items and reports each failure', async () => {
    const building = await createTestBuilding(context);

    const results = await postItems(building, [
      { date: '2027-01-13' },
      {},
      { vendorId: randomUUID() },
    ]);

    expect(results.map(result => result.errorCode)).toEqual([
      'date_in_future',
      undefined,
      'not_found',
    ]);
    expect(await listItems(building.admin, '/expenses')).toMatchObject([
      { id: results[1]?.expenseId },
    ]);
  });

  it('stores 5,000 items', async () => {
    const building = await createTestBuilding(context);

    await postItems(
      building,
      Array.from({ length: 5_000 }, () => ({ amount: 100 })),
    );

    expect((await getFinances(building)).expenseAmount).toBe(500_000);
  });

  it('repeats an expense once for concurrent requests with duplicate items', async () => {
    const building = await createBuildingWithSalary();
    const item = { ...SALARY, repeatedFromId: building.salaryId };

    await Promise.all([postItems(building, [item, item]), postItems(building, [item, item])]);

    expect((await getFinances(building)).expenseAmount).toBe(SALARY.amount);
  });

  it('repeats an expense again after its repetition is deleted', async () => {
    const building = await createBuildingWithSalary();
    const items = [{ repeatedFromId: building.salaryId }];
    const [result] = await postItems(building, items);
    await building.admin.delete(`/expenses/${result?.expenseId}`, { version: 1 });

    expect(await postItems(building, items)).toMatchObject([{ status: 'recorded' }]);
  });

  it('refuses to repeat an expense of another building', async () => {
    const { salaryId } = await createBuildingWithSalary();

    const results = await postItems(await createTestBuilding(context), [
      { repeatedFromId: salaryId },
    ]);

    expect(results).toEqual([{ status: 'failed', errorCode: 'not_found' }]);
  });
});

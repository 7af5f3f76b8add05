import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { IncomeEntry } from '../../src/modules/income/schemas.ts';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { setUpTestContext, TODAY } from '../support/context.ts';
import { getFinances } from '../support/ledger.ts';

const context = setUpTestContext();
const INTEREST = { category: 'interest', amount: 250_000, date: TODAY };

async function createBuildingWithInterest() {
  const building = await createTestBuilding(context, { startMonth: '2026-12' });
  const { id } = await readBody<IncomeEntry>(building.admin.post('/income', INTEREST));
  return { ...building, entryUrl: `/income/${id}` };
}

describe('other income', () => {
  it('counts toward the corpus', async () => {
    const building = await createBuildingWithInterest();

    expect(await getFinances(building)).toMatchObject({
      incomeAmount: 250_000,
      corpusBalance: 250_000,
    });
  });

  it.each([
    ['2027-01-13', 'date_in_future'],
    ['2026-11-30', 'date_before_start_month'],
  ])('refuses the date %s with %s', async (date, expectedCode) => {
    const { admin, entryUrl } = await createBuildingWithInterest();

    expect((await admin.post('/income', { ...INTEREST, date })).json().code).toBe(expectedCode);
    expect((await admin.patch(entryUrl, { version: 1, date })).json().code).toBe(expectedCode);
  });

  it('restates both months after an edit', async () => {
    const building = await createBuildingWithInterest();

    await building.admin.patch(building.entryUrl, {
      version: 1,
      date: '2026-12-31',
      amount: 260_000,
    });

    const { recentMonths } = await getFinances(building);
    expect(recentMonths.slice(-2).map(totals => totals.incomeAmount)).toEqual([260_000, 0]);
  });

  it('refuses a stale version', async () => {
    const { admin, entryUrl } = await createBuildingWithInterest();
    await admin.patch(entryUrl, { version: 1, amount: 1 });

    expect((await admin.patch(entryUrl, { version: 1, amount: 2 })).json().code).toBe(
      'version_conflict',
    );
  });

  it('leaves the list and the corpus once, however often it is deleted', async () => {
    const building = await createBuildingWithInterest();

    await building.admin.delete(building.entryUrl, { version: 1 });
    await building.admin.delete(building.entryUrl, { version: 2 });

    expect(await listItems(building.admin, '/income')).toEqual([]);
    expect((await getFinances(building)).corpusBalance).toBe(0);
  });

  it('audits every change', async () => {
    const { admin, entryUrl } = await createBuildingWithInterest();

    await admin.patch(entryUrl, { version: 1, category: 'rent' });
    await admin.delete(entryUrl, { version: 2 });

    expect(await listItems(admin, '/audit', { entity: 'income' })).toMatchObject([
      { action: 'delete' },
      { action: 'update', before: { category: 'interest' }, after: { category: 'rent' } },
      { action: 'create' },
    ]);
  });

  it('is not found from another building', async () => {
    const { entryUrl } = await createBuildingWithInterest();
    const { admin } = await createTestBuilding(context);

    expect((await admin.get(entryUrl)).statusCode).toBe(404);
  });
});

import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { createBuildingWithOwner } from './support.ts';

const context = setUpTestContext();

async function getYearlyFinances(year: number) {
  const building = await createBuildingWithOwner(context, {
    startMonth: '2026-02',
    corpusOpening: 1_000,
  });
  await recordPayment(building, { amount: 200, paidOn: '2026-03-31' });
  await recordPayment(building, { amount: 30, paidOn: '2026-04-01' });
  return (await building.owner.get('/finances/yearly', { year })).json();
}

describe('GET /finances/yearly', () => {
  it("starts at the building's start month and ends in March", async () => {
    expect((await getYearlyFinances(2025)).months).toEqual([
      { month: '2026-03', incomeAmount: 200, expenseAmount: 0, closingBalance: 1_200 },
      { month: '2026-02', incomeAmount: 0, expenseAmount: 0, closingBalance: 1_000 },
    ]);
  });

  it("opens with the previous year's closing balance", async () => {
    expect(await getYearlyFinances(2026)).toMatchObject({
      openingBalance: 1_200,
      incomeAmount: 30,
      closingBalance: 1_230,
    });
  });

  it('lists no month after the current one', async () => {
    expect((await getYearlyFinances(2026)).months[0].month).toBe('2027-01');
  });
});

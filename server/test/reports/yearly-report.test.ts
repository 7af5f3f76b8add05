import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { sumBy } from '../../src/common/arrays.ts';
import { listMonths } from '../../src/common/calendar.ts';
import { createTestBuilding, type TestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createLevy } from '../support/dues.ts';
import { createContract, createExpense } from '../support/expenses.ts';
import { recordPayment } from '../support/ledger.ts';
import { parseBalances, readMonthlyText, readPdfText } from './support.ts';

const context = setUpTestContext();
const YEAR = { year: 2026 };
const AFTER_YEAR_END = '2027-04-20T10:00:00+05:30';

let building: TestBuilding;
let yearText: string;
let monthBalances: ReturnType<typeof parseBalances>[];

/** Every month from March 2026 to April 2027, flat 101 pays its due and a repair is recorded. */
async function recordFourteenMonths() {
  context.clock.setNow('2026-03-01T10:00:00+05:30');
  building = await createTestBuilding(context, { corpusOpening: 1_000_000 });

  for (const [index, month] of listMonths('2026-03', '2027-04').entries()) {
    context.clock.setNow(`${month}-05T10:00:00+05:30`);
    await recordPayment(building);
    await createExpense(building, { date: `${month}-01`, amount: 10_001 * (index + 1) });
    if (month === '2027-01') {
      await createLevy(building);
      await createContract(building);
      await recordPayment(building, { amount: 175_000 });
    }
  }
  await recordPayment(building, { flatId: building.flatIds[1], amount: 2_950_000 });
}

describe('GET /reports/yearly', () => {
  beforeAll(async () => {
    await recordFourteenMonths();
    yearText = await readPdfText(building.admin, '/reports/yearly', YEAR);
    const months = listMonths('2026-04', '2027-03');
    const monthTexts = await Promise.all(months.map(month => readMonthlyText(building, { month })));
    monthBalances = monthTexts.map(parseBalances);
  });

  beforeEach(() => context.clock.setNow(AFTER_YEAR_END));

  it('prints opening + income - expenses = closing for the year and each month', () => {
    for (const balances of [parseBalances(yearText), ...monthBalances]) {
      const { openingBalance, incomeAmount, expenseAmount, closingBalance } = balances;
      expect(openingBalance + incomeAmount - expenseAmount).toBe(closingBalance);
    }
  });

  it("prints each month's closing balance as the next month's opening balance", () => {
    expect(monthBalances.slice(1).map(month => month.openingBalance)).toEqual(
      monthBalances.slice(0, -1).map(month => month.closingBalance),
    );
  });

  it('equals the sum of its twelve monthly reports', () => {
    expect(parseBalances(yearText)).toEqual({
      openingBalance: monthBalances[0]!.openingBalance,
      incomeAmount: sumBy(monthBalances, month => month.incomeAmount),
      expenseAmount: sumBy(monthBalances, month => month.expenseAmount),
      closingBalance: monthBalances[11]!.closingBalance,
    });
  });

  it.each(['/finances/yearly', '/reports/yearly/summary'])(
    'prints the figures of %s',
    async url => {
      expect(await readBody(building.admin.get(url, YEAR))).toMatchObject(parseBalances(yearText));
    },
  );

  it.each([
    ['income by month and kind', 'Jan 2027 ₹2,000.00 ₹1,500.00 ₹250.00 ₹3,750.00'],
    ['expenses by month and category', 'Month Repairs Total Apr 2026 ₹200.02 ₹200.02'],
    [
      'the comparison with the previous year',
      '2026-27 2025-26 Change Repairs ₹9,000.90 ₹100.01 ₹8,900.89',
    ],
    ['levies as of the year end', 'Painting 31 Jan 2027 3 ₹4,500.00 ₹1,500.00 ₹3,000.00'],
    ['what flats owe at the year end', 'Total owed 102 ₹27,500.00 103 ₹27,500.00 Total ₹55,000.00'],
    ['advances as of the year end', '101 ₹250.00 Total ₹250.00'],
    ['contracts', 'Lift contract 1 Apr 2026 31 Mar 2027'],
    ['signature lines', 'Treasurer Name and date Auditor Name and date'],
  ])('prints %s', (_, expectedText) => {
    expect(yearText).toContain(expectedText);
  });

  it('says that the first year has no comparison', async () => {
    const text = await readPdfText(building.admin, '/reports/yearly', { year: 2025 });

    expect(text).toContain('there are no figures for 2024-25');
  });
});

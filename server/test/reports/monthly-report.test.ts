import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { createTestBuilding } from '../support/buildings.ts';
import { CURRENT_MONTH, runJobsOn, setUpTestContext } from '../support/context.ts';
import { changeDue, changeSettings, setOpeningBalance } from '../support/dues.ts';
import { deletePayment, getFinances, recordPayment } from '../support/ledger.ts';
import { createMeteredBuilding, postBill } from '../water/support.ts';
import {
  createReportBuilding,
  DECEMBER,
  getMonthlySummary,
  parseBalances,
  readMonthlyText,
} from './support.ts';

const context = setUpTestContext();
const JANUARY = { month: CURRENT_MONTH };

describe('GET /reports/monthly', () => {
  it('prints the balances of the API', async () => {
    const building = await createReportBuilding(context);

    const { openingBalance, ...balances } = parseBalances(await readMonthlyText(building));

    expect(openingBalance).toBe(5_000_000);
    expect(balances).toEqual({
      incomeAmount: 480_000,
      expenseAmount: 100_000,
      closingBalance: 5_380_000,
    });
    expect(await getFinances(building, DECEMBER)).toMatchObject(balances);
    expect(await getMonthlySummary(building)).toMatchObject({ openingBalance, ...balances });
  });

  it.each([
    ['income by kind', 'Maintenance ₹4,500.00 Bank interest ₹300.00'],
    ['income by method', 'UPI ₹4,000.00 Cash ₹500.00 Not stated ₹300.00'],
    ['expenses by category', 'Expenses by category Repairs ₹1,000.00'],
    ['each expense', '5 Dec 2026 Repairs Terrace valve Test Admin ₹1,000.00'],
    ["a flat's status and arrears", 'B-201 Partial ₹2,000.00 ₹500.00 ₹2,000.00 ₹3,500.00'],
    ['records entered after the month', '12 Jan 2027 Test Admin Payment 2 ₹4,500.00'],
  ])('prints %s', async (_, expectedText) => {
    expect(await readMonthlyText(await createReportBuilding(context))).toContain(expectedText);
  });

  it("prints the water bill with each flat's readings and share", async () => {
    const building = await createMeteredBuilding(context);
    await postBill(building);

    const text = await readMonthlyText(building);

    expect(text).toContain('Whole building: ₹4,000.00 for 40 units');
    expect(text).toContain('102 100 130 30 ₹3,000.00');
  });

  it("prints the water charge within a flat's dues", async () => {
    const building = await createMeteredBuilding(context);
    await postBill(building);

    expect(await readMonthlyText(building, JANUARY)).toContain('102 Pending ₹5,000.00 ₹3,000.00');
  });

  it.each(['2026-10', '2027-02'])('returns 400 for %s, which is outside the books', async month => {
    const { admin } = await createReportBuilding(context);

    const response = await admin.get('/reports/monthly', { month });

    expect([response.statusCode, response.json().code]).toEqual([
      400,
      'report_period_out_of_range',
    ]);
  });
});

describe('block report', () => {
  it('names no flat of another block, even in a correction', async () => {
    const building = await createReportBuilding(context);
    await deletePayment(building, building.partialPayment);

    const text = await readMonthlyText(building, {
      ...DECEMBER,
      blockId: building.flats[0]!.blockId,
    });

    expect(text.match(/[AB]-\d+/g)).toEqual(['A-101', 'A-102']);
  });

  it('labels building-wide figures', async () => {
    const building = await createReportBuilding(context);

    const text = await readMonthlyText(building, {
      ...DECEMBER,
      blockId: building.flats[0]!.blockId,
    });

    expect(text).toContain('Accounts (whole building) Opening balance');
    expect(text).toContain('Expenses (whole building)');
    expect(text).toContain('Collection (Block A) Flats paid 1 of 2');
  });

  it("returns 404 for another building's block", async () => {
    const { admin } = await createTestBuilding(context);
    const { flats } = await createReportBuilding(context);

    const response = await admin.get('/reports/monthly', {
      ...JANUARY,
      blockId: flats[0]!.blockId,
    });

    expect(response.statusCode).toBe(404);
  });
});

describe('figures of a past month', () => {
  it('ignore a payment for that month that is dated later', async () => {
    const building = await createReportBuilding(context);
    const expectedSummary = await getMonthlySummary(building);

    await recordPayment(building, { ...DECEMBER, flatId: building.flatIds[1], amount: 900_000 });

    expect(await getMonthlySummary(building)).toEqual(expectedSummary);
    expect(await readMonthlyText(building)).toContain(
      'A-102 Pending ₹2,000.00 ₹2,000.00 ₹4,000.00',
    );
  });

  it('keep an advance after later dues have used it', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { amount: 600_000 });

    await runJobsOn(context, '2027-03-02');

    expect(await getMonthlySummary(building, JANUARY)).toMatchObject({
      incomeByKind: [
        { key: 'advance', amount: 400_000 },
        { key: 'maintenance', amount: 200_000 },
      ],
      collection: { advanceAmount: 400_000, outstandingAmount: 400_000 },
    });
  });

  it('count an opening advance toward dues but not as income', async () => {
    const building = await createTestBuilding(context, { startMonth: DECEMBER.month });

    await setOpeningBalance(building, -300_000);

    expect(await getMonthlySummary(building)).toMatchObject({
      incomeAmount: 0,
      collection: { paidCount: 1, advanceAmount: 100_000 },
    });
  });
});

describe('corrections', () => {
  it('restate the month of a deleted payment', async () => {
    const building = await createReportBuilding(context);

    await deletePayment(building, building.payment);

    expect(await getMonthlySummary(building)).toMatchObject({
      incomeAmount: 80_000,
      closingBalance: 4_980_000,
    });
  });

  it.each([DECEMBER, JANUARY])('are listed in the report for $month', async query => {
    const building = await createReportBuilding(context);

    await deletePayment(building, building.payment);

    expect(await readMonthlyText(building, query)).toContain(
      'Test Admin Receipt 1 · A-101 · 5 Dec 2026 Deleted · ₹4,000.00 · Cheque bounced',
    );
  });

  it('are not listed for a month before the corrected record', async () => {
    const building = await createReportBuilding(context);

    await deletePayment(building, building.payment);

    expect((await getMonthlySummary(building, { month: '2026-11' })).correctionCount).toBe(0);
  });

  it('include a waived due and a changed opening corpus', async () => {
    const building = await createReportBuilding(context);

    await changeDue(building, 'maintenance', { waived: true });
    await changeSettings(building, { corpusOpening: 6_000_000 });

    expect(await readMonthlyText(building)).toMatch(
      /Waived: no to yes .* Opening corpus: ₹50,000.00 to ₹60,000.00/,
    );
  });

  it('include a first opening advance only for a month that had ended', async () => {
    const building = await createReportBuilding(context);

    await setOpeningBalance(building, -300_000);

    expect(await readMonthlyText(building)).toContain('Opening advance: ₹0.00 to ₹3,000.00');
    expect((await getMonthlySummary(building, JANUARY)).correctionCount).toBe(0);
  });

  it('include the dues of a deleted flat, except in a block report', async () => {
    const building = await createReportBuilding(context);
    const blockQuery = { ...DECEMBER, blockId: building.flats[2]!.blockId };

    await readBody(building.admin.delete(`/flats/${building.flatIds[1]}`));

    expect(await readMonthlyText(building)).toContain('Flat · A-102 Deleted · ₹6,000.00');
    expect(await readMonthlyText(building, blockQuery)).not.toContain('A-102');
  });

  it('exclude an edit that changes no figure', async () => {
    const { expense, ...building } = await createReportBuilding(context);

    await readBody(building.admin.patch(`/expenses/${expense.id}`, { version: 1, note: 'Valve' }));

    expect((await getMonthlySummary(building)).correctionCount).toBe(0);
  });
});

describe('late entries', () => {
  it("include backdated records that changed the next month's opening balance", async () => {
    const building = await createReportBuilding(context);

    expect(await readMonthlyText(building, JANUARY)).toContain(
      'Test Admin Expense · in the opening balance 1 ₹1,000.00',
    );
  });

  it('include opening arrears only for a month that had ended', async () => {
    const building = await createTestBuilding(context, { startMonth: DECEMBER.month });

    await setOpeningBalance(building, 300_000);

    expect(await readMonthlyText(building)).toContain('Test Admin Due 1 ₹3,000.00');
    expect(await readMonthlyText(building, JANUARY)).not.toContain('Entered later');
  });
});

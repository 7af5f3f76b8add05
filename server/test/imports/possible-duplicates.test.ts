import { describe, expect, it } from 'vitest';
import { setUpTestContext } from '../support/context.ts';
import { createExpense } from '../support/expenses.ts';
import { getFinances, recordPayment } from '../support/ledger.ts';
import { buildStatement, confirmRows, createSampleBuilding, previewRows } from './support.ts';

const CREDIT = buildStatement('02/01/27,UPI/700212345601/K SRINIVAS,2500');

const context = setUpTestContext();

async function createBuildingWithPayments(...payments: object[]) {
  const building = await createSampleBuilding(context, { startMonth: '2026-12' });
  for (const payment of payments) {
    await recordPayment(building, { amount: 250_000, paidOn: '2027-01-02', ...payment });
  }
  return building;
}

describe('a credit that resembles a payment', () => {
  it.each([
    ['was entered ten days late', [{ paidOn: '2027-01-12' }]],
    ['has one wrong digit in its reference', [{ ref: '700212345607' }]],
    ['has two transposed digits in its reference', [{ ref: '700212345610' }]],
    ['was entered in two parts', [{ amount: 200_000 }, { amount: 50_000 }]],
    ['can belong to the previous statement', [{ paidOn: '2026-12-28' }]],
  ])('is left to the admin if the payment %s', async (_, payments) => {
    const rows = await previewRows(await createBuildingWithPayments(...payments), CREDIT);

    expect(rows).toMatchObject([
      {
        status: 'unmatched',
        reason: 'similar_payment',
        suggestedMatch: null,
        flatLabels: ['A-001'],
      },
    ]);
  });

  it("is suggested beside the previous month's payment", async () => {
    const building = await createBuildingWithPayments({ paidOn: '2026-12-08' });

    expect(await previewRows(building, CREDIT)).toMatchObject([{ status: 'suggested' }]);
  });

  it('becomes a second payment if the admin chooses the flat', async () => {
    const building = await createBuildingWithPayments({ paidOn: '2026-12-28' });
    const rows = await previewRows(building, CREDIT);

    await confirmRows(building, rows, { type: 'payment', flatId: building.flatId });

    expect((await getFinances(building)).corpusBalance).toBe(500_000);
  });
});

it("does not treat a weekly debit as the previous month's expense", async () => {
  const building = await createBuildingWithPayments();
  await createExpense(building, { amount: 120_000, date: '2026-12-28' });

  const rows = await previewRows(building, buildStatement('03/01/27,TANKER,-1200'));

  expect(rows).toMatchObject([
    { status: 'unmatched', reason: 'similar_record', similarRecordDate: '2026-12-28' },
  ]);
});

describe('a confirmed transaction in another export', () => {
  const WITH_REFERENCE = '03/01/27,NEFT IMRAN ALI B102 HDFCN27003123456,3200,9200';
  const WITHOUT_REFERENCE = '03/01/27,NEFT IMRAN ALI B102,3200,9200';

  it.each([
    [WITH_REFERENCE, WITHOUT_REFERENCE, 'confirmed_before'],
    [WITHOUT_REFERENCE, WITH_REFERENCE, 'confirmed_before'],
    [WITH_REFERENCE, WITH_REFERENCE.replace('123456', '987654'), 'flat_in_remark'],
    ['04/01/27,SALARY,-500,9500', '04/01/27,SALARY,-500,8500', 'similar_record'],
  ])('after "%s" classifies "%s" as %s', async (confirmedLine, line, reason) => {
    const building = await createSampleBuilding(context);
    await confirmRows(building, await previewRows(building, buildStatement(confirmedLine)));

    expect(await previewRows(building, buildStatement(line))).toMatchObject([{ reason }]);
  });
});

describe('reversals', () => {
  it.each([
    ['02/01/27,CHQ DEP 123456 IMRAN ALI,3200', '04/01/27,CHQ RETURN 123456 NO FUNDS,-3200'],
    ['02/01/27,UPI/700212345601/tanker,-1200', '02/01/27,UPI/700212345601/tanker,1200'],
    ['02/01/27,NEFT IMRAN ALI SALARY,-9000', '03/01/27,NEFT RETURN-IMRAN ALI-ACCOUNT CLOSED,9000'],
  ])('suggests neither "%s" nor "%s"', async (...lines) => {
    const rows = await previewRows(await createSampleBuilding(context), buildStatement(...lines));

    expect(rows.map(row => row.reason)).toEqual(['reversed', 'reversed']);
  });

  it('suggests a returned cheque that is deposited again', async () => {
    const bytes = buildStatement(
      '02/01/27,CHQ DEP 123456 IMRAN ALI,3200',
      '04/01/27,CHQ RETURN 123456,-3200',
      '08/01/27,CHQ DEP 123456 IMRAN ALI,3200',
    );

    const rows = await previewRows(await createSampleBuilding(context), bytes);

    expect(rows.map(row => row.reason)).toEqual(['reversed', 'reversed', 'owner_name']);
  });

  it('does not pair a returned cheque with another credit of its amount', async () => {
    const bytes = buildStatement(
      '02/01/27,UPI/700212345601/IMRAN ALI,3200',
      '04/01/27,CHQ RETURN,-3200',
    );

    const rows = await previewRows(await createSampleBuilding(context), bytes);

    expect(rows.map(row => row.reason)).toEqual(['owner_name', 'reversed']);
  });
});

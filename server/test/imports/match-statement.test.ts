import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { StatementPreview } from '../../src/modules/imports/statement/schemas.ts';
import { submitClaim } from '../claims/support.ts';
import { addTestMember } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createExpense } from '../support/expenses.ts';
import { getFinances, recordPayment } from '../support/ledger.ts';
import { buildStatement, createSampleBuilding, previewRows, readFixture } from './support.ts';

const CREDIT_LINE = '02/01/27,UPI/700212345601/K SRINIVAS,2500';

const context = setUpTestContext();

async function previewWithPayment(payment: object, ...lines: string[]) {
  const building = await createSampleBuilding(context);
  await recordPayment(building, {
    amount: 250_000,
    method: 'upi',
    paidOn: '2027-01-03',
    ...payment,
  });
  return previewRows(building, buildStatement(...lines));
}

it.each(['sbi.xls', 'hdfc.txt', 'axis.csv', 'icici.xls', 'kotak.csv'])(
  'gives the expected suggestions for statement-%s',
  async name => {
    const building = await createSampleBuilding(context);

    const rows = await previewRows(building, readFixture(`statement-${name}`));

    expect(rows).toMatchObject([
      { status: 'suggested', reason: 'owner_name', flatLabels: ['A-001'] },
      { status: 'suggested', reason: 'flat_in_remark', flatLabels: ['B-102'] },
      { status: 'suggested', suggestedMatch: { type: 'expense', category: 'salary' } },
      { status: 'unmatched', reason: 'unknown_payer', suggestedMatch: null },
      { status: 'unmatched', reason: 'cash_deposit' },
      { status: 'unmatched', reason: 'cash_deposit' },
      { status: 'suggested', suggestedMatch: { type: 'income', category: 'interest' } },
    ]);
  },
);

it('records nothing in a preview', async () => {
  const building = await createSampleBuilding(context);

  await previewRows(building, readFixture('statement-axis.csv'));

  expect((await getFinances(building)).corpusBalance).toBe(0);
});

it.each([
  ['02/01/27,UPI/700212345601/JOHN/flat 102,2500', 'several_flats'],
  ['02/01/27,UPI/700212345601/JOHN,115700.50', 'unknown_payer'],
  ['02/01/27,ATM WDL WATER TANK ROAD,-500', 'cash_withdrawal'],
  ['02/01/27,FD 103 PRINCIPAL AND INTEREST,500000', 'unknown_payer'],
  ['31/12/26,UPI/700212345601/K SRINIVAS,2500', 'before_start_month'],
  ['01/02/27,UPI/700212345601/K SRINIVAS,2500', 'future_date'],
])('suggests nothing for "%s", with reason %s', async (line, reason) => {
  const rows = await previewRows(await createSampleBuilding(context), buildStatement(line));

  expect(rows).toMatchObject([{ reason, suggestedMatch: null }]);
});

it("suggests the flat, not the bank's interest, for dues paid with interest", async () => {
  const bytes = buildStatement('02/01/27,TPT-maint with interest B102-IMRAN ALI,3300');

  const rows = await previewRows(await createSampleBuilding(context), bytes);

  expect(rows).toMatchObject([{ reason: 'flat_in_remark', flatLabels: ['B-102'] }]);
});

it('prefers the reference of a pending claim to the name', async () => {
  const building = await createSampleBuilding(context);
  const flatId = building.flatIds[2]!;
  const owner = await addTestMember(building, 'owner', flatId);
  await submitClaim({ owner, flatId }, { amount: 250_000, ref: '700212345601' });

  const rows = await previewRows(building, buildStatement(CREDIT_LINE));

  expect(rows).toMatchObject([{ reason: 'claim_reference', suggestedMatch: { flatId } }]);
});

it('recognizes a recorded expense by its amount and date', async () => {
  const building = await createSampleBuilding(context);
  await createExpense(building, { amount: 1_200_000, date: '2027-01-03' });

  const rows = await previewRows(building, buildStatement('04/01/27,NEFT TO RAMU,-12000'));

  expect(rows).toMatchObject([{ status: 'recorded', reason: 'expense_details' }]);
});

describe('recorded payments', () => {
  it.each([
    [{ ref: '700212345601', paidOn: '2027-01-12' }, 'recorded', 'payment_reference'],
    [{ ref: 'UTR 7002 1234 5601' }, 'recorded', 'payment_reference'],
    [{ ref: '700212345601', amount: 100 }, 'unmatched', 'amount_differs'],
    [{ ref: null }, 'recorded', 'payment_details'],
    [{ ref: 'GPay' }, 'recorded', 'payment_details'],
    [{ ref: '700299999999' }, 'suggested', 'owner_name'],
    [{ paidOn: '2027-01-12' }, 'unmatched', 'similar_payment'],
  ])('classifies a credit beside the payment %j as %s', async (payment, status, reason) => {
    expect(await previewWithPayment(payment, CREDIT_LINE)).toMatchObject([{ status, reason }]);
  });

  it('matches one payment only to the nearest of two equal credits', async () => {
    const rows = await previewWithPayment(
      {},
      CREDIT_LINE,
      '03/01/27,UPI/700312345601/K SRINIVAS,2500',
    );

    expect(rows.map(row => row.status)).toEqual(['suggested', 'recorded']);
  });

  it('does not match a payment by its amount and date alone', async () => {
    const rows = await previewWithPayment({}, '03/01/27,UPI/700312345601/JOHN,2500');

    expect(rows).toMatchObject([{ status: 'unmatched' }]);
  });
});

it('does not offer an archived flat for a credit', async () => {
  const building = await createSampleBuilding(context);
  await recordPayment(building);
  await readBody(building.admin.delete(`/flats/${building.flatId}`));

  const { flats } = await readBody<StatementPreview>(
    building.admin.uploadFile('/imports/statements/preview', buildStatement(CREDIT_LINE)),
  );

  expect(flats.map(flat => flat.label)).toEqual(['A-102', 'A-103', 'B-001', 'B-102']);
});

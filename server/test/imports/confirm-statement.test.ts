import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { Decision } from '../../src/modules/imports/statement/schemas.ts';
import type { Payment } from '../../src/modules/payments/schemas.ts';
import { listPendingClaims, submitClaim } from '../claims/support.ts';
import { addTestMember, listItems, type TestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { getFinances, recordPayment } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';
import {
  buildStatement,
  confirmRows,
  createSampleBuilding,
  previewRows,
  readFixture,
} from './support.ts';

const SAMPLE = readFixture('statement-axis.csv');
const CREDIT_LINE = '02/01/27,UPI/700212345601/K SRINIVAS,2500';
const SUGGESTED_NET_AMOUNT = 250_000 + 320_000 - 1_200_000 + 81_250;

const context = setUpTestContext();

async function importStatement(building: TestBuilding, bytes: Buffer, decision?: Decision) {
  return confirmRows(building, await previewRows(building, bytes), decision);
}

function listFirstFlatPayments({ admin, flatId }: TestBuilding) {
  return listItems<Payment>(admin, '/payments', { flatId });
}

describe('confirming', () => {
  it('records every suggestion in one call', async () => {
    const building = await createSampleBuilding(context);

    await importStatement(building, SAMPLE);

    expect((await getFinances(building)).corpusBalance).toBe(SUGGESTED_NET_AMOUNT);
  });

  it("stores the bank's date, method and reference on a payment", async () => {
    const building = await createSampleBuilding(context);

    await importStatement(building, SAMPLE);

    expect(await listFirstFlatPayments(building)).toMatchObject([
      { paidOn: '2027-01-02', month: '2027-01', method: 'upi', ref: '700212345601' },
    ]);
  });

  it.each(['700212345601', undefined])(
    'confirms a claim with ref %s and notifies its author once',
    async ref => {
      const building = await createSampleBuilding(context);
      const owner = await addTestMember(building, 'owner');
      await submitClaim({ ...building, owner }, { amount: 250_000, paidOn: '2027-01-02', ref });

      await importStatement(building, SAMPLE);

      expect(await listPendingClaims(building.admin)).toEqual([]);
      expect(await listFirstFlatPayments(building)).toHaveLength(1);
      expect(await listInbox(owner)).toHaveLength(1);
    },
  );

  it("links a credit to the chosen flat's payment that has no reference", async () => {
    const building = await createSampleBuilding(context);
    await recordPayment(building, { amount: 250_000, paidOn: '2027-01-05' });
    const bytes = buildStatement('05/01/27,IMPS/700512345602/MEERA NAIR,2500');

    const results = await importStatement(building, bytes, {
      type: 'payment',
      flatId: building.flatId,
    });

    expect(results).toMatchObject([{ status: 'already_recorded' }]);
    expect(await listFirstFlatPayments(building)).toHaveLength(1);
  });

  it('records the second of two equal credits when one is already recorded', async () => {
    const building = await createSampleBuilding(context);
    await recordPayment(building, { amount: 250_000, paidOn: '2027-01-02' });

    await importStatement(
      building,
      buildStatement(CREDIT_LINE, '03/01/27,UPI/700312345601/K SRINIVAS,2500'),
    );

    expect(await listFirstFlatPayments(building)).toHaveLength(2);
  });

  it('masks phone numbers in the note of an expense', async () => {
    const building = await createSampleBuilding(context);

    await importStatement(building, buildStatement('04/01/27,UPI/9876543210@ybl/salary,-500'));

    expect(await listItems(building.admin, '/expenses', { month: '2027-01' })).toMatchObject([
      { note: 'UPI/…3210@ybl/salary' },
    ]);
  });

  it('fails for a flat of another building', async () => {
    const building = await createSampleBuilding(context);
    const { flatId } = await createSampleBuilding(context);

    const results = await importStatement(building, buildStatement(CREDIT_LINE), {
      type: 'payment',
      flatId,
    });

    expect(results).toMatchObject([{ status: 'failed', errorCode: 'not_found' }]);
  });

  it('records the other items when one fails', async () => {
    const building = await createSampleBuilding(context);
    const bytes = buildStatement('02/01/27,SCRAP SALE,100', '01/02/27,SCRAP SALE,200');

    const results = await importStatement(building, bytes, { type: 'income', category: 'other' });

    expect(results).toMatchObject([{ status: 'recorded' }, { errorCode: 'date_in_future' }]);
  });

  it('refuses a credit as an expense', async () => {
    const building = await createSampleBuilding(context);

    const pendingResults = importStatement(building, buildStatement(CREDIT_LINE), {
      type: 'expense',
      category: 'other',
    });

    await expect(pendingResults).rejects.toThrow(/returned 400/);
  });
});

describe('overlapping statements', () => {
  it('records once when two admins confirm the same preview', async () => {
    const building = await createSampleBuilding(context);
    const rows = await previewRows(building, SAMPLE);

    await Promise.all([confirmRows(building, rows), confirmRows(building, rows)]);

    expect((await getFinances(building)).corpusBalance).toBe(SUGGESTED_NET_AMOUNT);
  });

  it.each(['sbi.xls', 'hdfc.txt', 'icici.xls', 'kotak.csv'])(
    'recognizes every row again in statement-%s',
    async name => {
      const building = await createSampleBuilding(context);
      await importStatement(building, SAMPLE);
      await importStatement(building, SAMPLE, { type: 'ignore' });

      const rows = await previewRows(building, readFixture(`statement-${name}`));

      expect(rows.filter(row => row.status === 'recorded')).toHaveLength(7);
    },
  );

  it.each([
    [
      ['06/01/27,CASH,2000,2000', '06/01/27,CASH,2000,4000'],
      ['recorded', 'unmatched'],
    ],
    [
      ['06/01/27,CASH,2000', '06/01/27,CASH,2000'],
      ['recorded', 'unmatched'],
    ],
    [['06/01/27,CASH,2000,4000'], ['unmatched']],
  ])('distinguishes a second equal deposit in %j', async (lines, expectedStatuses) => {
    const building = await createSampleBuilding(context);
    await importStatement(building, buildStatement('06/01/27,CASH,2000,2000'), { type: 'ignore' });

    const rows = await previewRows(building, buildStatement(...lines));

    expect(rows.map(row => row.status)).toEqual(expectedStatuses);
  });

  it('records a row that was ignored before', async () => {
    const building = await createSampleBuilding(context);
    const rows = await previewRows(building, buildStatement(CREDIT_LINE));
    await confirmRows(building, rows, { type: 'ignore' });

    await confirmRows(building, rows);

    expect(await previewRows(building, buildStatement(CREDIT_LINE))).toMatchObject([
      { reason: 'confirmed_before' },
    ]);
  });
});

describe('a payer confirmed in December', () => {
  const DECEMBER_LINE = '05/12/26,IMPS/633912345602/MEERA NAIR/ICICI/Dec maint,2500';
  const JANUARY_LINE = '05/01/27,NEFT ICICN27005123456 MEERA NAIR JAN,2700';

  async function createBuildingWithPayer() {
    const building = await createSampleBuilding(context, { startMonth: '2026-12' });
    await importStatement(building, buildStatement(DECEMBER_LINE), {
      type: 'payment',
      flatId: building.flatId,
    });
    return building;
  }

  it('is suggested in January', async () => {
    const rows = await previewRows(await createBuildingWithPayer(), buildStatement(JANUARY_LINE));

    expect(rows).toMatchObject([{ reason: 'known_payer', flatLabels: ['A-001'] }]);
  });

  it('is unknown after the payment is deleted', async () => {
    const building = await createBuildingWithPayer();
    const { id, version } = (await listFirstFlatPayments(building))[0]!;
    await readBody(building.admin.delete(`/payments/${id}`, { version, reason: 'Wrong flat' }));

    const rows = await previewRows(building, buildStatement(DECEMBER_LINE, JANUARY_LINE));

    expect(rows.map(row => row.reason)).toEqual(['record_deleted', 'unknown_payer']);
  });
});

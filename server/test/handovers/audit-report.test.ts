import { beforeAll, describe, expect, it } from 'vitest';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import {
  buildFlats,
  createReportBuilding,
  parseBalances,
  readPdfText,
} from '../reports/support.ts';
import { addTestMember, createTestBuilding, DUE_AMOUNT } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { changeSettings } from '../support/dues.ts';
import { createContract, createExpense, createVendor } from '../support/expenses.ts';
import { deletePayment, recordPayment } from '../support/ledger.ts';
import { createHandover } from './support.ts';

const context = setUpTestContext();

async function readHandoverText(admin: ApiClient, successor: ApiClient) {
  const { reportFileId } = await createHandover(admin, successor);
  return readPdfText(admin, `/files/${reportFileId}`);
}

describe('first audit report', () => {
  let text: string;
  let summary: object;

  beforeAll(async () => {
    const building = await createReportBuilding(context);
    const { admin, expense, flatId } = building;
    const owner = await addTestMember(building, 'owner');
    await readBody(
      owner.post('/claims', { flatId, month: CURRENT_MONTH, amount: DUE_AMOUNT, ref: 'UTR77' }),
    );
    await readBody(owner.post('/requests', { flatId, title: 'Leaking tap' }));
    await readBody(admin.patch(`/expenses/${expense.id}`, { version: 1, amount: 120_000 }));
    await deletePayment(building, building.partialPayment);
    await recordPayment(building, { flatId: building.flatIds[1], amount: 670_000 });
    await createVendor(building);
    await createContract(building);
    await createContract(building, { title: 'Pest control', endDate: '2027-01-11' });

    summary = await readBody(admin.get('/handover/summary'));
    text = await readHandoverText(admin, owner);
  });

  it('prints the balances of the summary', () => {
    const expectedBalances = {
      openingBalance: 5_000_000,
      incomeAmount: 1_100_000,
      expenseAmount: 120_000,
      closingBalance: 5_980_000,
    };

    expect(parseBalances(text)).toEqual(expectedBalances);
    expect(summary).toMatchObject(expectedBalances);
  });

  it.each([
    [
      'what flats owe',
      'Owed by flats Flat Owner Total owed A-101 ₹2,000.00 B-201 ₹6,000.00 Total ₹8,000.00',
    ],
    ['advances', 'A-102 ₹700.00'],
    ['pending claims', 'A-101 Jan 2027 12 Jan 2027 UTR77 ₹2,000.00'],
    ['open requests', 'A-101 Leaking tap Open'],
    ['contracts', 'Lift contract 1 Apr 2026 31 Mar 2027 Active'],
    ['an ended contract', 'Pest control 1 Apr 2026 11 Jan 2027 Ended'],
    ['vendors', 'Balaji Plumbing Plumber +919123456789'],
    ['payments', '5 Dec 2026 1 A-101 Dec 2026 UPI Test Admin ₹4,000.00'],
    ['expenses', 'Repairs Terrace valve Test Admin ₹1,200.00'],
    [
      'changes with their author',
      'Test Admin Expense · Repairs · 5 Dec 2026 Amount: ₹1,000.00 to ₹1,200.00',
    ],
    [
      'deletions with their author',
      'Test Admin Receipt 2 · B-201 · 5 Dec 2026 Deleted · ₹500.00 · Cheque bounced',
    ],
    ['signature lines', 'Handed over by Test Admin Taken over by Test owner Witness'],
  ])('prints %s', (_, expectedText) => {
    expect(text).toContain(expectedText);
  });
});

describe('second audit report', () => {
  it('lists only records entered since the first, including backdated ones', async () => {
    const building = await createReportBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await createHandover(building.admin, owner);
    await createExpense({ ...building, admin: owner }, { date: '2026-11-02', note: 'Late bill' });

    const text = await readHandoverText(owner, building.admin);

    expect(text).toContain('Late bill');
    expect(text).not.toContain('Terrace valve');
    expect(parseBalances(text)).toMatchObject({
      openingBalance: 5_380_000,
      closingBalance: 5_280_000,
    });
  });

  it('lists the appointment of an admin with its author', async () => {
    const building = await createTestBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await createHandover(building.admin, owner);

    expect(await readHandoverText(owner, building.admin)).toContain(
      'Test Admin Member · Test owner Role: none to admin',
    );
  });

  it('explains an opening balance that a correction has changed', async () => {
    const building = await createReportBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await createHandover(building.admin, owner);
    await deletePayment({ ...building, admin: owner }, building.payment);

    expect(await readHandoverText(owner, building.admin)).toMatch(
      /closed at ₹53,800.00.* by -₹4,000.00/,
    );
  });
});

describe('audit report of a large building', () => {
  it('prints monthly totals past 5,000 transactions', async () => {
    const building = await createTestBuilding(context, {
      startMonth: '2026-11',
      flats: buildFlats(1_667),
    });
    const items = building.flatIds.map(flatId => ({ flatId, amount: DUE_AMOUNT }));
    for (const month of ['2026-11', '2026-12', '2027-01']) {
      await readBody(
        building.admin.post('/payments/bulk', {
          month,
          method: 'cash',
          paidOn: `${month}-05`,
          items,
        }),
      );
    }

    const text = await readHandoverText(building.admin, await addTestMember(building, 'owner'));

    expect(text).toContain('Jan 2027 1,667 ₹33,34,000.00 Total ₹1,00,02,000.00');
    expect(text).not.toContain('F1667');
  });

  it('prints the same change to many flats as one row', async () => {
    const building = await createTestBuilding(context, { flats: buildFlats(30) });
    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: CURRENT_MONTH });

    const text = await readHandoverText(building.admin, await addTestMember(building, 'owner'));

    expect(text).toContain(
      'Due · 30 flats · Maintenance · Jan 2027 Amount: ₹2,000.00 to ₹2,500.00',
    );
  });
});

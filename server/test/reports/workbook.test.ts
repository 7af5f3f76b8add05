import { read, utils } from '@e965/xlsx';
import { describe, expect, it } from 'vitest';
import { createTestBuilding, type TestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createExpense } from '../support/expenses.ts';
import { deletePayment } from '../support/ledger.ts';
import { createReportBuilding } from './support.ts';

const context = setUpTestContext();

async function readSheets({ admin }: TestBuilding) {
  const response = await admin.get('/exports/books', { year: 2026 });
  return read(response.rawPayload).Sheets;
}

describe('GET /exports/books', () => {
  it('stores dates and amounts as numbers', async () => {
    const building = await createTestBuilding(context);
    await createExpense(building, { amount: 120_050 });

    const { Expenses } = await readSheets(building);

    expect(Expenses).toMatchObject({ A2: { t: 'n', w: '12 Jan 2027' }, G2: { t: 'n', v: 1200.5 } });
  });

  it.each(['=SUM(A1:A9)', '+91 98765', '001', 'पानी की टंकी'])(
    'stores the note %s as text',
    async note => {
      const building = await createTestBuilding(context);
      await createExpense(building, { note });

      const { Expenses } = await readSheets(building);

      expect(Expenses!.C2).toMatchObject({ t: 's', v: note });
      expect(Expenses!.C2).not.toHaveProperty('f');
    },
  );

  it('keeps repeated and empty values in their rows', async () => {
    const building = await createTestBuilding(context);
    for (const note of ['Tanker', null, 'Tanker']) {
      await createExpense(building, { note });
    }

    const { Expenses } = await readSheets(building);

    const notes = [Expenses!.C2?.v, Expenses!.C3?.v, Expenses!.C4?.v];
    expect(notes).toEqual(['Tanker', undefined, 'Tanker']);
  });

  it("has each month's balances", async () => {
    const sheets = await readSheets(await createReportBuilding(context));

    expect(utils.sheet_to_json(sheets['Receipts and payments']!)).toMatchObject([
      { Opening: 50_000, Income: 0, Expenses: 0, Closing: 50_000 },
      { Opening: 50_000, Income: 4_800, Expenses: 1_000, Closing: 53_800 },
      { Opening: 53_800, Income: 0, Expenses: 0, Closing: 53_800 },
    ]);
  });

  it('keeps void receipts apart from payments', async () => {
    const building = await createReportBuilding(context);
    await deletePayment(building, building.payment);

    const sheets = await readSheets(building);

    expect(utils.sheet_to_json(sheets['Payments from flats']!)).toMatchObject([
      { Receipt: 2, Flat: 'B-201', Amount: 500 },
    ]);
    expect(utils.sheet_to_json(sheets['Void receipts']!)).toMatchObject([
      { Receipt: 1, Reason: 'Cheque bounced' },
    ]);
  });
});

import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { createTestBuilding } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { createExpense } from '../support/expenses.ts';
import { buildFlats, readMonthlyText, readPdfPages } from './support.ts';

const context = setUpTestContext();
const JANUARY = { month: CURRENT_MONTH };

describe('PDF typesetting', () => {
  it('prints Typst markup in a name literally', async () => {
    const name = '#read("x") *a*';
    const building = await createTestBuilding(context, {
      name,
      flats: [{ number: '1', ownerName: name }],
    });

    const text = await readMonthlyText(building, JANUARY);

    expect(text).toContain(`${name} Monthly report`);
    expect(text).toContain(`1 ${name} Pending`);
  });

  it('needs no system font for Telugu and Devanagari', async () => {
    const building = await createTestBuilding(context, { name: 'శ్రీ లక్ష్మీ నిలయం' });
    await createExpense(building, { note: 'A-101 पानी की टंकी ₹1,200.00' });

    const { body } = await building.admin.get('/reports/monthly', JANUARY);

    expect(new Set(body.match(/(?<=BaseFont ?\/\w+\+)\w+/g))).toEqual(
      new Set(['NotoSans', 'NotoSansTelugu']),
    );
    // PDF.js extracts extra characters for the glyphs of a cluster.
    expect(await readMonthlyText(building, JANUARY)).toMatch(/A-101 पा.?नी.? की/);
  });

  it('wraps a long Telugu word inside the page', async () => {
    const building = await createTestBuilding(context);
    await createExpense(building, { note: 'కలప'.repeat(40) });

    const { rawPayload } = await building.admin.get('/reports/monthly', JANUARY);

    const document = await getDocumentProxy(new Uint8Array(rawPayload));
    const { items } = await (await document.getPage(1)).getTextContent();
    const lineWidths = items.flatMap(item =>
      'str' in item && item.str.includes('క') ? item.width : [],
    );
    expect(lineWidths.length).toBeGreaterThan(1);
    expect(Math.max(...lineWidths)).toBeLessThan(250);
  });

  it('keeps a long reference searchable', async () => {
    const note = 'T2701121030123456789012345';
    const building = await createTestBuilding(context);
    await createExpense(building, { note });

    expect(await readMonthlyText(building, JANUARY)).toContain(note);
  });

  it('fits an empty month on one page', async () => {
    const { admin } = await createTestBuilding(context);

    const pages = await readPdfPages(admin, '/reports/monthly', JANUARY);

    expect(pages).toEqual([expect.stringContaining('No expenses in this month.')]);
  });

  it('prints the time of generation in Asia/Kolkata', async () => {
    const building = await createTestBuilding(context);
    context.clock.setNow('2027-01-31T19:00:00Z');

    expect(await readMonthlyText(building, JANUARY)).toContain('on 1 Feb 2027, 12:30 am IST');
  });

  it('lists 2,000 flats with the table header and page number on every page', async () => {
    const { admin } = await createTestBuilding(context, { flats: buildFlats(2_000) });

    const pages = await readPdfPages(admin, '/reports/monthly', JANUARY);

    expect(pages.join(' ').match(/F\d+ Pending/g)).toHaveLength(2_000);
    for (const [index, page] of pages.entries()) {
      expect(page).toContain('Flat Owner Status Dues Collected Arrears Total owed');
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    }
  });
});

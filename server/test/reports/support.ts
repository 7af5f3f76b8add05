import { extractText } from 'unpdf';
import { readBody, type ApiClient } from '../../dev/api-client.ts';
import type { ReportSummary } from '../../src/modules/reports/schemas.ts';
import { createTestBuilding, type TestBuilding } from '../support/buildings.ts';
import type { TestContext } from '../support/context.ts';
import { createExpense } from '../support/expenses.ts';
import { recordPayment } from '../support/ledger.ts';

export const DECEMBER = { month: '2026-12' };

/** The text of each page, with every run of whitespace replaced by one space. */
export async function readPdfPages(client: ApiClient, url: string, query?: object) {
  const response = await client.get(url, query);
  if (response.headers['content-type'] !== 'application/pdf') {
    throw new Error(`GET ${url} returned ${response.statusCode}: ${response.body}`);
  }
  const { text } = await extractText(new Uint8Array(response.rawPayload));
  return text.map(page => page.replace(/\s+/g, ' '));
}

export async function readPdfText(client: ApiClient, url: string, query?: object) {
  return (await readPdfPages(client, url, query)).join(' ');
}

export function readMonthlyText({ admin }: TestBuilding, query: object = DECEMBER) {
  return readPdfText(admin, '/reports/monthly', query);
}

export function getMonthlySummary({ admin }: TestBuilding, query: object = DECEMBER) {
  return readBody<ReportSummary>(admin.get('/reports/monthly/summary', query));
}

function parseFigure(text: string, label: string) {
  const [, amount] = new RegExp(`${label} (-?₹[\\d,]+\\.\\d\\d)`).exec(text)!;
  return Number(amount!.replace(/[₹,.]/g, ''));
}

export function parseBalances(text: string) {
  return {
    openingBalance: parseFigure(text, 'Opening balance'),
    incomeAmount: parseFigure(text, 'Income'),
    expenseAmount: parseFigure(text, 'Expenses'),
    closingBalance: parseFigure(text, 'Closing balance'),
  };
}

export function buildFlats(flatCount: number) {
  return Array.from({ length: flatCount }, (_, index) => ({ number: `F${index + 1}` }));
}

/**
 * Starts in November 2026 with ₹50,000. In December A-101 pays ₹4,000, B-201 pays ₹500, the bank
 * pays ₹300 of interest and a repair costs ₹1,000.
 */
export async function createReportBuilding(context: TestContext) {
  const building = await createTestBuilding(context, {
    startMonth: '2026-11',
    corpusOpening: 5_000_000,
    flats: [
      { blockName: 'A', number: '101' },
      { blockName: 'A', number: '102' },
      { blockName: 'B', number: '201' },
    ],
  });
  const date = '2026-12-05';
  const payment = await recordPayment(building, {
    ...DECEMBER,
    paidOn: date,
    amount: 400_000,
    method: 'upi',
  });
  const partialPayment = await recordPayment(building, {
    ...DECEMBER,
    paidOn: date,
    amount: 50_000,
    flatId: building.flatIds[2],
  });
  const expense = await createExpense(building, { date, note: 'Terrace valve' });
  await readBody(building.admin.post('/income', { category: 'interest', amount: 30_000, date }));
  return { ...building, payment, partialPayment, expense };
}

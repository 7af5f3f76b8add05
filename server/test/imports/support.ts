import { utils, write, type BookType, type WorkSheet } from '@e965/xlsx';
import { readFileSync } from 'node:fs';
import { readBody } from '../../dev/api-client.ts';
import { readFlatList } from '../../src/modules/imports/flat-list/read-flat-list.ts';
import type { ColumnChoices } from '../../src/modules/imports/flat-list/schemas.ts';
import type {
  ConfirmationResult,
  Decision,
  StatementPreview,
  StatementRow,
} from '../../src/modules/imports/statement/schemas.ts';
import { createTestBuilding, type TestBuilding } from '../support/buildings.ts';
import type { TestContext } from '../support/context.ts';

/** The ways in which an editor saves a text file again. */
export const TEXT_ENCODERS = Object.entries({
  'UTF-8 with a byte-order mark': (text: string) => Buffer.from(`\uFEFF${text}`),
  'UTF-16LE': (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16BE': (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'CRLF line endings': (text: string) => Buffer.from(text.replace(/\r?\n/g, '\r\n')),
  'CR line endings': (text: string) => Buffer.from(text.replace(/\r?\n/g, '\r')),
});

export function readFixture(fileName: string) {
  return readFileSync(new URL(`./fixtures/${fileName}`, import.meta.url));
}

export function buildWorkbook(
  sheets: Record<string, WorkSheet>,
  bookType: BookType = 'xlsx',
): Buffer {
  return write({ SheetNames: Object.keys(sheets), Sheets: sheets }, { type: 'buffer', bookType });
}

export function buildSpreadsheet(rows: unknown[][], bookType?: BookType) {
  return buildWorkbook({ Sheet1: utils.aoa_to_sheet(rows) }, bookType);
}

export function readFlats(content: string | Buffer, choices: ColumnChoices = {}) {
  return readFlatList({ bytes: Buffer.from(content), choices });
}

/** Each line is `date,narration,amount` with an optional balance. A debit is negative. */
export function buildStatement(...lines: string[]) {
  return Buffer.from(['Date,Narration,Amount,Balance', ...lines].join('\n'));
}

/** Has the sample flats, B-001 and B-102. */
export function createSampleBuilding(context: TestContext, overrides: object = {}) {
  const flats = readFlats(readFixture('flats-clean.csv')).rows;
  return createTestBuilding(context, { dueAmount: 250_000, flats, ...overrides });
}

export async function previewRows({ admin }: TestBuilding, bytes: Buffer) {
  return (await readBody<StatementPreview>(admin.uploadFile('/imports/statements/preview', bytes)))
    .rows;
}

/** Confirms `decision`, or else the suggestion, for each row that is not recorded. */
export async function confirmRows(
  { admin }: TestBuilding,
  rows: StatementRow[],
  decision?: Decision,
) {
  const body = {
    items: rows
      .map(row => ({ ...row, decision: decision ?? row.suggestedMatch }))
      .filter(item => item.decision && item.status !== 'recorded'),
    matchedRecordIds: rows.flatMap(row => row.matchedRecordId ?? []),
  };
  const response = admin.post('/imports/statements/confirm', body);
  return (await readBody<{ results: ConfirmationResult[] }>(response)).results;
}

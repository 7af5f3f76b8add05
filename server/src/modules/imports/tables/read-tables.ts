import { read, type WorkBook } from '@e965/xlsx';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { ApiError, BadRequestError } from '../../../common/errors.ts';
import { LIMITS } from '../../../common/limits.ts';
import { assertArchiveSize } from './assert-archive-size.ts';
import { readSheetRows } from './read-sheet-rows.ts';
import {
  createEmptyFileError,
  createRowLimitError,
  MAX_PREAMBLE_ROWS,
  type Table,
} from './table.ts';

const SEPARATORS = ['\t', ';', '|', ','];
const SIGNATURES = { pdf: '25504446', xlsx: '504b0304', xls: 'd0cf11e0' };
const MAX_ROW_NUMBER = LIMITS.maxImportRows + MAX_PREAMBLE_ROWS;

/** `raw` keeps `001` and `1-2` as text. `sheetRows` stops the parser soon after the row limit. */
const READ_OPTIONS = {
  raw: true,
  dense: true,
  cellNF: true,
  cellFormula: false,
  cellHTML: false,
  sheetRows: MAX_ROW_NUMBER + MAX_PREAMBLE_ROWS,
};

function listVisibleSheets({ SheetNames, Sheets, Workbook }: WorkBook): Table[] {
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map(sheetName => ({
    sheetName,
    rows: readSheetRows(Sheets[sheetName] ?? {}, Workbook?.WBProps?.date1904),
  }));
}

function splitText(text: string, separator: string): Table {
  // SheetJS recognizes a quoted cell only if no space surrounds the quotes.
  const unpaddedText = text
    .replace(new RegExp(`(^|[${separator}]) +"`, 'gm'), '$1"')
    .replace(new RegExp(`" +($|[${separator}])`, 'gm'), '"$1');
  const workbook = read(`sep=${separator}\n${unpaddedText}`, { ...READ_OPTIONS, type: 'string' });
  return { separator, rows: listVisibleSheets(workbook).flatMap(sheet => sheet.rows) };
}

function parseText(text: string): Table[] {
  if (text.includes('\0')) {
    throw new Error('File contains NUL characters');
  }
  // Some banks export an HTML table with the extension .xls.
  if (text.trimStart().startsWith('<')) {
    return listVisibleSheets(read(text.trimStart(), { ...READ_OPTIONS, type: 'string' }));
  }
  return SEPARATORS.map(separator => splitText(text, separator));
}

function parseBytes(bytes: Uint8Array): Table[] {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === SIGNATURES.pdf) {
    throw new BadRequestError('import_file_pdf', 'File is a PDF; expected Excel or CSV');
  }
  if (signature === SIGNATURES.xlsx) {
    assertArchiveSize(bytes);
  }
  if (signature === SIGNATURES.xlsx || signature === SIGNATURES.xls) {
    return listVisibleSheets(read(Buffer.from(bytes), { ...READ_OPTIONS, type: 'buffer' }));
  }
  return parseText(legacyHookDecode(bytes));
}

function convertParserError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  return /password|encrypt/i.test(String(error))
    ? new BadRequestError(
        'import_file_protected',
        'File is password-protected; expected unprotected Excel or CSV',
      )
    : new BadRequestError(
        'import_file_unreadable',
        `File is not valid Excel or CSV: ${String(error)}`,
      );
}

/**
 * Returns the candidate tables of a file, among which the caller selects by column names. Counting
 * separators would not do: an address or `1,00,000.00` has more commas than its row has tabs.
 */
export function readTables(bytes: Uint8Array): Table[] {
  let tables: Table[];
  try {
    tables = parseBytes(bytes).filter(table => table.rows.length > 0);
  } catch (error) {
    throw convertParserError(error);
  }
  if (tables.length === 0) {
    throw createEmptyFileError();
  }
  return tables;
}

/** Throws for a table that the parser may have truncated. */
export function assertTableIsComplete({ rows }: Table): void {
  if (rows.some(row => row.rowNumber > MAX_ROW_NUMBER)) {
    throw createRowLimitError();
  }
}

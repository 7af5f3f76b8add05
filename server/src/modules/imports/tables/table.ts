import { BadRequestError } from '../../../common/errors.ts';
import { LIMITS } from '../../../common/limits.ts';

/** The number of rows in which a header is searched for. */
export const MAX_PREAMBLE_ROWS = 100;

export interface TableRow {
  /** Starts at 1, as a spreadsheet displays it. */
  rowNumber: number;
  cells: string[];
}

/** One sheet of a workbook, or a text file split at one separator. It has no blank rows. */
export interface Table {
  sheetName?: string;
  separator?: string;
  rows: TableRow[];
}

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** An empty cell, or a placeholder such as `-` or `N/A`. */
export function isBlankCell(text: string): boolean {
  return /^((₹|rs\.?)? ?[-–—]*|n\.?\/?a\.?|#n\/a|nil|none|null)$/i.test(text);
}

export function createRowLimitError(): BadRequestError {
  const limit = LIMITS.maxImportRows;
  return new BadRequestError(
    'import_row_limit_exceeded',
    `File exceeds the limit of ${limit} rows`,
    { limit },
  );
}

export function createEmptyFileError(): BadRequestError {
  return new BadRequestError('import_file_empty', 'File has no data rows');
}

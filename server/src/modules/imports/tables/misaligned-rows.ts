import { BadRequestError } from '../../../common/errors.ts';
import type { Header } from './find-header.ts';
import { parseAmount } from './parse-amount.ts';
import type { TableRow } from './table.ts';

/** An unquoted `2,500` would be read as ₹2 and move ₹500 into the next column. */
export function listMisalignedRows({ table, titles, dataRows }: Header<string>): TableRow[] {
  if (table.separator !== ',' || titles.length === 0) {
    return [];
  }
  return dataRows.filter(({ cells }) => cells.slice(titles.length).some(parseAmount));
}

export function createMisalignedRowError(row: TableRow, titleCount: number): BadRequestError {
  const message = `Row ${row.rowNumber} has ${row.cells.length} cells, the header has ${titleCount}`;
  return new BadRequestError('import_row_misaligned', message, { row: row.rowNumber });
}

import { ApiError } from '../../../common/errors.ts';
import type { Header } from '../tables/find-header.ts';
import { createMisalignedRowError, listMisalignedRows } from '../tables/misaligned-rows.ts';
import { parseDate } from '../tables/parse-date.ts';
import { getCell, type TableRow } from '../tables/table.ts';
import type { StatementColumns } from './columns.ts';
import { readEntries, type StatementEntry } from './read-entries.ts';
import { listBalanceMismatches, orderOldestFirst } from './running-balance.ts';

const SPLIT_AMOUNT_PATTERN = /^-?\d{1,3},\d{3}(\.\d+)?$/;

/** Moves the surplus cells into the narration, unless that would cut an amount in two. */
function joinNarrationCells(row: TableRow, narrationIndex: number, titleCount: number): TableRow {
  const endIndex = narrationIndex + row.cells.length - titleCount + 1;
  if (SPLIT_AMOUNT_PATTERN.test(`${getCell(row, endIndex - 1)},${getCell(row, endIndex)}`)) {
    return row;
  }
  const parts = row.cells.slice(narrationIndex, endIndex);
  return { ...row, cells: row.cells.toSpliced(narrationIndex, parts.length, parts.join(',')) };
}

/** Returns null unless every row is readable and agrees with the running balance. */
function readVerifiedEntries(rows: TableRow[], columns: StatementColumns): StatementEntry[] | null {
  try {
    const entries = orderOldestFirst(readEntries(rows, columns));
    const hasBalances = entries.length > 1 && entries.every(entry => entry.balance !== null);
    return hasBalances && listBalanceMismatches(entries).length === 0 ? entries : null;
  } catch (error) {
    if (error instanceof ApiError) {
      return null;
    }
    throw error;
  }
}

/** Returns the entries oldest first. Some banks do not quote a narration that contains a comma. */
export function readAlignedEntries(
  header: Header<string>,
  columns: StatementColumns,
): StatementEntry[] {
  const { table, dataRows, titles } = header;
  const [narrationIndex = 0] = columns.descriptions;
  const joinCells = (row: TableRow): TableRow =>
    joinNarrationCells(row, narrationIndex, titles.length);
  if (table.separator === ',' && narrationIndex === titles.length - 1) {
    return orderOldestFirst(readEntries(dataRows.map(joinCells), columns));
  }

  const misalignedRows = new Set(
    listMisalignedRows(header).filter(row => parseDate(getCell(row, columns.date))),
  );
  const [firstMisalignedRow] = misalignedRows;
  if (!firstMisalignedRow) {
    return orderOldestFirst(readEntries(dataRows, columns));
  }

  const joinedRows = dataRows.map(row => (misalignedRows.has(row) ? joinCells(row) : row));
  const entries =
    readVerifiedEntries(dataRows, columns) ?? readVerifiedEntries(joinedRows, columns);
  if (!entries) {
    throw createMisalignedRowError(firstMisalignedRow, titles.length);
  }
  return entries;
}

import { utils, write, type CellObject, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { countDaysBetween, getDateInMonth } from '../../common/calendar.ts';
import type { CellValue, Column, ColumnType, Table } from '../reports/tables/table.ts';

/** A spreadsheet stores a date as the number of days since this one, without a time zone. */
const SPREADSHEET_EPOCH = '1899-12-30';
const MIN_COLUMN_WIDTH = 14;
const MAX_COLUMN_WIDTH = 60;
const COMPRESSION_LEVEL = 3;

function buildDateCell(date: string, format: string): CellObject {
  return { t: 'n', v: countDaysBetween(SPREADSHEET_EPOCH, date), z: format };
}

function buildRupeeCell(paise: string | number): CellObject {
  return { t: 'n', v: Number(paise) / 100, z: '#,##0.00' };
}

/** The `@` format keeps text that starts with `=` from becoming a formula, even after an edit. */
const CELL_BUILDERS: Record<ColumnType, (value: string | number) => CellObject> = {
  text: value => ({ t: 's', v: value, z: '@' }),
  identifier: value => ({ t: 'n', v: value }),
  number: value => ({ t: 'n', v: value }),
  date: value => buildDateCell(String(value), 'dd mmm yyyy'),
  month: value => buildDateCell(getDateInMonth(String(value), 1), 'mmm yyyy'),
  amount: buildRupeeCell,
  balance: buildRupeeCell,
};

function calculateColumnWidth({ values }: Column): number {
  const maxLength = values.reduce<number>(
    (length, value) => Math.max(length, String(value).length),
    MIN_COLUMN_WIDTH,
  );
  return Math.min(maxLength + 2, MAX_COLUMN_WIDTH);
}

/** Equal values share one cell, because most dates, amounts and names repeat. */
function buildColumnCells({ type, values }: Column): (CellObject | undefined)[] {
  const distinctValues = [...new Set(values)].filter(value => value !== null);
  const cellsByValue = new Map<CellValue, CellObject>(
    distinctValues.map(value => [value, CELL_BUILDERS[type](value)]),
  );
  return values.map(value => cellsByValue.get(value));
}

function buildWorksheet({ columns, rowCount }: Table): WorkSheet {
  const columnCells = columns.map(buildColumnCells);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    columnCells.map(cells => cells[rowIndex]),
  );

  const worksheet = utils.aoa_to_sheet([columns.map(column => column.label), ...rows], {
    dense: true,
  });
  worksheet['!cols'] = columns.map(column => ({ wch: calculateColumnWidth(column) }));
  worksheet['!autofilter'] = { ref: worksheet['!ref'] ?? 'A1' };
  return worksheet;
}

export default function renderWorkbook(tables: Table[]): Uint8Array {
  const workbook = utils.book_new();
  for (const table of tables) {
    utils.book_append_sheet(workbook, buildWorksheet(table), table.title);
  }

  // fflate repacks the uncompressed archive to a third of the size that SheetJS's `compression` gives.
  const archive = write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true }) as Buffer;
  return zipSync(unzipSync(archive), { level: COMPRESSION_LEVEL });
}

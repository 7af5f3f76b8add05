import { SSF, type CellObject, type Range, type WorkSheet } from '@e965/xlsx';
import { LIMITS } from '../../../common/limits.ts';
import type { TableRow } from './table.ts';

const MAX_COLUMN_COUNT = 200;
const EXCEL_SIGNIFICANT_DIGITS = 15;

/** SheetJS declares its number formatter as `any`. */
const numberFormatter = SSF as {
  is_date(format: string): boolean;
  format(format: string, value: number, options: { date1904: boolean }): string;
};

/** Removes padding, invisible characters, and the `="001"` and `'001` notations for text. */
export function cleanCellText(text: string): string {
  return text
    .slice(0, LIMITS.maxNoteLength)
    .toWellFormed()
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+-])/, '');
}

function formatNumberCell(value: number, cell: CellObject, date1904: boolean): string {
  const format = String(cell.z ?? '');
  if (numberFormatter.is_date(format)) {
    return numberFormatter.format('yyyy-mm-dd', value, { date1904 });
  }

  // The displayed text keeps the zeros of flat 001, and reveals a phone number rounded to 9.19E+11.
  if (cell.w && /^0+$|E\+/.test(format) && Number(cell.w) === value) {
    return cell.w;
  }
  return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
}

function formatCell(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t === 'n' && typeof cell.v === 'number') {
    return formatNumberCell(cell.v, cell, date1904);
  }
  return cleanCellText(String((cell?.t === 'e' ? cell.w : cell?.v) ?? ''));
}

/** Repeats the value of a vertically merged cell, such as a block name, in each of its rows. */
function fillMergedCells(grid: string[][], merges: Range[]): void {
  for (const { s: start, e: end } of merges) {
    const value = grid[start.r]?.[start.c];
    for (const cells of grid.slice(start.r + 1, end.r + 1)) {
      if (value && cells.some(Boolean)) {
        cells[start.c] = value;
      }
    }
  }
}

/** `sheet` must have been read with the `dense` and `cellNF` options. */
export function readSheetRows(sheet: WorkSheet, date1904 = false): TableRow[] {
  const sparseRows = (sheet['!data'] ?? []) as (CellObject[] | undefined)[];
  const grid = Array.from(sparseRows, (cells = []) =>
    Array.from(cells.slice(0, MAX_COLUMN_COUNT), cell => formatCell(cell, date1904)),
  );
  fillMergedCells(grid, sheet['!merges'] ?? []);

  return grid
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(row => row.cells.some(Boolean));
}

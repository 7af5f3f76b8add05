import type { Header } from '../tables/find-header.ts';
import { getCell, type TableRow } from '../tables/table.ts';
import { FLAT_FIELDS } from './fields.ts';
import { isFooterRow } from './footer-rows.ts';
import { createOpeningBalanceReader } from './opening-balance.ts';
import type { ColumnIndexes } from './resolve-columns.ts';
import type { FlatField, SourceRow } from './schemas.ts';

const BLOCK_HEADING_PATTERN = /^(?:block|wing|tower)[ :-]+(\S+)$|^(\S+)[ -]+(?:block|wing|tower)$/i;
const FLOOR_HEADING_PATTERN = /^(\S+ floor|floor[ :-]+\S+)$/i;

function hasFlatData(cells: SourceRow['cells']): boolean {
  return FLAT_FIELDS.some(field => field !== 'blockName' && /[\p{L}\p{N}]/u.test(cells[field]));
}

function isFloorHeading(row: TableRow): boolean {
  return row.cells.every(cell => !cell || FLOOR_HEADING_PATTERN.test(cell));
}

function findBlockHeading(row: TableRow): string | undefined {
  const [text = '', ...otherCells] = row.cells.filter(Boolean);
  const match = otherCells.length === 0 ? BLOCK_HEADING_PATTERN.exec(text) : null;
  return match?.[1] ?? match?.[2];
}

/** A merged cell that is saved as CSV keeps its value in the first row only. */
function isBlockNamedOnce(rows: TableRow[], blockIndex: number | undefined): boolean {
  const names = rows.map(row => getCell(row, blockIndex)).filter(Boolean);
  return names.length > 1 && new Set(names).size === names.length;
}

/** A number format with decimals writes flat `101` as `101.00`. */
function removeZeroDecimals(number: string): string {
  return number.replace(/^(\d+)\.0+$/, '$1');
}

/** `A-101` in block A is number `101`, so that its label is not `A-A-101`. */
function removeBlockPrefix(number: string, blockName: string): string {
  const [, prefix, remainder] = /^(\p{L}+)[ /-]*(\d.*)$/u.exec(number) ?? [];
  return remainder && prefix?.toLowerCase() === blockName.toLowerCase() ? remainder : number;
}

/** Skips footers and headings. A row that holds only "Block A" names the block of the rows below it. */
export function extractRows(
  { precedingRow, dataRows }: Header<FlatField>,
  columnIndexes: ColumnIndexes,
): SourceRow[] {
  const sourceRows: SourceRow[] = [];
  const shouldFillBlocks = isBlockNamedOnce(dataRows, columnIndexes.blockName);
  const readOpeningBalance = createOpeningBalanceReader(dataRows, columnIndexes);
  let currentBlockName = (precedingRow && findBlockHeading(precedingRow)) ?? '';

  for (const row of dataRows) {
    const blockHeading = findBlockHeading(row);
    const blockName = getCell(row, columnIndexes.blockName) || currentBlockName;
    const cells = {
      number: removeBlockPrefix(removeZeroDecimals(getCell(row, columnIndexes.number)), blockName),
      blockName,
      ownerName: getCell(row, columnIndexes.ownerName),
      ownerPhone: getCell(row, columnIndexes.ownerPhone),
      dueAmount: getCell(row, columnIndexes.dueAmount),
      openingBalance: readOpeningBalance(row),
    };
    if (blockHeading) {
      currentBlockName = blockHeading;
    } else if (hasFlatData(cells) && !isFooterRow(row, cells) && !isFloorHeading(row)) {
      sourceRows.push({ rowNumber: row.rowNumber, cells });
      currentBlockName = shouldFillBlocks ? blockName : currentBlockName;
    }
  }
  return sourceRows;
}

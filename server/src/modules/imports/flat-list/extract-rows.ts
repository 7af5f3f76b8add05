import type { Header } from '../tables/find-header.ts';
import { parseAmount } from '../tables/parse-amount.ts';
import { getCell, type TableRow } from '../tables/table.ts';
import { FLAT_FIELDS } from './fields.ts';
import type { ColumnChoices, FlatField, SourceRow } from './schemas.ts';

const TOTAL_PATTERN = /(^| )((sub)?totals?|कुल|మొత్తం)($|[ :])/i;
const BLOCK_HEADING_PATTERN = /^(?:block|wing|tower)[ :-]+(\S+)$|^(\S+)[ -]+(?:block|wing|tower)$/i;
const FLOOR_HEADING_PATTERN = /^(\S+ floor|floor[ :-]+\S+)$/i;
const CREDIT_MARK_PATTERN = /^(cr\.?|credit)$/i;

/** An owner such as "Total Solutions" does not make a row with a flat number a total. */
function isTotalRow(row: TableRow, cells: SourceRow['cells']): boolean {
  if (!/\d/.test(cells.number)) {
    return row.cells.some(cell => TOTAL_PATTERN.test(cell));
  }
  const firstCell = row.cells.find(Boolean) ?? '';
  return (
    TOTAL_PATTERN.test(cells.number) ||
    (firstCell !== cells.ownerName && TOTAL_PATTERN.test(firstCell))
  );
}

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

/** `A-101` in block A is number `101`, so that its label is not `A-A-101`. */
function removeBlockPrefix(number: string, blockName: string): string {
  const [, prefix, remainder] = /^(\p{L}+)[ /-]*(\d.*)$/u.exec(number) ?? [];
  return remainder && prefix?.toLowerCase() === blockName.toLowerCase() ? remainder : number;
}

/** Ledger exports mark an advance with `Cr` in the next column. */
function readOpeningBalance(row: TableRow, columnIndex: number | undefined): string {
  const text = getCell(row, columnIndex);
  const isCredit =
    columnIndex !== undefined && CREDIT_MARK_PATTERN.test(getCell(row, columnIndex + 1));
  return isCredit && parseAmount(text)?.direction === null ? `${text} Cr` : text;
}

/** Skips totals and headings. A row that holds only "Block A" names the block of the rows below it. */
export function extractRows(
  { precedingRow, dataRows }: Header<FlatField>,
  columnIndexes: ColumnChoices,
): SourceRow[] {
  const sourceRows: SourceRow[] = [];
  const shouldFillBlocks = isBlockNamedOnce(dataRows, columnIndexes.blockName);
  let currentBlockName = (precedingRow && findBlockHeading(precedingRow)) ?? '';

  for (const row of dataRows) {
    const blockHeading = findBlockHeading(row);
    const blockName = getCell(row, columnIndexes.blockName) || currentBlockName;
    const cells = {
      number: removeBlockPrefix(getCell(row, columnIndexes.number), blockName),
      blockName,
      ownerName: getCell(row, columnIndexes.ownerName),
      ownerPhone: getCell(row, columnIndexes.ownerPhone),
      dueAmount: getCell(row, columnIndexes.dueAmount),
      openingBalance: readOpeningBalance(row, columnIndexes.openingBalance),
    };
    if (blockHeading) {
      currentBlockName = blockHeading;
    } else if (hasFlatData(cells) && !isTotalRow(row, cells) && !isFloorHeading(row)) {
      sourceRows.push({ rowNumber: row.rowNumber, cells });
      currentBlockName = shouldFillBlocks ? blockName : currentBlockName;
    }
  }
  return sourceRows;
}

import type { Header } from '../tables/find-header.ts';
import { getCell, type TableRow } from '../tables/table.ts';
import { FLAT_FIELDS } from './fields.ts';
import type { ColumnChoices, FlatField, SourceRow } from './schemas.ts';

const TOTAL_PATTERN = /(^| )((sub)?totals?|कुल|మొత్తం)($|[ :])/i;
const BLOCK_HEADING_PATTERN = /^(?:block|wing|tower)[ :-]+(\S+)$|^(\S+)[ -]+(?:block|wing|tower)$/i;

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

function findBlockHeading(row: TableRow): string | undefined {
  const [text = '', ...otherCells] = row.cells.filter(Boolean);
  const match = otherCells.length === 0 ? BLOCK_HEADING_PATTERN.exec(text) : null;
  return match?.[1] ?? match?.[2];
}

/** Skips totals and notes. A row that holds only "Block A" names the block of the rows below it. */
export function extractRows(
  { precedingRow, dataRows }: Header<FlatField>,
  columnIndexes: ColumnChoices,
): SourceRow[] {
  const sourceRows: SourceRow[] = [];
  let currentBlockName = (precedingRow && findBlockHeading(precedingRow)) ?? '';

  for (const row of dataRows) {
    const blockHeading = findBlockHeading(row);
    const cells = {
      number: getCell(row, columnIndexes.number),
      blockName: getCell(row, columnIndexes.blockName) || currentBlockName,
      ownerName: getCell(row, columnIndexes.ownerName),
      ownerPhone: getCell(row, columnIndexes.ownerPhone),
      dueAmount: getCell(row, columnIndexes.dueAmount),
      openingBalance: getCell(row, columnIndexes.openingBalance),
    };
    if (blockHeading) {
      currentBlockName = blockHeading;
    } else if (hasFlatData(cells) && !isTotalRow(row, cells)) {
      sourceRows.push({ rowNumber: row.rowNumber, cells });
    }
  }
  return sourceRows;
}

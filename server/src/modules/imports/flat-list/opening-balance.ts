import { formatAmount } from '../../../common/formatting.ts';
import { matchColumns } from '../tables/find-header.ts';
import { getSignedPaise, parseAmount } from '../tables/parse-amount.ts';
import { getCell, isBlankCell, type TableRow } from '../tables/table.ts';
import { ADVANCE_TITLE_PATTERN } from './fields.ts';

const CREDIT_MARK_PATTERN = /^(cr\.?|credit)$/i;

export interface BalanceColumns {
  openingBalance?: number;
  advance?: number;
}

export function listAdvanceColumns(titles: string[]): number[] {
  return matchColumns(titles, { advance: ADVANCE_TITLE_PATTERN }).advance;
}

/** Ledger exports mark an advance with `Cr` in the next column. */
function readMarkedBalance(row: TableRow, columnIndex: number | undefined): string {
  const text = getCell(row, columnIndex);
  const isCredit =
    columnIndex !== undefined && CREDIT_MARK_PATTERN.test(getCell(row, columnIndex + 1));
  return isCredit && parseAmount(text)?.direction === null ? `${text} Cr` : text;
}

/**
 * The reader returns the text of a row's opening balance minus its advance. If either cell is not
 * an amount, it returns that cell's text, so that the row is reported as invalid.
 */
export function createOpeningBalanceReader(
  rows: TableRow[],
  columns: BalanceColumns,
): (row: TableRow) => string {
  // Some lists write every advance with a minus sign.
  const isAdvanceNegative = rows.every(
    row => (parseAmount(getCell(row, columns.advance))?.paise ?? 0) <= 0,
  );

  return row => {
    const balanceText = readMarkedBalance(row, columns.openingBalance);
    const advanceText = getCell(row, columns.advance);
    if (isBlankCell(advanceText)) {
      return balanceText;
    }

    const balance = parseAmount(isBlankCell(balanceText) ? '0' : balanceText);
    const advance = parseAmount(advanceText);
    if (!balance || !advance) {
      return balance ? advanceText : balanceText;
    }
    const advancePaise = isAdvanceNegative ? -advance.paise : getSignedPaise(advance, 'credit');
    return formatAmount(getSignedPaise(balance, 'debit') - advancePaise);
  };
}

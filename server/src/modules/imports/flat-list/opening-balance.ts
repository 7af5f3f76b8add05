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

/** A row with an advance and a balance in credit shows that the balances already include the advances. */
function hasNetBalance(row: TableRow, columns: BalanceColumns): boolean {
  const balance = parseAmount(readMarkedBalance(row, columns.openingBalance));
  const advance = parseAmount(getCell(row, columns.advance));
  return Boolean(balance && advance?.paise && getSignedPaise(balance, 'debit') < 0);
}

/**
 * The reader returns the text of a row's opening balance minus its advance. If either cell is not
 * an amount, it returns that cell's text, so that the row is reported as invalid.
 */
export function createOpeningBalanceReader(
  rows: TableRow[],
  columns: BalanceColumns,
): (row: TableRow) => string {
  if (rows.some(row => hasNetBalance(row, columns))) {
    return row => readMarkedBalance(row, columns.openingBalance);
  }

  // Some lists write every advance with a minus sign.
  const isAdvanceNegative = rows.every(
    row => (parseAmount(getCell(row, columns.advance))?.paise ?? 0) <= 0,
  );

  return row => {
    const balanceText = readMarkedBalance(row, columns.openingBalance);
    const advanceText = getCell(row, columns.advance);
    const advance = parseAmount(advanceText);
    // A blank balance stays blank, so that it keeps the stored value.
    if (isBlankCell(advanceText) || advance?.paise === 0) {
      return balanceText;
    }

    const balance = parseAmount(isBlankCell(balanceText) ? '0' : balanceText);
    if (!balance || !advance) {
      return balance ? advanceText : balanceText;
    }
    const advancePaise = isAdvanceNegative ? -advance.paise : getSignedPaise(advance, 'credit');
    return formatAmount(getSignedPaise(balance, 'debit') - advancePaise);
  };
}

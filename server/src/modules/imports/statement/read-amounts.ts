import type { ErrorCode } from '../../../common/error-codes.ts';
import { BadRequestError } from '../../../common/errors.ts';
import { buildExcerpt } from '../../../common/excerpt.ts';
import { LIMITS } from '../../../common/limits.ts';
import {
  getSignedPaise,
  parseAmount,
  parseDirection,
  type ParsedAmount,
} from '../tables/parse-amount.ts';
import { getCell, isBlankCell, type TableRow } from '../tables/table.ts';
import type { StatementColumns } from './columns.ts';

export function createCellError(
  code: ErrorCode,
  row: TableRow,
  text: string,
  expectation: string,
): BadRequestError {
  const value = buildExcerpt(text);
  const message = `Row ${row.rowNumber}: expected ${expectation}, received "${value}"`;
  return new BadRequestError(code, message, { row: row.rowNumber, value });
}

function readAmountCell(row: TableRow, columnIndex: number | undefined): ParsedAmount | null {
  const text = getCell(row, columnIndex);
  if (isBlankCell(text)) {
    return null;
  }
  const amount = parseAmount(text);
  if (!amount || Math.abs(amount.paise) > LIMITS.maxAmount) {
    throw createCellError(
      'statement_amount_invalid',
      row,
      text,
      `an amount such as 2,500.00 of at most ${LIMITS.maxAmount} paise`,
    );
  }
  return amount;
}

function readSignedAmount(
  row: TableRow,
  amountIndex: number | undefined,
  directionIndex: number | undefined,
): number | null {
  const amount = readAmountCell(row, amountIndex);
  const direction = amount?.direction ?? parseDirection(getCell(row, directionIndex));
  return amount && getSignedPaise({ ...amount, direction }, 'credit');
}

function readSingleAmount(row: TableRow, { amount, amountDirection }: StatementColumns): number {
  const paise = readSignedAmount(row, amount, amountDirection) ?? 0;
  const directionText = getCell(row, amountDirection);
  if (paise > 0 && amountDirection !== undefined && !parseDirection(directionText)) {
    throw createCellError('statement_direction_unknown', row, directionText, 'Dr or Cr');
  }
  return paise;
}

/** Negative for a debit, and 0 for a row without an amount. */
export function readTransactionAmount(row: TableRow, columns: StatementColumns): number {
  if (columns.amount !== undefined) {
    return readSingleAmount(row, columns);
  }

  const debit = readAmountCell(row, columns.debit)?.paise ?? 0;
  const credit = readAmountCell(row, columns.credit)?.paise ?? 0;
  if (debit !== 0 && credit !== 0) {
    const text = `${getCell(row, columns.debit)}, ${getCell(row, columns.credit)}`;
    throw createCellError('statement_direction_unknown', row, text, 'either a debit or a credit');
  }
  return credit - Math.abs(debit);
}

export function readBalance(row: TableRow, columns: StatementColumns): number | null {
  return readSignedAmount(row, columns.balance, columns.balanceDirection);
}

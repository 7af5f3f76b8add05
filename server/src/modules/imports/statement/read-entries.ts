import type { CalendarDate } from '../../../common/calendar.ts';
import { parseAmount } from '../tables/parse-amount.ts';
import { parseDate } from '../tables/parse-date.ts';
import { cleanCellText } from '../tables/read-sheet-rows.ts';
import { getCell, type TableRow } from '../tables/table.ts';
import type { StatementColumns } from './columns.ts';
import { createCellError, readBalance, readTransactionAmount } from './read-amounts.ts';

export interface StatementEntry {
  rowNumber: number;
  date: CalendarDate;
  amount: number;
  balance: number | null;
  description: string;
  refCell: string;
}

const SUMMARY_LABEL_PATTERN =
  /^((grand |page |sub ?|transaction )?totals?|(opening|closing) bal(ance)?( (as )?(on|at|of) .*)?|(balance )?([bc]\/f|(brought|carried) forward)|(statement )?summary)\W*$/i;

function readDescription(row: TableRow, columns: StatementColumns): string {
  return cleanCellText(columns.descriptions.map(index => getCell(row, index)).join(' '));
}

/** A payer's remark "Total" beside a narration does not make a dated row a summary. */
function isSummaryRow(row: TableRow, columns: StatementColumns): boolean {
  if (!row.cells.some(cell => SUMMARY_LABEL_PATTERN.test(cell))) {
    return false;
  }
  const description = readDescription(row, columns);
  return (
    !description ||
    SUMMARY_LABEL_PATTERN.test(description) ||
    !parseDate(getCell(row, columns.date))
  );
}

/** Distinguishes a transaction whose date is damaged from a footer or a row of totals. */
function hasTransactionCells(row: TableRow, columns: StatementColumns): boolean {
  const amountIndexes = [columns.debit, columns.credit, columns.amount];
  return (
    /\p{L}/u.test(readDescription(row, columns)) &&
    amountIndexes.some(index => parseAmount(getCell(row, index))?.paise)
  );
}

function isNarrationContinuation(row: TableRow, columns: StatementColumns): boolean {
  return row.cells.every((cell, index) => !cell || columns.descriptions.includes(index));
}

function readEntry(row: TableRow, columns: StatementColumns): StatementEntry | null {
  const dateText = getCell(row, columns.date);
  const date = parseDate(dateText);
  if (!date) {
    if (hasTransactionCells(row, columns)) {
      throw createCellError(
        'statement_date_invalid',
        row,
        dateText,
        'a day-first date such as 31/01/2027',
      );
    }
    return null;
  }

  const amount = readTransactionAmount(row, columns);
  if (amount === 0) {
    return null;
  }
  return {
    rowNumber: row.rowNumber,
    date,
    amount,
    balance: readBalance(row, columns),
    description: readDescription(row, columns),
    refCell: getCell(row, columns.ref),
  };
}

/** Returns the transactions in file order. A narration can continue on the rows directly below. */
export function readEntries(dataRows: TableRow[], columns: StatementColumns): StatementEntry[] {
  const rows = dataRows.filter(row => !isSummaryRow(row, columns));
  const entries: StatementEntry[] = [];
  let lastReadRowNumber = 0;

  for (const row of rows) {
    const entry = readEntry(row, columns);
    const previousEntry = row.rowNumber === lastReadRowNumber + 1 ? entries.at(-1) : undefined;
    if (entry) {
      entries.push(entry);
      lastReadRowNumber = row.rowNumber;
    } else if (previousEntry && isNarrationContinuation(row, columns)) {
      previousEntry.description = cleanCellText(
        `${previousEntry.description} ${readDescription(row, columns)}`,
      );
      lastReadRowNumber = row.rowNumber;
    }
  }
  return entries;
}

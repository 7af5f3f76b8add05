import type { CalendarDate } from '../../../common/calendar.ts';
import type { BankTransaction } from './schemas.ts';

export interface StatementPeriod {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** `transactions` must not be empty. */
export function getStatementPeriod(transactions: BankTransaction[]): StatementPeriod {
  const dates = transactions.map(transaction => transaction.date).sort();
  return { firstDate: dates[0] ?? '', lastDate: dates.at(-1) ?? '' };
}

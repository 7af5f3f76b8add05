import type { CalendarDate } from '../../../shared/domain/calendar';
import { formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { trimToNull } from '../../../shared/domain/text';
import type {
  CreateIncomeEntryData,
  IncomeCategory,
  IncomeEntry,
  PaymentMethod,
} from '../../../shared/infrastructure/api/generated';

export interface IncomeValues {
  category: IncomeCategory;
  amount: string;
  date: CalendarDate;
  /** Empty for an entry that was stored without a method. */
  method: PaymentMethod | '';
  note: string;
}

export function buildNewIncomeValues(date: CalendarDate): IncomeValues {
  return { category: 'interest', amount: '', date, method: 'bank', note: '' };
}

export function buildIncomeValues({
  category,
  amount,
  date,
  method,
  note,
}: IncomeEntry): IncomeValues {
  return { category, amount: formatRupees(amount), date, method: method ?? '', note: note ?? '' };
}

export function buildIncomeBody({
  category,
  amount,
  date,
  method,
  note,
}: IncomeValues): CreateIncomeEntryData['body'] {
  return {
    category,
    amount: parseValidAmount(amount),
    date,
    method: method || null,
    note: trimToNull(note),
  };
}

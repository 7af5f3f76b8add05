import type { CalendarDate } from '../../../shared/domain/calendar';
import { formatRupees, parseValidAmount } from '../../../shared/domain/money';
import { trimToNull } from '../../../shared/domain/text';
import type {
  CreateExpenseData,
  Expense,
  ExpenseCategory,
  PaymentMethod,
} from '../../../shared/infrastructure/api/generated';

export interface ExpenseValues {
  amount: string;
  category: ExpenseCategory;
  date: CalendarDate;
  /** Empty for an expense that was stored without a method. */
  method: PaymentMethod | '';
  note: string;
  vendorId: string | null;
  fileId: string | null;
}

export function buildNewExpenseValues(date: CalendarDate): ExpenseValues {
  return {
    amount: '',
    category: 'repair',
    date,
    method: 'cash',
    note: '',
    vendorId: null,
    fileId: null,
  };
}

export function buildExpenseValues({
  amount,
  category,
  date,
  method,
  note,
  vendorId,
  fileId,
}: Expense): ExpenseValues {
  return {
    amount: formatRupees(amount),
    category,
    date,
    method: method ?? '',
    note: note ?? '',
    vendorId,
    fileId,
  };
}

export function buildExpenseBody(values: ExpenseValues): CreateExpenseData['body'] {
  return {
    ...values,
    amount: parseValidAmount(values.amount),
    method: values.method || null,
    note: trimToNull(values.note),
  };
}

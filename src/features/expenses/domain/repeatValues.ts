import type { CalendarDate } from '../../../shared/domain/calendar';
import { formatRupees, parseValidAmount } from '../../../shared/domain/money';
import type {
  CreateExpensesInBulkData,
  Expense,
  RepeatCandidate,
  RepeatStatus,
} from '../../../shared/infrastructure/api/generated';

export interface RepeatItem {
  source: Expense;
  status: RepeatStatus;
  isSelected: boolean;
  amount: string;
  date: CalendarDate;
}

export interface RepeatValues {
  items: RepeatItem[];
}

const STATUS_ORDER: RepeatStatus[] = ['regular', 'occasional', 'similar_recorded', 'repeated'];

/** Regular expenses come first and are the only ones selected. */
export function buildRepeatValues(candidates: RepeatCandidate[]): RepeatValues {
  const sortedCandidates = STATUS_ORDER.flatMap(status =>
    candidates.filter(candidate => candidate.status === status),
  );

  return {
    items: sortedCandidates.map(({ expense, status, suggestedDate }) => ({
      source: expense,
      status,
      isSelected: status === 'regular',
      amount: formatRupees(expense.amount),
      date: suggestedDate,
    })),
  };
}

export function listSelectedItems({ items }: RepeatValues): RepeatItem[] {
  return items.filter(item => item.isSelected);
}

export function buildRepeatBody(values: RepeatValues): CreateExpensesInBulkData['body'] {
  return {
    items: listSelectedItems(values).map(({ source, amount, date }) => ({
      repeatedFromId: source.id,
      category: source.category,
      vendorId: source.vendorId,
      method: source.method,
      note: source.note,
      amount: parseValidAmount(amount),
      date,
    })),
  };
}

import type { Month } from '../../../shared/domain/calendar';
import { sumAmounts } from '../../../shared/domain/money';
import { useFormatters } from '../../../shared/i18n/useFormatters';
import type { Due } from '../../../shared/infrastructure/api/generated';
import { useDueLabel } from './useDueLabel';

interface DueLine {
  key: string;
  label: string;
  amount: number;
}

/** Itemizes the unpaid dues of `month`, and sums those of other months into one line. */
export function useDueLines(unpaidDues: Due[], month: Month): DueLine[] {
  const { formatMonths } = useFormatters();
  const getDueLabel = useDueLabel();

  function buildLine(due: Due): DueLine {
    return { key: due.id, label: getDueLabel(due), amount: due.remainingAmount };
  }

  const monthLines = unpaidDues.filter(due => due.month === month).map(buildLine);
  const otherDues = unpaidDues.filter(due => due.month !== month);
  if (otherDues.length <= 1) {
    return [...monthLines, ...otherDues.map(buildLine)];
  }

  const label = formatMonths([...new Set(otherDues.map(due => due.month))]);
  const amount = sumAmounts(otherDues, due => due.remainingAmount);
  return [...monthLines, { key: 'otherMonths', label, amount }];
}

import type { CalendarDate } from '../../../shared/domain/calendar';
import { formatRupees } from '../../../shared/domain/money';

export interface ClaimValues {
  amount: string;
  reference: string;
  paidOn: CalendarDate;
}

export function buildClaimValues(amount: number, paidOn: CalendarDate): ClaimValues {
  return { amount: amount > 0 ? formatRupees(amount) : '', reference: '', paidOn };
}

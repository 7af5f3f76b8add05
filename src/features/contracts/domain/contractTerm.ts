import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { CalendarDate } from '../../../shared/domain/calendar';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Includes both dates. */
export interface ContractTerm {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function buildTerm(
  startDate: CalendarDate,
  length: number,
  unit: 'day' | 'month' | 'year',
): ContractTerm {
  const endDate = dayjs.utc(startDate).add(length, unit).subtract(1, 'day').format(DATE_FORMAT);
  return { startDate, endDate };
}

/** Starts on the day after `endDate` and has the same length, in months if those are whole. */
export function buildRenewalTerm({ startDate, endDate }: ContractTerm): ContractTerm {
  const start = dayjs.utc(startDate);
  const nextStart = dayjs.utc(endDate).add(1, 'day');
  const unit = nextStart.date() === start.date() ? 'month' : 'day';

  return buildTerm(nextStart.format(DATE_FORMAT), nextStart.diff(start, unit), unit);
}

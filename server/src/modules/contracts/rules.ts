import { addDays, type CalendarDate } from '../../common/calendar.ts';
import { BadRequestError } from '../../common/errors.ts';
import type { Contract, ContractStatus } from './schemas.ts';

export const ENDING_PERIOD_DAYS = 30;

type ReminderSettings = Pick<Contract, 'endDate' | 'remindDaysBefore'>;

export function getContractStatus(
  remainingDayCount: number,
  renewalId: string | null,
): ContractStatus {
  if (renewalId) {
    return 'renewed';
  }
  if (remainingDayCount < 0) {
    return 'ended';
  }
  return remainingDayCount <= ENDING_PERIOD_DAYS ? 'ending' : 'active';
}

export function assertContractDates({
  startDate,
  endDate,
}: Pick<Contract, 'startDate' | 'endDate'>): void {
  if (endDate < startDate) {
    throw new BadRequestError(
      'contract_dates_invalid',
      `endDate ${endDate} is before startDate ${startDate}`,
    );
  }
}

/** A contract that has already ended gets no reminder. */
export function scheduleReminder(
  { endDate, remindDaysBefore }: ReminderSettings,
  today: CalendarDate,
): CalendarDate | null {
  return endDate < today ? null : addDays(endDate, -remindDaysBefore);
}

/** A sent reminder is scheduled again only for a new `endDate`, or for a date that is still ahead. */
export function rescheduleReminder(
  previous: Contract,
  updated: ReminderSettings,
  today: CalendarDate,
): CalendarDate | null {
  if (updated.endDate !== previous.endDate) {
    return scheduleReminder(updated, today);
  }
  const reminderDate = addDays(updated.endDate, -updated.remindDaysBefore);
  return previous.pendingReminderDate !== null || reminderDate > today ? reminderDate : null;
}

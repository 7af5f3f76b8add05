import {
  addDays,
  addMonths,
  getCalendarMonth,
  getDateInMonth,
  getMonthOfDate,
  type CalendarDate,
  type Instant,
  type Month,
} from '../../common/calendar.ts';
import { BadRequestError, ConflictError } from '../../common/errors.ts';
import type { NewWaterBill, WaterPreview } from './schemas.ts';

const MIN_DAYS_TO_PAY = 10;
const MAX_NAMED_FLATS = 10;

export function calculateWaterDueDate(postedOn: CalendarDate, dueDay: number): CalendarDate {
  const earliestDate = addDays(postedOn, MIN_DAYS_TO_PAY);
  const month = getMonthOfDate(earliestDate);
  const dueDate = getDateInMonth(month, dueDay);
  return dueDate >= earliestDate ? dueDate : getDateInMonth(addMonths(month, 1), dueDay);
}

export function assertBillableMonth(month: Month, startMonth: Month, now: Instant): void {
  const currentMonth = getCalendarMonth(now);
  if (month < startMonth || month > currentMonth) {
    throw new BadRequestError(
      'month_out_of_range',
      `Water is billed from ${startMonth} to ${currentMonth}, received month ${month}`,
    );
  }
}

export function resolveBillingMonth({ month, billingMonth }: NewWaterBill, now: Instant): Month {
  const currentMonth = getCalendarMonth(now);
  if (billingMonth && billingMonth !== month && billingMonth !== currentMonth) {
    throw new BadRequestError(
      'month_out_of_range',
      `billingMonth must be ${month} or ${currentMonth}, received ${billingMonth}`,
    );
  }
  return billingMonth ?? currentMonth;
}

export function assertPostablePreview(
  preview: WaterPreview,
  { month, previewHash }: NewWaterBill,
): void {
  const { blockedFlats, shares } = preview;
  if (blockedFlats.length > 0) {
    const flatLabels = blockedFlats
      .slice(0, MAX_NAMED_FLATS)
      .map(flat => flat.flatLabel)
      .join(', ');
    throw new ConflictError(
      'water_bill_blocked',
      `Month ${month} has a missing or decreased reading for flats ${flatLabels}`,
      {
        flatLabels,
        flatCount: blockedFlats.length,
      },
    );
  }
  if (shares.length === 0) {
    throw new ConflictError('water_flats_missing', `No flat shares the cost of month ${month}`);
  }
  if (preview.previewHash !== previewHash) {
    throw new ConflictError(
      'water_preview_stale',
      `previewHash does not match the current shares of month ${month}`,
    );
  }
}

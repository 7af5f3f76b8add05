import { addMonths, getCalendarMonth, type Instant, type Month } from '../../common/calendar.ts';
import { BadRequestError } from '../../common/errors.ts';

const MAX_MONTHS_AHEAD = 12;

export function getMaxEffectiveMonth(currentMonth: Month): Month {
  return addMonths(currentMonth, MAX_MONTHS_AHEAD);
}

/** Validates `requestedMonth`. Without one, returns next month. */
export function resolveEffectiveMonth(
  { building, now }: { building: { startMonth: Month }; now: Instant },
  requestedMonth: Month | undefined,
): Month {
  const currentMonth = getCalendarMonth(now);
  const month = requestedMonth ?? addMonths(currentMonth, 1);
  const maxMonth = getMaxEffectiveMonth(currentMonth);
  if (month < building.startMonth || month > maxMonth) {
    throw new BadRequestError(
      'effective_month_out_of_range',
      `effectiveMonth ${month} is outside the range ${building.startMonth} to ${maxMonth}`,
    );
  }
  return month;
}

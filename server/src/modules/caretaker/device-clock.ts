import {
  addMonths,
  getCalendarDate,
  getDateInMonth,
  getMonthOfDate,
  SECONDS_PER_DAY,
  type Instant,
  type Month,
} from '../../common/calendar.ts';
import { LIMITS } from '../../common/limits.ts';
import type { SyncItem } from './sync-schemas.ts';

const MAX_QUEUED_MS = 365 * SECONDS_PER_DAY * 1_000;

/**
 * Returns `capturedAt` if it lies between the device's last snapshot and `now`. Otherwise the
 * device clock was wrong: the item is dated by its age on that clock, or failing that `now`.
 */
export function resolveCaptureTime(
  { capturedAt, capturedAfter }: Pick<SyncItem, 'capturedAt' | 'capturedAfter'>,
  { sentAt, now }: { sentAt: string | undefined; now: Instant },
): Instant {
  const receiptTime = Date.parse(now);
  const snapshotTime = capturedAfter ? Date.parse(capturedAfter) : 0;
  const earliestTime = Math.max(snapshotTime, receiptTime - MAX_QUEUED_MS);
  const deviceTime = Date.parse(capturedAt);
  const clockOffset = receiptTime - Date.parse(sentAt ?? now);

  const plausibleTime = [deviceTime, deviceTime + clockOffset].find(
    time => time >= earliestTime && time <= receiptTime,
  );
  return new Date(plausibleTime ?? receiptTime).toISOString();
}

/**
 * Replaces a `month` that had not begun at `capturedAt` with the month that a device with a
 * correct clock would have offered. Months before `firstOpenMonth` are no longer billed.
 */
export function resolveReadingMonth(
  { month, capturedAt }: { month: Month; capturedAt: Instant },
  firstOpenMonth: Month,
): Month {
  const captureDate = getCalendarDate(capturedAt);
  const captureMonth = getMonthOfDate(captureDate);
  if (month <= captureMonth) {
    return month;
  }

  const previousMonth = addMonths(captureMonth, -1);
  const isEarlyInMonth =
    captureDate <= getDateInMonth(captureMonth, LIMITS.maxDayForPreviousReading);
  return isEarlyInMonth && previousMonth >= firstOpenMonth ? previousMonth : captureMonth;
}

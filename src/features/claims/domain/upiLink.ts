import { formatCalendarValue, type Month } from '../../../shared/domain/calendar';
import { formatRupees } from '../../../shared/domain/money';
import type { ResidentFlat } from '../../../shared/infrastructure/api/generated';

export interface UpiApp {
  /** Null for the generic link, which any UPI app handles. */
  name: string | null;
  baseUrl: string;
}

export interface UpiPayment {
  upiId: string;
  payeeName: string;
  amount: number;
  note: string;
}

export const ANY_UPI_APP: UpiApp = { name: null, baseUrl: 'upi://pay' };

/** iOS has no app chooser. Each scheme is listed in `LSApplicationQueriesSchemes`. */
export const IOS_UPI_APPS: UpiApp[] = [
  { name: 'Google Pay', baseUrl: 'tez://upi/pay' },
  { name: 'PhonePe', baseUrl: 'phonepe://pay' },
  { name: 'Paytm', baseUrl: 'paytmmp://pay' },
  { name: 'BHIM', baseUrl: 'bhim://pay' },
];

const MAX_NOTE_LENGTH = 50;
const STATEMENT_NOTE_LENGTH = 5;

/** Some bank statements keep five characters of the note, so those identify the flat. */
export function buildUpiNote(
  { flatLabel, flatNumber }: Pick<ResidentFlat, 'flatLabel' | 'flatNumber'>,
  month: Month,
): string {
  const isNumberTruncated = flatLabel.length > STATEMENT_NOTE_LENGTH && flatLabel !== flatNumber;
  const flatText = isNumberTruncated ? `${flatNumber} ${flatLabel}` : flatLabel;

  return `${flatText} dues ${formatCalendarValue(month, 'shortMonthYear', 'en')}`
    .replace(/[^A-Za-z0-9-]+/g, ' ')
    .replace(/(^| )-+/g, '$1')
    .slice(0, MAX_NOTE_LENGTH)
    .trim();
}

/** UPI apps need a literal `@` and `%20` for a space; `URLSearchParams` writes `%40` and `+`. */
export function buildUpiLink({ baseUrl }: UpiApp, payment: UpiPayment): string {
  const parameters = [
    `pa=${payment.upiId}`,
    `pn=${encodeURIComponent(payment.payeeName)}`,
    `am=${formatRupees(payment.amount).replaceAll(',', '')}`,
    'cu=INR',
    `tn=${encodeURIComponent(payment.note)}`,
  ];
  return `${baseUrl}?${parameters.join('&')}`;
}

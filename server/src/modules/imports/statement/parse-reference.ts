import type { PaymentMethod } from '../../payments/schemas.ts';

/** The 12 digits of UPI and IMPS. Digits in a UPI ID are a phone number instead. */
const RRN_PATTERN = /(?<![A-Z\d])\d{12}(?![A-Z\d]|(-\d{1,2})?@)/;
/** The 16 to 22 characters of NEFT and RTGS. An IFSC has 11, and a masked account starts with XX. */
const UTR_PATTERN = /(?<![A-Z\d])(?!XX)(?=[A-Z\d]{16,22}(?![A-Z\d]))[A-Z][A-Z\d]{0,7}\d{8}[A-Z\d]*/;
const CHEQUE_NUMBER_PATTERN = /(?<![A-Z\d])(?!0{6})\d{6}(?![A-Z\d])/;
/** The zeros that pad a reference column to 16 digits. */
const PADDING_PATTERN = /^0{10}(?=\d{6}$)|^0{4}(?=\d{12}$)/;

interface Channel {
  keywordPattern: RegExp;
  method: PaymentMethod;
  refPatterns: RegExp[];
}

const CHANNELS: Channel[] = [
  { keywordPattern: /\bUPI(AB|AR|OUT|IN)?\b/, method: 'upi', refPatterns: [RRN_PATTERN] },
  { keywordPattern: /\b(SENT)?IMPS(AB|AR)?\b/, method: 'bank', refPatterns: [RRN_PATTERN] },
  { keywordPattern: /\b(NEFT|RTGS|NFT)/, method: 'bank', refPatterns: [UTR_PATTERN, RRN_PATTERN] },
  { keywordPattern: /\b(CASH|CSH|ATM|ATW|NWD|CDM)\b/, method: 'cash', refPatterns: [] },
  {
    keywordPattern: /\b(CHQ|CHEQUE|CLG|CLEARING|CTS)\b/,
    method: 'cheque',
    refPatterns: [CHEQUE_NUMBER_PATTERN],
  },
];

/** The bank's keyword precedes the payer's remark, which can name another channel. */
function findChannel(narration: string): Channel | undefined {
  return CHANNELS.filter(channel => channel.keywordPattern.test(narration)).sort(
    (first, second) =>
      narration.search(first.keywordPattern) - narration.search(second.keywordPattern),
  )[0];
}

/** The narration has priority, because many banks put an internal number in the reference column. */
export function parseReference(
  description: string,
  refCell = '',
): { method: PaymentMethod; ref: string | null } {
  const narration = description
    .toUpperCase()
    .replaceAll('_', ' ')
    .replace(/\b(UPI|IMPS|RRN)(?=\d)/g, '$1 ');
  const { method = 'bank', refPatterns = [UTR_PATTERN] } = findChannel(narration) ?? {};

  const texts = [narration, refCell.toUpperCase().replace(PADDING_PATTERN, '')];
  const [ref = null] = texts.flatMap(text =>
    refPatterns.flatMap(pattern => pattern.exec(text)?.[0] ?? []),
  );
  return { method, ref };
}

/** Makes `UTR: 7002 1234 5601`, as a person types it, equal to `700212345601`. */
export function normalizeReference(ref: string): string {
  return ref
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/^((UPI|UTR|IMPS|NEFT|RTGS|RRN|REF|CHQ|CHEQUE)(NO)?)+/, '')
    .replace(PADDING_PATTERN, '');
}

/** Whether a normalized reference identifies one transfer. A cheque number repeats across banks. */
export function isTransferReference(ref: string): boolean {
  return RRN_PATTERN.test(ref) || UTR_PATTERN.test(ref);
}

import { normalizeDigits } from './normalize-digits.ts';

export type Direction = 'credit' | 'debit';

export interface ParsedAmount {
  /** Negative for `-500`, `500-` and `(500)`. */
  paise: number;
  /** From a `Cr` or `Dr` mark, whose sign depends on whose account the file describes. */
  direction: Direction | null;
}

const CURRENCY_PATTERN = /₹|rupees|rs\.?|inr|\/[-=]/g;
const DIRECTION_PATTERN = /\((cr|dr)\.?\)|(cr|dr)\.?/;
const NEGATIVE_PATTERN = /^-(.+)$|^(.+)-$|^\((.+)\)$/;

/** `2.500` is 2,500 with a grouping point, or 2.50 with a third decimal. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d{1,2})0*)?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[. '’]\d{2,3})*[. '’]\d{3}),(\d{1,2})$/;

function parseUnsignedPaise(text: string): number | null {
  const match = DECIMAL_POINT_PATTERN.exec(text) ?? DECIMAL_COMMA_PATTERN.exec(text);
  if (!match || text === '' || AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    return null;
  }
  const [, rupees = '', fraction = ''] = match;
  const paise = Number(rupees.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

export function parseDirection(text: string): Direction | null {
  if (/^\W*(c|cr|credit|deposit)\W*$/i.test(text)) {
    return 'credit';
  }
  return /^\W*(d|dr|db|debit|withdrawal)\W*$/i.test(text) ? 'debit' : null;
}

/** Parses rupees as people and banks write them. Returns null for anything else. */
export function parseAmount(text: string): ParsedAmount | null {
  const markedText = normalizeDigits(text).toLowerCase().replace(CURRENCY_PATTERN, ' ');
  const directionMark = DIRECTION_PATTERN.exec(markedText)?.[0] ?? '';
  const signedText = markedText.replace(DIRECTION_PATTERN, ' ').trim();
  const isNegative = NEGATIVE_PATTERN.test(signedText);
  const unsignedText = isNegative
    ? signedText.replace(NEGATIVE_PATTERN, '$1$2$3')
    : signedText.replace(/^\+/, '');

  const paise = parseUnsignedPaise(unsignedText.trim());
  if (paise === null) {
    return null;
  }
  return { paise: isNegative ? 0 - paise : paise, direction: parseDirection(directionMark) };
}

/** Applies an amount's `Cr` or `Dr` mark. An amount without one keeps its sign. */
export function getSignedPaise(
  { paise, direction }: ParsedAmount,
  positiveDirection: Direction,
): number {
  if (!direction) {
    return paise;
  }
  return direction === positiveDirection ? Math.abs(paise) : 0 - Math.abs(paise);
}

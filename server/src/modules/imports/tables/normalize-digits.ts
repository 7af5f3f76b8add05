const DIGIT_ZERO_CODE_POINTS = { devanagari: 0x0966, telugu: 0x0c66 };

/** Converts Devanagari, Telugu and full-width digits, and typographic dashes, to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DIGIT_ZERO_CODE_POINTS.devanagari))
    .replace(/[౦-౯]/g, digit => String(digit.charCodeAt(0) - DIGIT_ZERO_CODE_POINTS.telugu))
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

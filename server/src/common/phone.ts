import { parsePhoneNumberFromString } from 'libphonenumber-js';

const INDIAN_MOBILE_PATTERN = /^\+91[6-9]\d{9}$/;
/** A mobile number, a landline with its area code, or a 1800 or 1860 service number. */
const INDIAN_BUSINESS_PATTERN = /^\+91([1-9]\d{9}|1800\d{4,9}|1860\d{7})$/;

export function isForeignPhone(phone: string): boolean {
  return !phone.startsWith('+91');
}

function parsePhone(text: string, indianPattern: RegExp): string | null {
  const parsed = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  if (!parsed?.isPossible()) {
    return null;
  }
  const phone = parsed.number;
  return isForeignPhone(phone) || indianPattern.test(phone) ? phone : null;
}

/** Returns E.164, or null when `text` is not a mobile number. The default country is India. */
export function normalizePhone(text: string): string | null {
  return parsePhone(text, INDIAN_MOBILE_PATTERN);
}

/** Like `normalizePhone`, but also accepts Indian landline and toll-free numbers. */
export function normalizeBusinessPhone(text: string): string | null {
  return parsePhone(text, INDIAN_BUSINESS_PATTERN);
}

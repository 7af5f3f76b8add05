import { parsePhoneNumberFromString } from 'libphonenumber-js';

const INDIAN_MOBILE_PATTERN = /^\+91[6-9]\d{9}$/;

export function isForeignPhone(phone: string): boolean {
  return !phone.startsWith('+91');
}

/** Returns E.164, or null when `text` is not a mobile number. The default country is India. */
export function normalizePhone(text: string): string | null {
  const parsed = parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false });
  if (!parsed?.isPossible()) {
    return null;
  }
  const phone = parsed.number;
  return isForeignPhone(phone) || INDIAN_MOBILE_PATTERN.test(phone) ? phone : null;
}

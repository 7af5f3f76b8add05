import { AsYouType, isPossiblePhoneNumber } from 'libphonenumber-js/min';

export const INDIA_CALLING_CODE = '+91';

const INDIAN_NUMBER_LENGTH = 10;
const INDIAN_MOBILE_PATTERN = /^[6-9]\d{9}$/;
/** A mobile number, or a landline with its area code. */
const INDIAN_SUBSCRIBER_PATTERN = /^\+91[1-9]\d{9}$/;
const INDIAN_SERVICE_PATTERN = /^\+91(1800\d{4,9}|1860\d{7})$/;

/** `callingCode` is empty while the typed digits do not yet identify a country. */
export function splitPhone(phone: string): { callingCode: string; nationalNumber: string } {
  const parser = new AsYouType();
  parser.input(phone);
  const digits = parser.getCallingCode();
  const callingCode = digits ? `+${digits}` : '';
  return { callingCode, nationalNumber: phone.slice(callingCode.length) };
}

/** Returns E.164, possibly incomplete. A calling code within `text` replaces `callingCode`. */
export function parseTypedPhone(text: string, callingCode: string): string {
  const digits = text.replace(/\D/g, '');
  if (text.includes('+') || /^00[1-9]/.test(digits)) {
    return `+${digits.replace(/^00/, '')}`;
  }
  if (!callingCode) {
    return `${INDIA_CALLING_CODE}${digits}`;
  }

  const nationalNumber = digits.replace(/^0+/, '');
  const hasIndiaPrefix =
    callingCode === INDIA_CALLING_CODE && /^91[6-9]\d{9}$/.test(nationalNumber);
  return `${callingCode}${hasIndiaPrefix ? nationalNumber.slice(-INDIAN_NUMBER_LENGTH) : nationalNumber}`;
}

export function isPhoneEmpty(phone: string): boolean {
  return splitPhone(phone).nationalNumber === '';
}

export function isValidPhone(phone: string): boolean {
  const { callingCode, nationalNumber } = splitPhone(phone);
  return callingCode === INDIA_CALLING_CODE
    ? INDIAN_MOBILE_PATTERN.test(nationalNumber)
    : isPossiblePhoneNumber(phone);
}

/** Also accepts Indian landlines, and 1800 and 1860 service numbers. */
export function isValidBusinessPhone(phone: string): boolean {
  return (
    isValidPhone(phone) ||
    INDIAN_SUBSCRIBER_PATTERN.test(phone) ||
    INDIAN_SERVICE_PATTERN.test(phone)
  );
}

/** An Indian service number is dialled without the calling code. */
export function getDialString(phone: string): string {
  return INDIAN_SERVICE_PATTERN.test(phone) ? phone.slice(INDIA_CALLING_CODE.length) : phone;
}

export function formatPhone(phone: string): string {
  return new AsYouType('IN').input(getDialString(phone));
}

import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';

/** Commas must group digits, so that a decimal comma, as in `12,5`, is not read as 125. */
const READING_PATTERN = /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})(\.\d{0,3})?$/;

/** Returns null unless `text` is a meter reading with at most three decimals. */
export function parseReading(text: string): number | null {
  const reading = Number(text.replaceAll(',', ''));
  return READING_PATTERN.test(text.trim()) && reading <= LIMITS.maxMeterReading ? reading : null;
}

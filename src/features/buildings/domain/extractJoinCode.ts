import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';

const CODE_PATTERN = new RegExp(`\\b[A-Z0-9]{${LIMITS.joinCodeLength}}\\b`, 'g');

/**
 * Returns the code in a pasted invite, or `text` if it has none. An invite ends with its code, so
 * an earlier match is part of a name, a phone number or a link.
 */
export function extractJoinCode(text: string): string {
  return text.match(CODE_PATTERN)?.at(-1) ?? text;
}

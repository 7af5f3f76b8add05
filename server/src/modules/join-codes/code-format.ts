import { randomInt } from 'node:crypto';
import { LIMITS } from '../../common/limits.ts';

/** Excludes characters that are easily confused: 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

export function generateJoinCode(): string {
  return Array.from({ length: LIMITS.joinCodeLength }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function normalizeJoinCode(typedCode: string): string {
  return typedCode.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

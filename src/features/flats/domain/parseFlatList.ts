import { LIMITS } from '../../../shared/infrastructure/api/generated/constants.gen';

export interface FlatListError {
  code: 'rangeReversed' | 'tooManyFlats' | 'duplicate' | 'tooLong';
  entry: string;
}

export interface ParsedList {
  values: string[];
  error?: FlatListError;
}

/** `101-104`, `G1-G4`, `G1-4` and `101 to 104`. `A-101` does not match and stays one number. */
const NUMBER_RANGE_PATTERN = /^(\D*)(\d+)\s*(?:[-–—]|to)\s*(?:\1)?(\d+)$/i;
/** `1A-1D`. */
const LETTER_RANGE_PATTERN = /^(\d+)([a-z])\s*(?:[-–—]|to)\s*\1([a-z])$/i;

/** Returns at most one value more than a building can have, so that a huge range stays cheap. */
function listIntegers(first: number, last: number): number[] {
  const length = Math.min(last - first + 1, LIMITS.maxFlatsPerBuilding + 1);
  return Array.from({ length }, (_, index) => first + index);
}

function expandRange(entry: string): string[] {
  const numberRange = NUMBER_RANGE_PATTERN.exec(entry);
  if (numberRange) {
    const [, prefix = '', first = '', last = ''] = numberRange;
    return listIntegers(Number(first), Number(last)).map(
      value => prefix + String(value).padStart(first.length, '0'),
    );
  }

  const letterRange = LETTER_RANGE_PATTERN.exec(entry.toUpperCase());
  if (letterRange) {
    const [, floor = '', first = '', last = ''] = letterRange;
    return listIntegers(first.charCodeAt(0), last.charCodeAt(0)).map(
      characterCode => floor + String.fromCharCode(characterCode),
    );
  }
  return [entry];
}

function splitEntries(text: string): string[] {
  return text
    .split(/[,;\n\t]/)
    .map(entry => entry.trim())
    .filter(Boolean);
}

/** Spaces separate `101 102`, but not `Shop 1` or `101 - 104`. */
function splitAtSpaces(entry: string): string[] {
  const words = entry.replace(/(\d)\s*(?:[-–—]|\bto\b)\s*/gi, '$1-').split(/\s+/);
  return words.every(word => /\d/.test(word)) ? words : [entry];
}

function findValueError(values: string[]): FlatListError | undefined {
  const seenValues = new Set<string>();
  for (const entry of values) {
    if (entry.length > LIMITS.maxNameLength) {
      return { code: 'tooLong', entry };
    }
    if (seenValues.has(entry.toLowerCase())) {
      return { code: 'duplicate', entry };
    }
    seenValues.add(entry.toLowerCase());
  }
  return undefined;
}

export function parseFlatList(text: string): ParsedList {
  const values: string[] = [];
  for (const entry of splitEntries(text).flatMap(splitAtSpaces)) {
    const numbers = expandRange(entry);
    if (numbers.length === 0) {
      return { values: [], error: { code: 'rangeReversed', entry } };
    }
    values.push(...numbers);
    if (values.length > LIMITS.maxFlatsPerBuilding) {
      return { values: [], error: { code: 'tooManyFlats', entry } };
    }
  }
  return { values, error: findValueError(values) };
}

export function parseBlockList(text: string): ParsedList {
  const values = splitEntries(text);
  return { values, error: findValueError(values) };
}

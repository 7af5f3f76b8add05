import { RESOURCES } from '../resources';

type Entry = [key: string, text: string];

const PLACEHOLDER_PATTERN = /\{\{\w+\}\}/g;
const LATIN_SCRIPT_TERMS_PATTERN =
  /\b(UPI|ID|SMS|STD|QR|PDF|CSV|UTF|Excel|JPEG|PNG|WebP|MB)\b|name@[\w.]+/g;

function listEntries(texts: object, prefix = ''): Entry[] {
  return Object.entries(texts).flatMap<Entry>(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

/** Returns each key with the sorted placeholders of its text. */
function listSignatures(texts: object): string[] {
  return listEntries(texts)
    .map(([key, text]) => `${key} ${[...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join('')}`)
    .sort();
}

function hasEnglishWord(text: string): boolean {
  return /[a-z]{2}/i.test(
    text.replace(PLACEHOLDER_PATTERN, '').replace(LATIN_SCRIPT_TERMS_PATTERN, ''),
  );
}

describe.each(['hi', 'te'] as const)('translations in %s', language => {
  it('have the keys and placeholders of en', () => {
    expect(listSignatures(RESOURCES[language])).toEqual(listSignatures(RESOURCES.en));
  });

  it('have no empty text', () => {
    expect(listEntries(RESOURCES[language]).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have no untranslated English word', () => {
    expect(listEntries(RESOURCES[language]).filter(([, text]) => hasEnglishWord(text))).toEqual([]);
  });
});

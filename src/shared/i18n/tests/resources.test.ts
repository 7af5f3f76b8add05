import { RESOURCES } from '../resources';

/** Returns each key with the sorted placeholders of its text. */
function listSignatures(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key} ${[...new Set(value.match(/\{\{\w+\}\}/g))].sort().join('')}`
      : listSignatures(value, `${prefix}${key}.`),
  );
}

describe('translations', () => {
  it.each(['hi', 'te'] as const)('%s has the keys and placeholders of en', language => {
    expect(listSignatures(RESOURCES[language]).sort()).toEqual(listSignatures(RESOURCES.en).sort());
  });
});

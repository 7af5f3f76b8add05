import { listAlternatives, type Schema } from './contract.ts';
import { buildValidValue, UNKNOWN_ID, type ValueSources } from './valid-values.ts';

/** `value` is valid except that the field at `fieldPath` holds `replacement`. */
export interface Mutation<Value = unknown> {
  fieldPath: string;
  replacement: unknown;
  value: Value;
}

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], {}];
const TEXTS = ['', 'a\0b', '\ud800', `'"\\%_{},$1`, 'నిలయం 🏠', '__proto__', '9'.repeat(30)];
const NUMBERS = [-1, 0, 0.0005, 2 ** 31, Number.MAX_SAFE_INTEGER, -1e308];
const MONTHS = ['2027-13', '0000-01', '1900-01', '2026-09', '2026-10', '2027-02', '2099-12'];
const CURSORS = [
  '0',
  '9'.repeat(15),
  `true:${'9'.repeat(15)}`,
  '2027-02-30_1',
  '0000-01-01_1',
  '_',
];

const VALUES_BY_FORMAT: Record<string, unknown[]> = {
  uuid: [UNKNOWN_ID, `${UNKNOWN_ID}\0`],
  date: ['2027-02-30', '0000-01-01', '1900-01-01', '2026-10-01', '2099-12-31', '9999-12-31'],
  'date-time': [
    '2027-02-30T00:00:00Z',
    '0000-01-01T00:00:00+23:59',
    '0099-01-01T00:00:00Z',
    '1900-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  binary: [Buffer.alloc(0), Buffer.alloc(100), Buffer.from('PK\x03\x04'), Buffer.from('Flat\n1\0')],
};

function listStrings({ format = '', maxLength = 100_000 }: Schema, name: string): unknown[] {
  if (/month$/i.test(name)) {
    return MONTHS;
  }
  const longTexts = ['అ'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
  return (
    VALUES_BY_FORMAT[format] ?? [...TEXTS, ...longTexts, ...(name === 'cursor' ? CURSORS : [])]
  );
}

function listBoundaryValues(schema: Schema, name: string, sources: ValueSources): unknown[] {
  const { minimum = 0, maximum = 0, maxItems = 2 } = schema;
  if (schema.enum) {
    return schema.enum;
  }

  switch (schema.type) {
    case 'string':
      return [
        ...listStrings(schema, name),
        sources.ids[name]?.toUpperCase(),
        sources.foreignIds[name],
      ];
    case 'integer':
    case 'number':
      return [...NUMBERS, minimum - 1, minimum, maximum, maximum + 1];
    case 'boolean':
      return [false];
    case 'array':
      return [2, maxItems, maxItems + 1].map(length =>
        Array<unknown>(length).fill(buildValidValue(schema.items!, name, sources)),
      );
    default:
      return [];
  }
}

function listNestedMutations(schema: Schema, name: string, sources: ValueSources): Mutation[] {
  if (schema.items) {
    return listMutations(schema.items, name, sources).map(mutation => ({
      ...mutation,
      fieldPath: `[0]${mutation.fieldPath}`,
      value: [mutation.value],
    }));
  }

  return Object.entries(schema.properties ?? {}).flatMap(([propertyName, property]) =>
    listMutations(property, propertyName, sources).map(mutation => ({
      ...mutation,
      fieldPath: `.${propertyName}${mutation.fieldPath}`,
      value: {
        ...(buildValidValue(schema, name, sources) as object),
        [propertyName]: mutation.value,
      },
    })),
  );
}

/** Replaces the value itself, and then each field within it, one at a time. */
export function listMutations(union: Schema, name: string, sources: ValueSources): Mutation[] {
  const alternatives = listAlternatives(union);
  const replacements = new Set([
    ...WRONG_TYPES,
    ...alternatives.flatMap(schema => listBoundaryValues(schema, name, sources)),
  ]);

  return [
    ...[...replacements].map(replacement => ({ fieldPath: '', replacement, value: replacement })),
    ...alternatives.flatMap(schema => listNestedMutations(schema, name, sources)),
  ];
}

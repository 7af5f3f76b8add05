import { TODAY } from '../../support/context.ts';
import { listAlternatives, type Schema } from './contract.ts';
import { COMMON_EXAMPLES, type Examples } from './examples.ts';

export interface ValueSources {
  routeExamples: Examples;
  /** Record ids by field name, in the caller's building and in another one. */
  ids: Record<string, string>;
  foreignIds: Record<string, string>;
}

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const STRINGS_BY_FORMAT: Record<string, string> = {
  uuid: UNKNOWN_ID,
  date: TODAY,
  'date-time': `${TODAY}T04:00:00.000Z`,
  email: 'asha@example.com',
  sha256_hex: 'a'.repeat(64),
};

/** Includes the required properties and those that the route has an example for. */
function buildValidObject(schema: Schema, sources: ValueSources): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(schema.properties ?? {})
      .filter(([name]) => schema.required?.includes(name) || name in sources.routeExamples)
      .map(([name, property]) => [name, buildValidValue(property, name, sources)]),
  );
}

export function buildValidValue(union: Schema, name: string, sources: ValueSources): unknown {
  const schema = listAlternatives(union)[0]!;
  const example =
    sources.routeExamples[name] ?? COMMON_EXAMPLES[name] ?? schema.const ?? schema.enum?.[0];
  if (example !== undefined) {
    return example;
  }

  switch (schema.type) {
    case 'object':
      return buildValidObject(schema, sources);
    case 'array':
      return [buildValidValue(schema.items!, name, sources)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return sources.ids[name] ?? STRINGS_BY_FORMAT[schema.format ?? ''] ?? 'Text';
  }
}

import { readFileSync } from 'node:fs';
import type { AccessRule } from '../../../src/plugins/authorization.ts';

export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  oneOf?: Schema[];
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

interface OperationObject {
  operationId: string;
  'x-access': AccessRule;
  parameters?: { in: string; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
}

export type Route = ReturnType<typeof listRoutes>[number];

const document = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
) as OpenApiDocument;

/** Resolves references and flattens unions. */
export function listAlternatives(schema: Schema): Schema[] {
  if (schema.$ref) {
    return listAlternatives(document.components.schemas[schema.$ref.split('/').at(-1)!]!);
  }
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listAlternatives) ?? [schema];
}

export function listRoutes() {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => {
      const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
      return {
        method: method.toUpperCase(),
        path,
        operationId: operation.operationId,
        access: operation['x-access'],
        parameters: operation.parameters ?? [],
        isMultipart: contentType === 'multipart/form-data',
        bodySchema: content?.schema,
      };
    }),
  );
}

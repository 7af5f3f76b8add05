import { DATABASE_URL } from '../../dev/database.ts';
import { createDevDependencies } from '../../dev/dependencies.ts';
import { buildApp } from '../../src/app.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import type { AccessRule } from '../../src/plugins/authorization.ts';

export interface Operation {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: AccessRule;
  parameters?: { name: string }[];
}

/** Builds the production app without connecting to PostgreSQL. */
export function buildUnconnectedApp() {
  return buildApp(createDevDependencies(connectDatabase(DATABASE_URL)));
}

/** Lists every registered production route. */
export async function listOperations(): Promise<Operation[]> {
  const app = await buildUnconnectedApp();
  await app.ready();
  const paths = app.swagger().paths!;
  await app.close();

  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods as Record<string, { 'x-access': AccessRule }>).map(
      ([method, operation]) => ({
        ...operation,
        method: method.toUpperCase() as Operation['method'],
        path,
        access: operation['x-access'],
      }),
    ),
  );
}

import type { FastifyInstance } from 'fastify';
import { buildApp } from '../src/app.ts';
import type { Database } from '../src/database/connection.ts';
import type { FileStorage } from '../src/gateways/file-storage.ts';
import { createDevDependencies, type DevDependencies } from './dependencies.ts';
import { devRoutes } from './routes.ts';

/** The app with fake dependencies and the `/dev` routes. */
export interface DevApp extends DevDependencies {
  app: FastifyInstance;
}

export async function buildDevApp(database: Database, fileStorage?: FileStorage): Promise<DevApp> {
  const dependencies = createDevDependencies(database, fileStorage);
  const app = await buildApp(dependencies);
  await app.register(devRoutes, { dependencies });
  return { ...dependencies, app };
}

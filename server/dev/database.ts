import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connectDatabase, type Database } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/nilayam_dev';

export interface TemporaryDatabase {
  url: string;
  database: Database;
  dropDatabase: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(query: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(query, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates a database without tables on the server of `DATABASE_URL`. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const name = `nilayam_temporary_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${name}`);

  const url = buildDatabaseUrl(name);
  const database = connectDatabase(url);

  async function dropDatabase(): Promise<void> {
    await database.$client.end();
    await runMaintenanceQuery(`drop database ${name}`);
  }
  return { url, database, dropDatabase };
}

/** Creates a migrated database, for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createEmptyDatabase();
  await migrateDatabase(temporaryDatabase.database);
  return temporaryDatabase;
}

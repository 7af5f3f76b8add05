import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;

function logConnectionError(error: Error): void {
  console.error(`PostgreSQL connection failed: ${error.message}`);
}

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any query of this server takes to run.
    options: '-c jit=off',
  });

  // Without these listeners a dropped connection is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return drizzle({ client: pool });
}

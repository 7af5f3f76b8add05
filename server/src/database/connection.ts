import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

export const DEFAULT_POOL_SIZE = 10;

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

const SESSION_SETTINGS = [
  // JIT compilation takes longer than any query of this server takes to run.
  'jit=off',
  // Releases the locks of a process that freezes or becomes unreachable inside a transaction.
  'idle_in_transaction_session_timeout=60s',
];

function logConnectionError(error: Error): void {
  console.error(`PostgreSQL connection failed: ${error.message}`);
}

export function connectDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });

  // Without these listeners a dropped connection is an uncaught exception.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  // Drizzle's transaction on a pool never releases a client whose BEGIN fails, so each dropped
  // connection could shrink the pool permanently.
  const runTransaction: Database['transaction'] = async (runStatements, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client }).transaction(runStatements, config);
    } finally {
      client.release();
    }
  };

  return Object.assign(drizzle({ client: pool }), { transaction: runTransaction });
}

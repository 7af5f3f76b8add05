import { drizzle } from 'drizzle-orm/node-postgres';
import type { InjectOptions } from 'fastify';
import type pg from 'pg';
import { buildApp } from '../../../src/app.ts';
import { KeyedMutex } from '../../../src/common/keyed-mutex.ts';
import type { Database } from '../../../src/database/connection.ts';
import { createPostgresPushGateway } from '../../../src/gateways/postgres-push-gateway.ts';
import type { TestContext } from '../../support/context.ts';

export type RollbackApp = Awaited<ReturnType<typeof buildRollbackApp>>;
export type RequestOutcome = Awaited<ReturnType<RollbackApp['sendRequest']>>;

/** Excludes the two tables in which a refused request counts as an attempt. */
const CREATE_WRITE_LOG = `
  create schema test;
  create table test.write_log (table_name text, row_text text);
  create function test.log_write() returns trigger language plpgsql as $$ begin
    insert into test.write_log values (tg_table_name, concat(old::text, new::text));
    return null;
  end $$;
  do $$ declare table_name text; begin
    for table_name in select tablename from pg_tables
      where schemaname = 'public' and tablename not in ('rate_limit_counters', 'sms_challenges')
    loop
      execute format('create trigger log_write after insert or update or delete on %I
        for each row execute function test.log_write()', table_name);
    end loop;
  end $$
`;

/** Runs every query on `client`, with a savepoint in place of each transaction. */
function createSavepointDatabase(client: pg.PoolClient, pool: pg.Pool): Database {
  // Routes send queries concurrently, which one client must not receive.
  const mutex = new KeyedMutex();
  const query = (config: pg.QueryConfig, values?: unknown[]) =>
    mutex.runExclusive('client', () => client.query(config, values));
  const database = drizzle({ client: { query } as pg.PoolClient });

  async function runInSavepoint(runStatements: (executor: unknown) => Promise<unknown>) {
    await client.query('savepoint request');
    try {
      return await runStatements(database);
    } catch (error) {
      await client.query('rollback to savepoint request');
      throw error;
    }
  }
  return Object.assign(database, { $client: pool, transaction: runInSavepoint });
}

/** An app that reports the rows each request commits, and then restores the previous state. */
export async function buildRollbackApp(context: TestContext) {
  const client = await context.database.$client.connect();
  await client.query(CREATE_WRITE_LOG);
  const database = createSavepointDatabase(client, context.database.$client);
  const app = await buildApp({
    ...context,
    database,
    pushGateway: createPostgresPushGateway(database),
  });

  async function sendRequest(request: InjectOptions) {
    await client.query('begin');
    try {
      const { statusCode, body } = await app.inject(request);
      const { rows: writes } = await client.query<{ tableName: string; rowText: string }>(
        'select table_name as "tableName", row_text as "rowText" from test.write_log',
      );
      return { statusCode, body, writes };
    } finally {
      await client.query('rollback');
    }
  }

  async function close() {
    await app.close();
    client.release();
  }
  return { sendRequest, close };
}

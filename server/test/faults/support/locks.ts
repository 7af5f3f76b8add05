import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import type { Database } from '../../../src/database/connection.ts';
import type { TestBuilding } from '../../support/buildings.ts';

export const POLL_OPTIONS = { timeout: 30_000, interval: 50 };

/** Holds the building's row lock, like a write in another process, until `commit` is called. */
export async function lockBuilding({ context, id }: TestBuilding) {
  const client = await context.database.$client.connect();
  onTestFinished(() => client.release(true));

  await client.query('begin');
  await client.query('select from buildings where id = $1 for no key update', [id]);
  return { client, commit: () => client.query('commit') };
}

export async function waitForBlockedQueries(database: Database, expectedCount: number) {
  async function countBlockedQueries() {
    const { rowCount } = await database.execute(sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `);
    return rowCount;
  }
  await expect.poll(countBlockedQueries, POLL_OPTIONS).toBeGreaterThanOrEqual(expectedCount);
}

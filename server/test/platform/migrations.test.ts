import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ApiClient, readBody } from '../../dev/api-client.ts';
import { buildDevApp, type DevApp } from '../../dev/app.ts';
import { createEmptyDatabase, type TemporaryDatabase } from '../../dev/database.ts';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import type { Database } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, TODAY } from '../support/context.ts';

const STORED_ADMIN = {
  userId: '00000000-0000-4000-8000-000000000001',
  phone: '+919800000001',
  buildingId: '00000000-0000-4000-8000-000000000002',
};

async function migrateThrough(database: Database, lastTag: string) {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'nilayam-migrations-'));
  const entries = journal.entries.filter(({ tag }) => tag <= lastTag);
  await cp(new URL('../../migrations', import.meta.url), migrationsFolder, { recursive: true });
  await writeFile(
    path.join(migrationsFolder, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries }),
  );

  await migrate(drizzle({ client: database.$client }), { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

describe.each(['0001_append_only_audit'])('data stored at migration %s', tag => {
  let temporaryDatabase: TemporaryDatabase;
  let devApp: DevApp;
  let admin: ApiClient;

  beforeAll(async () => {
    temporaryDatabase = await createEmptyDatabase();
    const { database } = temporaryDatabase;
    await migrateThrough(database, tag);
    await database.execute(
      await readFile(new URL(`stored-data/${tag}.sql`, import.meta.url), 'utf8'),
    );

    await migrateDatabase(database);

    devApp = await buildDevApp(database);
    devApp.clock.setNow(`${TODAY}T10:00:00+05:30`);
    const { sessionToken } = await createSession(
      database,
      STORED_ADMIN.userId,
      devApp.clock.getNow(),
    );
    admin = new ApiClient(devApp.app, { ...STORED_ADMIN, sessionToken });
  });

  afterAll(async () => {
    await devApp.app.close();
    await temporaryDatabase.dropDatabase();
  });

  it('keeps its dues and payments', async () => {
    expect(await listItems(admin, '/collections', { month: CURRENT_MONTH })).toMatchObject([
      { flatLabel: '101', paidAmount: 150_000, remainingAmount: 50_000 },
    ]);
  });

  it('keeps its audit entries', async () => {
    expect(await listItems(admin, '/audit')).toMatchObject([
      { entity: 'payment', byUserName: 'Anita Rao', after: { amount: 150_000 } },
    ]);
  });

  it('keeps its balance', async () => {
    const summary = await readBody(admin.get('/reports/monthly/summary', { month: CURRENT_MONTH }));

    expect(summary).toMatchObject({ incomeAmount: 150_000, closingBalance: 1_150_000 });
  });
});

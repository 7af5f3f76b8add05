import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { buildDevApp, type DevApp } from '../../dev/app.ts';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/database.ts';

export type TestContext = DevApp;

export const TODAY = '2027-01-12';
export const CURRENT_MONTH = '2027-01';

/** Gives a test file its own database and app. Every test starts at 10:00 on `TODAY`. */
export function setUpTestContext(): TestContext {
  const context = {} as TestContext;
  let temporaryDatabase: TemporaryDatabase;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    Object.assign(context, await buildDevApp(temporaryDatabase.database));
    context.clock.setNow(`${TODAY}T10:00:00+05:30`);
  });
  beforeEach(() => context.clock.setNow(`${TODAY}T10:00:00+05:30`));
  afterEach(() => vi.restoreAllMocks());
  afterAll(async () => {
    await context.app.close();
    await temporaryDatabase.dropDatabase();
  });

  return context;
}

/** Sets the clock to `time` on `date` in Asia/Kolkata and runs the scheduled jobs. */
export async function runJobsOn(context: TestContext, date: string, time = '10:00') {
  const body = { now: `${date}T${time}:00+05:30` };
  await readBody(context.app.inject({ method: 'POST', url: '/dev/clock', body }));
}

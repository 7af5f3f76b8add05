import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildDevApp } from '../../dev/app.ts';
import { createTemporaryDatabase } from '../../dev/database.ts';
import { seedDemoData } from '../../dev/seed/seed-demo-data.ts';
import { dues } from '../../src/database/schema/ledger.ts';

describe('demo seed', () => {
  it.each(['2027-01-31T18:31:00.000Z', '2027-03-31T12:00:00.000Z'])(
    'bills 13 months of 40 flats and 3 months of 6 flats at %s',
    async now => {
      const { database, dropDatabase } = await createTemporaryDatabase();
      const devApp = await buildDevApp(database);
      onTestFinished(() => devApp.app.close().then(dropDatabase));
      devApp.clock.setNow(now);

      await seedDemoData(devApp);

      expect(await database.$count(dues, eq(dues.kind, 'maintenance'))).toBe(13 * 40 + 3 * 6);
    },
  );
});

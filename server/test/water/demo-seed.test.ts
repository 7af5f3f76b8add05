import { and, eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedDemoData } from '../../dev/seed/seed-demo-data.ts';
import { blocks, flats } from '../../src/database/schema/buildings.ts';
import { dues } from '../../src/database/schema/ledger.ts';
import { waterBills } from '../../src/database/schema/water.ts';
import { unpaidDueFilter } from '../../src/modules/dues/queries.ts';
import { flatLabel } from '../../src/modules/flats/queries.ts';
import { listFlatReadings } from '../../src/modules/readings/list-flat-readings.ts';
import { setUpTestContext } from '../support/context.ts';

const context = setUpTestContext();

describe('demo water data', () => {
  beforeAll(() => seedDemoData(context));

  it('has a missing reading, a possible leak and a lower reading in the previous month', async () => {
    const [bill] = await context.database.select().from(waterBills);

    const readings = await listFlatReadings(context.database, bill!.buildingId, '2026-12');

    expect(readings.filter(flat => flat.blockReason !== null || flat.isPossibleLeak)).toMatchObject(
      [
        { flatLabel: 'A-103', blockReason: 'reading_missing' },
        { flatLabel: 'A-302', isPossibleLeak: true },
        { flatLabel: 'B-201', blockReason: 'reading_decreased' },
      ],
    );
  });

  it('leaves water dues unpaid only on flats that are in arrears', async () => {
    const rows = await context.database
      .selectDistinct({ flatLabel })
      .from(dues)
      .innerJoin(flats, eq(flats.id, dues.flatId))
      .leftJoin(blocks, eq(blocks.id, flats.blockId))
      .where(and(eq(dues.kind, 'water'), unpaidDueFilter));

    expect(rows.map(row => row.flatLabel).sort()).toEqual(['A-502', 'B-401']);
  });
});

import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { runBuildingTransaction } from '../../src/database/building-transaction.ts';
import { listFlatReadings } from '../../src/modules/readings/list-flat-readings.ts';
import { saveReadings, type NewReading } from '../../src/modules/readings/save-readings.ts';
import {
  addTestMember,
  createTestBuilding,
  listItems,
  type TestBuilding,
} from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext, TODAY } from '../support/context.ts';

const YESTERDAY_INSTANT = '2027-01-11T04:30:00Z';

const context = setUpTestContext();

/** By default each item is the first flat's reading of 100 for the current month, captured yesterday. */
async function saveQueuedReadings(building: TestBuilding, items: Partial<NewReading>[]) {
  const { id, flatId } = building;
  const caretaker = await addTestMember(building, 'caretaker');
  const defaults = { flatId, month: CURRENT_MONTH, reading: 100, capturedAt: YESTERDAY_INSTANT };
  return runBuildingTransaction(
    context,
    { buildingId: id, actorId: caretaker.identity.userId },
    writeContext =>
      saveReadings(
        writeContext,
        items.map(item => ({ ...defaults, ...item })),
      ),
  );
}

function correctReading({ admin, flatId }: TestBuilding, changes: object) {
  return readBody(admin.patch('/readings', { flatId, month: CURRENT_MONTH, ...changes }));
}

async function getFirstFlatReading(building: TestBuilding) {
  return (await listFlatReadings(context.database, building.id, CURRENT_MONTH))[0];
}

describe('saveReadings', () => {
  it('returns an error code for each refused item and stores the others', async () => {
    const building = await createTestBuilding(context);
    const otherBuilding = await createTestBuilding(context);

    const results = await saveQueuedReadings(building, [
      { flatId: otherBuilding.flatId },
      { month: '2027-02' },
      { month: '2026-11' },
      { month: '2026-12', reading: 90.1 },
      { reading: 100.3 },
    ]);

    expect(results.map(result => result.errorCode ?? result.status)).toEqual([
      'not_found',
      'reading_month_invalid',
      'reading_month_invalid',
      'saved',
      'saved',
    ]);
    expect(await getFirstFlatReading(building)).toMatchObject({
      previousReading: 90.1,
      reading: 100.3,
      consumption: 10.2,
    });
  });

  it('stores the last of two readings of one flat and audits both', async () => {
    const building = await createTestBuilding(context);

    await saveQueuedReadings(building, [{ reading: 10 }, { reading: 100 }]);

    expect(await getFirstFlatReading(building)).toMatchObject({ reading: 100 });
    expect(await listItems(building.admin, '/audit', { entity: 'reading' })).toMatchObject([
      { action: 'update', before: { reading: 10 }, after: { reading: 100 } },
      { action: 'create', after: { flatLabel: '101', month: CURRENT_MONTH, reading: 10 } },
    ]);
  });

  it("keeps an admin's correction over a reading that was captured earlier", async () => {
    const building = await createTestBuilding(context);
    await correctReading(building, { reading: 120 });

    const [result] = await saveQueuedReadings(building, [{ reading: 100 }]);

    expect(result?.errorCode).toBe('reading_superseded');
    expect(await getFirstFlatReading(building)).toMatchObject({ reading: 120 });
  });

  it('keeps the meter replacement when a later reading arrives', async () => {
    const building = await createTestBuilding(context);
    const replacement = { oldMeterFinal: 960, newMeterFirst: 0 };
    await correctReading(building, { previousReading: 950, reading: 5, replacement });
    context.clock.setNow(`${TODAY}T12:00:00+05:30`);

    await saveQueuedReadings(building, [{ reading: 15, capturedAt: context.clock.getNow() }]);

    expect(await getFirstFlatReading(building)).toMatchObject({ ...replacement, consumption: 25 });
  });
});

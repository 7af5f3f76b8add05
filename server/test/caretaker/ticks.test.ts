import { describe, expect, it } from 'vitest';
import { addTestMember, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext, TODAY } from '../support/context.ts';
import { createStaffedBuilding, getSnapshot, listTicks, syncItems } from './support.ts';

const TICK = { type: 'tick', job: 'sweeping' };
const UNDO = { type: 'tick_undo', job: 'sweeping' };
const LAST_NIGHT = '2027-01-11T23:50:00+05:30';

const context = setUpTestContext();

describe('job ticks', () => {
  it('counts a tick made at 23:50 and synced next morning for its own day', async () => {
    const building = await createStaffedBuilding(context);

    await syncItems(building, [{ ...TICK, capturedAt: LAST_NIGHT }]);

    expect(await listTicks(building, '2027-01-11')).toMatchObject([
      { job: 'sweeping', byUser: building.caretaker.identity.userId },
    ]);
    expect((await getSnapshot(building)).doneJobs).toEqual([]);
  });

  it.each([
    { items: [TICK, TICK], expectedCount: 1 },
    { items: [TICK, UNDO], expectedCount: 0 },
    { items: [TICK, UNDO, TICK], expectedCount: 1 },
    { items: [UNDO], expectedCount: 0 },
  ])('applies sequence %# of ticks and undos in order', async ({ items, expectedCount }) => {
    const building = await createStaffedBuilding(context);
    await syncItems(building, [TICK]);

    await syncItems(building, items);

    expect(await listTicks(building)).toHaveLength(expectedCount);
  });

  it("does not undo an earlier day's tick", async () => {
    const building = await createStaffedBuilding(context);

    await syncItems(building, [{ ...TICK, capturedAt: LAST_NIGHT }, UNDO]);

    expect(await listTicks(building, '2027-01-11')).toHaveLength(1);
  });

  it("does not undo another caretaker's tick", async () => {
    const building = await createStaffedBuilding(context);
    await syncItems({ ...building, caretaker: await addTestMember(building, 'caretaker') }, [TICK]);

    await syncItems(building, [TICK, UNDO]);

    expect(await listTicks(building)).toHaveLength(1);
  });

  it('counts the distinct jobs of each day of a month', async () => {
    const building = await createStaffedBuilding(context);
    await syncItems({ ...building, caretaker: await addTestMember(building, 'caretaker') }, [TICK]);
    await syncItems(building, [
      TICK,
      { ...TICK, job: 'plants' },
      { ...TICK, capturedAt: '2026-12-31T18:00:00Z' },
    ]);

    const days = await listItems(building.admin, '/job-ticks/days', { month: CURRENT_MONTH });

    expect(days).toEqual([{ date: TODAY, jobCount: 2 }]);
  });

  it.each([
    '0000-01-01T00:00:00+05:30',
    '1970-01-01T00:00:00Z',
    '2031-05-05T10:00:00Z',
    '9999-12-31T23:59:59-08:00',
  ])('dates a tick today when the device clock says %s', async capturedAt => {
    const building = await createStaffedBuilding(context);

    await syncItems(building, [{ ...TICK, capturedAt }]);

    expect(await listTicks(building)).toHaveLength(1);
  });
});

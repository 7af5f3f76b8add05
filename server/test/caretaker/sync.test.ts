import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext, TODAY } from '../support/context.ts';
import { uploadPhoto } from '../support/files.ts';
import { listInbox } from '../support/notifications.ts';
import { createMeteredBuilding, postBill, sendCorrection } from '../water/support.ts';
import {
  buildVisitor,
  createStaffedBuilding,
  getSnapshot,
  listTicks,
  syncItems,
  type StaffedBuilding,
} from './support.ts';

const context = setUpTestContext();

function buildReading({ flatId }: StaffedBuilding, reading: number, month = CURRENT_MONTH) {
  return { type: 'reading', flatId, month, reading };
}

describe('POST /caretaker/sync', () => {
  it('stores an item once when two requests carry it at the same time', async () => {
    const building = await createStaffedBuilding(context);
    const item = buildVisitor(building, { clientId: 'visit-1' });

    const results = await Promise.all([syncItems(building, [item]), syncItems(building, [item])]);

    expect(
      results
        .flat()
        .map(result => result.status)
        .sort(),
    ).toEqual(['applied', 'duplicate']);
    expect(await listItems(building.admin, '/visitors')).toHaveLength(1);
  });

  it('reports a clientId that repeats within a request as a duplicate', async () => {
    const building = await createStaffedBuilding(context);
    const item = buildVisitor(building, { clientId: 'visit-1' });

    expect(await syncItems(building, [item, item])).toMatchObject([
      { status: 'applied' },
      { status: 'duplicate' },
    ]);
  });

  it.each([
    [{ type: 'unknown' }, 'validation_failed'],
    [{ name: 'a\0b' }, 'validation_failed'],
    [{ capturedAt: 'yesterday' }, 'validation_failed'],
    [{ type: 'reading', month: CURRENT_MONTH, reading: 1.2345 }, 'validation_failed'],
    [{ type: 'reading', month: '2026-11', reading: 1 }, 'reading_month_invalid'],
    [{ type: 'problem', note: 'Leak', fileId: randomUUID() }, 'caretaker_photo_missing'],
  ])('rejects %j with %s and applies the next item', async (overrides, errorCode) => {
    const building = await createStaffedBuilding(context);

    const results = await syncItems(building, [
      buildVisitor(building, overrides),
      buildVisitor(building),
    ]);

    expect(results).toMatchObject([{ status: 'rejected', errorCode }, { status: 'applied' }]);
  });

  it('rejects a flat of another building', async () => {
    const building = await createStaffedBuilding(context);
    const { flatId } = await createTestBuilding(context);

    const results = await syncItems(building, [
      buildVisitor(building, { flatId }),
      { ...buildReading(building, 5), flatId },
    ]);

    expect(results.map(result => result.errorCode)).toEqual([
      'caretaker_flat_missing',
      'caretaker_flat_missing',
    ]);
  });

  it('refuses 501 items and names the limit', async () => {
    const { caretaker } = await createStaffedBuilding(context);

    const response = await caretaker.post('/caretaker/sync', {
      items: Array(501).fill({ clientId: 'a' }),
    });

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('500');
  });

  it('runs as many queries for 498 items as for 3', async () => {
    const building = await createStaffedBuilding(context);
    await addTestMember(building, 'owner');
    const buildItems = (_: unknown, index: number) => [
      { type: 'tick', job: 'plants' },
      buildVisitor(building),
      buildReading(building, index),
    ];
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    await syncItems(building, buildItems(null, 0));
    const expectedCount = querySpy.mock.calls.length;
    querySpy.mockClear();

    await syncItems(building, Array.from({ length: 166 }, buildItems).flat());

    expect(querySpy).toHaveBeenCalledTimes(expectedCount);
  });

  it("keeps a flat's last reading and returns its usual consumption", async () => {
    const building = await createStaffedBuilding(context, { startMonth: '2026-10' });

    await syncItems(building, [
      buildReading(building, 100, '2026-11'),
      buildReading(building, 112, '2026-12'),
      buildReading(building, 1_300),
      buildReading(building, 130.5),
    ]);

    expect((await getSnapshot(building)).flats[0]).toMatchObject({
      readings: { '2026-11': 100, '2026-12': 112, '2027-01': 130.5 },
      usualConsumption: 12,
    });
  });
});

describe('a wrong device clock', () => {
  const FUTURE_TIME = '2031-05-20T10:00:00Z';

  it.each([
    ['2027-01-05T10:00:00Z', '2026-12'],
    ['2027-01-06T10:00:00Z', '2027-01'],
    [FUTURE_TIME, '2027-01'],
  ])(
    'stores a reading for a future month, captured at %s, in %s',
    async (capturedAt, expectedMonth) => {
      const building = await createStaffedBuilding(context, { startMonth: '2026-10' });

      await syncItems(building, [{ ...buildReading(building, 428, '2031-05'), capturedAt }]);

      expect((await getSnapshot(building)).flats[0]?.readings).toEqual({ [expectedMonth]: 428 });
    },
  );

  it('does not move a reading into a billed month', async () => {
    const meteredBuilding = await createMeteredBuilding(context);
    const caretaker = await addTestMember(meteredBuilding, 'caretaker');
    const building = { ...meteredBuilding, caretaker };
    await postBill(building);

    await syncItems(building, [
      { ...buildReading(building, 428, '2031-05'), capturedAt: '2027-01-03T10:00:00Z' },
    ]);

    expect((await getSnapshot(building)).flats[0]?.readings).toMatchObject({ '2027-01': 428 });
  });

  it("keeps each day's tick on its own day", async () => {
    const building = await createStaffedBuilding(context);
    const tick = { type: 'tick', job: 'plants' };

    await syncItems(
      building,
      [
        { ...tick, capturedAt: '2031-05-19T10:00:00Z' },
        { ...tick, capturedAt: FUTURE_TIME },
      ],
      FUTURE_TIME,
    );

    expect(await listTicks(building, '2027-01-11')).toHaveLength(1);
    expect(await listTicks(building, '2027-01-12')).toHaveLength(1);
  });

  it.each([
    ['/visitors', { type: 'visitor' }, 'at'],
    ['/requests', { type: 'problem', note: 'Leak' }, 'createdAt'],
  ])("dates no item of %s before the device's last snapshot", async (path, fields, timeKey) => {
    const building = await createStaffedBuilding(context);
    const times = { capturedAt: '2026-03-01T10:00:00Z', capturedAfter: '2027-01-11T10:00:00Z' };

    await syncItems(building, [buildVisitor(building, { ...fields, ...times })]);

    expect(await listItems(building.admin, path)).toMatchObject([
      { [timeKey]: expect.stringContaining(TODAY) },
    ]);
  });

  it('keeps a correction that is dated before the reading it replaces', async () => {
    const building = await createStaffedBuilding(context);
    await syncItems(building, [buildReading(building, 4_280)]);

    await syncItems(building, [
      { ...buildReading(building, 428), capturedAt: '2027-01-10T10:00:00Z' },
    ]);

    expect((await getSnapshot(building)).flats[0]?.readings).toEqual({ '2027-01': 428 });
  });

  it('lets an admin correct a reading whose capturedAt is in the future', async () => {
    const building = await createStaffedBuilding(context);
    await syncItems(building, [{ ...buildReading(building, 100), capturedAt: FUTURE_TIME }]);

    await readBody(sendCorrection(building, { month: CURRENT_MONTH, reading: 120 }));

    expect((await getSnapshot(building)).flats[0]?.readings).toEqual({ '2027-01': 120 });
  });
});

describe('problem reports', () => {
  it('reaches the admins as a request with a notification', async () => {
    const building = await createStaffedBuilding(context);
    const fileId = await uploadPhoto(building.caretaker);

    await syncItems(building, [{ type: 'problem', note: 'Pump is leaking', fileId }]);

    expect(await listItems(building.admin, '/requests')).toMatchObject([
      { source: 'caretaker', title: 'Pump is leaking', fileId },
    ]);
    expect(await listInbox(building.admin)).toMatchObject([{ target: 'request' }]);
  });

  it('keeps a long note in full as the description', async () => {
    const building = await createStaffedBuilding(context);
    const note = 'నీళ్లు కారుతున్నాయి'.repeat(20);

    await syncItems(building, [{ type: 'problem', note }]);

    expect(await listItems(building.admin, '/requests')).toMatchObject([{ description: note }]);
  });

  it("does not list another caretaker's report", async () => {
    const building = await createStaffedBuilding(context);
    const caretaker = await addTestMember(building, 'caretaker');

    await syncItems({ ...building, caretaker }, [{ type: 'problem', note: 'Lift is stuck' }]);

    expect((await getSnapshot(building)).problems).toEqual([]);
  });
});

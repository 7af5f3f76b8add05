import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { LIMITS } from '../../src/common/limits.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { getFinances } from '../support/ledger.ts';
import { listInbox } from '../support/notifications.ts';
import {
  buildNewBill,
  createMeteredBuilding,
  enterReadings,
  listWaterDues,
  postBill,
  previewBill,
  sendCorrection,
  WATER_COST,
  WATER_MONTH,
} from './support.ts';

const context = setUpTestContext();

describe('POST /water/preview', () => {
  it('lists each blocked flat with its reason', async () => {
    const building = await createMeteredBuilding(context, [110, 130, null]);
    await enterReadings(building, CURRENT_MONTH, [null, 129, 100]);

    const preview = await previewBill(building, { month: CURRENT_MONTH });

    expect(preview.blockedFlats).toMatchObject([
      { flatLabel: '101', reason: 'reading_missing' },
      { flatLabel: '102', reason: 'reading_decreased' },
      { flatLabel: '103', reason: 'previous_reading_missing' },
    ]);
  });

  it.each([{ month: '2027-02' }, { month: '2026-07' }, { totalCost: 0 }, { totalCost: 10.5 }])(
    'returns 400 for %o',
    async overrides => {
      const { admin } = await createMeteredBuilding(context);

      expect((await admin.post('/water/preview', { ...WATER_COST, ...overrides })).statusCode).toBe(
        400,
      );
    },
  );
});

describe('POST /water/post', () => {
  it('adds a due in the current month for each share above 0', async () => {
    const building = await createMeteredBuilding(context);

    await postBill(building);

    expect(await listWaterDues(building)).toMatchObject([
      { month: CURRENT_MONTH, amount: 100_000, dueDate: '2027-02-10' },
      { month: CURRENT_MONTH, amount: 300_000, dueDate: '2027-02-10' },
    ]);
    expect((await getFinances(building)).corpusBalance).toBe(0);
  });

  it("adds the dues to the water's own month on request", async () => {
    const building = await createMeteredBuilding(context);

    await postBill(building, { billingMonth: WATER_MONTH });

    expect(await listWaterDues(building)).toMatchObject([
      { month: WATER_MONTH },
      { month: WATER_MONTH },
    ]);
  });

  it('refuses any other billingMonth', async () => {
    const building = await createMeteredBuilding(context);

    await expect(postBill(building, { billingMonth: '2026-11' })).rejects.toThrow(
      'month_out_of_range',
    );
  });

  it('returns 409 and names the flat whose reading is missing', async () => {
    const building = await createMeteredBuilding(context, [110, null, 100]);

    const response = await building.admin.post('/water/post', await buildNewBill(building));

    expect(response.statusCode).toBe(409);
    expect(response.json()).toMatchObject({
      code: 'water_bill_blocked',
      details: { flatLabels: '102' },
    });
  });

  it('refuses a building without flats', async () => {
    const building = await createTestBuilding(context, { flats: [] });

    await expect(postBill(building, { month: CURRENT_MONTH })).rejects.toThrow(
      'water_flats_missing',
    );
  });

  it('refuses a preview whose readings have changed, even if its amounts have not', async () => {
    const building = await createMeteredBuilding(context);
    const newBill = await buildNewBill(building);
    await readBody(sendCorrection(building, { previousReading: 101, reading: 111 }));

    const response = await building.admin.post('/water/post', newBill);

    expect([response.statusCode, response.json().code]).toEqual([409, 'water_preview_stale']);
  });

  it('refuses a totalCost that was not previewed', async () => {
    const building = await createMeteredBuilding(context);
    const newBill = await buildNewBill(building);

    const response = await building.admin.post('/water/post', { ...newBill, totalCost: 400_001 });

    expect(response.json().code).toBe('water_preview_stale');
  });

  it('creates one bill when two admins post at once', async () => {
    const building = await createMeteredBuilding(context);
    const admins = [building.admin, await addTestMember(building, 'admin')];
    const newBill = await buildNewBill(building);

    const responses = await Promise.all(admins.map(admin => admin.post('/water/post', newBill)));

    expect(responses.map(response => response.statusCode).sort()).toEqual([201, 409]);
    expect(await listWaterDues(building)).toHaveLength(2);
  });

  it('returns the first bill for a repeated Idempotency-Key', async () => {
    const building = await createMeteredBuilding(context);
    const newBill = await buildNewBill(building);
    const headers = { 'idempotency-key': 'post-water' };
    const bill = await readBody(building.admin.post('/water/post', newBill, headers));

    expect(await readBody(building.admin.post('/water/post', newBill, headers))).toEqual(bill);
  });

  it.each([
    { reading: 111 },
    { previousReading: 99 },
    { replacement: { oldMeterFinal: 105, newMeterFirst: 0 } },
  ])('freezes the readings against %o', async changes => {
    const building = await createMeteredBuilding(context);
    await postBill(building);

    const response = await sendCorrection(building, changes);

    expect([response.statusCode, response.json().code]).toEqual([409, 'reading_frozen']);
  });

  it('notifies residents of their own share', async () => {
    const building = await createMeteredBuilding(context);
    const owner = await addTestMember(building, 'owner');

    await postBill(building);

    expect(await listInbox(owner)).toMatchObject([
      {
        title: 'Water charge for December 2026',
        body: '₹1,000.00 for 101. Pay by 10 Feb 2027.',
        target: 'water',
        targetId: building.flatId,
      },
    ]);
  });

  it('posts a bill for the maximum number of flats', async () => {
    const flats = Array.from({ length: LIMITS.maxFlatsPerBuilding }, (_, index) => ({
      number: String(index),
    }));
    const building = await createTestBuilding(context, { flats });
    await enterReadings(
      building,
      WATER_MONTH,
      flats.map(() => 0),
    );
    await enterReadings(
      building,
      CURRENT_MONTH,
      flats.map(() => LIMITS.maxMeterReading),
    );

    const { shares } = await postBill(building, {
      month: CURRENT_MONTH,
      totalCost: LIMITS.maxAmount,
    });

    expect(shares.map(share => share.amount)).toEqual(flats.map(() => 20_000_000));
  });
});

describe('a building without meters', () => {
  async function createUnmeteredBuilding() {
    const building = await createMeteredBuilding(context, [110, null, null]);
    await readBody(building.admin.put('/water/settings', { hasMeters: false }));
    return building;
  }

  it('splits the cost equally', async () => {
    const { shares } = await postBill(await createUnmeteredBuilding());

    expect(shares.map(share => share.amount)).toEqual([133_333, 133_333, 133_334]);
  });

  it('audits the setting', async () => {
    const { admin } = await createUnmeteredBuilding();

    const [entry] = await listItems(admin, '/audit', { entity: 'settings' });

    expect(entry).toMatchObject({ before: { hasMeters: true }, after: { hasMeters: false } });
  });

  it('accepts baselines for a month that was split equally', async () => {
    const building = await createUnmeteredBuilding();
    await postBill(building);

    expect(await enterReadings(building, WATER_MONTH, [0])).toMatchObject([{ status: 'saved' }]);
  });
});

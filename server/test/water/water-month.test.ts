import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { Flat } from '../../src/modules/flats/schemas.ts';
import { addTestMember, createTestBuilding, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, setUpTestContext } from '../support/context.ts';
import { createExpense } from '../support/expenses.ts';
import {
  createMeteredBuilding,
  enterReadings,
  getWaterMonth,
  postBill,
  previewBill,
  sendCorrection,
  WATER_MONTH,
} from './support.ts';

const REPLACEMENT = { oldMeterFinal: 960, newMeterFirst: 0 };

const context = setUpTestContext();

describe('GET /water', () => {
  it("totals the month's water expenses that are not deleted", async () => {
    const building = await createMeteredBuilding(context);
    await createExpense(building, { category: 'water', date: '2026-12-01' });
    await createExpense(building, { category: 'water', date: '2026-12-31' });
    await createExpense(building, { category: 'water', date: '2027-01-01' });
    await createExpense(building, { category: 'repair', date: '2026-12-05' });
    const { id } = await createExpense(building, { category: 'water', date: '2026-12-05' });
    await readBody(building.admin.delete(`/expenses/${id}`, { version: 1 }));

    expect(await getWaterMonth(building)).toMatchObject({
      expenseAmount: 200_000,
      expenseCount: 2,
    });
  });

  it('defaults to the previous month until it is posted', async () => {
    const building = await createMeteredBuilding(context);
    expect((await getWaterMonth(building, {})).month).toBe(WATER_MONTH);

    await postBill(building);

    expect((await getWaterMonth(building, {})).month).toBe(CURRENT_MONTH);
  });

  it("defaults to the current month in a building's start month", async () => {
    const building = await createTestBuilding(context);

    expect((await getWaterMonth(building, {})).month).toBe(CURRENT_MONTH);
  });

  it('marks use above twice the average of the last three months as a possible leak', async () => {
    const building = await createMeteredBuilding(context, [120.001, 120, 900]);
    await enterReadings(building, '2026-07', [0, 0]);
    await enterReadings(building, '2026-08', [70, 70]);
    await enterReadings(building, '2026-09', [75, 75]);
    await enterReadings(building, '2026-10', [85, 85]);

    expect((await getWaterMonth(building)).flats).toMatchObject([
      { usualConsumption: 10, isPossibleLeak: true },
      { usualConsumption: 10, isPossibleLeak: false },
      { usualConsumption: null, isPossibleLeak: false },
    ]);
  });
});

describe('PATCH /readings', () => {
  it("uses a replaced meter's reading as the next month's baseline", async () => {
    const building = await createMeteredBuilding(context);
    await enterReadings(building, CURRENT_MONTH, [27]);

    await readBody(
      sendCorrection(building, { previousReading: 950, reading: 15, replacement: REPLACEMENT }),
    );

    expect((await getWaterMonth(building)).flats[0]?.consumption).toBe(25);
    expect((await getWaterMonth(building, { month: CURRENT_MONTH })).flats[0]?.consumption).toBe(
      12,
    );
  });

  it('removes a replacement that is set to null', async () => {
    const building = await createMeteredBuilding(context);
    await readBody(sendCorrection(building, { replacement: REPLACEMENT }));

    await readBody(sendCorrection(building, { replacement: null }));

    expect((await getWaterMonth(building)).flats[0]).toMatchObject({
      oldMeterFinal: null,
      consumption: 10,
    });
  });

  it.each(['reading', 'previousReading'])('removes a %s that is set to null', async fieldName => {
    const building = await createMeteredBuilding(context);

    await readBody(sendCorrection(building, { [fieldName]: null }));

    expect((await getWaterMonth(building)).flats).toMatchObject([
      { previousReading: 100, reading: 110, [fieldName]: null },
      { consumption: 30 },
      { consumption: 0 },
    ]);
  });

  it('audits a removal once when it is sent twice', async () => {
    const building = await createMeteredBuilding(context);

    await readBody(sendCorrection(building, { reading: null }));
    await readBody(sendCorrection(building, { reading: null }));

    expect(
      await listItems(building.admin, '/audit', { entity: 'reading', limit: 2 }),
    ).toMatchObject([
      { action: 'delete', before: { flatLabel: '101', month: WATER_MONTH, reading: 110 } },
      { action: 'create' },
    ]);
  });

  it.each(['reading', 'previousReading'])('refuses to remove a billed %s', async fieldName => {
    const building = await createMeteredBuilding(context);
    await postBill(building);

    const response = await sendCorrection(building, { [fieldName]: null });

    expect(response.json().code).toBe('reading_frozen');
  });

  it('returns 400 for a replacement without a reading', async () => {
    const building = await createMeteredBuilding(context, [null, 130, 100]);

    expect((await sendCorrection(building, { replacement: REPLACEMENT })).statusCode).toBe(400);
  });

  it('stores no baseline when the reading is refused', async () => {
    const building = await createMeteredBuilding(context);

    const response = await sendCorrection(building, {
      month: '2027-02',
      previousReading: 120,
      reading: 130,
    });

    expect(response.json().code).toBe('reading_month_invalid');
    expect((await getWaterMonth(building, { month: CURRENT_MONTH })).flats[0]?.reading).toBeNull();
  });
});

describe('added and removed flats', () => {
  it('accepts the baseline of a new flat in a month that is already posted', async () => {
    const building = await createMeteredBuilding(context);
    await readBody(building.admin.post('/flats', { flats: [{ number: '104' }] }));
    const flatId = (await listItems<Flat>(building.admin, '/flats'))[3]?.id;
    const bill = await postBill(building);

    await readBody(
      sendCorrection(building, { flatId, month: CURRENT_MONTH, previousReading: 0, reading: 4 }),
    );

    expect(bill.flatCount).toBe(3);
    expect((await getWaterMonth(building, { month: CURRENT_MONTH })).flats[3]?.consumption).toBe(4);
  });

  it('charges an archived flat only if it has a reading for the month', async () => {
    const building = await createMeteredBuilding(context, [110, 130, null]);
    for (const flatId of building.flatIds.slice(1)) {
      await addTestMember(building, 'owner', flatId);
      await readBody(building.admin.delete(`/flats/${flatId}`));
    }

    expect((await previewBill(building)).shares).toMatchObject([
      { flatLabel: '101', amount: 100_000 },
      { flatLabel: '102', amount: 300_000 },
    ]);
  });

  it('removes a flat that has readings and a share of 0', async () => {
    const building = await createMeteredBuilding(context);
    await postBill(building);

    const response = await building.admin.delete(`/flats/${building.flatIds[2]}`);

    expect(response.statusCode).toBe(200);
  });
});

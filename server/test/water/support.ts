import { readBody } from '../../dev/api-client.ts';
import type { Due } from '../../src/modules/dues/schemas.ts';
import type { ReadingResult } from '../../src/modules/readings/schemas.ts';
import type { WaterBillDetail, WaterMonth, WaterPreview } from '../../src/modules/water/schemas.ts';
import { createTestBuilding, listItems, type TestBuilding } from '../support/buildings.ts';
import type { TestContext } from '../support/context.ts';

export const WATER_MONTH = '2026-12';
export const WATER_COST = { month: WATER_MONTH, totalCost: 400_000 };

/** `readings` is in flat order. Null skips a flat. */
export async function enterReadings(
  { admin, flatIds }: TestBuilding,
  month: string,
  readings: (number | null)[],
) {
  const items = readings.flatMap((reading, index) =>
    reading === null ? [] : { flatId: flatIds[index], reading },
  );
  return (
    await readBody<{ results: ReadingResult[] }>(admin.post('/readings/bulk', { month, items }))
  ).results;
}

/** Every flat has a November baseline of 100. By default they use 10, 30 and 0 units in December. */
export async function createMeteredBuilding(
  context: TestContext,
  readings: (number | null)[] = [110, 130, 100],
) {
  const building = await createTestBuilding(context, { startMonth: '2026-08' });
  await enterReadings(building, '2026-11', [100, 100, 100]);
  await enterReadings(building, WATER_MONTH, readings);
  return building;
}

export function sendCorrection({ admin, flatId }: TestBuilding, changes: object) {
  return admin.patch('/readings', { flatId, month: WATER_MONTH, ...changes });
}

export function getWaterMonth({ admin }: TestBuilding, query: object = { month: WATER_MONTH }) {
  return readBody<WaterMonth>(admin.get('/water', query));
}

export function previewBill({ admin }: TestBuilding, overrides: object = {}) {
  return readBody<WaterPreview>(admin.post('/water/preview', { ...WATER_COST, ...overrides }));
}

export async function buildNewBill(building: TestBuilding, overrides: object = {}) {
  const { previewHash } = await previewBill(building, overrides);
  return { ...WATER_COST, previewHash, ...overrides };
}

export async function postBill(building: TestBuilding, overrides: object = {}) {
  return readBody<WaterBillDetail>(
    building.admin.post('/water/post', await buildNewBill(building, overrides)),
  );
}

export function sendReversal({ admin }: TestBuilding, billId: string) {
  return admin.post(`/water/bills/${billId}/reverse`);
}

export async function listWaterDues({ admin, flatIds }: TestBuilding) {
  const duesByFlat = await Promise.all(
    flatIds.map(flatId => listItems<Due>(admin, '/dues', { flatId })),
  );
  return duesByFlat.flat().filter(due => due.kind === 'water');
}

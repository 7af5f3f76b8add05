import { openTab, pressControl, renderApp } from './appDriver';
import type { TestServer } from './startTestServer';
import { createAdmin, type TestAdmin } from './testUsers';

/**
 * One flat per item of `consumptions`: A-101, B-101 and so on. Each has a November reading of 100,
 * and a December reading unless its consumption is null.
 */
export async function createWaterAdmin(
  server: TestServer,
  consumptions: (number | null)[] = [10, 30],
) {
  const flats = consumptions.map((_, index) => ({
    blockName: 'ABCDEFGHIJKLM'[index],
    number: '101',
  }));
  const admin = await createAdmin(server, { startMonth: '2026-12', flats });

  for (const [index, consumption] of consumptions.entries()) {
    await admin.api.correctReading({
      query: admin.query,
      body: {
        flatId: admin.flats[index]!.id,
        month: '2026-12',
        previousReading: 100,
        reading: consumption === null ? undefined : 100 + consumption,
      },
    });
  }
  return admin;
}

/** Posts ₹4,000 for December. */
export async function postWaterBill({ api, query }: TestAdmin) {
  const cost = { month: '2026-12', totalCost: 400_000 };
  const { previewHash } = (await api.previewWaterBill({ query, body: cost })).data;
  return (await api.postWaterBill({ query, body: { ...cost, previewHash } })).data;
}

export async function openWaterBilling({ device }: TestAdmin) {
  await renderApp(device);
  await openTab('More');
  await pressControl('Water billing');
}

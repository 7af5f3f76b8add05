import { beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { createTestBuilding, listItems, type TestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { changeDue, changeSettings, listDuesOfKind } from '../support/dues.ts';
import { getBalance, getStatuses, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();
let building: TestBuilding;

beforeEach(async () => {
  building = await createTestBuilding(context, { startMonth: '2026-12' });
});

/** The first flat's maintenance of December, January and February, in rupees. */
async function listRupeesThroughFebruary(flatId = building.flatId) {
  await runJobsOn(context, '2027-02-01');
  return (await listDuesOfKind(building, 'maintenance', flatId)).map(due => due.amount / 100);
}

function setFlatRate(amount: number | null, effectiveMonth?: string) {
  return readBody(
    building.admin.patch('/rates', {
      effectiveMonth,
      items: [{ flatId: building.flatId, amount }],
    }),
  );
}

describe("the building's rate", () => {
  it.each([
    [undefined, [2_000, 2_000, 2_500]],
    ['2027-01', [2_000, 2_500, 2_500]],
    ['2027-04', [2_000, 2_000, 2_000]],
  ])('with effectiveMonth %s bills %j', async (effectiveMonth, expectedRupees) => {
    await changeSettings(building, { dueAmount: 250_000, effectiveMonth });

    expect(await listRupeesThroughFebruary()).toEqual(expectedRupees);
  });

  it('leaves a paid March paid when ₹2,000 rises to ₹2,500 from April', async () => {
    await recordPayment(building, { amount: 1_000_000 });
    await runJobsOn(context, '2027-04-02');

    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2027-04' });

    expect(await getStatuses(building, ['2027-03', '2027-04'])).toEqual(['paid', 'partial']);
  });

  it('turns the excess of a lowered rate into an advance', async () => {
    await recordPayment(building, { amount: 400_000 });

    await changeSettings(building, { dueAmount: 150_000, effectiveMonth: '2026-12' });

    expect((await getBalance(building)).advanceAmount).toBe(100_000);
  });

  it('applies only until a later rate', async () => {
    await changeSettings(building, { dueAmount: 900_000 });

    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2027-01' });

    expect(await listRupeesThroughFebruary()).toEqual([2_000, 2_500, 9_000]);
  });

  it('audits the correction of an earlier rate', async () => {
    await changeSettings(building, { dueAmount: 900_000 });

    await changeSettings(building, { dueAmount: 210_000, effectiveMonth: '2026-12' });

    const [latestEntry] = await listItems(building.admin, '/audit', { entity: 'settings' });
    expect(latestEntry).toMatchObject({
      before: { dueAmount: 200_000 },
      after: { dueAmount: 210_000, effectiveMonth: '2026-12' },
    });
  });

  it('keeps a changed due that a rate equalled for a time', async () => {
    await changeDue(building, 'maintenance', { amount: 250_000 });
    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2026-12' });

    await changeSettings(building, { dueAmount: 200_000, effectiveMonth: '2026-12' });

    expect(await listRupeesThroughFebruary()).toEqual([2_500, 2_000, 2_000]);
  });

  it('reprices a due that an admin changed back to its rate', async () => {
    await changeDue(building, 'maintenance', { amount: 100_000 });
    await changeDue(building, 'maintenance', { amount: 200_000 });

    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2026-12' });

    expect(await listRupeesThroughFebruary()).toEqual([2_500, 2_500, 2_500]);
  });

  it('keeps a due that an admin changed', async () => {
    await changeDue(building, 'maintenance', { amount: 100_000 });

    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2026-12' });

    expect(await listRupeesThroughFebruary()).toEqual([1_000, 2_500, 2_500]);
  });
});

describe('POST /rates/preview', () => {
  it('names the months before the next rate and counts the kept dues', async () => {
    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2027-01' });
    await changeDue(building, 'maintenance', { amount: 100_000 });

    const response = await building.admin.post('/rates/preview', {
      amount: 210_000,
      effectiveMonth: '2026-12',
    });

    expect(response.json()).toEqual({ months: ['2026-12'], keptDueCount: 1 });
  });
});

describe('DELETE /rates', () => {
  it("undoes the building's scheduled rate", async () => {
    await changeSettings(building, { dueAmount: 250_000 });

    await readBody(building.admin.delete('/rates', { effectiveMonth: '2027-02' }));

    expect(await readBody(building.admin.get('/settings'))).toMatchObject({
      dueAmount: 200_000,
      scheduledRates: [],
    });
    expect(await listItems(building.admin, '/audit', { entity: 'rate' })).toMatchObject([
      { action: 'delete', before: { amount: 250_000 } },
    ]);
  });

  it("undoes a flat's scheduled rate and keeps the building's", async () => {
    await changeSettings(building, { dueAmount: 250_000 });
    await setFlatRate(300_000);

    await readBody(
      building.admin.delete('/rates', { effectiveMonth: '2027-02', flatIds: [building.flatId] }),
    );

    expect(await listRupeesThroughFebruary()).toEqual([2_000, 2_000, 2_500]);
  });

  it('refuses a rate that has started', async () => {
    const response = await building.admin.delete('/rates', { effectiveMonth: '2026-12' });

    expect(response.json()).toMatchObject({ code: 'rate_already_started' });
  });
});

describe("a flat's own rate", () => {
  it('starts next month and applies to that flat only', async () => {
    await setFlatRate(300_000);

    expect(await listRupeesThroughFebruary()).toEqual([2_000, 2_000, 3_000]);
    expect(await listRupeesThroughFebruary(building.flatIds[1])).toEqual([2_000, 2_000, 2_000]);
  });

  it("is not repriced by the building's rate", async () => {
    await setFlatRate(300_000, '2027-01');

    await changeSettings(building, { dueAmount: 250_000, effectiveMonth: '2026-12' });

    expect(await listRupeesThroughFebruary()).toEqual([2_500, 3_000, 3_000]);
  });

  it("returns to the building's rate", async () => {
    await setFlatRate(300_000, '2026-12');

    await setFlatRate(null);

    expect(await listRupeesThroughFebruary()).toEqual([3_000, 3_000, 2_000]);
  });

  it('is listed beside the current rate', async () => {
    await setFlatRate(300_000);

    const [flatRate] = await listItems(building.admin, '/rates');

    expect(flatRate).toMatchObject({
      currentAmount: 200_000,
      ownAmount: 300_000,
      scheduledRates: [{ amount: 300_000, effectiveMonth: '2027-02' }],
    });
  });

  it('applies only until a later own rate', async () => {
    await setFlatRate(300_000, '2027-01');

    await setFlatRate(100_000, '2026-12');

    expect(await listRupeesThroughFebruary()).toEqual([1_000, 3_000, 3_000]);
  });

  it('does not block deleting the flat', async () => {
    await setFlatRate(300_000);

    expect(await readBody(building.admin.delete(`/flats/${building.flatId}`))).toEqual({
      outcome: 'deleted',
    });
  });
});

describe.each(['/rates', '/opening-balances'])('PATCH %s', url => {
  it('returns 404 for a flat of another building', async () => {
    const { flatId } = await createTestBuilding(context);

    const response = await building.admin.patch(url, { items: [{ flatId, amount: 100 }] });

    expect(response.statusCode).toBe(404);
  });

  it('returns 400 for a repeated flat', async () => {
    const item = { flatId: building.flatId, amount: 100 };

    const response = await building.admin.patch(url, { items: [item, item] });

    expect(response.statusCode).toBe(400);
  });
});

import { describe, expect, it } from 'vitest';
import { createTestBuilding, listItems } from '../support/buildings.ts';
import { CURRENT_MONTH, runJobsOn, setUpTestContext } from '../support/context.ts';
import { deletePayment, getCollection, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

describe('GET /collections', () => {
  it("separates the month's amounts from arrears", async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-11' });

    await recordPayment(building, { amount: 50_000, method: 'upi', paidOn: '2027-01-03' });

    expect(await getCollection(building, CURRENT_MONTH)).toMatchObject({
      totalDueAmount: 200_000,
      paidAmount: 50_000,
      remainingAmount: 150_000,
      arrearsAmount: 400_000,
      lastPaymentMethod: 'upi',
      lastPaidOn: '2027-01-03',
    });
  });

  it('shows the latest payment that went to the month, whichever month it names', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-12' });
    await recordPayment(building, { month: '2026-12', amount: 50_000, paidOn: '2026-12-05' });
    await recordPayment(building, { amount: 350_000, paidOn: '2027-01-03' });
    await recordPayment(building, { paidOn: '2027-01-08' });

    expect(await getCollection(building, '2026-12')).toMatchObject({ lastPaidOn: '2027-01-03' });
  });

  it('does not show a deleted payment as the latest', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { amount: 50_000, paidOn: '2027-01-03' });

    await deletePayment(building, await recordPayment(building, { paidOn: '2027-01-08' }));

    expect(await getCollection(building, CURRENT_MONTH)).toMatchObject({
      lastPaidOn: '2027-01-03',
    });
  });

  it('filters by block', async () => {
    const { admin, flats } = await createTestBuilding(context, {
      flats: ['A', 'B'].map(blockName => ({ blockName, number: '101' })),
    });

    const query = { month: CURRENT_MONTH, blockId: flats[1]!.blockId };

    expect(await listItems(admin, '/collections', query)).toMatchObject([{ flatLabel: 'B-101' }]);
  });
});

describe('GET /home/admin', () => {
  it("totals the month's dues without advances", async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building, { amount: 600_000 });
    await recordPayment(building, { flatId: building.flatIds[1], amount: 50_000 });

    const { collection } = (await building.admin.get('/home/admin')).json();

    expect(collection).toEqual({
      collectedAmount: 250_000,
      pendingAmount: 350_000,
      flatCount: 3,
      paidFlatCount: 1,
    });
  });

  it.each([
    ['2027-01-10', { flatCount: 0, amount: 0, oldestMonth: null }],
    ['2027-01-11', { flatCount: 3, amount: 600_000, oldestMonth: '2027-01' }],
  ])('on %s counts only dues past their date as overdue', async (date, expectedOverdue) => {
    const { admin } = await createTestBuilding(context);
    await runJobsOn(context, date);

    expect((await admin.get('/home/admin')).json().overdue).toEqual(expectedOverdue);
  });
});

import { describe, expect, it } from 'vitest';
import type { Due } from '../../src/modules/dues/schemas.ts';
import { createTestBuilding, listItems, type TestBuilding } from '../support/buildings.ts';
import { runJobsOn, setUpTestContext } from '../support/context.ts';
import { getCollection, recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

async function listDueMonths(building: TestBuilding, flatId = building.flatId) {
  return (await listItems<Due>(building.admin, '/dues', { flatId })).map(due => due.month);
}

describe('POST /flats', () => {
  it.each([
    [undefined, ['2027-01']],
    ['2026-12', ['2026-12', '2027-01']],
  ])('with startMonth %s bills %j', async (startMonth, expectedMonths) => {
    const building = await createTestBuilding(context, { startMonth: '2026-10' });

    const response = await building.admin.post('/flats', {
      flats: [{ number: '201' }],
      startMonth,
    });

    expect(await listDueMonths(building, response.json().items[0].id)).toEqual(expectedMonths);
  });

  it("refuses a month before the building's start month", async () => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.post('/flats', {
      flats: [{ number: '201' }],
      startMonth: '2026-12',
    });

    expect(response.json().code).toBe('start_month_out_of_range');
  });

  it('names a flat that already exists', async () => {
    const { admin } = await createTestBuilding(context);

    const response = await admin.post('/flats', { flats: [{ number: '201' }, { number: '102' }] });

    expect(response.json()).toMatchObject({
      code: 'flat_number_duplicate',
      details: { label: '102' },
    });
  });
});

describe('PATCH /flats/{id}', () => {
  it('changes only the given fields', async () => {
    const flats = [{ number: '101', ownerName: 'Anita Rao' }];
    const { admin, flatId } = await createTestBuilding(context, { flats });

    const response = await admin.patch(`/flats/${flatId}`, { number: '001' });

    expect(response.json()).toMatchObject({ number: '001', ownerName: 'Anita Rao' });
  });

  it('refuses the number of another flat in the block', async () => {
    const { admin, flatId } = await createTestBuilding(context);

    const response = await admin.patch(`/flats/${flatId}`, { number: '102' });

    expect(response.json().code).toBe('flat_number_duplicate');
  });

  it('returns 404 for a flat of another building', async () => {
    const { admin } = await createTestBuilding(context);
    const { flatId } = await createTestBuilding(context);

    expect((await admin.patch(`/flats/${flatId}`, { number: '9' })).statusCode).toBe(404);
  });
});

describe('DELETE /flats/{id}', () => {
  it('deletes a flat without history', async () => {
    const { admin, flatId } = await createTestBuilding(context, { startMonth: '2026-10' });

    await admin.delete(`/flats/${flatId}`);

    expect(await listItems(admin, '/flats')).toHaveLength(2);
  });

  it('archives a flat with a payment', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building);

    const response = await building.admin.delete(`/flats/${building.flatId}`);

    expect(response.json()).toEqual({ outcome: 'archived' });
  });

  it('keeps the arrears of a flat that was billed after it was added', async () => {
    const building = await createTestBuilding(context);
    await runJobsOn(context, '2027-02-01');

    await building.admin.delete(`/flats/${building.flatId}`);
    await runJobsOn(context, '2027-03-01');

    expect(await getCollection(building, '2027-03')).toMatchObject({
      totalDueAmount: 0,
      arrearsAmount: 400_000,
    });
  });
});

describe('POST /flats/{id}/restore', () => {
  it('resumes billing in the current month', async () => {
    const building = await createTestBuilding(context);
    await recordPayment(building);
    await building.admin.delete(`/flats/${building.flatId}`);
    await runJobsOn(context, '2027-03-05');

    await building.admin.post(`/flats/${building.flatId}/restore`);

    expect(await listDueMonths(building)).toEqual(['2027-01', '2027-03']);
  });
});

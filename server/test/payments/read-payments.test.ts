import { describe, expect, it } from 'vitest';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';

const context = setUpTestContext();

async function readFlatRecordsAsOwner(flatIndex: number) {
  const building = await createTestBuilding(context);
  const owner = await addTestMember(building, 'owner');
  const flatId = building.flatIds[flatIndex];
  const payment = await recordPayment(building, { flatId });

  const responses = await Promise.all([
    owner.get('/dues', { flatId }),
    owner.get(`/flats/${flatId}/balance`),
    owner.get('/payments', { flatId }),
    owner.get(`/payments/${payment.id}`),
  ]);
  return responses.map(response => response.statusCode);
}

describe('reading payments', () => {
  it('continues after the cursor when a newer payment is added', async () => {
    const building = await createTestBuilding(context);
    await Promise.all([1, 2, 3].map(() => recordPayment(building)));
    const { nextCursor } = (await building.admin.get('/payments', { limit: 2 })).json();
    await recordPayment(building);

    const response = await building.admin.get('/payments', { limit: 2, cursor: nextCursor });

    expect(response.json()).toMatchObject({ items: [{ receiptNumber: 1 }], nextCursor: null });
  });

  it('lists the dues that a payment covers', async () => {
    const building = await createTestBuilding(context, { startMonth: '2026-12' });
    const { id } = await recordPayment(building, { amount: 250_000 });

    const { coveredDues } = (await building.admin.get(`/payments/${id}`)).json();

    expect(coveredDues).toMatchObject([
      { month: '2026-12', amount: 50_000 },
      { month: '2027-01', amount: 200_000 },
    ]);
  });

  it('shows an owner the records of their flat', async () => {
    expect(await readFlatRecordsAsOwner(0)).toEqual([200, 200, 200, 200]);
  });

  it("hides a neighbour's records from an owner", async () => {
    expect(await readFlatRecordsAsOwner(1)).toEqual([404, 404, 404, 404]);
  });

  it("refuses an owner the building's payment list", async () => {
    const owner = await addTestMember(await createTestBuilding(context), 'owner');

    expect((await owner.get('/payments')).statusCode).toBe(403);
  });
});

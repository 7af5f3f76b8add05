import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import type { Page } from '../../src/common/pagination.ts';
import { addTestMember, createTestBuilding, DUE_AMOUNT, listItems } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { recordPayment } from '../support/ledger.ts';
import { createMeteredBuilding, postBill, sendCorrection, sendReversal } from './support.ts';

const context = setUpTestContext();

describe('GET /water/shares', () => {
  it("gives a resident the arithmetic of their flat's share", async () => {
    const building = await createMeteredBuilding(context);
    const owner = await addTestMember(building, 'owner');
    await postBill(building);

    expect(await listItems(owner, '/water/shares', { flatId: building.flatId })).toMatchObject([
      {
        previousReading: 100,
        reading: 110,
        consumption: 10,
        amount: 100_000,
        bill: { totalConsumption: 40, totalCost: 400_000 },
        due: { remainingAmount: 100_000 },
      },
    ]);
  });

  it("returns 404 for a neighbour's flat", async () => {
    const building = await createMeteredBuilding(context);
    const owner = await addTestMember(building, 'owner');

    expect((await owner.get('/water/shares', { flatId: building.flatIds[1] })).statusCode).toBe(
      404,
    );
  });

  it.each([
    { state: 'open', paidAmount: DUE_AMOUNT, expectedCount: 1 },
    { state: 'paid', paidAmount: DUE_AMOUNT + 100_000, expectedCount: 0 },
  ])(
    'gives a new tenant $expectedCount earlier shares whose due is $state',
    async ({ paidAmount, expectedCount }) => {
      const building = await createMeteredBuilding(context);
      await postBill(building);
      await recordPayment(building, { amount: paidAmount });
      context.clock.setNow('2027-01-20T10:00:00+05:30');
      const tenant = await addTestMember(building, 'tenant');

      expect(await listItems(tenant, '/water/shares', { flatId: building.flatId })).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('water routes', () => {
  it.each(['/water/bills', '/water/shares'])('paginates %s, newest first', async url => {
    const building = await createMeteredBuilding(context);
    const reversedBill = await postBill(building);
    await readBody(sendReversal(building, reversedBill.id));
    const postedBill = await postBill(building);
    const query = { flatId: building.flatId, limit: 1 };

    const firstPage = await readBody<Page<object>>(building.admin.get(url, query));
    const lastPage = await readBody<Page<object>>(
      building.admin.get(url, { ...query, cursor: firstPage.nextCursor }),
    );

    expect(JSON.stringify(firstPage.items)).toContain(postedBill.id);
    expect(JSON.stringify(lastPage.items)).toContain(reversedBill.id);
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each(['owner', 'caretaker'] as const)(
    'returns 403 to role %s on every admin route',
    async role => {
      const building = await createMeteredBuilding(context);
      const { id } = await postBill(building);
      const member = await addTestMember(building, role);

      const responses = await Promise.all([
        ...['/water', '/water/bills', `/water/bills/${id}`].map(url => member.get(url)),
        ...['/water/preview', '/water/post', `/water/bills/${id}/reverse`, '/readings/bulk'].map(
          url => member.post(url),
        ),
        member.patch('/readings', {}),
        member.put('/water/settings', { hasMeters: false }),
      ]);

      expect(new Set(responses.map(response => response.statusCode))).toEqual(new Set([403]));
    },
  );

  it("returns 403 to a caretaker for a flat's shares", async () => {
    const building = await createMeteredBuilding(context);
    const caretaker = await addTestMember(building, 'caretaker');

    expect((await caretaker.get('/water/shares', { flatId: building.flatId })).statusCode).toBe(
      403,
    );
  });

  it('returns 404 for a bill or flat of another building', async () => {
    const building = await createMeteredBuilding(context);
    const { id } = await postBill(building);
    const otherBuilding = await createTestBuilding(context);

    const responses = await Promise.all([
      otherBuilding.admin.get(`/water/bills/${id}`),
      otherBuilding.admin.get('/water/shares', { flatId: building.flatId }),
      sendReversal(otherBuilding, id),
      sendCorrection(otherBuilding, { flatId: building.flatId, reading: 1 }),
    ]);

    expect(responses.map(response => response.statusCode)).toEqual([404, 404, 404, 404]);
  });
});

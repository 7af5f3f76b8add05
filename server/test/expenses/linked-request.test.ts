import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readBody } from '../../dev/api-client.ts';
import { requests } from '../../src/database/schema/requests.ts';
import { addTestMember, createTestBuilding } from '../support/buildings.ts';
import { setUpTestContext } from '../support/context.ts';
import { createExpense } from '../support/expenses.ts';

const context = setUpTestContext();

async function createLinkedExpense() {
  const building = await createTestBuilding(context);
  const author = await addTestMember(building, 'owner');
  const { id: requestId } = await readBody<{ id: string }>(
    author.post('/requests', {
      flatId: building.flatId,
      title: 'Leak',
      description: 'Under the sink',
    }),
  );
  const { id: expenseId } = await createExpense(building);
  await context.database.update(requests).set({ expenseId }).where(eq(requests.id, requestId));
  return { building, requestId, expenseUrl: `/expenses/${expenseId}` };
}

describe("an expense's request", () => {
  it('is named for an admin', async () => {
    const { building, requestId, expenseUrl } = await createLinkedExpense();

    const response = await building.admin.get(expenseUrl);

    expect(response.json().request).toEqual({ id: requestId, title: 'Leak', source: 'resident' });
  });

  it("is hidden from another flat's resident", async () => {
    const { building, expenseUrl } = await createLinkedExpense();
    const neighbour = await addTestMember(building, 'owner', building.flatIds[1]);

    expect((await neighbour.get(expenseUrl)).json().request).toBeNull();
  });
});

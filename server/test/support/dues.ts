import { runBuildingTransaction } from '../../src/database/building-transaction.ts';
import { dues } from '../../src/database/schema/ledger.ts';
import { allocatePayments } from '../../src/modules/allocations/allocate-payments.ts';
import type { TestBuilding } from './buildings.ts';

export function insertWaterDue(
  building: TestBuilding,
  { month, amount, flatId = building.flatId }: { month: string; amount: number; flatId?: string },
) {
  const buildingId = building.id;
  return runBuildingTransaction(building.context, { buildingId, actorId: null }, async context => {
    await context.transaction.insert(dues).values({
      buildingId,
      flatId,
      month,
      amount,
      kind: 'water',
      dueDate: `${month}-28`,
      createdAt: context.now,
    });
    await allocatePayments(context, [flatId]);
  });
}

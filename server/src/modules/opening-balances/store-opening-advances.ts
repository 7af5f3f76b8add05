import { and } from 'drizzle-orm';
import { getLastDateOfMonth, type Month } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { allocations, payments } from '../../database/schema/ledger.ts';
import { equalsAny, insertRows } from '../../database/sql.ts';
import { releaseAllocations } from '../allocations/allocate-payments.ts';
import { recordAuditEntries } from '../audit/record-audit-entries.ts';
import { openingAdvanceFilter } from './queries.ts';

/**
 * Replaces each changed opening advance. It has no receipt, so it is audited as a field of its
 * flat. Follow it with `allocatePayments`.
 */
export async function storeOpeningAdvances(
  context: UserWriteContext,
  month: Month,
  amountsByFlatId: Map<string, number>,
): Promise<void> {
  const { transaction, building, actorId, now } = context;
  const storedAdvances = await transaction
    .select()
    .from(payments)
    .where(and(equalsAny(payments.flatId, [...amountsByFlatId.keys()]), openingAdvanceFilter));
  const storedByFlatId = new Map(storedAdvances.map(advance => [advance.flatId, advance]));
  const changes = [...amountsByFlatId]
    .map(([flatId, amount]) => ({ flatId, amount, stored: storedByFlatId.get(flatId) }))
    .filter(({ amount, stored }) => amount !== (stored?.amount ?? 0));

  const replacedIds = changes.flatMap(({ stored }) => stored?.id ?? []);
  await releaseAllocations(context, equalsAny(allocations.paymentId, replacedIds));
  await transaction.delete(payments).where(equalsAny(payments.id, replacedIds));

  const sharedFields = {
    buildingId: building.id,
    kind: 'opening_advance',
    month,
    paidOn: getLastDateOfMonth(month),
    createdBy: actorId,
    createdAt: now,
  } as const;
  const newAdvances = changes.filter(({ amount }) => amount > 0);
  await insertRows(
    transaction,
    payments,
    newAdvances.map(({ flatId, amount }) => ({ ...sharedFields, flatId, amount })),
  );

  await recordAuditEntries(
    context,
    changes.map(({ flatId, amount, stored }) => ({
      entity: 'flat',
      entityId: flatId,
      action: 'update',
      before: { flatId, openingAdvance: stored?.amount ?? 0 },
      after: { flatId, openingAdvance: amount },
    })),
  );
}

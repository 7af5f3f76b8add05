import type { UserWriteContext } from '../../database/building-transaction.ts';
import { appliedSyncItems } from '../../database/schema/caretaker.ts';
import { insertRows } from '../../database/sql.ts';
import { applyItems } from './apply-items.ts';
import { resolveCaptureTime } from './device-clock.ts';
import { listAppliedClientIds } from './queries.ts';
import type { SyncRequest, SyncResult } from './sync-schemas.ts';

/**
 * Returns one result per item, in order. The building lock serializes concurrent repeats. A
 * rejected `clientId` is not recorded, so the item can be sent again once its cause is fixed.
 */
export async function syncItems(
  context: UserWriteContext,
  { items, sentAt }: SyncRequest,
): Promise<SyncResult[]> {
  const { transaction, now } = context;
  const caretaker = { buildingId: context.building.id, userId: context.actorId };
  const clientIds = items.map(item => item.clientId);
  const knownClientIds = new Set(await listAppliedClientIds(transaction, caretaker, clientIds));
  const newItems = items.filter(
    ({ clientId }, index) => !knownClientIds.has(clientId) && clientIds.indexOf(clientId) === index,
  );

  const validItems = newItems
    .filter(item => 'type' in item)
    .map(item => ({ ...item, capturedAt: resolveCaptureTime(item, { sentAt, now }) }));
  const errorCodes = await applyItems(context, validItems);
  for (const { clientId } of newItems.filter(item => !('type' in item))) {
    errorCodes.set(clientId, 'validation_failed');
  }

  const appliedItems = validItems.filter(item => !errorCodes.has(item.clientId));
  await insertRows(
    transaction,
    appliedSyncItems,
    appliedItems.map(({ clientId }) => ({ ...caretaker, clientId, appliedAt: now })),
  );

  return items.map((item): SyncResult => {
    const { clientId } = item;
    const errorCode = errorCodes.get(clientId);
    if (errorCode) {
      return { clientId, status: 'rejected', errorCode };
    }
    return { clientId, status: newItems.includes(item) ? 'applied' : 'duplicate' };
  });
}

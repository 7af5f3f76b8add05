import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { assertVersion } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { requestEvents, requests } from '../../database/schema/requests.ts';
import { findMember } from '../members/current-member.ts';
import { notifyCaretaker, notifyUsers } from '../notifications/notify.ts';
import { getVendor } from '../vendors/queries.ts';
import { canReadRequest } from './access.ts';
import { buildCaretakerUpdateMessage, buildUpdateMessage } from './messages.ts';
import { getRequest } from './queries.ts';
import { recordCost } from './record-cost.ts';
import type { MaintenanceRequest, NewRequestEvent, RequestChanges } from './schemas.ts';

function buildEvent(
  previous: MaintenanceRequest,
  updated: MaintenanceRequest,
  note: string | null,
): NewRequestEvent {
  const newVendor = updated.vendor?.id === previous.vendor?.id ? null : updated.vendor;
  return {
    kind: updated.state === previous.state ? 'updated' : 'state_changed',
    state: updated.state,
    note,
    vendorName: newVendor?.name ?? null,
    cost: updated.cost === previous.cost ? null : updated.cost,
  };
}

async function notifyAuthor(
  context: UserWriteContext,
  request: MaintenanceRequest,
  event: NewRequestEvent,
): Promise<void> {
  const userId = request.raisedBy;
  if (request.source === 'caretaker') {
    if (event.kind === 'state_changed') {
      await notifyCaretaker(context, { ...buildCaretakerUpdateMessage(event.state), userId });
    }
    return;
  }

  // An author who has moved to another flat of the building can no longer read the request.
  const author = await findMember(context, userId);
  if (author && (await canReadRequest(context.transaction, author, request.id))) {
    await notifyUsers(context, [{ ...buildUpdateMessage(request, event), userId }]);
  }
}

/** An update without a note or a changed value adds no event and notifies nobody. */
export async function updateRequest(
  context: UserWriteContext,
  id: string,
  changes: RequestChanges,
): Promise<MaintenanceRequest> {
  const { transaction, actorId, now } = context;
  const { version, state, vendorId, note = null } = changes;
  const buildingId = context.building.id;

  const previous = await getRequest(transaction, { buildingId, id });
  assertVersion('Request', previous, version);
  if (vendorId) {
    await getVendor(transaction, buildingId, vendorId);
  }

  const costColumns = await recordCost(context, previous, changes);
  await transaction
    .update(requests)
    .set({ ...costColumns, state, version: version + 1 })
    .where(eq(requests.id, id));
  const updated = await getRequest(transaction, { buildingId, id });

  if (note || !isDeepStrictEqual(previous, { ...updated, version })) {
    const event = buildEvent(previous, updated, note);
    await transaction
      .insert(requestEvents)
      .values({ ...event, buildingId, requestId: id, byUser: actorId, at: now });
    await notifyAuthor(context, updated, event);
  }
  return updated;
}

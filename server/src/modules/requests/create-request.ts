import { randomUUID } from 'node:crypto';
import type { Instant } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { requestEvents, requests } from '../../database/schema/requests.ts';
import { setAttachment } from '../files/set-attachment.ts';
import { notifyAdmins } from '../notifications/notify.ts';
import { buildRaisedMessage } from './messages.ts';
import { getRequest } from './queries.ts';
import type { MaintenanceRequest, NewRequest } from './schemas.ts';

export interface RequestInsert extends Omit<NewRequest, 'flatId'> {
  source: MaintenanceRequest['source'];
  flatId?: string | null;
  /** The capture time of a report that was queued on a device. Defaults to `context.now`. */
  createdAt?: Instant;
}

/** The actor becomes the author. An invalid `fileId` throws before anything is written. */
export async function createRequest(
  context: UserWriteContext,
  { createdAt = context.now, ...fields }: RequestInsert,
): Promise<MaintenanceRequest> {
  const { transaction, actorId } = context;
  const buildingId = context.building.id;
  const id = randomUUID();

  if (fields.fileId) {
    await setAttachment(context, { ownerType: 'request', ownerId: id }, fields.fileId);
  }
  await transaction
    .insert(requests)
    .values({ ...fields, id, buildingId, raisedBy: actorId, createdAt });
  await transaction.insert(requestEvents).values({
    buildingId,
    requestId: id,
    kind: 'raised',
    state: 'open',
    byUser: actorId,
    at: createdAt,
  });

  const request = await getRequest(transaction, { buildingId, id });
  await notifyAdmins(context, [buildRaisedMessage(request)]);
  return request;
}

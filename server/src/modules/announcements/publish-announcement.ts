import { randomUUID } from 'node:crypto';
import { buildExcerpt } from '../../common/excerpt.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { announcements } from '../../database/schema/announcements.ts';
import { notifyAdminsAndResidents } from '../notifications/notify.ts';
import { getAnnouncement } from './queries.ts';
import type { Announcement, NewAnnouncement } from './schemas.ts';

export async function publishAnnouncement(
  context: UserWriteContext,
  fields: NewAnnouncement,
): Promise<Announcement> {
  const { transaction, building, actorId, now } = context;
  const id = randomUUID();

  await transaction
    .insert(announcements)
    .values({ ...fields, id, buildingId: building.id, createdBy: actorId, createdAt: now });

  const text = { title: fields.title, body: buildExcerpt(fields.body) };
  await notifyAdminsAndResidents(context, {
    target: 'announcement',
    targetId: id,
    texts: { en: text, hi: text, te: text },
  });
  return getAnnouncement(transaction, { buildingId: building.id, userId: actorId }, id);
}

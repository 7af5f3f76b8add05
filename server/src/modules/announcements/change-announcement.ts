import { eq } from 'drizzle-orm';
import { assertVersion } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { announcements } from '../../database/schema/announcements.ts';
import { getAnnouncement } from './queries.ts';
import type { Announcement, AnnouncementChanges, PinChange } from './schemas.ts';

function getAnnouncementAsActor(
  { transaction, building, actorId }: UserWriteContext,
  id: string,
): Promise<Announcement> {
  return getAnnouncement(transaction, { buildingId: building.id, userId: actorId }, id);
}

/** Notifies nobody: only publishing does. */
export async function updateAnnouncement(
  context: UserWriteContext,
  id: string,
  { version, ...changes }: AnnouncementChanges,
): Promise<Announcement> {
  const previous = await getAnnouncementAsActor(context, id);
  assertVersion('Announcement', previous, version);
  const { title, body } = { ...previous, ...changes };
  if (title === previous.title && body === previous.body) {
    return previous;
  }

  const fields = { title, body, editedAt: context.now, version: version + 1 };
  await context.transaction.update(announcements).set(fields).where(eq(announcements.id, id));
  return { ...previous, ...fields };
}

export async function setAnnouncementPinned(
  context: UserWriteContext,
  id: string,
  { pinned }: PinChange,
): Promise<Announcement> {
  const announcement = await getAnnouncementAsActor(context, id);
  await context.transaction.update(announcements).set({ pinned }).where(eq(announcements.id, id));
  return { ...announcement, pinned };
}

export async function deleteAnnouncement(context: UserWriteContext, id: string): Promise<void> {
  const announcement = await getAnnouncementAsActor(context, id);
  await context.transaction.delete(announcements).where(eq(announcements.id, announcement.id));
}

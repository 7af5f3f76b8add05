import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { NotFoundError } from '../../common/errors.ts';
import { buildExcerpt } from '../../common/excerpt.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { announcements } from '../../database/schema/announcements.ts';
import { users } from '../../database/schema/users.ts';
import type { Member } from '../members/access.ts';
import type { Announcement, AnnouncementsQuery, AnnouncementSummary } from './schemas.ts';

type Reader = Pick<Member, 'buildingId' | 'userId'>;

/** A reader's own announcements, and those from before they joined, are never unread. */
function buildIsUnread({ buildingId, userId }: Reader): SQL<boolean> {
  return sql`announcements.created_by <> ${userId}
    and announcements.created_at >= (
      select min(joined_at) from memberships
      where building_id = ${buildingId} and user_id = ${userId}
    )
    and not exists (
      select from announcement_reads
      where announcement_id = announcements.id and user_id = ${userId}
    )`;
}

function selectAnnouncements(
  executor: QueryExecutor,
  reader: Reader,
  { filter, order = [], limit = 1 }: { filter?: SQL; order?: SQL[]; limit?: number },
): Promise<(Announcement & { sequence: number })[]> {
  return executor
    .select({
      ...getTableColumns(announcements),
      authorName: users.name,
      isUnread: buildIsUnread(reader),
    })
    .from(announcements)
    .innerJoin(users, eq(users.id, announcements.createdBy))
    .where(and(eq(announcements.buildingId, reader.buildingId), filter))
    .orderBy(...order)
    .limit(limit);
}

function buildSummary({ body, ...fields }: Announcement): AnnouncementSummary {
  return { ...fields, excerpt: buildExcerpt(body) };
}

/** Pinned first, then newest first. */
export async function listAnnouncements(
  executor: QueryExecutor,
  reader: Reader,
  { cursor, limit }: AnnouncementsQuery,
): Promise<Page<AnnouncementSummary>> {
  const { pinned, sequence } = announcements;
  const rows = await selectAnnouncements(executor, reader, {
    filter: cursor && sql`(${pinned}, ${sequence}) < (${cursor.pinned}, ${cursor.sequence})`,
    order: [desc(pinned), desc(sequence)],
    limit: limit + 1,
  });

  const page = buildPage(rows, limit, row => `${row.pinned}:${row.sequence}`);
  return { ...page, items: page.items.map(buildSummary) };
}

export async function findLatestAnnouncement(
  executor: QueryExecutor,
  reader: Reader,
): Promise<AnnouncementSummary | null> {
  const order = [desc(announcements.sequence)];
  const [announcement] = await selectAnnouncements(executor, reader, { order });
  return announcement ? buildSummary(announcement) : null;
}

export async function getAnnouncement(
  executor: QueryExecutor,
  reader: Reader,
  announcementId: string,
): Promise<Announcement> {
  const filter = eq(announcements.id, announcementId);
  const [announcement] = await selectAnnouncements(executor, reader, { filter });
  if (!announcement) {
    throw new NotFoundError('Announcement', announcementId);
  }
  return announcement;
}

/**
 * Takes no building lock, because every resident reads soon after a push. The row lock makes a
 * concurrent delete insert nothing instead of violating the foreign key.
 */
export async function markAnnouncementRead(
  executor: QueryExecutor,
  reader: Reader,
  announcementId: string,
): Promise<void> {
  const { id } = await getAnnouncement(executor, reader, announcementId);
  await executor.execute(sql`
    insert into announcement_reads (building_id, announcement_id, user_id)
    select building_id, id, ${reader.userId} from announcements where id = ${id} for key share
    on conflict do nothing
  `);
}

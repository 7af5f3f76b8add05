import { and, desc, eq, getTableColumns, lt, max } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { auditEntries } from '../../database/schema/audit.ts';
import { handovers, type HandoverRow } from '../../database/schema/handovers.ts';
import { users } from '../../database/schema/users.ts';
import { getOnlyRow } from '../../database/sql.ts';
import type { Member } from '../members/access.ts';
import { canReadReport } from './access.ts';
import type { Handover, HandoversQuery } from './schemas.ts';

const fromUsers = alias(users, 'from_users');
const toUsers = alias(users, 'to_users');

/** Newest first. */
export async function listHandovers(
  executor: QueryExecutor,
  member: Member,
  { buildingId, cursor, limit }: HandoversQuery,
): Promise<Page<Handover>> {
  const rows = await executor
    .select({
      ...getTableColumns(handovers),
      fromUserName: fromUsers.name,
      toUserName: toUsers.name,
    })
    .from(handovers)
    .innerJoin(fromUsers, eq(fromUsers.id, handovers.fromUserId))
    .innerJoin(toUsers, eq(toUsers.id, handovers.toUserId))
    .where(
      and(
        eq(handovers.buildingId, buildingId),
        cursor ? lt(handovers.sequence, cursor) : undefined,
      ),
    )
    .orderBy(desc(handovers.sequence))
    .limit(limit + 1);

  const items = rows.map(row => ({
    ...row,
    reportFileId: canReadReport(member, row) ? row.reportFileId : null,
  }));
  return buildPage(items, limit, handover => handover.sequence);
}

export async function findLatestHandover(
  executor: QueryExecutor,
  buildingId: string,
): Promise<HandoverRow | undefined> {
  const [handover] = await executor
    .select()
    .from(handovers)
    .where(eq(handovers.buildingId, buildingId))
    .orderBy(desc(handovers.sequence))
    .limit(1);
  return handover;
}

/** The building lock commits a building's entries in id order, so this id versions its books. */
export async function getLastAuditEntryId(
  executor: QueryExecutor,
  buildingId: string,
): Promise<number> {
  const rows = await executor
    .select({ id: max(auditEntries.id) })
    .from(auditEntries)
    .where(eq(auditEntries.buildingId, buildingId));
  return getOnlyRow(rows).id ?? 0;
}

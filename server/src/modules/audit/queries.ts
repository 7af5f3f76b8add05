import { and, desc, eq, exists, getTableColumns, gte, lt, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { auditEntries } from '../../database/schema/audit.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { memberships } from '../../database/schema/members.ts';
import { users } from '../../database/schema/users.ts';
import { flatLabel } from '../flats/queries.ts';
import type { AuditActor, AuditEntry, AuditQuery } from './schemas.ts';

const subjectUsers = alias(users, 'subject_users');

export function selectSnapshotValue(key: string): SQL {
  return sql`(coalesce(${auditEntries.after}, ${auditEntries.before}) ->> ${key})`;
}

export function buildAuditFilter(query: AuditQuery): SQL | undefined {
  const { buildingId, entity, entityId, byUser, minId, maxId, cursor } = query;
  return and(
    eq(auditEntries.buildingId, buildingId),
    entity ? eq(auditEntries.entity, entity) : undefined,
    entityId ? eq(auditEntries.entityId, entityId) : undefined,
    byUser ? eq(auditEntries.byUser, byUser) : undefined,
    minId ? gte(auditEntries.id, minId) : undefined,
    maxId ? lte(auditEntries.id, maxId) : undefined,
    cursor ? lt(auditEntries.id, cursor) : undefined,
  );
}

export function selectNewestEntries(
  executor: QueryExecutor,
  filter: SQL | undefined,
  limit: number,
): Promise<AuditEntry[]> {
  return executor
    .select({
      ...getTableColumns(auditEntries),
      byUserName: users.name,
      memberName: subjectUsers.name,
      flatLabel: sql<
        string | null
      >`coalesce(nullif(${flatLabel}, ''), ${selectSnapshotValue('flatLabel')})`,
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.byUser))
    .leftJoin(subjectUsers, sql`${subjectUsers.id} = ${selectSnapshotValue('userId')}::uuid`)
    .leftJoin(flats, sql`${flats.id} = ${selectSnapshotValue('flatId')}::uuid`)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(filter)
    .orderBy(desc(auditEntries.id))
    .limit(limit);
}

export async function listAuditEntries(
  executor: QueryExecutor,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const rows = await selectNewestEntries(executor, buildAuditFilter(query), query.limit + 1);
  return buildPage(rows, query.limit, entry => entry.id);
}

/** The current and former members who have made an audited change. */
export function listAuditActors(
  executor: QueryExecutor,
  buildingId: string,
): Promise<AuditActor[]> {
  const ownEntries = executor
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.buildingId, buildingId), eq(auditEntries.byUser, users.id)));

  return executor
    .selectDistinct({ id: users.id, name: users.name })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.buildingId, buildingId), exists(ownEntries)))
    .orderBy(users.name);
}

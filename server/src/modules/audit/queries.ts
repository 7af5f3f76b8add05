import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { auditEntries } from '../../database/schema/audit.ts';
import { users } from '../../database/schema/users.ts';
import type { AuditEntry, AuditQuery } from './schemas.ts';

export async function listAuditEntries(
  executor: QueryExecutor,
  { buildingId, entity, entityId, cursor, limit }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const rows = await executor
    .select({ ...getTableColumns(auditEntries), byUserName: users.name })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.byUser))
    .where(
      and(
        eq(auditEntries.buildingId, buildingId),
        entity ? eq(auditEntries.entity, entity) : undefined,
        entityId ? eq(auditEntries.entityId, entityId) : undefined,
        cursor ? lt(auditEntries.id, cursor) : undefined,
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(limit + 1);

  return buildPage(rows, limit, entry => entry.id);
}

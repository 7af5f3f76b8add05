import { inArray, sql } from 'drizzle-orm';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { auditEntries } from '../../database/schema/audit.ts';
import { buildAuditFilter, selectNewestEntries, selectSnapshotValue } from './queries.ts';
import type { AuditGroup, AuditGroupsQuery } from './schemas.ts';

type GroupTotals = Omit<AuditGroup, 'newestEntry'> & { newestEntryId: number };

/** `heads` holds the newest entry of each group, so only the entries of one page are read. */
async function listGroupTotals(
  executor: QueryExecutor,
  query: AuditGroupsQuery,
): Promise<GroupTotals[]> {
  const filter = buildAuditFilter(query);
  const groupCount = query.limit + 1;

  const { rows } = await executor.execute<GroupTotals>(sql`
    with recursive heads as (
      (
        select 1 as position, id, at, by_user, entity, action from audit_entries
        where ${filter} order by id desc limit 1
      )
      union all
      select heads.position + 1, next_head.* from heads
      cross join lateral (
        select id, at, by_user, entity, action from audit_entries
        where ${filter} and id < heads.id and (at, by_user, entity, action)
          is distinct from (heads.at, heads.by_user, heads.entity, heads.action)
        order by id desc limit 1
      ) as next_head
      where heads.position <= ${groupCount}
    )
    select bounds.id::float8 as "newestEntryId", totals.*
    from (select position, id, lead(id, 1, 0) over (order by position) as next_id from heads) as bounds
    cross join lateral (
      select min(id)::float8 as "oldestEntryId", count(*)::integer as "entryCount",
        coalesce(sum(${selectSnapshotValue('amount')}::bigint), 0)::float8 as "totalAmount"
      from audit_entries
      where ${filter} and id <= bounds.id and id > bounds.next_id
    ) as totals
    where position <= ${groupCount}
    order by position
  `);
  return rows;
}

/** A group is a run of entries with one instant, user, entity and action, as a bulk write produces. */
export async function listAuditGroups(
  executor: QueryExecutor,
  query: AuditGroupsQuery,
): Promise<Page<AuditGroup>> {
  const totals = await listGroupTotals(executor, query);
  const entryIds = totals.map(group => group.newestEntryId);
  const filter = inArray(auditEntries.id, entryIds);
  const entries = await selectNewestEntries(executor, filter, entryIds.length);

  const groups = entries.flatMap(newestEntry =>
    totals
      .filter(group => group.newestEntryId === newestEntry.id)
      .map(group => ({ ...group, newestEntry })),
  );
  return buildPage(groups, query.limit, group => group.oldestEntryId);
}

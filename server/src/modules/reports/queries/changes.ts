import { and, count, eq, getTableColumns, gte, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { addDays, getInstantOnDate, type CalendarDate } from '../../../common/calendar.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { auditEntries } from '../../../database/schema/audit.ts';
import { blocks, flats } from '../../../database/schema/buildings.ts';
import { users } from '../../../database/schema/users.ts';
import { sumPaise } from '../../../database/sql.ts';
import type { AuditEntry } from '../../audit/schemas.ts';
import { flatLabel } from '../../flats/queries.ts';
import type { ReportScope } from '../period.ts';

/** The records of one type that one user entered on one day, after their period had ended. */
export interface LateEntryGroup extends Pick<AuditEntry, 'entity' | 'byUser' | 'byUserName'> {
  date: CalendarDate;
  recordCount: number;
  amount: number;
}

const { before, after, at, entity, action } = auditEntries;
const subjectUsers = alias(users, 'subject_users');
const NON_FINANCIAL_KEYS = sql`array['note', 'ref', 'fileId', 'vendorId', 'vendorName']`;

/** The month in whose figures the record of an audit snapshot is counted. */
function selectRecordMonth(snapshot: typeof before | typeof after): SQL {
  return sql`left(coalesce(${snapshot} ->> 'paidOn', ${snapshot} ->> 'date', ${snapshot} ->> 'month'), 7)`;
}

/** Updates and deletions, oldest first. `filter` can refer to `flats`. */
export function listChanges(
  executor: QueryExecutor,
  buildingId: string,
  filter: SQL,
): Promise<AuditEntry[]> {
  return executor
    .select({
      ...getTableColumns(auditEntries),
      byUserName: users.name,
      memberName: subjectUsers.name,
      flatLabel: sql<string | null>`coalesce(nullif(${flatLabel}, ''), ${before} ->> 'flatLabel')`,
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.byUser))
    .leftJoin(subjectUsers, sql`${subjectUsers.id} = (${before} ->> 'userId')::uuid`)
    .leftJoin(flats, sql`${flats.id} = (${before} ->> 'flatId')::uuid`)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(auditEntries.buildingId, buildingId), ne(action, 'create'), filter))
    .orderBy(auditEntries.id);
}

/**
 * Lists the changes that restated the period after it ended, or its opening figures after it
 * started. The opening corpus and opening advances precede every month.
 */
export function listCorrections(
  executor: QueryExecutor,
  scope: ReportScope,
): Promise<AuditEntry[]> {
  const { buildingId, blockId, firstMonth, lastMonth, firstDate, lastDate } = scope;
  const restatedMonth = sql`case
    when ${entity} in ('payment', 'expense', 'income', 'due')
      then least(${selectRecordMonth(before)}, ${selectRecordMonth(after)})
    when ${before} -> 'corpusOpening' <> ${after} -> 'corpusOpening'
      or ${before} ->> 'openingAdvance' <> '0'
      then '0000-00'
  end`;

  const filter = sql`(
      (${restatedMonth} < ${firstMonth} and ${at} >= ${getInstantOnDate(firstDate)})
      or (${restatedMonth} <= ${lastMonth} and ${at} >= ${getInstantOnDate(addDays(lastDate, 1))})
    )
    and (${action} = 'delete' or ${before} - ${NON_FINANCIAL_KEYS} <> ${after} - ${NON_FINANCIAL_KEYS})
    ${sql`and (${flats.id} is null or ${flats.blockId} = ${blockId})`.if(blockId)}`;

  return listChanges(executor, buildingId, filter);
}

export function listLateEntryGroups(
  executor: QueryExecutor,
  { buildingId, firstMonth, lastMonth, lastDate }: ReportScope,
): Promise<LateEntryGroup[]> {
  const date = sql<CalendarDate>`(${at} at time zone 'Asia/Kolkata')::date`;
  const amount = sumPaise(sql`coalesce(${after} ->> 'amount', ${after} ->> 'totalCost')::bigint`);
  const month = sql`coalesce(${after} ->> 'billingMonth', ${selectRecordMonth(after)})`;

  return executor
    .select({
      date,
      entity,
      byUser: users.id,
      byUserName: users.name,
      recordCount: count(),
      amount,
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.byUser))
    .where(
      and(
        eq(auditEntries.buildingId, buildingId),
        eq(action, 'create'),
        inArray(entity, ['payment', 'expense', 'income', 'water_bill']),
        gte(at, getInstantOnDate(addDays(lastDate, 1))),
        sql`${month} between ${firstMonth} and ${lastMonth}`,
      ),
    )
    .groupBy(date, entity, users.id)
    .orderBy(date, entity);
}

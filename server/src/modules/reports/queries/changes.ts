import { and, count, eq, getTableColumns, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { addDays, getInstantOnDate, type CalendarDate } from '../../../common/calendar.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { auditEntries } from '../../../database/schema/audit.ts';
import { blocks, flats } from '../../../database/schema/buildings.ts';
import { users } from '../../../database/schema/users.ts';
import { sumPaise } from '../../../database/sql.ts';
import type { AuditEntry } from '../../audit/schemas.ts';
import { flatLabel } from '../../flats/queries.ts';
import type { Period, ReportScope } from '../period.ts';

/** The records of one type that one user entered on one day, after their period had ended. */
export interface LateEntryGroup extends Pick<AuditEntry, 'entity' | 'byUser' | 'byUserName'> {
  date: CalendarDate;
  /** True for records dated before the report's period, which restate its opening balance. */
  isBeforePeriod: boolean;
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

/** Matches entries that restated the period after it ended, or its opening figures after it started. */
function buildRestatementFilter(
  restatedMonth: SQL,
  { firstMonth, lastMonth, firstDate, lastDate }: Period,
): SQL {
  return sql`${at} >= ${getInstantOnDate(firstDate)} and (
    ${restatedMonth} < ${firstMonth}
    or (${restatedMonth} <= ${lastMonth} and ${at} >= ${getInstantOnDate(addDays(lastDate, 1))})
  )`;
}

/** Updates, deletions and admin appointments, oldest first. `filter` can refer to `flats`. */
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
    .leftJoin(
      subjectUsers,
      sql`${subjectUsers.id} = coalesce(${before} ->> 'userId', ${after} ->> 'userId')::uuid`,
    )
    .leftJoin(flats, sql`${flats.id} = (${before} ->> 'flatId')::uuid`)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(
      and(
        eq(auditEntries.buildingId, buildingId),
        or(ne(action, 'create'), sql`${after} ->> 'role' = 'admin'`),
        filter,
      ),
    )
    .orderBy(auditEntries.id);
}

/**
 * The opening corpus and opening advances precede every month. A flat's first opening advance is
 * part of the setup, so it corrects only a period that had ended. A deleted flat has no block.
 */
export function listCorrections(
  executor: QueryExecutor,
  scope: ReportScope,
): Promise<AuditEntry[]> {
  const { buildingId, blockId, firstMonth } = scope;
  const restatedMonth = sql`case
    when ${entity} in ('payment', 'expense', 'income', 'due')
      then least(${selectRecordMonth(before)}, ${selectRecordMonth(after)})
    when ${before} -> 'corpusOpening' <> ${after} -> 'corpusOpening'
      or ${before} ->> 'openingAdvance' <> '0'
      then '0000-00'
    when ${before} ->> 'openingAdvance' = '0' then ${firstMonth}
    when ${entity} = 'flat' and ${action} = 'delete' then ${before} ->> 'startMonth'
  end`;

  const filter = sql`${buildRestatementFilter(restatedMonth, scope)}
    and (${action} = 'delete' or ${before} - ${NON_FINANCIAL_KEYS} <> ${after} - ${NON_FINANCIAL_KEYS})
    ${sql`and ((${flats.id} is null and ${entity} <> 'flat') or ${flats.blockId} = ${blockId})`.if(blockId)}`;

  return listChanges(executor, buildingId, filter);
}

/** Dues never change the opening balance. Water dues are listed as their bill. */
export function listLateEntryGroups(
  executor: QueryExecutor,
  scope: ReportScope,
): Promise<LateEntryGroup[]> {
  const { buildingId, firstMonth } = scope;
  const date = sql<CalendarDate>`(${at} at time zone 'Asia/Kolkata')::date`;
  const amount = sumPaise(sql`coalesce(${after} ->> 'amount', ${after} ->> 'totalCost')::bigint`);
  const restatedMonth = sql`case
    when ${entity} in ('payment', 'expense', 'income') then ${selectRecordMonth(after)}
    when ${entity} = 'water_bill' or (${entity} = 'due' and ${after} ->> 'kind' <> 'water')
      then greatest(coalesce(${after} ->> 'billingMonth', ${after} ->> 'month'), ${firstMonth})
  end`;
  const isBeforePeriod = sql<boolean>`${restatedMonth} < ${firstMonth}`.as('is_before_period');

  return executor
    .select({
      date,
      entity,
      isBeforePeriod,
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
        buildRestatementFilter(restatedMonth, scope),
      ),
    )
    .groupBy(date, entity, isBeforePeriod, users.id)
    .orderBy(date, entity, isBeforePeriod);
}

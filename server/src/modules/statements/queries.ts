import { sql, type SQL } from 'drizzle-orm';
import { getCalendarDate, getCalendarMonth, type Instant } from '../../common/calendar.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { dueDescriptionFields } from '../dues/description.ts';
import { buildVisiblePaymentFilter } from '../payments/visibility.ts';
import type { StatementEntry, StatementQuery } from './schemas.ts';

type FlatStatementQuery = StatementQuery & { flatId: string; historyStart: Instant };

/** `sortKey` orders entries by date, with dues before payments. */
function selectEntries({ buildingId, flatId, historyStart }: FlatStatementQuery): SQL {
  return sql`
    select dues.id, kind, charged_on as date, month, dues.amount, waived as is_cancelled,
      case when waived then 0 else dues.amount end as change,
      ${dueDescriptionFields.levyName} as levy_name, ${dueDescriptionFields.waterUsage} as water_usage,
      null as method, null::integer as receipt_number,
      concat_ws('_', charged_on, 0, to_char(dues.created_at, 'YYYYMMDDHH24MISSMS'), dues.id) as sort_key,
      charged_on >= ${getCalendarDate(historyStart)} and dues.created_at >= ${historyStart} as is_visible
    from dues
    cross join lateral (
      select case
        when kind = 'maintenance' then to_date(month, 'YYYY-MM')
        else least(dues.due_date, (dues.created_at at time zone 'Asia/Kolkata')::date)
      end as charged_on
    ) as dates
    where dues.building_id = ${buildingId} and flat_id = ${flatId}
    union all
    select id, kind, paid_on, month, amount, deleted, case when deleted then 0 else -amount end,
      null, null, method, receipt_number, concat_ws('_', paid_on, 1, lpad(sequence::text, 19, '0')),
      ${buildVisiblePaymentFilter(historyStart)}
    from payments
    where building_id = ${buildingId} and flat_id = ${flatId}
  `;
}

/** Replaces the entries from before `historyStart` with one that holds their sum. */
function selectVisibleEntries(query: FlatStatementQuery): SQL {
  const { flatId, historyStart } = query;
  const startDate = getCalendarDate(historyStart);

  return sql`
    with entries as (${selectEntries(query)})
    select * from entries where is_visible
    union all
    select ${flatId}::uuid, 'brought_forward', ${startDate}::date, ${getCalendarMonth(historyStart)}::text,
      sum(change), false, sum(change), null, null, null, null, '0', null
    from entries where not is_visible
    having count(*) > 0
  `;
}

/** Newest first. */
export async function listStatementEntries(
  executor: QueryExecutor,
  query: FlatStatementQuery,
): Promise<Page<StatementEntry>> {
  const { rows } = await executor.execute<StatementEntry & { sortKey: string }>(sql`
    with visible_entries as (
      select *, sum(change) over (order by sort_key collate "C") as balance
      from (${selectVisibleEntries(query)}) as entries
    )
    select id, kind, date, month, method, amount::float8, is_cancelled as "isCancelled", balance::float8,
      (case kind when 'brought_forward' then balance else balance - change end)::float8 as "previousBalance",
      levy_name as "levyName", water_usage as "waterUsage", receipt_number as "receiptNumber",
      sort_key as "sortKey"
    from visible_entries
    ${sql`where sort_key collate "C" < ${query.cursor}`.if(query.cursor)}
    order by sort_key collate "C" desc
    limit ${query.limit + 1}
  `);
  return buildPage(rows, query.limit, entry => entry.sortKey);
}

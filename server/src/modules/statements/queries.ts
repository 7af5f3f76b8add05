import { sql, type SQL } from 'drizzle-orm';
import type { Instant } from '../../common/calendar.ts';
import { buildPage, type Page } from '../../common/pagination.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { buildVisibleDueFilter } from '../dues/queries.ts';
import type { StatementEntry, StatementQuery } from './schemas.ts';

type FlatStatementQuery = StatementQuery & { flatId: string; historyStart: Instant };

/** `sortKey` orders entries by date, with dues before payments. */
function selectEntries({ buildingId, flatId, historyStart }: FlatStatementQuery): SQL {
  return sql`
    select dues.id, kind, charged_on as date, month, dues.amount, waived as is_cancelled,
      case when waived then 0 else dues.amount end as change,
      levies.name as levy_name, null as method, null::integer as receipt_number,
      concat_ws('_', charged_on, 0, to_char(dues.created_at, 'YYYYMMDDHH24MISSMS'), dues.id) as sort_key,
      ${buildVisibleDueFilter(historyStart)} as is_visible
    from dues
    left join levies on levies.id = dues.levy_id
    cross join lateral (
      select case
        when kind = 'maintenance' then to_date(month, 'YYYY-MM')
        else least(dues.due_date, (dues.created_at at time zone 'Asia/Kolkata')::date)
      end as charged_on
    ) as dates
    where dues.building_id = ${buildingId} and flat_id = ${flatId}
    union all
    select id, kind, paid_on, month, amount, deleted, case when deleted then 0 else -amount end,
      null, method, receipt_number, concat_ws('_', paid_on, 1, lpad(sequence::text, 19, '0')),
      created_at >= ${historyStart}
    from payments
    where building_id = ${buildingId} and flat_id = ${flatId}
  `;
}

/**
 * Newest first. Balances are counted back from the flat's current balance over the visible entries,
 * so they reveal no single record from before `historyStart`.
 */
export async function listStatementEntries(
  executor: QueryExecutor,
  query: FlatStatementQuery,
): Promise<Page<StatementEntry>> {
  const { rows } = await executor.execute<StatementEntry & { sortKey: string }>(sql`
    with entries as (${selectEntries(query)}),
    visible_entries as (
      select *, (select sum(change) from entries)
        - sum(change) over (order by sort_key collate "C" desc) as previous_balance
      from entries
      where is_visible
    )
    select id, kind, date, month, method, amount::float8, is_cancelled as "isCancelled",
      previous_balance::float8 as "previousBalance", (previous_balance + change)::float8 as balance,
      levy_name as "levyName", receipt_number as "receiptNumber", sort_key as "sortKey"
    from visible_entries
    ${sql`where sort_key collate "C" < ${query.cursor}`.if(query.cursor)}
    order by sort_key collate "C" desc
    limit ${query.limit + 1}
  `);
  return buildPage(rows, query.limit, entry => entry.sortKey);
}

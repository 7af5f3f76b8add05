import { sql } from 'drizzle-orm';
import { getLastDateOfMonth, getMonthOfDate, type CalendarDate } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { unpaidDueFilter } from '../dues/queries.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import type { UnpaidFlat } from './schemas.ts';

/** Excludes dues whose date is in a later month. The flat with the oldest unpaid due comes first. */
export async function listUnpaidFlats(
  executor: QueryExecutor,
  buildingId: string,
  today: CalendarDate,
): Promise<UnpaidFlat[]> {
  const monthEnd = getLastDateOfMonth(getMonthOfDate(today));
  const { rows } = await executor.execute<UnpaidFlat>(sql`
    with unpaid as (
      select flat_id, sum(remaining_amount) as amount, min(due_date) as oldest_due_date,
        sum(remaining_amount) filter (where due_date < ${today}) as overdue_amount
      from dues
      where building_id = ${buildingId} and ${unpaidDueFilter} and due_date <= ${monthEnd}
      group by flat_id
    ),
    claimed as (
      select flat_id, sum(amount) as amount from claims
      where building_id = ${buildingId} and state = 'pending'
      group by flat_id
    ),
    occupied as (
      select distinct flat_id from memberships where building_id = ${buildingId} and active
    )
    select
      flats.id as "flatId",
      ${flatLabel} as "flatLabel",
      flats.owner_name as "ownerName",
      unpaid.amount::float8 as "unpaidAmount",
      coalesce(unpaid.overdue_amount, 0)::float8 as "overdueAmount",
      prepaid.amount::float8 as "prepaidAmount",
      unpaid.oldest_due_date as "oldestDueDate",
      greatest(${today}::date - unpaid.oldest_due_date, 0) as "overdueDayCount",
      occupied.flat_id is not null as "hasResident",
      coalesce(claimed.amount >= unpaid.amount - prepaid.amount, false) as "isCoveredByClaims"
    from unpaid
    join flats on flats.id = unpaid.flat_id
    left join blocks on blocks.id = flats.block_id
    left join claimed on claimed.flat_id = flats.id
    left join occupied on occupied.flat_id = flats.id
    cross join lateral (
      select coalesce(sum(paid_amount), 0) as amount from dues
      where dues.flat_id = flats.id and kind in ('levy', 'water') and due_date > ${monthEnd}
    ) as prepaid
    order by unpaid.oldest_due_date, ${flatOrder}
  `);
  return rows;
}

import { sql } from 'drizzle-orm';
import type { CalendarDate } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { getOnlyRow } from '../../database/sql.ts';

/**
 * Changing or voiding `dueIds` can affect only the late fees assessed after the returned date: a fee
 * depends on the dues up to its month and on the payments dated before its assessment. Call it
 * before the change, which moves the dues' allocations and their flats' advances.
 */
export async function findEarliestAffectedDate(
  { transaction, building }: WriteContext,
  dueIds: string[],
): Promise<CalendarDate | undefined> {
  const { rows } = await transaction.execute<{ date: CalendarDate | null }>(sql`
    with changed_dues as (select id, flat_id, month from dues where id = any(${sql.param(dueIds)}))
    select least(
      (select (min(month) || '-01')::date from changed_dues),
      (
        select min(paid_on) from allocations join payments on payments.id = allocations.payment_id
        where allocations.due_id = any(${sql.param(dueIds)})
      ),
      (
        select min(paid_on) from payments
        where building_id = ${building.id} and advance_amount > 0
          and flat_id in (select flat_id from changed_dues)
      )
    )::text as date
  `);
  return getOnlyRow(rows).date ?? undefined;
}

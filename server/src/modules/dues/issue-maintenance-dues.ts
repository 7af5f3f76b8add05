import { and, eq, not, sql } from 'drizzle-orm';
import { addMonths, getCalendarMonth, listMonths, type Month } from '../../common/calendar.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import { buildings, flats } from '../../database/schema/buildings.ts';
import { equalsAny } from '../../database/sql.ts';
import { allocatePayments } from '../allocations/allocate-payments.ts';
import { buildFlatRate } from '../rates/queries.ts';

/**
 * Issues the missing maintenance dues from `firstMonth` through the current month, and allocates
 * advances to them. Without `flatIds`, for every flat that is not archived.
 */
export async function issueMaintenanceDues(
  context: WriteContext,
  { firstMonth, flatIds }: { firstMonth: Month; flatIds?: string[] },
): Promise<void> {
  const { transaction, building, now } = context;
  const months = listMonths(firstMonth, getCalendarMonth(now));
  const flatFilter = and(
    eq(flats.buildingId, building.id),
    not(flats.archived),
    flatIds && equalsAny(flats.id, flatIds),
  );

  await transaction.execute(sql`
    insert into dues (building_id, flat_id, month, kind, amount, due_date, created_at)
    select flats.building_id, flats.id, month, 'maintenance', ${buildFlatRate(sql`month`)},
      to_date(month || '-' || ${building.dueDay}, 'YYYY-MM-DD'), ${now}
    from unnest(${sql.param(months)}::text[]) as month
    join flats on flats.start_month <= month
    where ${flatFilter}
    on conflict (flat_id, month) where kind = 'maintenance' do nothing
  `);
  await allocatePayments(context, flatIds);
}

/** Issues the dues of every month after the building's `lastBilledMonth`, if there is one. */
export async function billUnbilledMonths(context: WriteContext): Promise<void> {
  const { transaction, building, now } = context;
  const currentMonth = getCalendarMonth(now);
  if (building.lastBilledMonth >= currentMonth) {
    return;
  }

  await issueMaintenanceDues(context, { firstMonth: addMonths(building.lastBilledMonth, 1) });
  await transaction
    .update(buildings)
    .set({ lastBilledMonth: currentMonth })
    .where(eq(buildings.id, building.id));
}

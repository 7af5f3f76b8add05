import { and, desc, eq, gte, isNull, not, sql, type SQL } from 'drizzle-orm';
import { addMonths, type Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { rates } from '../../database/schema/rates.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
import { buildRateSchedule, findRate, listScheduledRates, type Rate } from './rate-schedule.ts';
import type { FlatRate } from './schemas.ts';

/** The flat's own rate in `month`, or else the building's. The query must include `flats`. */
export function buildFlatRate(month: SQL | Month): SQL<number> {
  const selectLatestAmount = (scopeFilter: SQL): SQL => sql`(
    select rates.amount from rates
    where rates.building_id = flats.building_id and ${scopeFilter} and rates.effective_month <= ${month}
    order by rates.effective_month desc limit 1
  )`;
  const ownAmount = selectLatestAmount(sql`rates.flat_id = flats.id`);
  const buildingAmount = selectLatestAmount(sql`rates.flat_id is null`);
  return sql`coalesce(${ownAmount}, ${buildingAmount})`.mapWith(Number);
}

/** Newest first. */
export function listBuildingRates(
  executor: QueryExecutor,
  buildingId: string,
): Promise<(typeof rates.$inferSelect)[]> {
  return executor
    .select()
    .from(rates)
    .where(and(eq(rates.buildingId, buildingId), isNull(rates.flatId)))
    .orderBy(desc(rates.effectiveMonth));
}

/** The rates of the building and of its flats. */
export function listRates(executor: QueryExecutor, buildingId: string): Promise<Rate[]> {
  const { flatId, effectiveMonth, amount } = rates;
  return executor
    .select({ flatId, effectiveMonth, amount })
    .from(rates)
    .where(eq(rates.buildingId, buildingId));
}

export async function listFlatRates(
  executor: QueryExecutor,
  buildingId: string,
  currentMonth: Month,
): Promise<FlatRate[]> {
  const schedule = buildRateSchedule(await listRates(executor, buildingId));
  const nextMonth = addMonths(currentMonth, 1);
  const rows = await executor
    .select({
      flatId: flats.id,
      flatLabel,
      blockName: blocks.name,
      ownerName: flats.ownerName,
      currentAmount: buildFlatRate(currentMonth),
    })
    .from(flats)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .where(and(eq(flats.buildingId, buildingId), not(flats.archived)))
    .orderBy(flatOrder);

  return rows.map(row => ({
    ...row,
    ownAmount: findRate(schedule, row.flatId, nextMonth)?.amount ?? null,
    scheduledRates: listScheduledRates(schedule, row.flatId, currentMonth),
  }));
}

export function listMaintenanceDues(
  executor: QueryExecutor,
  buildingId: string,
  firstMonth: Month,
): Promise<(typeof dues.$inferSelect)[]> {
  return executor
    .select()
    .from(dues)
    .where(
      and(
        eq(dues.buildingId, buildingId),
        eq(dues.kind, 'maintenance'),
        gte(dues.month, firstMonth),
      ),
    );
}

import { and, desc, eq, getTableColumns, gte, isNull, not, sql, type SQL } from 'drizzle-orm';
import type { Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { blocks, flats } from '../../database/schema/buildings.ts';
import { dues } from '../../database/schema/ledger.ts';
import { rates } from '../../database/schema/rates.ts';
import { flatLabel, flatOrder } from '../flats/queries.ts';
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

export function listFlatRates(
  executor: QueryExecutor,
  buildingId: string,
  currentMonth: Month,
): Promise<FlatRate[]> {
  const latestRates = executor
    .selectDistinctOn([rates.flatId])
    .from(rates)
    .where(eq(rates.buildingId, buildingId))
    .orderBy(rates.flatId, desc(rates.effectiveMonth))
    .as('latest_rates');

  return executor
    .select({
      flatId: flats.id,
      flatLabel,
      blockName: blocks.name,
      ownerName: flats.ownerName,
      currentAmount: buildFlatRate(currentMonth),
      ownAmount: latestRates.amount,
      effectiveMonth: latestRates.effectiveMonth,
    })
    .from(flats)
    .leftJoin(blocks, eq(blocks.id, flats.blockId))
    .leftJoin(latestRates, eq(latestRates.flatId, flats.id))
    .where(and(eq(flats.buildingId, buildingId), not(flats.archived)))
    .orderBy(flatOrder);
}

/** The maintenance dues from `firstMonth` on, each with the rate that now applies to its month. */
export function listDuesWithRates(
  executor: QueryExecutor,
  buildingId: string,
  firstMonth: Month,
): Promise<(typeof dues.$inferSelect & { rate: number })[]> {
  return executor
    .select({ ...getTableColumns(dues), rate: buildFlatRate(sql`dues.month`) })
    .from(dues)
    .innerJoin(flats, eq(flats.id, dues.flatId))
    .where(
      and(
        eq(dues.buildingId, buildingId),
        eq(dues.kind, 'maintenance'),
        gte(dues.month, firstMonth),
      ),
    );
}

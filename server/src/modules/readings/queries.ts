import { and, eq, isNotNull, max, not, sql } from 'drizzle-orm';
import type { Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import {
  meterReadings,
  waterBills,
  waterShares,
  type MeterReadingRow,
} from '../../database/schema/water.ts';
import { equalsAny, getOnlyRow } from '../../database/sql.ts';
import type { MeterHistory, MeterValues } from './consumption.ts';

interface ReadingFilter {
  buildingId: string;
  months: Month[];
  /** Omitted for every flat of the building. */
  flatIds?: string[];
}

export type BilledFlatIds = Map<Month, Set<string>>;

export function buildReadingKey(flatId: string, month: Month): string {
  return `${flatId}/${month}`;
}

/** Keyed by `buildReadingKey`. */
export async function getReadingsByKey(
  executor: QueryExecutor,
  { buildingId, months, flatIds }: Required<ReadingFilter>,
): Promise<Map<string, MeterReadingRow>> {
  const rows = await executor
    .select()
    .from(meterReadings)
    .where(
      and(
        eq(meterReadings.buildingId, buildingId),
        equalsAny(meterReadings.month, months),
        equalsAny(meterReadings.flatId, flatIds),
      ),
    );
  return new Map(rows.map(row => [buildReadingKey(row.flatId, row.month), row]));
}

/**
 * Each flat's readings at the indexes of `months`, by flat id. The statement is raw because
 * Drizzle takes longer to map a large building's rows than PostgreSQL takes to read them.
 */
export async function getMeterHistories(
  executor: QueryExecutor,
  buildingId: string,
  months: Month[],
): Promise<Map<string, MeterHistory>> {
  const { rows } = await executor.execute<MeterValues & { flatId: string; month: Month }>(sql`
    select flat_id as "flatId", month, reading::float8,
      old_meter_final::float8 as "oldMeterFinal", new_meter_first::float8 as "newMeterFirst"
    from meter_readings
    where building_id = ${buildingId} and ${equalsAny(meterReadings.month, months)}
  `);

  const histories = new Map<string, MeterHistory>();
  for (const row of rows) {
    const history = histories.get(row.flatId) ?? months.map(() => undefined);
    history[months.indexOf(row.month)] = row;
    histories.set(row.flatId, history);
  }
  return histories;
}

/**
 * By month, the flats that a posted bill charged by meter. A flat added after posting is not
 * included, so its baseline can still be entered for the posted month.
 */
export async function getBilledFlatIds(
  executor: QueryExecutor,
  { buildingId, months, flatIds }: ReadingFilter,
): Promise<BilledFlatIds> {
  const bills = await executor
    .select({ month: waterBills.month, flatIds: sql<string[]>`json_agg(${waterShares.flatId})` })
    .from(waterBills)
    .innerJoin(waterShares, eq(waterShares.billId, waterBills.id))
    .where(
      and(
        eq(waterBills.buildingId, buildingId),
        equalsAny(waterBills.month, months),
        not(waterBills.reversed),
        isNotNull(waterShares.reading),
        flatIds && equalsAny(waterShares.flatId, flatIds),
      ),
    )
    .groupBy(waterBills.month);
  return new Map(bills.map(bill => [bill.month, new Set(bill.flatIds)]));
}

/** Those of `months` that have a posted bill, oldest first. */
export async function listPostedMonths(
  executor: QueryExecutor,
  buildingId: string,
  months: Month[],
): Promise<Month[]> {
  const rows = await executor
    .select({ month: waterBills.month })
    .from(waterBills)
    .where(
      and(
        eq(waterBills.buildingId, buildingId),
        equalsAny(waterBills.month, months),
        not(waterBills.reversed),
      ),
    )
    .orderBy(waterBills.month);
  return rows.map(row => row.month);
}

export async function findLastPostedMonth(
  executor: QueryExecutor,
  buildingId: string,
): Promise<Month | null> {
  const rows = await executor
    .select({ month: max(waterBills.month) })
    .from(waterBills)
    .where(and(eq(waterBills.buildingId, buildingId), not(waterBills.reversed)));
  return getOnlyRow(rows).month;
}

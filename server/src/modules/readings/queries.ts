import { and, eq, isNotNull, not } from 'drizzle-orm';
import type { Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import {
  meterReadings,
  waterBills,
  waterShares,
  type MeterReadingRow,
} from '../../database/schema/water.ts';
import { equalsAny } from '../../database/sql.ts';

interface ReadingFilter {
  buildingId: string;
  months: Month[];
  /** Omitted for every flat of the building. */
  flatIds?: string[];
}

export function buildReadingKey(flatId: string, month: Month): string {
  return `${flatId}/${month}`;
}

/** Keyed by `buildReadingKey`. */
export async function getReadingsByKey(
  executor: QueryExecutor,
  { buildingId, months, flatIds }: ReadingFilter,
): Promise<Map<string, MeterReadingRow>> {
  const rows = await executor
    .select()
    .from(meterReadings)
    .where(
      and(
        eq(meterReadings.buildingId, buildingId),
        equalsAny(meterReadings.month, months),
        flatIds && equalsAny(meterReadings.flatId, flatIds),
      ),
    );
  return new Map(rows.map(row => [buildReadingKey(row.flatId, row.month), row]));
}

/**
 * The `buildReadingKey` of each flat and month that a posted bill charged by meter. A flat added
 * after posting has no key, so its baseline can still be entered for the posted month.
 */
export async function getBilledReadingKeys(
  executor: QueryExecutor,
  { buildingId, months, flatIds }: ReadingFilter,
): Promise<Set<string>> {
  const rows = await executor
    .select({ flatId: waterShares.flatId, month: waterBills.month })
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
    );
  return new Set(rows.map(row => buildReadingKey(row.flatId, row.month)));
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

import { getCalendarDate, type Month } from '../../common/calendar.ts';
import { calculateSha256 } from '../../common/hash.ts';
import type { WriteContext } from '../../database/building-transaction.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { sumUnits } from '../readings/consumption.ts';
import { listFlatReadings } from '../readings/list-flat-readings.ts';
import type { FlatReading } from '../readings/schemas.ts';
import { calculateWaterShares } from './calculate-water-shares.ts';
import { assertBillableMonth, calculateWaterDueDate } from './rules.ts';
import type { WaterCost, WaterPreview } from './schemas.ts';
import { getWaterSettings } from './water-settings.ts';

const UNMETERED_USAGE = {
  previousReading: null,
  reading: null,
  oldMeterFinal: null,
  newMeterFirst: null,
  consumption: null,
  blockReason: null,
  isPossibleLeak: false,
};

function buildShares(flats: FlatReading[], totalCost: number): WaterPreview['shares'] {
  const amounts = calculateWaterShares(
    totalCost,
    flats.map(flat => flat.consumption ?? 0),
  );
  return flats.map((flat, index) => ({ ...flat, amount: amounts[index] ?? 0 }));
}

/** Covers everything that a bill stores for each flat. The amounts imply the total cost. */
function calculatePreviewHash(month: Month, shares: WaterPreview['shares']): string {
  const values = shares.map(share => [
    share.flatId,
    share.previousReading,
    share.reading,
    share.oldMeterFinal,
    share.newMeterFirst,
    share.amount,
  ]);
  return calculateSha256(JSON.stringify([month, values]));
}

export async function previewWaterBill(
  executor: QueryExecutor,
  { building, now }: Pick<WriteContext, 'building' | 'now'>,
  { month, totalCost }: WaterCost,
): Promise<WaterPreview> {
  assertBillableMonth(month, building.startMonth, now);
  const { hasMeters } = await getWaterSettings(executor, building.id);
  const flatReadings = await listFlatReadings(executor, building.id, month);
  const flats = hasMeters
    ? flatReadings
    : flatReadings.map(flat => ({ ...flat, ...UNMETERED_USAGE }));

  const blockedFlats = flats.flatMap(({ flatId, flatLabel, blockReason }) =>
    blockReason ? { flatId, flatLabel, reason: blockReason } : [],
  );
  const shares = blockedFlats.length === 0 ? buildShares(flats, totalCost) : [];
  return {
    shares,
    blockedFlats,
    totalConsumption: hasMeters ? sumUnits(flats.map(flat => flat.consumption ?? 0)) : null,
    dueDate: calculateWaterDueDate(getCalendarDate(now), building.dueDay),
    previewHash: calculatePreviewHash(month, shares),
  };
}

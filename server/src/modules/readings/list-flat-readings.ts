import { lte } from 'drizzle-orm';
import { addMonths, listMonths, type Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { listFlats } from '../flats/queries.ts';
import {
  calculateConsumption,
  calculateUsualConsumption,
  isPossibleLeak,
  type MeterValues,
} from './consumption.ts';
import { buildReadingKey, getBilledReadingKeys, getReadingsByKey } from './queries.ts';
import type { FlatReading, MeterUsage } from './schemas.ts';

const USUAL_CONSUMPTION_MONTH_COUNT = 3;

type UsageSummary = MeterUsage &
  Pick<FlatReading, 'usualConsumption' | 'isPossibleLeak' | 'blockReason'>;

/** `history` holds the consecutive months before `current`, oldest first. */
function summarizeUsage(
  history: (MeterValues | undefined)[],
  current: MeterValues | undefined,
): UsageSummary {
  const previous = history.at(-1);
  const { consumption, blockReason } = calculateConsumption(previous, current);
  const usualConsumption = calculateUsualConsumption(history);

  return {
    previousReading: previous?.reading ?? null,
    reading: current?.reading ?? null,
    oldMeterFinal: current?.oldMeterFinal ?? null,
    newMeterFirst: current?.newMeterFirst ?? null,
    consumption,
    blockReason,
    usualConsumption,
    isPossibleLeak: isPossibleLeak(consumption, usualConsumption),
  };
}

/**
 * The flats that had started by `month`, in sort order, without amounts or phone numbers. An
 * archived flat is listed only if it has a reading for `month`.
 */
export async function listFlatReadings(
  executor: QueryExecutor,
  buildingId: string,
  month: Month,
): Promise<FlatReading[]> {
  const previousMonth = addMonths(month, -1);
  const nextMonth = addMonths(month, 1);
  const historyMonths = listMonths(
    addMonths(previousMonth, -USUAL_CONSUMPTION_MONTH_COUNT),
    previousMonth,
  );

  const startedFlats = await listFlats(executor, buildingId, lte(flats.startMonth, month));
  const readings = await getReadingsByKey(executor, {
    buildingId,
    months: [...historyMonths, month],
  });
  const billedKeys = await getBilledReadingKeys(executor, {
    buildingId,
    months: [previousMonth, month, nextMonth],
  });

  return startedFlats
    .filter(flat => !flat.archived || readings.has(buildReadingKey(flat.id, month)))
    .map(({ id: flatId, label: flatLabel, blockId, blockName, number, archived }) => {
      const history = historyMonths.map(historyMonth =>
        readings.get(buildReadingKey(flatId, historyMonth)),
      );
      const isBilled = billedKeys.has(buildReadingKey(flatId, month));
      return {
        flatId,
        flatLabel,
        blockId,
        blockName,
        number,
        archived,
        ...summarizeUsage(history, readings.get(buildReadingKey(flatId, month))),
        isFrozen: isBilled || billedKeys.has(buildReadingKey(flatId, nextMonth)),
        isPreviousFrozen: isBilled || billedKeys.has(buildReadingKey(flatId, previousMonth)),
      };
    });
}

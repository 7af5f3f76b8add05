import { lte } from 'drizzle-orm';
import { addMonths, type Month } from '../../common/calendar.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { flats } from '../../database/schema/buildings.ts';
import { listFlats } from '../flats/queries.ts';
import {
  calculateConsumption,
  calculateUsualConsumption,
  isPossibleLeak,
  listHistoryMonths,
} from './consumption.ts';
import { getBilledFlatIds, getMeterHistories } from './queries.ts';
import { isBilled } from './rules.ts';
import type { FlatReading } from './schemas.ts';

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
  const startedFlats = await listFlats(executor, buildingId, lte(flats.startMonth, month));
  const histories = await getMeterHistories(executor, buildingId, listHistoryMonths(month));
  const billedFlatIds = await getBilledFlatIds(executor, {
    buildingId,
    months: [previousMonth, month, nextMonth],
  });

  return startedFlats
    .filter(flat => !flat.archived || histories.get(flat.id)?.at(-1))
    .map(flat => {
      const history = histories.get(flat.id) ?? [];
      const [previous, current] = history.slice(-2);
      const { consumption, blockReason } = calculateConsumption(previous, current);
      const usualConsumption = calculateUsualConsumption(history.slice(0, -1));

      return {
        flatId: flat.id,
        flatLabel: flat.label,
        blockId: flat.blockId,
        blockName: flat.blockName,
        number: flat.number,
        archived: flat.archived,
        previousReading: previous?.reading ?? null,
        reading: current?.reading ?? null,
        oldMeterFinal: current?.oldMeterFinal ?? null,
        newMeterFirst: current?.newMeterFirst ?? null,
        consumption,
        blockReason,
        usualConsumption,
        isPossibleLeak: isPossibleLeak(consumption, usualConsumption),
        isFrozen: isBilled(billedFlatIds, flat.id, [month, nextMonth]),
        isPreviousFrozen: isBilled(billedFlatIds, flat.id, [previousMonth, month]),
      };
    });
}

import { randomUUID } from 'node:crypto';
import { addMonths, getCalendarMonth, type Instant, type Month } from '../../common/calendar.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import type { MeterReadingRow } from '../../database/schema/water.ts';
import { equalsAny } from '../../database/sql.ts';
import { listFlats } from '../flats/queries.ts';
import type { Flat } from '../flats/schemas.ts';
import {
  buildReadingKey,
  getBilledFlatIds,
  getReadingsByKey,
  type BilledFlatIds,
} from './queries.ts';
import { findReadingError, type ReadingChange } from './rules.ts';
import type { MeterReplacement, ReadingResult } from './schemas.ts';
import { storeReadingChanges } from './store-reading-changes.ts';

export interface NewReading {
  flatId: string;
  month: Month;
  /** Validated by `readingValueSchema`. */
  reading: number;
  /** The `resolveCaptureTime` of a queued reading. Omitted for one that is entered now. */
  capturedAt?: Instant;
  /** Null removes the stored replacement, and omitting it keeps it. */
  replacement?: MeterReplacement | null;
}

interface StoredState {
  flatsById: Map<string, Flat>;
  readings: Map<string, MeterReadingRow>;
  billedFlatIds: BilledFlatIds;
}

async function loadStoredState(
  { transaction, building }: UserWriteContext,
  items: NewReading[],
): Promise<StoredState> {
  const flatIds = items.map(item => item.flatId);
  const months = [...new Set(items.map(item => item.month))];
  const billMonths = months.flatMap(month => [month, addMonths(month, 1)]);
  const filter = { buildingId: building.id, flatIds };

  const matchingFlats = await listFlats(transaction, building.id, equalsAny(flats.id, flatIds));
  return {
    flatsById: new Map(matchingFlats.map(flat => [flat.id, flat])),
    readings: await getReadingsByKey(transaction, { ...filter, months }),
    billedFlatIds: await getBilledFlatIds(transaction, { ...filter, months: billMonths }),
  };
}

function buildReadingRow(
  { building, actorId, now }: UserWriteContext,
  item: NewReading,
  storedRow: MeterReadingRow | undefined,
): MeterReadingRow {
  const replacement = item.replacement === undefined ? storedRow : item.replacement;
  return {
    id: storedRow?.id ?? randomUUID(),
    buildingId: building.id,
    flatId: item.flatId,
    month: item.month,
    reading: item.reading,
    oldMeterFinal: replacement?.oldMeterFinal ?? null,
    newMeterFirst: replacement?.newMeterFirst ?? null,
    capturedAt: item.capturedAt ?? now,
    enteredBy: actorId,
  };
}

/**
 * Applies `items` in order and returns one result per item. A refused item has the `errorCode`
 * `not_found`, `reading_month_invalid`, `reading_frozen` or `reading_superseded`.
 */
export async function saveReadings(
  context: UserWriteContext,
  items: NewReading[],
): Promise<ReadingResult[]> {
  if (items.length === 0) {
    return [];
  }
  const { flatsById, readings, billedFlatIds } = await loadStoredState(context, items);
  const currentMonth = getCalendarMonth(context.now);

  const changes: ReadingChange[] = [];
  const results = items.map((item): ReadingResult => {
    const { flatId } = item;
    const flat = flatsById.get(flatId);
    if (!flat) {
      return { flatId, status: 'failed', errorCode: 'not_found' };
    }

    const key = buildReadingKey(flatId, item.month);
    const before = readings.get(key);
    const change = { flat, before, after: buildReadingRow(context, item, before) };
    const errorCode = findReadingError(change, { currentMonth, billedFlatIds });
    if (errorCode) {
      return { flatId, status: 'failed', errorCode };
    }

    changes.push(change);
    readings.set(key, change.after);
    return { flatId, status: 'saved' };
  });

  await storeReadingChanges(context, changes);
  return results;
}

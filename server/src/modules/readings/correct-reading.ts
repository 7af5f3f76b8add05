import { addMonths } from '../../common/calendar.ts';
import { BadRequestError, ConflictError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { getFlat } from '../flats/queries.ts';
import { buildReadingKey, getReadingsByKey } from './queries.ts';
import { removeReading } from './remove-reading.ts';
import { saveReadings, type NewReading } from './save-readings.ts';
import type { ReadingCorrection } from './schemas.ts';

async function listCorrectedReadings(
  { transaction, building }: UserWriteContext,
  correction: ReadingCorrection,
): Promise<NewReading[]> {
  const { flatId, month, previousReading, replacement } = correction;
  const storedReadings = await getReadingsByKey(transaction, {
    buildingId: building.id,
    months: [month],
    flatIds: [flatId],
  });
  const reading = correction.reading ?? storedReadings.get(buildReadingKey(flatId, month))?.reading;
  if (replacement && reading === undefined) {
    throw new BadRequestError(
      'validation_failed',
      `replacement requires a reading for month ${month}`,
    );
  }

  const items: NewReading[] = [];
  if (typeof previousReading === 'number') {
    items.push({ flatId, month: addMonths(month, -1), reading: previousReading });
  }
  if (reading !== undefined) {
    items.push({ flatId, month, reading, replacement });
  }
  return items;
}

/** Changes a flat's reading, its baseline and its meter replacement together, or none of them. */
export async function correctReading(
  context: UserWriteContext,
  correction: ReadingCorrection,
): Promise<void> {
  const { flatId, month } = correction;
  const flat = await getFlat(context.transaction, context.building.id, flatId);
  if (correction.previousReading === null) {
    await removeReading(context, flat, addMonths(month, -1));
  }
  if (correction.reading === null) {
    await removeReading(context, flat, month);
  }

  const results = await saveReadings(context, await listCorrectedReadings(context, correction));
  const errorCode = results.find(result => result.errorCode)?.errorCode;
  if (errorCode === 'reading_month_invalid') {
    throw new BadRequestError(errorCode, `month ${month} is outside the range of flat ${flatId}`);
  }
  if (errorCode) {
    throw new ConflictError(
      errorCode,
      `Readings of flat ${flatId} for month ${month} cannot be changed`,
    );
  }
}

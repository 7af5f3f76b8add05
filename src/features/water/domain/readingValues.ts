import { pickChangedFields } from '../../../shared/domain/changes';
import type { CorrectReadingData, FlatReading } from '../../../shared/infrastructure/api/generated';
import { parseReading } from './units';

export type ReadingFieldName = 'previousReading' | 'reading' | 'oldMeterFinal' | 'newMeterFirst';
export type MeterValues = Pick<FlatReading, ReadingFieldName>;
export type ReadingValues = Record<ReadingFieldName, string> & { isReplaced: boolean };

export type ReadingChanges = Omit<CorrectReadingData['body'], 'flatId' | 'month'>;

export function buildReadingValues(stored: MeterValues): ReadingValues {
  return {
    previousReading: String(stored.previousReading ?? ''),
    reading: String(stored.reading ?? ''),
    oldMeterFinal: String(stored.oldMeterFinal ?? ''),
    newMeterFirst: String(stored.newMeterFirst ?? ''),
    isReplaced: stored.oldMeterFinal !== null,
  };
}

function buildReplacementChange(stored: MeterValues, values: ReadingValues): ReadingChanges {
  const oldMeterFinal = values.isReplaced ? parseReading(values.oldMeterFinal) : null;
  const newMeterFirst = values.isReplaced ? parseReading(values.newMeterFirst) : null;
  if (oldMeterFinal === stored.oldMeterFinal && newMeterFirst === stored.newMeterFirst) {
    return {};
  }
  const isComplete = oldMeterFinal !== null && newMeterFirst !== null;
  return { replacement: isComplete ? { oldMeterFinal, newMeterFirst } : null };
}

/** Holds only what was edited, so that a reading the caretaker sent meanwhile is kept. */
export function buildReadingChanges(stored: MeterValues, values: ReadingValues): ReadingChanges {
  const { previousReading, reading } = pickChangedFields(stored, {
    previousReading: parseReading(values.previousReading),
    reading: parseReading(values.reading),
  });
  return {
    previousReading: previousReading ?? undefined,
    reading: reading ?? undefined,
    ...buildReplacementChange(stored, values),
  };
}

/** The earlier reading of the same meter, which the field's value may not be below. */
export function findMinimumReading(
  fieldName: ReadingFieldName,
  values: ReadingValues,
): number | null {
  switch (fieldName) {
    case 'oldMeterFinal':
      return parseReading(values.previousReading);
    case 'reading':
      return parseReading(values.isReplaced ? values.newMeterFirst : values.previousReading);
    default:
      return null;
  }
}

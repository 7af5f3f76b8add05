import { addMonths } from '../../common/calendar.ts';
import type { ErrorCode } from '../../common/error-codes.ts';
import { NotFoundError } from '../../common/errors.ts';
import type { UserWriteContext } from '../../database/building-transaction.ts';
import { flats } from '../../database/schema/buildings.ts';
import { equalsAny } from '../../database/sql.ts';
import { listFlats } from '../flats/queries.ts';
import { applyTickChanges } from '../job-ticks/apply-tick-changes.ts';
import { findLastPostedMonth } from '../readings/queries.ts';
import { saveReadings } from '../readings/save-readings.ts';
import { createRequest } from '../requests/create-request.ts';
import { logVisitors } from '../visitors/log-visitors.ts';
import { resolveReadingMonth } from './device-clock.ts';
import { splitProblemNote } from './split-problem-note.ts';
import type { SyncItem } from './sync-schemas.ts';

type Rejection = [clientId: string, errorCode: ErrorCode];

async function applyVisitors(context: UserWriteContext, items: SyncItem[]): Promise<Rejection[]> {
  const visitorItems = items.filter(item => item.type === 'visitor');
  const flatIds = visitorItems.map(item => item.flatId);
  const visitedFlats = await listFlats(
    context.transaction,
    context.building.id,
    equalsAny(flats.id, flatIds),
  );
  const flatsById = new Map(visitedFlats.map(flat => [flat.id, flat]));
  const rejections: Rejection[] = [];
  const newVisitors = [];

  for (const { clientId, capturedAt, flatId, name = null, purpose } of visitorItems) {
    const flat = flatsById.get(flatId);
    if (!flat || flat.archived) {
      rejections.push([clientId, 'caretaker_flat_missing']);
    } else {
      newVisitors.push({ flatId, flatLabel: flat.label, name, purpose, at: capturedAt });
    }
  }

  await logVisitors(context, newVisitors);
  return rejections;
}

async function applyReadings(context: UserWriteContext, items: SyncItem[]): Promise<Rejection[]> {
  const readingItems = items.filter(item => item.type === 'reading');
  if (readingItems.length === 0) {
    return [];
  }

  const { transaction, building } = context;
  const lastPostedMonth = await findLastPostedMonth(transaction, building.id);
  const firstOpenMonth = lastPostedMonth ? addMonths(lastPostedMonth, 1) : building.startMonth;
  const results = await saveReadings(
    context,
    readingItems.map(item => ({ ...item, month: resolveReadingMonth(item, firstOpenMonth) })),
  );

  return readingItems.flatMap(({ clientId }, index): Rejection[] => {
    const errorCode = results[index]?.errorCode;
    if (!errorCode) {
      return [];
    }
    return [[clientId, errorCode === 'not_found' ? 'caretaker_flat_missing' : errorCode]];
  });
}

async function applyProblems(context: UserWriteContext, items: SyncItem[]): Promise<Rejection[]> {
  const problemItems = items.filter(item => item.type === 'problem');
  const rejections: Rejection[] = [];

  for (const { clientId, capturedAt, note, fileId } of problemItems) {
    try {
      await createRequest(context, {
        ...splitProblemNote(note),
        source: 'caretaker',
        fileId,
        createdAt: capturedAt,
      });
    } catch (error) {
      if (!(error instanceof NotFoundError)) {
        throw error;
      }
      rejections.push([clientId, 'caretaker_photo_missing']);
    }
  }
  return rejections;
}

/**
 * Returns the error code of each rejected item by `clientId`. Items of different types are
 * independent, so applying each type in order equals applying all items in order.
 */
export async function applyItems(
  context: UserWriteContext,
  items: SyncItem[],
): Promise<Map<string, ErrorCode>> {
  await applyTickChanges(
    context,
    items.filter(item => 'job' in item),
  );

  return new Map([
    ...(await applyVisitors(context, items)),
    ...(await applyReadings(context, items)),
    ...(await applyProblems(context, items)),
  ]);
}

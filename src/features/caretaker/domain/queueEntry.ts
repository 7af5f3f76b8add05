import type { ApiErrorCode } from '../../../shared/infrastructure/api/ApiError';
import type { SyncItem } from '../../../shared/infrastructure/api/generated';

type WithoutCapture<Item> = Item extends SyncItem ? Omit<Item, 'clientId' | 'capturedAt'> : never;

export type NewItem = WithoutCapture<SyncItem>;

export interface QueueEntry {
  sequence: number;
  item: SyncItem;
  /** A `sent` entry is kept until a snapshot that contains its item has been stored. */
  status: 'pending' | 'sent' | 'rejected';
  /** The `FileStore` key of a problem report's photo. */
  photoKey?: string;
  rejection?: { code: ApiErrorCode; details?: Record<string, string | number> };
}

export function isPending(entry: QueueEntry): boolean {
  return entry.status === 'pending';
}

export function isUnsent(entry: QueueEntry): boolean {
  return entry.status !== 'sent';
}

function isSameMeterMonth(first: NewItem, second: NewItem): boolean {
  return (
    first.type === 'reading' &&
    second.type === 'reading' &&
    first.flatId === second.flatId &&
    first.month === second.month
  );
}

/**
 * The server keeps a flat's latest reading by capture time. A correction is therefore never dated
 * before the queued reading that it replaces, even if the device clock was set back in between.
 */
export function determineCaptureTime(newItem: NewItem, entries: QueueEntry[], now: number): string {
  const replacedTimes = entries
    .filter(({ item }) => isSameMeterMonth(item, newItem))
    .map(({ item }) => Date.parse(item.capturedAt));
  return new Date(Math.max(now, ...replacedTimes)).toISOString();
}

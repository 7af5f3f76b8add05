import type { ApiErrorCode } from '../../../shared/infrastructure/api/ApiError';
import type { SyncItem } from '../../../shared/infrastructure/api/generated';

type WithoutCapture<Item> = Item extends SyncItem
  ? Omit<Item, 'clientId' | 'capturedAt' | 'capturedAfter'>
  : never;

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

import {
  ApiError,
  convertToApiError,
  type ApiErrorCode,
} from '../../../shared/infrastructure/api/ApiError';
import type { SyncResult } from '../../../shared/infrastructure/api/generated';
import { isPending, type QueueEntry } from '../domain/queueEntry';
import type { QueueOwner } from './storageKeys';
import type { SyncDependencies } from './SyncDependencies';
import type { SyncQueue } from './SyncQueue';

/** Far below the server's limit, so that a request finishes on a weak connection. */
const BATCH_SIZE = 50;

const PHOTO_REFUSAL_CODES: ApiErrorCode[] = [
  'file_damaged',
  'file_too_large',
  'file_type_unsupported',
  'image_too_large',
  'payload_too_large',
  'validation_failed',
];

function needsUpload({ item, photoKey }: QueueEntry): boolean {
  return item.type === 'problem' && item.fileId === undefined && photoKey !== undefined;
}

function applyResult(entry: QueueEntry, result: SyncResult | undefined): QueueEntry {
  if (result?.clientId !== entry.item.clientId) {
    throw new ApiError('internal_error', `Response has no result for item ${entry.item.clientId}`);
  }
  return result.status === 'rejected'
    ? { ...entry, status: 'rejected', rejection: { code: result.errorCode ?? 'validation_failed' } }
    : { ...entry, status: 'sent' };
}

/** `dependencies.clock` must be the clock that dates the items of `queue`. */
export class QueueSender {
  constructor(
    private readonly dependencies: SyncDependencies,
    private readonly owner: QueueOwner,
    private readonly queue: SyncQueue,
  ) {}

  /** Sends until no entry is pending. Rejects at the first failed request, which keeps the order. */
  async sendPendingEntries(): Promise<void> {
    while (this.queue.getEntries().some(isPending)) {
      const batch = this.queue.getEntries().filter(isPending).slice(0, BATCH_SIZE);
      const photoEntry = batch.find(needsUpload);

      await this.sendBatch(photoEntry ? batch.slice(0, batch.indexOf(photoEntry)) : batch);
      if (photoEntry) {
        await this.queue.replaceEntries([await this.attachPhoto(photoEntry)]);
      }
    }
  }

  private async sendBatch(batch: QueueEntry[]): Promise<void> {
    if (batch.length === 0) {
      return;
    }

    const { api, clock } = this.dependencies;
    const { data } = await api.syncCaretakerItems({
      query: this.buildQuery(),
      body: {
        items: batch.map(entry => entry.item),
        sentAt: new Date(clock.getNow()).toISOString(),
      },
    });
    await this.queue.replaceEntries(
      batch.map((entry, index) => applyResult(entry, data.results[index])),
    );
  }

  /** A refused photo rejects the entry with a null `fileId`, so a retry sends the note alone. */
  private async attachPhoto(entry: QueueEntry): Promise<QueueEntry> {
    const { item, photoKey } = entry;
    if (item.type !== 'problem' || photoKey === undefined) {
      return entry;
    }

    try {
      return { ...entry, item: { ...item, fileId: await this.uploadPhoto(photoKey) } };
    } catch (error) {
      const { code, details } = convertToApiError(error);
      if (!PHOTO_REFUSAL_CODES.includes(code)) {
        throw error;
      }
      return {
        ...entry,
        item: { ...item, fileId: null },
        status: 'rejected',
        rejection: { code, details },
      };
    }
  }

  /** Returns null if the copy no longer exists. */
  private async uploadPhoto(photoKey: string): Promise<string | null> {
    const { api, fileStore, fileTransfer } = this.dependencies;
    const photo = await fileStore.findRetainedFile(photoKey);
    if (!photo) {
      return null;
    }

    const uploadOptions = await fileTransfer.buildUploadOptions(photo);
    return (await api.uploadFile({ query: this.buildQuery(), ...uploadOptions })).data.id;
  }

  /** Throws after a change of user, whose session must not carry the previous user's items. */
  private buildQuery(): { buildingId: string } {
    const { userId, buildingId } = this.owner;
    if (this.dependencies.sessionStore.getSession()?.userId !== userId) {
      throw new ApiError('unauthenticated', `User ${userId} is no longer signed in`);
    }
    return { buildingId };
  }
}

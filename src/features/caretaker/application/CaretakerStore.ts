import { v4 as generateUuid } from 'uuid';
import { ObservableValue } from '../../../shared/application/ObservableValue';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import { VersionedStorage } from '../../../shared/application/VersionedStorage';
import { convertToApiError } from '../../../shared/infrastructure/api/ApiError';
import type { CaretakerSnapshot } from '../../../shared/infrastructure/api/generated';
import type { NewItem, QueueEntry } from '../domain/queueEntry';
import { createMutex } from './createMutex';
import { QueueSender } from './QueueSender';
import { buildSnapshotKey, type QueueOwner } from './storageKeys';
import type { SyncDependencies } from './SyncDependencies';
import { SyncQueue } from './SyncQueue';

export interface StoredSnapshot extends CaretakerSnapshot {
  /** The server's time minus the device's time. */
  clockOffsetMs: number;
}

const SNAPSHOT_FORMAT_VERSION = 1;

/** Returns 0 if `serverTime` lies within the request, however long that took. */
function calculateClockOffset(serverTime: number, requestedAt: number, receivedAt: number): number {
  return serverTime - Math.min(Math.max(serverTime, requestedAt), receivedAt);
}

/** One caretaker's offline data for one building: the server's last snapshot and the queue. */
export class CaretakerStore {
  private readonly runExclusively = createMutex();
  private readonly snapshotStorage: VersionedStorage<StoredSnapshot>;
  private readonly sender: QueueSender;
  private pendingLoad: Promise<unknown> | null = null;
  private pendingSend: Promise<unknown> | null = null;

  readonly snapshot = new ObservableValue<StoredSnapshot | null>(null);
  readonly queue: SyncQueue;

  constructor(
    private readonly dependencies: SyncDependencies,
    readonly owner: QueueOwner,
  ) {
    this.snapshotStorage = new VersionedStorage(dependencies.storage, SNAPSHOT_FORMAT_VERSION);
    this.queue = new SyncQueue(dependencies, owner);
    this.sender = new QueueSender(
      { ...dependencies, clock: { getNow: () => this.getNow() } },
      owner,
      this.queue,
    );
  }

  /** Reads storage once, or again after a failed read. */
  async loadStoredData(): Promise<void> {
    this.pendingLoad ??= Promise.all([
      this.snapshotStorage.getValue(buildSnapshotKey(this.owner)).then(this.snapshot.setValue),
      this.queue.loadEntries(),
    ]).catch(error => {
      this.pendingLoad = null;
      throw error;
    });
    await this.pendingLoad;
  }

  /** The device's time, corrected by its last measured offset from the server's. */
  getNow(): number {
    return this.dependencies.clock.getNow() + (this.snapshot.getValue()?.clockOffsetMs ?? 0);
  }

  /** Resolves once the item is on disk, and then starts sending it. */
  async addItem(newItem: NewItem, photo?: LocalFile): Promise<void> {
    await this.loadStoredData();
    const item = {
      ...newItem,
      clientId: generateUuid(),
      capturedAt: new Date(this.getNow()).toISOString(),
      capturedAfter: this.snapshot.getValue()?.generatedAt,
    };
    await this.queue.appendItem(item, photo);
    this.sendQueue();
  }

  async retryEntry({ rejection, ...entry }: QueueEntry): Promise<void> {
    const shouldUploadAgain = rejection?.code === 'caretaker_photo_missing';
    const item = shouldUploadAgain ? { ...entry.item, fileId: undefined } : entry.item;
    await this.queue.replaceEntries([{ ...entry, item, status: 'pending' }]);
    this.sendQueue();
  }

  /** Never rejects: after a failure the entries stay pending for the next call. */
  async sendQueue(): Promise<void> {
    this.pendingSend ??= this.runExclusively(() => this.sendPendingEntries()).finally(() => {
      this.pendingSend = null;
    });
    await Promise.allSettled([this.pendingSend]);
  }

  /**
   * Sends the queue first, so that no item is both in the snapshot and pending. Returns the
   * snapshot's `generatedAt`, or rejects with an `ApiError`.
   */
  refreshSnapshot(): Promise<string> {
    return this.runExclusively(async () => {
      await this.sendPendingEntries();
      const snapshot = await this.fetchSnapshot();

      await this.snapshotStorage.setValue(buildSnapshotKey(this.owner), snapshot);
      this.snapshot.setValue(snapshot);
      await this.queue.removeEntries(entry => entry.status === 'sent');
      return snapshot.generatedAt;
    }).catch(error => Promise.reject(convertToApiError(error)));
  }

  /** Erases the snapshot and the matching entries, after any request that is in flight. */
  eraseData(shouldErase: (entry: QueueEntry) => boolean): Promise<void> {
    return this.runExclusively(async () => {
      await this.loadStoredData();
      await this.dependencies.storage.removeItem(buildSnapshotKey(this.owner));
      this.snapshot.setValue(null);
      await this.queue.removeEntries(shouldErase);
    });
  }

  private async sendPendingEntries(): Promise<void> {
    await this.loadStoredData();
    await this.sender.sendPendingEntries();
  }

  private async fetchSnapshot(): Promise<StoredSnapshot> {
    const { api, clock } = this.dependencies;
    const requestedAt = clock.getNow();
    const { data } = await api.getCaretakerSnapshot({
      query: { buildingId: this.owner.buildingId },
    });

    const serverTime = Date.parse(data.generatedAt);
    return {
      ...data,
      clockOffsetMs: calculateClockOffset(serverTime, requestedAt, clock.getNow()),
    };
  }
}

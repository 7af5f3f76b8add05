import { ObservableValue } from '../../../shared/application/ObservableValue';
import type { LocalFile } from '../../../shared/application/ports/FileStore';
import { VersionedStorage } from '../../../shared/application/VersionedStorage';
import type { SyncItem } from '../../../shared/infrastructure/api/generated';
import type { QueueEntry } from '../domain/queueEntry';
import { createMutex } from './createMutex';
import { buildQueuePrefix, type QueueOwner } from './storageKeys';
import type { SyncDependencies } from './SyncDependencies';

/** A release that changes `QueueEntry` or `SyncItem` incompatibly must migrate older entries. */
const QUEUE_FORMAT_VERSION = 1;

/**
 * One user's durable queue for one building. Each entry has its own storage key, so no write,
 * including one from the background task, can overwrite another entry.
 */
export class SyncQueue {
  private readonly entries = new ObservableValue<QueueEntry[]>([]);
  private readonly runExclusively = createMutex();
  private readonly entryStorage: VersionedStorage<QueueEntry>;
  private readonly keyPrefix: string;

  readonly getEntries = this.entries.getValue;
  readonly subscribe = this.entries.subscribe;

  constructor(
    private readonly dependencies: Pick<SyncDependencies, 'fileStore' | 'storage'>,
    owner: QueueOwner,
  ) {
    this.entryStorage = new VersionedStorage(dependencies.storage, QUEUE_FORMAT_VERSION);
    this.keyPrefix = buildQueuePrefix(owner);
  }

  async loadEntries(): Promise<void> {
    const keys = await this.dependencies.storage.getAllKeys();
    const storedEntries = await Promise.all(
      keys
        .filter(key => key.startsWith(this.keyPrefix))
        .map(key => this.entryStorage.getValue(key)),
    );
    const entries = storedEntries.filter(entry => entry !== null);
    this.entries.setValue(entries.sort((first, second) => first.sequence - second.sequence));
  }

  /** Resolves once the item and a copy of `photo` are on disk. */
  appendItem(item: SyncItem, photo?: LocalFile): Promise<void> {
    return this.runExclusively(async () => {
      const photoKey =
        photo && (await this.dependencies.fileStore.retainFile(photo, `${item.clientId}.jpg`));
      const sequence = (this.getEntries().at(-1)?.sequence ?? 0) + 1;
      const entry: QueueEntry = { sequence, item, status: 'pending', photoKey };

      await this.entryStorage.setValue(this.buildKey(entry), entry);
      this.entries.setValue([...this.getEntries(), entry]);
    });
  }

  async replaceEntries(changedEntries: QueueEntry[]): Promise<void> {
    await Promise.all(
      changedEntries.map(entry => this.entryStorage.setValue(this.buildKey(entry), entry)),
    );

    const entriesById = new Map(changedEntries.map(entry => [entry.item.clientId, entry]));
    this.entries.setValue(
      this.getEntries().map(entry => entriesById.get(entry.item.clientId) ?? entry),
    );
  }

  /** Also deletes the photos of the removed entries. */
  async removeEntries(shouldRemove: (entry: QueueEntry) => boolean): Promise<void> {
    const { fileStore, storage } = this.dependencies;
    const removedEntries = this.getEntries().filter(shouldRemove);
    this.entries.setValue(this.getEntries().filter(entry => !shouldRemove(entry)));

    for (const entry of removedEntries) {
      await storage.removeItem(this.buildKey(entry));
      if (entry.photoKey) {
        await fileStore.deleteRetainedFile(entry.photoKey);
      }
    }
  }

  private buildKey({ item }: QueueEntry): string {
    return `${this.keyPrefix}${item.clientId}`;
  }
}

import type { UnsentItemStore } from '../../../shared/application/unsentItemsContext';
import { isUnsent } from '../domain/queueEntry';
import { CaretakerStore } from './CaretakerStore';
import { buildQueuePrefix, listStoredBuildingIds, type QueueOwner } from './storageKeys';
import type { SyncDependencies } from './SyncDependencies';

/** Holds one `CaretakerStore` per user and building. */
export class CaretakerStores implements UnsentItemStore {
  private readonly stores = new Map<string, CaretakerStore>();
  private userId: string | undefined;

  constructor(private readonly dependencies: SyncDependencies) {
    const { sessionStore } = dependencies;
    this.userId = sessionStore.getSession()?.userId;
    sessionStore.subscribe(() => this.switchUser(sessionStore.getSession()?.userId));
  }

  getStore(owner: QueueOwner): CaretakerStore {
    const key = buildQueuePrefix(owner);
    const store = this.stores.get(key) ?? new CaretakerStore(this.dependencies, owner);
    this.stores.set(key, store);
    return store;
  }

  /** Includes the buildings that are not open. */
  async sendQueues(): Promise<void> {
    const stores = await this.listStores(this.userId);
    await Promise.all(stores.map(store => store.sendQueue()));
  }

  async countUnsentItems(): Promise<number> {
    const stores = await this.listStores(this.userId);
    await Promise.allSettled(stores.map(store => store.loadStoredData()));
    return stores.flatMap(store => store.queue.getEntries()).filter(isUnsent).length;
  }

  async eraseUserData(userId: string): Promise<void> {
    const stores = await this.listStores(userId);
    await Promise.all(stores.map(store => store.eraseData(() => true)));
  }

  async eraseOtherBuildings(retainedBuildingIds: string[]): Promise<void> {
    const stores = await this.listStores(this.userId);
    const otherStores = stores.filter(
      store => !retainedBuildingIds.includes(store.owner.buildingId),
    );
    await Promise.all(otherStores.map(store => store.eraseData(() => true)));
  }

  /** Unsent entries outlive a session, and are sent when their user signs in again. */
  private async switchUser(userId: string | undefined): Promise<void> {
    const previousUserId = this.userId;
    this.userId = userId;

    if (previousUserId !== userId) {
      const stores = await this.listStores(previousUserId);
      await Promise.all(stores.map(store => store.eraseData(entry => !isUnsent(entry))));
    }
  }

  private async listStores(userId: string | undefined): Promise<CaretakerStore[]> {
    if (!userId) {
      return [];
    }
    const buildingIds = listStoredBuildingIds(await this.dependencies.storage.getAllKeys(), userId);
    return buildingIds.map(buildingId => this.getStore({ userId, buildingId }));
  }
}

import { createRequiredContext } from './createRequiredContext';

export interface UnsentItemStore {
  /** Counts the signed-in user's items, in all buildings, that exist only on this device. */
  countUnsentItems(): Promise<number>;
  /** Erases the user's offline data in all buildings, including unsent items and their photos. */
  eraseUserData(userId: string): Promise<void>;
}

export const [UnsentItemStoreProvider, useUnsentItemStore] =
  createRequiredContext<UnsentItemStore>('UnsentItemStoreProvider');

import { useDependencies } from '../../../shared/application/AppDependencies';
import { VersionedStorage } from '../../../shared/application/VersionedStorage';
import type { CalendarDate } from '../../../shared/domain/calendar';

const FORMAT_VERSION = 1;

/** A payment that was sent to a UPI app, and whose outcome the user has not stated yet. */
export interface UpiLaunch {
  flatId: string;
  amount: number;
  paidOn: CalendarDate;
}

interface UpiLaunchStorage {
  findLaunch: () => Promise<UpiLaunch | null>;
  saveLaunch: (launch: UpiLaunch) => Promise<void>;
  deleteLaunch: () => Promise<void>;
}

export function useUpiLaunchStorage(buildingId: string): UpiLaunchStorage {
  const { cacheStorage } = useDependencies();
  const storage = new VersionedStorage<UpiLaunch>(cacheStorage, FORMAT_VERSION);
  // The key has the format of a cache key, so `AccountCache` erases it with the building.
  const key = JSON.stringify(['upiLaunch', { buildingId }]);

  return {
    findLaunch: () => storage.getValue(key),
    saveLaunch: launch => storage.setValue(key, launch),
    deleteLaunch: () => cacheStorage.removeItem(key),
  };
}

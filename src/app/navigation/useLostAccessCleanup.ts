import { useEffect, useEffectEvent, useRef } from 'react';
import { useDependencies } from '../../shared/application/AppDependencies';
import type { Building } from '../../shared/infrastructure/api/generated';
import { useAccountCache } from '../providers/AccountCacheProvider';

function listBuildingAndFlatIds(buildings: Building[]): string[] {
  return buildings.flatMap(building => [building.id, ...building.flats.map(flat => flat.id)]);
}

/** Erases what the device holds of a building or flat that is no longer in `buildings`. */
export function useLostAccessCleanup(buildings: Building[] | undefined): void {
  const { fileStore, notifier } = useDependencies();
  const accountCache = useAccountCache();
  const previousIds = useRef<string[]>([]);

  const eraseInaccessibleData = useEffectEvent(async (currentBuildings: Building[]) => {
    const currentIds = listBuildingAndFlatIds(currentBuildings);
    const isAccessLost = previousIds.current.some(id => !currentIds.includes(id));
    previousIds.current = currentIds;

    await accountCache.eraseOtherBuildings(currentBuildings.map(({ id }) => id));
    if (isAccessLost) {
      // Downloads and displayed notifications are not stored by building.
      await Promise.allSettled([fileStore.deleteDownloads(), notifier.dismissAll()]);
      await accountCache.resetResources(['notifications', 'unreadCount', 'photo']);
      await accountCache.queryClient.invalidateQueries();
    }
  });

  useEffect(() => {
    if (buildings) {
      eraseInaccessibleData(buildings);
    }
  }, [buildings]);
}

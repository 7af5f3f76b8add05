import { useEffect, type ReactElement } from 'react';
import { useBuildingsQuery } from '../../features/buildings';
import { useLanguageSync, useProfileQuery } from '../../features/profile';
import { BuildingProvider } from '../../shared/application/buildingContext';
import { useAccountCache } from '../providers/AccountCacheProvider';
import { StartupScreen } from '../screens/StartupScreen';
import {
  AdminNavigation,
  BuildingPickerNavigation,
  JoinNavigation,
  ResidentNavigation,
  WelcomeNavigation,
} from './navigationRoots';
import { useNavigationTheme } from './useNavigationTheme';

/** Selects the navigator from the user's memberships, profile and open building. */
export function SignedInNavigator({ buildingId }: { buildingId: string | null }): ReactElement {
  const theme = useNavigationTheme();
  const accountCache = useAccountCache();
  const profileQuery = useProfileQuery();
  const buildingsQuery = useBuildingsQuery();
  const { data: profile } = profileQuery;
  const { data: buildings } = buildingsQuery;
  useLanguageSync();

  useEffect(() => {
    if (buildings) {
      accountCache.eraseOtherBuildings(buildings.map(({ id }) => id));
    }
  }, [accountCache, buildings]);

  if (!profile || !buildings) {
    return <StartupScreen error={profileQuery.error ?? buildingsQuery.error} />;
  }
  if (buildings.length === 0) {
    return <JoinNavigation theme={theme} />;
  }
  if (profile.name === null) {
    return <WelcomeNavigation theme={theme} />;
  }

  const building = buildings.find(({ id }) => id === buildingId);
  if (!building) {
    return <BuildingPickerNavigation theme={theme} />;
  }

  // The key remounts every screen, so that no state of the previous building remains.
  const RoleNavigation = building.role === 'admin' ? AdminNavigation : ResidentNavigation;
  return (
    <BuildingProvider key={building.id} value={building}>
      <RoleNavigation theme={theme} />
    </BuildingProvider>
  );
}

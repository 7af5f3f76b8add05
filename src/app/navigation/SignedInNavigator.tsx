import type { ReactElement } from 'react';
import { useBuildingsQuery } from '../../features/buildings';
import { useNotificationPolling } from '../../features/notifications';
import { useLanguageSync, useProfileQuery } from '../../features/profile';
import type { Session } from '../../shared/application/SessionStore';
import { StartupScreen } from '../screens/StartupScreen';
import { BuildingNavigator } from './BuildingNavigator';
import { BuildingPickerNavigation, JoinNavigation, WelcomeNavigation } from './navigationRoots';
import { useLostAccessCleanup } from './useLostAccessCleanup';
import { useNavigationTheme } from './useNavigationTheme';

/** Selects the navigator from the user's memberships, profile and open building. */
export function SignedInNavigator({ session }: { session: Session }): ReactElement {
  const theme = useNavigationTheme();
  const profileQuery = useProfileQuery();
  const buildingsQuery = useBuildingsQuery();
  const { data: profile } = profileQuery;
  const { data: buildings } = buildingsQuery;
  useLanguageSync();
  useNotificationPolling(session.userId);
  useLostAccessCleanup(buildings);

  if (!profile || !buildings) {
    return <StartupScreen error={profileQuery.error ?? buildingsQuery.error} />;
  }
  if (buildings.length === 0) {
    return <JoinNavigation theme={theme} />;
  }
  if (profile.name === null) {
    return <WelcomeNavigation theme={theme} />;
  }

  const building = buildings.find(({ id }) => id === session.buildingId);
  if (!building) {
    return <BuildingPickerNavigation theme={theme} />;
  }

  // The key remounts every screen, so that no state of the previous building remains.
  return <BuildingNavigator key={`${building.id}:${building.role}`} building={building} />;
}

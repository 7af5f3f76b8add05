import { useNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useResumeUpiLaunch } from '../../features/claims';
import { usePermissionPrompt } from '../../features/notifications';
import { BuildingProvider } from '../../shared/application/buildingContext';
import type { Building } from '../../shared/infrastructure/api/generated';
import { CARETAKER_DENSITY, DensityContext, REGULAR_DENSITY } from '../../shared/ui/theme/density';
import { ROLE_NAVIGATIONS } from './navigationRoots';
import { useNavigationTheme } from './useNavigationTheme';
import { useOpenTappedNotification } from './useOpenTappedNotification';

export function BuildingNavigator({ building }: { building: Building }): ReactElement {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const readyNavigation = isReady ? navigationRef : null;
  useOpenTappedNotification(building, readyNavigation);
  useResumeUpiLaunch(building, readyNavigation);
  usePermissionPrompt();

  const RoleNavigation = ROLE_NAVIGATIONS[building.role];
  return (
    <BuildingProvider value={building}>
      <DensityContext value={building.role === 'caretaker' ? CARETAKER_DENSITY : REGULAR_DENSITY}>
        <RoleNavigation ref={navigationRef} theme={theme} onReady={() => setIsReady(true)} />
      </DensityContext>
    </BuildingProvider>
  );
}

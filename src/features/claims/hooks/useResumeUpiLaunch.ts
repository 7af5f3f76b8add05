import {
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Building } from '../../../shared/infrastructure/api/generated';
import { useUpiLaunchStorage } from './useUpiLaunchStorage';

type Navigation = NavigationContainerRef<ParamListBase>;

/** Opens Pay with its prompt if the system ended this app while a UPI app was open. */
export function useResumeUpiLaunch(building: Building, readyNavigation: Navigation | null): void {
  const { findLaunch } = useUpiLaunchStorage(building.id);

  const resumeLaunch = useEffectEvent(async (navigation: Navigation) => {
    const launch = await findLaunch();
    if (launch && building.flats.some(flat => flat.id === launch.flatId) && navigation.isReady()) {
      navigation.dispatch(StackActions.push('Pay', { flatId: launch.flatId, launch }));
    }
  });

  useEffect(() => {
    if (readyNavigation) {
      resumeLaunch(readyNavigation);
    }
  }, [readyNavigation]);
}

import {
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useBuildingsQuery } from '../../features/buildings';
import { useMarkRead } from '../../features/notifications';
import { useDependencies } from '../../shared/application/AppDependencies';
import { useSessionStore } from '../../shared/application/sessionContext';
import type {
  Building,
  Notification,
  NotificationTarget,
} from '../../shared/infrastructure/api/generated';

type ParamList = ReactNavigation.RootParamList;
type Navigation = NavigationContainerRef<ParamListBase>;
type Route = {
  [Name in keyof ParamList]: { name: Name; params?: ParamList[Name] };
}[keyof ParamList];

const TARGET_ROUTES: Record<NotificationTarget, (targetId: string) => Route | null> = {
  announcement: announcementId => ({ name: 'Announcement', params: { announcementId } }),
  claims: () => ({ name: 'Claims' }),
  contract: contractId => ({ name: 'Contract', params: { contractId } }),
  dues: flatId => ({ name: 'MyFlat', params: { flatId } }),
  home: () => null,
  payment: paymentId => ({ name: 'Payment', params: { paymentId } }),
  request: requestId => ({ name: 'Request', params: { requestId } }),
  split: splitId => ({ name: 'Split', params: { splitId } }),
  visitors: () => ({ name: 'MyVisitors' }),
  water: flatId => ({ name: 'MyWater', params: { flatId } }),
};

/** Falls back to the first screen when the user's role no longer has the target screen. */
function openTarget(navigation: Navigation, { target, targetId }: Notification): void {
  const route = TARGET_ROUTES[target]?.(targetId ?? '');
  const stackState = navigation.getRootState();

  if (route && stackState?.routeNames.includes(route.name)) {
    navigation.dispatch(StackActions.push(route.name, route.params));
  } else if (stackState?.index) {
    navigation.dispatch(StackActions.popToTop());
  }
}

/** Switches to the building of a tapped notification, then opens its screen there. */
export function useOpenTappedNotification(
  building: Building,
  readyNavigation: Navigation | null,
): void {
  const { tappedNotification } = useDependencies().notifier;
  const notification = useSyncExternalStore(
    tappedNotification.subscribe,
    tappedNotification.getValue,
  );
  const buildings = useBuildingsQuery().data ?? [];
  const sessionStore = useSessionStore();
  const markRead = useMarkRead();

  const openNotification = useEffectEvent((navigation: Navigation, tapped: Notification) => {
    if (tapped.buildingId === building.id) {
      tappedNotification.setValue(null);
      markRead({ firstId: tapped.id, lastId: tapped.id });
      openTarget(navigation, tapped);
    } else if (buildings.some(({ id }) => id === tapped.buildingId)) {
      sessionStore.selectBuilding(tapped.buildingId);
    } else {
      tappedNotification.setValue(null);
    }
  });

  useEffect(() => {
    if (readyNavigation && notification) {
      openNotification(readyNavigation, notification);
    }
  }, [readyNavigation, notification]);
}

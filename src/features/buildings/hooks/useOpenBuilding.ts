import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useSessionStore } from '../../../shared/application/sessionContext';
import type { Building } from '../../../shared/infrastructure/api/generated';

/** Opens a building, which need not be in the cached list yet. */
export function useOpenBuilding(): (building: Building) => Promise<void> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();

  return async building => {
    const buildings = queryClient.getQueryData<Building[]>(['buildings']) ?? [];
    if (!buildings.some(({ id }) => id === building.id)) {
      queryClient.setQueryData(['buildings'], [...buildings, building]);
    }

    // Selecting another building replaces the navigator; selecting the open one does not.
    if (sessionStore.getSession()?.buildingId === building.id && navigation.canGoBack()) {
      navigation.dispatch(StackActions.popToTop());
    }
    await sessionStore.selectBuilding(building.id);
  };
}

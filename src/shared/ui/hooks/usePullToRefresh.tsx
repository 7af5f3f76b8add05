import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useThemeColors } from '../theme/useThemeColors';

/** Refetches every mounted query, because a screen's sections can each have their own. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.card}
      onRefresh={refetchQueries}
    />
  );
}

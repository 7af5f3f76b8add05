import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ApiError } from '../../shared/infrastructure/api/ApiError';
import { Logo } from '../../shared/ui/illustrations/Logo';
import { Screen } from '../../shared/ui/layout/Screen';
import { ErrorState } from '../../shared/ui/states/ErrorState';

/** Continues the launch screen until the profile and the buildings have loaded. */
export function StartupScreen({ error }: { error: ApiError | null }): ReactElement {
  const queryClient = useQueryClient();

  return (
    <Screen>
      {error ? (
        <ErrorState error={error} onRetry={() => queryClient.invalidateQueries()} />
      ) : (
        <View className="flex-1 items-center justify-center">
          <Logo width={96} />
        </View>
      )}
    </Screen>
  );
}

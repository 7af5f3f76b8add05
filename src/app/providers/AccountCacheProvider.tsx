import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createRequiredContext } from '../../shared/application/createRequiredContext';
import type { ObservableValue } from '../../shared/application/ObservableValue';
import type { AccountCache } from '../../shared/infrastructure/query/AccountCache';
import { useIsOnline } from '../../shared/ui/hooks/useIsOnline';

const [Provider, useAccountCache] = createRequiredContext<AccountCache>('AccountCacheProvider');

export { useAccountCache };

interface AccountCacheProviderProps {
  accountCache: ObservableValue<AccountCache>;
  children: ReactNode;
}

/** Provides the current user's cache, and refetches on reconnect and on return to the foreground. */
export function AccountCacheProvider({
  accountCache,
  children,
}: AccountCacheProviderProps): ReactElement {
  const cache = useSyncExternalStore(accountCache.subscribe, accountCache.getValue);
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Provider key={cache.userId} value={cache}>
      <QueryClientProvider client={cache.queryClient}>{children}</QueryClientProvider>
    </Provider>
  );
}

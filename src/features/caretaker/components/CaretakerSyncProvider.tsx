import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useSession } from '../../../shared/application/sessionContext';
import { UnsentItemStoreProvider } from '../../../shared/application/unsentItemsContext';
import { useIsForeground } from '../../../shared/ui/hooks/useIsForeground';
import { useIsOnline } from '../../../shared/ui/hooks/useIsOnline';
import type { CaretakerStores } from '../application/CaretakerStores';
import { CaretakerStoresProvider } from '../hooks/useCaretakerStore';

const RETRY_INTERVAL_MS = 30_000;

interface CaretakerSyncProviderProps {
  stores: CaretakerStores;
  children: ReactNode;
}

/** Sends the queues at startup, sign-in and reconnection, and then periodically. */
export function CaretakerSyncProvider({
  stores,
  children,
}: CaretakerSyncProviderProps): ReactElement {
  const userId = useSession()?.userId;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!userId || !isOnline || !isForeground) {
      return undefined;
    }
    stores.sendQueues();
    const intervalId = setInterval(() => stores.sendQueues(), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [stores, userId, isOnline, isForeground]);

  return (
    <CaretakerStoresProvider value={stores}>
      <UnsentItemStoreProvider value={stores}>{children}</UnsentItemStoreProvider>
    </CaretakerStoresProvider>
  );
}

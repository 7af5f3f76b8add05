import { useSyncExternalStore } from 'react';
import { useDependencies } from '../../application/AppDependencies';

export function useIsOnline(): boolean {
  const { networkMonitor } = useDependencies();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}

import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { AppDependencies } from '../../shared/application/AppDependencies';
import { cacheStorage, durableStorage } from '../../shared/infrastructure/device/asyncStorage';
import { createNetInfoMonitor } from '../../shared/infrastructure/device/createNetInfoMonitor';
import { keychainStorage } from '../../shared/infrastructure/device/keychainStorage';
import { NativeDatePicker } from '../../shared/infrastructure/device/NativeDatePicker';
import { nativeShareSheet } from '../../shared/infrastructure/device/nativeShareSheet';

export function createNativeDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    initialSafeAreaMetrics: initialWindowMetrics,
    clock: { getNow: Date.now },
    storage: durableStorage,
    cacheStorage,
    secretStorage: keychainStorage,
    networkMonitor: createNetInfoMonitor(apiUrl),
    shareSheet: nativeShareSheet,
    DatePicker: NativeDatePicker,
  };
}

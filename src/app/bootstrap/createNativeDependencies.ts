import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { AppDependencies } from '../../shared/application/AppDependencies';
import { cacheStorage, durableStorage } from '../../shared/infrastructure/device/asyncStorage';
import { createNetInfoMonitor } from '../../shared/infrastructure/device/createNetInfoMonitor';
import { createNotifeeNotifier } from '../../shared/infrastructure/device/createNotifeeNotifier';
import { keychainStorage } from '../../shared/infrastructure/device/keychainStorage';
import { linkingUrlOpener } from '../../shared/infrastructure/device/linkingUrlOpener';
import { nativeClipboard } from '../../shared/infrastructure/device/nativeClipboard';
import { NativeDatePicker } from '../../shared/infrastructure/device/NativeDatePicker';
import { nativeDocumentPicker } from '../../shared/infrastructure/device/nativeDocumentPicker';
import { nativeFileStore } from '../../shared/infrastructure/device/nativeFileStore';
import { nativePhotoPicker } from '../../shared/infrastructure/device/nativePhotoPicker';
import { nativeShareSheet } from '../../shared/infrastructure/device/nativeShareSheet';

export function createNativeDependencies({
  apiUrl,
  appInstallUrl,
}: Pick<AppDependencies, 'apiUrl' | 'appInstallUrl'>): AppDependencies {
  return {
    apiUrl,
    appInstallUrl,
    initialSafeAreaMetrics: initialWindowMetrics,
    clock: { getNow: Date.now },
    storage: durableStorage,
    cacheStorage,
    secretStorage: keychainStorage,
    networkMonitor: createNetInfoMonitor(apiUrl),
    shareSheet: nativeShareSheet,
    clipboard: nativeClipboard,
    urlOpener: linkingUrlOpener,
    notifier: createNotifeeNotifier(),
    fileStore: nativeFileStore,
    photoPicker: nativePhotoPicker,
    documentPicker: nativeDocumentPicker,
    DatePicker: NativeDatePicker,
  };
}

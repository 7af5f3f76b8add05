import type { AxiosAdapter } from 'axios';
import type { Metrics } from 'react-native-safe-area-context';
import { createRequiredContext } from './createRequiredContext';
import type { Clock } from './ports/Clock';
import type { DatePicker } from './ports/DatePicker';
import type { KeyValueStorage } from './ports/KeyValueStorage';
import type { NetworkMonitor } from './ports/NetworkMonitor';
import type { SecretStorage } from './ports/SecretStorage';
import type { ShareSheet } from './ports/ShareSheet';

export interface AppDependencies {
  apiUrl: string;
  /** Defaults to the XMLHttpRequest adapter of axios. */
  httpAdapter?: AxiosAdapter;
  initialSafeAreaMetrics: Metrics | null;
  clock: Clock;
  storage: KeyValueStorage;
  /** Separate from `storage`, because signing out erases all of it. */
  cacheStorage: KeyValueStorage;
  secretStorage: SecretStorage;
  networkMonitor: NetworkMonitor;
  shareSheet: ShareSheet;
  DatePicker: DatePicker;
}

export const [DependenciesProvider, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesProvider');

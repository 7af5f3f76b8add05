import type { AxiosAdapter } from 'axios';
import type { Metrics } from 'react-native-safe-area-context';
import { createRequiredContext } from './createRequiredContext';
import type { Clipboard } from './ports/Clipboard';
import type { Clock } from './ports/Clock';
import type { DatePicker } from './ports/DatePicker';
import type { DocumentPicker } from './ports/DocumentPicker';
import type { FileStore } from './ports/FileStore';
import type { KeyValueStorage } from './ports/KeyValueStorage';
import type { LocalNotifier } from './ports/LocalNotifier';
import type { NetworkMonitor } from './ports/NetworkMonitor';
import type { PhotoPicker } from './ports/PhotoPicker';
import type { SecretStorage } from './ports/SecretStorage';
import type { ShareSheet } from './ports/ShareSheet';
import type { UrlOpener } from './ports/UrlOpener';

export interface AppDependencies {
  apiUrl: string;
  /** The page from which an invitee installs the app. */
  appInstallUrl?: string;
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
  clipboard: Clipboard;
  urlOpener: UrlOpener;
  notifier: LocalNotifier;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  DatePicker: DatePicker;
}

export const [DependenciesProvider, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesProvider');

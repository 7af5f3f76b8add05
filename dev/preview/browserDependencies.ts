import type { AppDependencies } from '../../src/shared/application/AppDependencies';
import { ObservableValue } from '../../src/shared/application/ObservableValue';
import type { KeyValueStorage } from '../../src/shared/application/ports/KeyValueStorage';
import type { NetworkMonitor } from '../../src/shared/application/ports/NetworkMonitor';
import type { Notification } from '../../src/shared/infrastructure/api/generated';
import { createFakeSecretStorage } from '../fakes/createFakeSecretStorage';
import { createFetchFileStore } from '../fakes/createFetchFileStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { pickBrowserFile, pickBrowserPhoto, saveBrowserFile } from './browserFiles';

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

const browserNetworkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe: listener => {
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
};

export const browserDependencies: AppDependencies = {
  apiUrl: '/api',
  initialSafeAreaMetrics: null,
  clock: { getNow: () => Date.now() },
  storage: createBrowserStorage('storage:'),
  cacheStorage: createBrowserStorage('cache:'),
  secretStorage: createFakeSecretStorage(createBrowserStorage('secret:')),
  networkMonitor: browserNetworkMonitor,
  shareSheet: {
    async shareText(message) {
      window.prompt('A phone opens its share sheet with this text:', message);
    },
    shareFile: saveBrowserFile,
  },
  clipboard: { copyText: text => navigator.clipboard.writeText(text).catch(console.warn) },
  urlOpener: {
    canOpenUrl: async () => true,
    openUrl: async url =>
      window.confirm(`A phone opens ${url}\n\nCancel acts as if no app handles it.`),
    openAppSettings: async () => window.alert("A phone opens the app's system settings."),
  },
  notifier: {
    hasPermission: async () =>
      (await navigator.permissions.query({ name: 'notifications' })).state !== 'denied',
    requestPermission: async () => {},
    displayNotification: async ({ title, body }) => console.info(`Notification: ${title}. ${body}`),
    dismissAll: async () => {},
    tappedNotification: new ObservableValue<Notification | null>(null),
  },
  fileStore: createFetchFileStore(),
  photoPicker: { pickPhoto: pickBrowserPhoto },
  documentPicker: { pickDocument: kind => pickBrowserFile(kind === 'pdf' ? '.pdf' : '') },
  DatePicker: BrowserDatePicker,
};

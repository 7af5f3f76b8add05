import type { AppDependencies } from '../../src/shared/application/AppDependencies';
import type { KeyValueStorage } from '../../src/shared/application/ports/KeyValueStorage';
import type { NetworkMonitor } from '../../src/shared/application/ports/NetworkMonitor';
import { createFakeSecretStorage } from '../fakes/createFakeSecretStorage';
import { BrowserDatePicker } from './BrowserDatePicker';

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
  },
  DatePicker: BrowserDatePicker,
};

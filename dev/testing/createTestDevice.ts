import type { AppDependencies } from '../../src/shared/application/AppDependencies';
import { createFakeSecretStorage } from '../fakes/createFakeSecretStorage';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { TEST_NOW, type TestServer } from './startTestServer';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** The dependencies of one newly installed app. */
export function createTestDevice(server: Pick<TestServer, 'url'>) {
  const network = new FakeNetwork();

  const dependencies = {
    apiUrl: server.url,
    httpAdapter: network.sendRequest,
    initialSafeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    clock: { getNow: jest.fn(() => Date.parse(TEST_NOW)) },
    storage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    secretStorage: createFakeSecretStorage(createMemoryStorage()),
    networkMonitor: network,
    shareSheet: { shareText: jest.fn(async (_message: string) => {}) },
    DatePicker: FakeDatePicker,
  } satisfies AppDependencies;

  return { ...dependencies, network };
}

import type { AppDependencies } from '../../src/shared/application/AppDependencies';
import { ObservableValue } from '../../src/shared/application/ObservableValue';
import type { LocalFile } from '../../src/shared/application/ports/FileStore';
import type { PickResult } from '../../src/shared/application/ports/PhotoPicker';
import type { Notification } from '../../src/shared/infrastructure/api/generated';
import { createFakeSecretStorage } from '../fakes/createFakeSecretStorage';
import { createFetchFileStore } from '../fakes/createFetchFileStore';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeNetwork } from '../fakes/FakeNetwork';
import { TEST_NOW, type TestServer } from './startTestServer';
import { PICKED_PDF, PICKED_PHOTO } from './testFiles';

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
    shareSheet: {
      shareText: jest.fn(async (_message: string) => {}),
      shareFile: jest.fn(async (_file: LocalFile) => {}),
    },
    clipboard: { copyText: jest.fn() },
    urlOpener: {
      canOpenUrl: jest.fn(async (_url: string): Promise<boolean> => true),
      openUrl: jest.fn(async (_url: string): Promise<boolean> => true),
      openAppSettings: jest.fn(),
    },
    notifier: {
      hasPermission: jest.fn(async (): Promise<boolean> => true),
      requestPermission: jest.fn(),
      displayNotification: jest.fn(),
      dismissAll: jest.fn(),
      tappedNotification: new ObservableValue<Notification | null>(null),
    },
    fileStore: createFetchFileStore(),
    photoPicker: { pickPhoto: jest.fn(async (): Promise<PickResult> => PICKED_PHOTO) },
    documentPicker: { pickDocument: jest.fn(async (): Promise<PickResult> => PICKED_PDF) },
    DatePicker: FakeDatePicker,
  } satisfies AppDependencies;

  return { ...dependencies, network };
}

import type { i18n as I18n } from 'i18next';
import { CaretakerStores } from '../../features/caretaker';
import type { AppDependencies } from '../../shared/application/AppDependencies';
import { ObservableValue } from '../../shared/application/ObservableValue';
import { SessionStore } from '../../shared/application/SessionStore';
import { createI18n } from '../../shared/i18n/createI18n';
import { createApi } from '../../shared/infrastructure/api/createApi';
import { FileTransfer } from '../../shared/infrastructure/api/FileTransfer';
import type { NilayamApi } from '../../shared/infrastructure/api/generated';
import { SessionAuthorizer } from '../../shared/infrastructure/api/SessionAuthorizer';
import { AccountCache } from '../../shared/infrastructure/query/AccountCache';
import { persistCaretakerAccount } from './persistCaretakerAccount';

export interface Services {
  i18n: I18n;
  sessionStore: SessionStore;
  api: NilayamApi;
  fileTransfer: FileTransfer;
  accountCache: ObservableValue<AccountCache>;
  caretakerStores: CaretakerStores;
}

const SIGNED_OUT_USER_ID = 'anonymous';

/** Replaces the cache whenever the user changes, and erases the previous user's data. */
function observeAccountCache(
  { cacheStorage, fileStore, notifier }: AppDependencies,
  sessionStore: SessionStore,
): ObservableValue<AccountCache> {
  const getUserId = (): string => sessionStore.getSession()?.userId ?? SIGNED_OUT_USER_ID;
  const accountCache = new ObservableValue(new AccountCache(cacheStorage, getUserId()));

  sessionStore.subscribe(() => {
    const previousCache = accountCache.getValue();
    if (previousCache.userId !== getUserId()) {
      accountCache.setValue(new AccountCache(cacheStorage, getUserId()));
      previousCache.eraseAll();
      fileStore.deleteDownloads();
      notifier.dismissAll();
    }
  });
  return accountCache;
}

export async function createServices(dependencies: AppDependencies): Promise<Services> {
  const sessionStore = new SessionStore(dependencies.storage, dependencies.secretStorage);
  const [i18n] = await Promise.all([
    createI18n(dependencies.storage),
    sessionStore.restoreSession(),
  ]);

  const authorizer = new SessionAuthorizer(createApi(dependencies), sessionStore);
  const api = createApi(dependencies, authorizer);
  const fileTransfer = new FileTransfer(dependencies, authorizer);
  const accountCache = observeAccountCache(dependencies, sessionStore);
  const caretakerStores = new CaretakerStores({ ...dependencies, api, fileTransfer, sessionStore });
  await persistCaretakerAccount(dependencies.storage, accountCache, caretakerStores);

  return { i18n, sessionStore, api, fileTransfer, accountCache, caretakerStores };
}

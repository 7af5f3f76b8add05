import type { i18n as I18n } from 'i18next';
import type { AppDependencies } from '../../shared/application/AppDependencies';
import { SessionStore } from '../../shared/application/SessionStore';
import { createI18n } from '../../shared/i18n/createI18n';
import { createApi } from '../../shared/infrastructure/api/createApi';
import type { NilayamApi } from '../../shared/infrastructure/api/generated';
import { AccountCache } from '../../shared/infrastructure/query/AccountCache';
import { ObservableValue } from '../../shared/application/ObservableValue';

export interface Services {
  i18n: I18n;
  sessionStore: SessionStore;
  api: NilayamApi;
  accountCache: ObservableValue<AccountCache>;
}

const SIGNED_OUT_USER_ID = 'anonymous';

/** Replaces the cache whenever the user changes, and erases the previous user's. */
function observeAccountCache(
  { cacheStorage }: AppDependencies,
  sessionStore: SessionStore,
): ObservableValue<AccountCache> {
  const getUserId = (): string => sessionStore.getSession()?.userId ?? SIGNED_OUT_USER_ID;
  const accountCache = new ObservableValue(new AccountCache(cacheStorage, getUserId()));

  sessionStore.subscribe(() => {
    const previousCache = accountCache.getValue();
    if (previousCache.userId !== getUserId()) {
      accountCache.setValue(new AccountCache(cacheStorage, getUserId()));
      previousCache.eraseAll();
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

  return {
    i18n,
    sessionStore,
    api: createApi(dependencies, sessionStore),
    accountCache: observeAccountCache(dependencies, sessionStore),
  };
}

import type { CaretakerStores } from '../../features/caretaker';
import type { ObservableValue } from '../../shared/application/ObservableValue';
import type { KeyValueStorage } from '../../shared/application/ports/KeyValueStorage';
import { VersionedStorage } from '../../shared/application/VersionedStorage';
import type { Building, Profile } from '../../shared/infrastructure/api/generated';
import type { AccountCache } from '../../shared/infrastructure/query/AccountCache';

interface StoredAccount {
  profile: Profile;
  buildings: Building[];
  updatedAt: number;
}

const ACCOUNT_KEY = 'caretakerAccount';
const ACCOUNT_FORMAT_VERSION = 1;

function subscribeToAccount(
  { queryClient }: AccountCache,
  listener: (account: StoredAccount) => void,
): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    const isFetched = event.type === 'updated' && event.action.type === 'success';
    if (!isFetched || !['profile', 'buildings'].includes(event.query.queryKey[0])) {
      return;
    }

    const profile = queryClient.getQueryData<Profile>(['profile']);
    const buildings = queryClient.getQueryData<Building[]>(['buildings']);
    if (profile && buildings) {
      listener({ profile, buildings, updatedAt: event.query.state.dataUpdatedAt });
    }
  });
}

/**
 * Keeps a caretaker's profile and buildings in durable storage and restores them at startup. An
 * app update can discard the query cache, and caretaker mode must still open without a connection.
 */
export async function persistCaretakerAccount(
  storage: KeyValueStorage,
  accountCache: ObservableValue<AccountCache>,
  caretakerStores: CaretakerStores,
): Promise<void> {
  const accountStorage = new VersionedStorage<StoredAccount>(storage, ACCOUNT_FORMAT_VERSION);

  function saveAccount(account: StoredAccount): void {
    const buildingIds = account.buildings
      .filter(({ role }) => role === 'caretaker')
      .map(({ id }) => id);
    // A failed write is repeated after the next fetch.
    Promise.allSettled([
      buildingIds.length > 0
        ? accountStorage.setValue(ACCOUNT_KEY, account)
        : storage.removeItem(ACCOUNT_KEY),
      caretakerStores.eraseOtherBuildings(buildingIds),
    ]);
  }

  const { queryClient, userId } = accountCache.getValue();
  const storedAccount = await accountStorage.getValue(ACCOUNT_KEY);
  if (storedAccount?.profile.id === userId) {
    const { profile, buildings, updatedAt } = storedAccount;
    queryClient.setQueryData(['profile'], profile, { updatedAt });
    queryClient.setQueryData(['buildings'], buildings, { updatedAt });
    await queryClient.invalidateQueries();
  }

  let unsubscribe = subscribeToAccount(accountCache.getValue(), saveAccount);
  accountCache.subscribe(() => {
    unsubscribe();
    storage.removeItem(ACCOUNT_KEY);
    unsubscribe = subscribeToAccount(accountCache.getValue(), saveAccount);
  });
}

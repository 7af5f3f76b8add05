import type { KeyValueStorage } from '../../src/shared/application/ports/KeyValueStorage';
import type { SecretStorage } from '../../src/shared/application/ports/SecretStorage';

export function createFakeSecretStorage(storage: KeyValueStorage): SecretStorage {
  return {
    getSecret: storage.getItem,
    setSecret: storage.setItem,
    removeSecret: storage.removeItem,
  };
}

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStorage } from '../../application/ports/SecretStorage';

function buildServiceName(key: string): string {
  return `com.nilayam.${key}`;
}

export const keychainStorage: SecretStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: buildServiceName(key) });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: buildServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`Keychain did not store key ${key}`);
    }
  },

  async removeSecret(key) {
    await resetGenericPassword({ service: buildServiceName(key) });
  },
};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '../secret-store';

export const secretStore: SecretStore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store secret "${name}"`);
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },
};

import * as Keychain from 'react-native-keychain';
import type { KeyValueStore } from '../types/base';

const getServiceName = (key: string) => `app.marksheaf.${key}`;

export const keychainSecretStore: KeyValueStore = {
  async getItem(key) {
    const item = await Keychain.getGenericPassword({ service: getServiceName(key) });
    return item ? item.password : null;
  },
  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // A key that requires authentication is destroyed when new biometrics are enrolled.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key ${key}`);
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getServiceName(key) });
  },
};

import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../types';

function getService(name: string): string {
  return `app.sceneway.${name}`;
}

export const nativeKeychain: Keychain = {
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: getService(name) });
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain refused to store the secret "${name}".`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: getService(name) });
  },
};

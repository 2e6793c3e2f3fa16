import type { Keychain, KeyValueStore } from '../../src/platform/types';

/** Keeps secrets unencrypted in `store`. */
export function createStoreKeychain(store: KeyValueStore): Keychain {
  return {
    getSecret: name => store.getItem(name),
    setSecret: (name, value) => store.setMany({ [name]: value }),
    deleteSecret: name => store.removeMany([name]),
  };
}

import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { KeyValueStorage, SessionStorage } from '../ports/storage';

const SESSION_KEY = 'session';

// iOS can start the app while the phone is locked, when the default accessibility level would refuse the read.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sqliteStorage: KeyValueStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
  listKeys: () => Storage.getAllKeysSync(),
};

export const keychainSessionStorage: SessionStorage = {
  read() {
    try {
      return SecureStore.getItem(SESSION_KEY, KEYCHAIN_OPTIONS);
    } catch {
      // Android's keystore can fail to decrypt the value. Starting signed out is better than crashing at every launch.
      return null;
    }
  },
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, KEYCHAIN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
};

import { getRandomBytesAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from './types';

const ITEM_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;
const OPTIONS: SecureStore.SecureStoreOptions = {
  // Readable during a background launch on a locked iPhone; never restored to another device.
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureKeyStore: KeyStore = {
  readKey: () => SecureStore.getItemAsync(ITEM_NAME, OPTIONS),
  async createKey() {
    const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
    const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await SecureStore.setItemAsync(ITEM_NAME, key, OPTIONS);
    return key;
  },
  deleteKey: () => SecureStore.deleteItemAsync(ITEM_NAME, OPTIONS),
};

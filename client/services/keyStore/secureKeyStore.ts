import { getRandomBytesAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

import { formatGenerationName } from '@/services/generationName';

import type { KeyStore } from './types';

const KEY_BYTE_COUNT = 32;

function getItemName(generation: number): string {
  return formatGenerationName('databaseKey', generation);
}

function getItemOptions(generation: number): SecureStore.SecureStoreOptions {
  return {
    // Readable during a background launch on a locked iPhone; never restored to another device.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android has one Keystore entry per service, and a faulty entry must not affect a new key.
    ...(generation > 0 && { keychainService: getItemName(generation) }),
  };
}

function getLaunchCountFile(): File {
  return new File(Paths.document, 'key-failure-count');
}

export const secureKeyStore: KeyStore = {
  readKey: (generation) =>
    SecureStore.getItemAsync(getItemName(generation), getItemOptions(generation)),
  async createKey(generation) {
    const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
    const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await SecureStore.setItemAsync(getItemName(generation), key, getItemOptions(generation));
    return key;
  },
  deleteKey: (generation) =>
    SecureStore.deleteItemAsync(getItemName(generation), getItemOptions(generation)),
  async readFailedLaunchCount() {
    const file = getLaunchCountFile();
    return (file.exists && Number(await file.text())) || 0;
  },
  writeFailedLaunchCount: async (launchCount) => getLaunchCountFile().write(String(launchCount)),
};

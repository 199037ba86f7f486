import * as SecureStore from 'expo-secure-store';
import { beforeEach, expect, it, vi } from 'vitest';

import { secureKeyStore } from '@/services/keyStore/secureKeyStore';

const keychain = vi.hoisted(() => new Map());

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: vi.fn(async (name) => keychain.get(name)?.value ?? null),
  setItemAsync: vi.fn(async (name, value, options) => void keychain.set(name, { value, options })),
  deleteItemAsync: async (name) => void keychain.delete(name),
}));
vi.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (length) => Uint8Array.from({ length }, (_, index) => index * 8),
}));

beforeEach(() => keychain.clear());

it('encodes 32 random bytes as 64 hexadecimal digits, with leading zeros', async () => {
  expect(await secureKeyStore.createKey()).toBe(
    '0008101820283038404850586068707880889098a0a8b0b8c0c8d0d8e0e8f0f8',
  );
});

it('reads the key between its creation and its deletion', async () => {
  expect(await secureKeyStore.readKey()).toBeNull();
  const key = await secureKeyStore.createKey();
  expect(await secureKeyStore.readKey()).toBe(key);
  await secureKeyStore.deleteKey();
  expect(await secureKeyStore.readKey()).toBeNull();
});

it('stores the key for this device only, readable after the first unlock', async () => {
  await secureKeyStore.createKey();
  expect(keychain.get('databaseKey').options).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('does not report an unreadable keychain as a missing key', async () => {
  vi.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('keychain locked'));
  await expect(secureKeyStore.readKey()).rejects.toThrow('keychain locked');
});

it('does not return a key that it failed to store', async () => {
  vi.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('keychain locked'));
  await expect(secureKeyStore.createKey()).rejects.toThrow('keychain locked');
});

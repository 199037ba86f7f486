import * as SecureStore from 'expo-secure-store';
import { beforeEach, expect, it, vi } from 'vitest';

import { secureKeyStore } from '@/services/keyStore/secureKeyStore';

import { createAppSandbox } from '../fakes/fakeFileSystem';

const keychain = vi.hoisted(() => new Map());

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: vi.fn(async (name) => keychain.get(name)?.value ?? null),
  setItemAsync: vi.fn(async (name, value, options) => void keychain.set(name, { value, options })),
  deleteItemAsync: async (name) => void keychain.delete(name),
}));
vi.mock('expo-file-system', () => import('../fakes/fakeFileSystem'));
vi.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (length) => Uint8Array.from({ length }, (_, index) => index * 8),
}));

beforeEach(() => keychain.clear());

it('encodes 32 random bytes as 64 hexadecimal digits, with leading zeros', async () => {
  expect(await secureKeyStore.createKey(0)).toBe(
    '0008101820283038404850586068707880889098a0a8b0b8c0c8d0d8e0e8f0f8',
  );
});

it('reads the key between its creation and its deletion', async () => {
  expect(await secureKeyStore.readKey(0)).toBeNull();
  const key = await secureKeyStore.createKey(0);
  expect(await secureKeyStore.readKey(0)).toBe(key);
  await secureKeyStore.deleteKey(0);
  expect(await secureKeyStore.readKey(0)).toBeNull();
});

it('stores the first key under the name and options of version 1.0', async () => {
  await secureKeyStore.createKey(0);
  expect(keychain.get('databaseKey').options).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('does not report an unreadable keychain as a missing key', async () => {
  vi.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('keychain locked'));
  await expect(secureKeyStore.readKey(0)).rejects.toThrow('keychain locked');
});

it('does not return a key that it failed to store', async () => {
  vi.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('keychain locked'));
  await expect(secureKeyStore.createKey(0)).rejects.toThrow('keychain locked');
});

it('stores a later key as its own item, under its own Keystore entry', async () => {
  keychain.set('databaseKey', { value: 'first' });
  await secureKeyStore.createKey(1);
  expect(keychain.get('databaseKey-1').options).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    keychainService: 'databaseKey-1',
  });
  await secureKeyStore.deleteKey(1);
  expect([...keychain]).toEqual([['databaseKey', { value: 'first' }]]);
});

it('stores the failed launch count outside the keychain', async ({ onTestFinished }) => {
  onTestFinished(createAppSandbox());
  expect(await secureKeyStore.readFailedLaunchCount()).toBe(0);
  await secureKeyStore.writeFailedLaunchCount(2);
  expect(await secureKeyStore.readFailedLaunchCount()).toBe(2);
  expect(keychain.size).toBe(0);
});

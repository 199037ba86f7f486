/** Holds the key of each database generation: 256 bits as 64 hexadecimal digits. */
export interface KeyStore {
  /** Resolves null when no key exists. Rejects when the keychain cannot be read. */
  readKey(generation: number): Promise<string | null>;
  /** Generates, stores and returns a new key. */
  createKey(generation: number): Promise<string>;
  deleteKey(generation: number): Promise<void>;
  /** The consecutive launches at which `readKey` rejected. It is stored outside the keychain. */
  readFailedLaunchCount(): Promise<number>;
  writeFailedLaunchCount(launchCount: number): Promise<void>;
}

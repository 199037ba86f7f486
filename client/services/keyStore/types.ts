/** Holds the database key: 256 bits as 64 hexadecimal digits. */
export interface KeyStore {
  /** Resolves null when no key exists. Rejects when the keychain cannot be read. */
  readKey(): Promise<string | null>;
  /** Generates, stores and returns a new key. */
  createKey(): Promise<string>;
  deleteKey(): Promise<void>;
}

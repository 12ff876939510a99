/** The keychain on iOS and the keystore on Android. Entries can outlive an uninstall. */
export interface SecretStorage {
  /** Returns null for an unknown `key`. On iOS, rejects while the phone is locked. */
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  /** Has no effect for an unknown `key`. */
  deleteSecret(key: string): Promise<void>;
}

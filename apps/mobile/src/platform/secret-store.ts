/** The Keychain or Keystore. Values stay on this device and out of its backups. */
export interface SecretStore {
  /** Resolves to `null` only when `name` does not exist; a failed read rejects. */
  getSecret: (name: string) => Promise<string | null>;
  setSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
}

import { makeAsync } from '../../dev/make-async';
import type { SecretStore } from '../../src/platform/secret-store';

export interface FakeSecretStore extends SecretStore {
  /** Clearing it simulates keys that are permanently lost. */
  secrets: Map<string, string>;
  /** While unavailable, every call rejects and the secrets stay intact. */
  setAvailable: (isAvailable: boolean) => void;
}

export function createFakeSecretStore(): FakeSecretStore {
  const secrets = new Map<string, string>();
  let isAvailable = true;

  function getAvailableSecrets(): Map<string, string> {
    if (!isAvailable) throw new Error('The Keychain is unavailable');
    return secrets;
  }

  return {
    getSecret: makeAsync((name) => getAvailableSecrets().get(name) ?? null),
    setSecret: makeAsync((name, value) => void getAvailableSecrets().set(name, value)),
    deleteSecret: makeAsync((name) => void getAvailableSecrets().delete(name)),
    secrets,
    setAvailable(value) {
      isAvailable = value;
    },
  };
}

import { AppError } from '../errors/app-error';
import type { SecretStore } from '../platform/secret-store';

function throwSecretStoreError(error: unknown): never {
  throw new AppError('secret_store_failed', String(error));
}

export function readSecret(secretStore: SecretStore, name: string): Promise<string | null> {
  return secretStore.getSecret(name).catch(throwSecretStoreError);
}

export function writeSecret(secretStore: SecretStore, name: string, value: string): Promise<void> {
  return secretStore.setSecret(name, value).catch(throwSecretStoreError);
}

export function deleteSecret(secretStore: SecretStore, name: string): Promise<void> {
  return secretStore.deleteSecret(name).catch(throwSecretStoreError);
}

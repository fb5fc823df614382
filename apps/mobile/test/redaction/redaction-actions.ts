import { act, waitFor } from '@testing-library/react-native';
import type { VaultDocument } from '@vault/domain';
import { createDocument, getSnapshot, updateDocument, type Owner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';

/** Sends `redactions` after the upload, which binds them to the file. */
export async function createRedactedDocument(
  owner: Owner,
  { redactions, ...fields }: NonNullable<Parameters<typeof createDocument>[1]>,
): Promise<VaultDocument> {
  const document = await createDocument(owner, fields);
  await updateDocument(owner, document.id, { redactions });
  return document;
}

export function setConnected(phone: FakePlatform, isConnected: boolean): void {
  act(() => phone.device.setConnected(isConnected));
}

/** Resolves to the newest document on the server, once it has boxes on its stored file. */
export async function waitForRedactedDocument(owner: Owner): Promise<VaultDocument> {
  return await waitFor(async () => {
    const [document] = (await getSnapshot(owner)).documents;
    if (document?.redactions.length && document.redactedFileSha256 === document.fileSha256) {
      return document;
    }
    throw new Error('The newest document has no redactions for its fileSha256');
  });
}

export function waitForSharedFile(phone: FakePlatform) {
  return waitFor(() => {
    const [file] = phone.sharing.sharedFiles;
    if (!file) throw new Error('sharedFiles is empty');
    return file;
  });
}

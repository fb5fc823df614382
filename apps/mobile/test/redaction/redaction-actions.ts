import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Link, RecognizedPage, VaultDocument } from '@vault/domain';
import { callApi, createDocument, getSnapshot, type Owner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { createPhone, renderApp, storeSession } from '../render-app';

/** Signs in on a phone that recognises `page` in every image. */
export async function renderWithRecognizedPage(owner: Owner, page: RecognizedPage) {
  const phone = await createPhone();
  await storeSession(phone, owner);
  await renderApp({ ...phone, textRecognizer: { recognizeText: () => Promise.resolve(page) } });
  return phone;
}

export async function patchDocument(owner: Owner, documentId: string, body: object): Promise<void> {
  await callApi(owner, 'PATCH', `/v1/documents/${documentId}`, body);
}

/** Sends `redactions` after the upload, which binds them to the file. */
export async function createRedactedDocument(
  owner: Owner,
  { redactions, ...fields }: NonNullable<Parameters<typeof createDocument>[1]>,
): Promise<VaultDocument> {
  const document = await createDocument(owner, fields);
  await patchDocument(owner, document.id, { redactions });
  return document;
}

export function setConnected(phone: FakePlatform, isConnected: boolean): void {
  act(() => phone.device.setConnected(isConnected));
}

export async function pressControl(role: 'checkbox' | 'radio', name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** Resolves to the newest document on the server, once its boxes belong to its stored file. */
export function waitForCheckedDocument(owner: Owner): Promise<VaultDocument> {
  return waitFor(async () => {
    const [document] = (await getSnapshot(owner)).documents;
    if (document?.fileSha256 && document.redactedFileSha256 === document.fileSha256)
      return document;
    throw new Error('redactedFileSha256 of the newest document is not its fileSha256');
  });
}

/** Resolves to the JSON body of the first request to a document's URL with `method`. */
export function waitForDocumentRequest(phone: FakePlatform, method: string): Promise<unknown> {
  return waitFor(() => {
    const request = phone.network.requests.find(
      (other) => other.method === method && /^\/v1\/documents\/[^/]+$/.test(other.path),
    );
    if (!request) throw new Error(`No document request has method ${method}`);
    const body: unknown = JSON.parse(request.body.toString());
    return body;
  });
}

export function waitForSharedFile(phone: FakePlatform) {
  return waitFor(() => {
    const [file] = phone.sharing.sharedFiles;
    if (!file) throw new Error('sharedFiles is empty');
    return file;
  });
}

export function downloadAsRecipient(link: Link, documentId: string): Promise<Response> {
  return fetch(`${link.url}/documents/${documentId}/download`);
}

import { randomUUID } from 'node:crypto';
import type {
  DocumentPatch,
  Link,
  LinkPatch,
  Plan,
  PositionPatch,
  SessionTokens,
  Snapshot,
  Tier,
  VaultDocument,
} from '@vault/domain';
import { captureMailedCode, getTestApiUrl } from '../../server/test/test-api';
import { createPdf } from './fixtures/files';

/** An account that a test arranges and inspects through the API, as another phone would. */
export interface Owner extends SessionTokens {
  email: string;
}

async function sendRequest(url: string, init: RequestInit): Promise<unknown> {
  const response = await fetch(url, init);
  const text = await response.text();
  if (!response.ok) throw new Error(`Unexpected status ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function callApi(
  owner: Owner | null,
  method: string,
  path: string,
  body?: object,
): Promise<unknown> {
  const headers: Record<string, string> = {};
  if (owner) headers.authorization = `Bearer ${owner.accessToken}`;
  if (body) headers['content-type'] = 'application/json';
  return sendRequest(getTestApiUrl() + path, { method, headers, body: JSON.stringify(body) });
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function createApiSession(email: string): Promise<Owner> {
  const code = await captureMailedCode(email, () =>
    callApi(null, 'POST', '/v1/auth/codes', { email }),
  );
  const tokens = (await callApi(null, 'POST', '/v1/auth/sessions', {
    email,
    code,
  })) as SessionTokens;
  return { ...tokens, email };
}

/** Sets the state of the owner's only purchase. */
export async function setPurchaseState(owner: Owner, state: Plan | 'revoked'): Promise<void> {
  await callApi(owner, 'POST', '/v1/billing/receipts', {
    billingProvider: 'apple',
    receipt: `fake:${state}:${owner.userId}`,
  });
}

export function grantPro(owner: Owner): Promise<void> {
  return setPurchaseState(owner, 'lifetime');
}

export async function createOwner({ tier = 'free' }: { tier?: Tier } = {}): Promise<Owner> {
  const owner = await createApiSession(createEmail());
  if (tier === 'pro') await grantPro(owner);
  return owner;
}

export async function getSnapshot(owner: Owner): Promise<Snapshot> {
  return (await callApi(owner, 'GET', '/v1/snapshot')) as Snapshot;
}

export async function createPosition(
  owner: Owner,
  fields: PositionPatch = {},
): Promise<{ id: string }> {
  const id = randomUUID();
  await callApi(owner, 'PUT', `/v1/positions/${id}`, {
    type: 'job',
    title: 'Electrician',
    startMonth: '2019-03',
    ...fields,
  });
  return { id };
}

export async function uploadFile(
  owner: Owner,
  documentId: string,
  pdf: Uint8Array,
): Promise<VaultDocument> {
  const path = `/v1/documents/${documentId}/upload-tickets`;
  const { uploadUrl } = (await callApi(owner, 'POST', path, { sizeBytes: pdf.length })) as {
    uploadUrl: string;
  };
  const headers = {
    authorization: `Bearer ${owner.accessToken}`,
    'content-type': 'application/pdf',
  };
  return (await sendRequest(uploadUrl, { method: 'PUT', headers, body: pdf })) as VaultDocument;
}

export async function createDocument(
  owner: Owner,
  { pdf, ...fields }: DocumentPatch & { pdf?: Uint8Array } = {},
): Promise<VaultDocument> {
  const id = randomUUID();
  await callApi(owner, 'PUT', `/v1/documents/${id}`, {
    title: 'Certificate',
    category: 'certificate',
    ...fields,
  });
  return uploadFile(owner, id, pdf ?? (await createPdf({ text: id })));
}

export async function updateDocument(
  owner: Owner,
  documentId: string,
  patch: DocumentPatch,
): Promise<void> {
  await callApi(owner, 'PATCH', `/v1/documents/${documentId}`, patch);
}

export async function createLink(owner: Owner, fields: LinkPatch = {}): Promise<Link> {
  return (await callApi(owner, 'POST', '/v1/links', {
    label: 'Application',
    documentIds: [],
    ...fields,
  })) as Link;
}

export async function downloadOriginal(owner: Owner, documentId: string): Promise<Buffer> {
  const response = await fetch(`${getTestApiUrl()}/v1/documents/${documentId}/file`, {
    headers: { authorization: `Bearer ${owner.accessToken}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

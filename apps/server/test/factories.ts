import { randomUUID } from 'node:crypto';
import type {
  DocumentPatch,
  Link,
  LinkPatch,
  PositionPatch,
  ProfilePatch,
  SessionTokens,
  Snapshot,
  VaultDocument,
} from '@vault/domain';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { findCode } from '../dev/fake-smtp-server';
import { createTextPdf } from './pdf/create-pdf';
import type { TestServer } from './test-server';

export interface Owner extends SessionTokens {
  server: TestServer;
  email: string;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Factories throw for a refusal, so that a test fails at its cause. */
export function assertSuccess(response: LightMyRequestResponse): LightMyRequestResponse {
  if (response.statusCode < 300) return response;
  throw new Error(`Unexpected statusCode ${response.statusCode}: ${response.body}`);
}

export function sendRequest(
  owner: Owner,
  method: InjectOptions['method'],
  url: string,
  payload?: InjectOptions['payload'],
  headers?: Record<string, string>,
): Promise<LightMyRequestResponse> {
  const authorization = `Bearer ${owner.accessToken}`;
  return owner.server.app.inject({ method, url, payload, headers: { authorization, ...headers } });
}

export async function requestCode(server: TestServer, email: string): Promise<string> {
  assertSuccess(await server.app.inject().post('/v1/auth/codes').body({ email }));
  const code = findCode(server.smtpServer.getMails(email)[0]);
  if (!code) throw new Error(`No code was mailed to ${email}`);
  return code;
}

/** Also gives a valid access token again after the clock has advanced. */
export async function signIn(server: TestServer, email: string): Promise<Owner> {
  const code = await requestCode(server, email);
  const response = await server.app.inject().post('/v1/auth/sessions').body({ email, code });
  return { server, email, ...assertSuccess(response).json<SessionTokens>() };
}

export function createUser(server: TestServer): Promise<Owner> {
  return signIn(server, createEmail());
}

export async function createProUser(server: TestServer): Promise<Owner> {
  const owner = await createUser(server);
  await sendFakeReceipt(owner, 'lifetime');
  return owner;
}

export async function sendFakeReceipt(
  owner: Owner,
  kind: 'monthly' | 'yearly' | 'lifetime' | 'revoked',
): Promise<void> {
  const receipt = { billingProvider: 'apple', receipt: `fake:${kind}:${owner.userId}` };
  assertSuccess(await sendRequest(owner, 'POST', '/v1/billing/receipts', receipt));
}

export async function getSnapshot(owner: Owner): Promise<Snapshot> {
  return assertSuccess(await sendRequest(owner, 'GET', '/v1/snapshot')).json<Snapshot>();
}

export async function updateProfile(owner: Owner, patch: ProfilePatch): Promise<void> {
  assertSuccess(await sendRequest(owner, 'PATCH', '/v1/profile', patch));
}

export async function createPosition(
  owner: Owner,
  fields: PositionPatch = {},
): Promise<{ id: string }> {
  const id = randomUUID();
  const body = { type: 'job', title: 'Electrician', startMonth: '2019-03', ...fields };
  assertSuccess(await sendRequest(owner, 'PUT', `/v1/positions/${id}`, body));
  return { id };
}

export async function createDocumentWithoutFile(
  owner: Owner,
  fields: DocumentPatch = {},
): Promise<{ id: string }> {
  const id = randomUUID();
  const body = { title: 'Certificate', category: 'certificate', ...fields };
  assertSuccess(await sendRequest(owner, 'PUT', `/v1/documents/${id}`, body));
  return { id };
}

export async function requestUploadUrl(
  owner: Owner,
  documentId: string,
  body: { sizeBytes: number; baseFileVersion?: number },
): Promise<string> {
  const response = await sendRequest(
    owner,
    'POST',
    `/v1/documents/${documentId}/upload-tickets`,
    body,
  );
  return assertSuccess(response).json<{ uploadUrl: string }>().uploadUrl;
}

export async function uploadFile(
  owner: Owner,
  documentId: string,
  pdf: Buffer,
): Promise<LightMyRequestResponse> {
  const uploadUrl = await requestUploadUrl(owner, documentId, { sizeBytes: pdf.length });
  return sendRequest(owner, 'PUT', uploadUrl, pdf, { 'content-type': 'application/pdf' });
}

export async function createDocument(
  owner: Owner,
  { pdf, ...fields }: DocumentPatch & { pdf?: Buffer } = {},
): Promise<VaultDocument> {
  const { id } = await createDocumentWithoutFile(owner, fields);
  const response = await uploadFile(owner, id, pdf ?? (await createTextPdf(['Certificate'])));
  return assertSuccess(response).json<VaultDocument>();
}

export async function updateDocument(
  owner: Owner,
  documentId: string,
  patch: DocumentPatch,
): Promise<void> {
  assertSuccess(await sendRequest(owner, 'PATCH', `/v1/documents/${documentId}`, patch));
}

export async function createLink(owner: Owner, fields: LinkPatch = {}): Promise<Link> {
  const body = { label: 'Application', documentIds: [], ...fields };
  return assertSuccess(await sendRequest(owner, 'POST', '/v1/links', body)).json<Link>();
}

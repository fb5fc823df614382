import { randomBytes, randomUUID } from 'node:crypto';
import type { Link } from '@vault/domain';
import { expect } from 'vitest';
import { createTextPdf } from '../pdf/create-pdf';
import { retryUntilAnswered, type Client } from './client';

/** Makes a file span several chunks. */
const PADDING_BYTES = 150_000;

export interface AcknowledgedDocument {
  id: string;
  accessToken: string;
  fields: Record<string, string>;
  pdf: Buffer | null;
}

export interface AcknowledgedLink {
  path: string;
  documentId: string;
  state: 'active' | 'withdrawing' | 'withdrawn';
}

/** What the service has confirmed, and must therefore keep. */
export interface AcknowledgedState {
  documents: AcknowledgedDocument[];
  links: AcknowledgedLink[];
  uploadCount: number;
}

export async function verifyOriginal(
  client: Client,
  document: AcknowledgedDocument,
): Promise<void> {
  const { id, accessToken, pdf } = document;
  const original = await retryUntilAnswered(() =>
    client.sendRequest({ method: 'GET', path: `/v1/documents/${id}/file`, accessToken }),
  );
  expect(pdf?.equals(original), `The original of ${id} is the acknowledged upload`).toBe(true);
}

/** Signs up, then uploads, shares, edits, replaces and withdraws, retrying as the app does. */
export async function runOwnerScenario(client: Client, state: AcknowledgedState): Promise<void> {
  const accessToken = await retryUntilAnswered(client.createProAccount);
  const document: AcknowledgedDocument = { id: randomUUID(), accessToken, fields: {}, pdf: null };

  function sendMutation(method: string, path: string, body: object): Promise<Buffer> {
    const request = { method, path, accessToken, body, idempotencyKey: randomUUID() };
    return retryUntilAnswered(() => client.sendRequest(request));
  }

  // Each edit sets another field, so that a later one cannot conceal a loss.
  async function saveFields(method: string, fields: Record<string, string>): Promise<void> {
    await sendMutation(method, `/v1/documents/${document.id}`, fields);
    Object.assign(document.fields, fields);
  }

  async function uploadNewFile(): Promise<void> {
    const padding = Buffer.from(`%${randomBytes(PADDING_BYTES).toString('hex')}\n`);
    const pdf = Buffer.concat([await createTextPdf([document.id]), padding]);
    await retryUntilAnswered(async () => {
      const path = await client.requestUploadPath(accessToken, document.id, pdf.length);
      await client.sendRequest({ method: 'PUT', path, accessToken, body: pdf });
    });
    document.pdf = pdf;
    state.uploadCount += 1;
    await verifyOriginal(client, document);
  }

  await saveFields('PUT', { title: randomUUID(), category: 'certificate' });
  state.documents.push(document);
  await uploadNewFile();

  const linkInput = { id: randomUUID(), label: 'Application', documentIds: [document.id] };
  const linkJson = await sendMutation('POST', '/v1/links', linkInput);
  const { pathname } = new URL((JSON.parse(linkJson.toString()) as Link).url);
  const link: AcknowledgedLink = { path: pathname, documentId: document.id, state: 'active' };
  state.links.push(link);

  await saveFields('PATCH', { issuer: randomUUID() });
  await uploadNewFile();
  await saveFields('PATCH', { issueDate: '2024-04-12' });

  link.state = 'withdrawing';
  await sendMutation('POST', `/v1/links/${linkInput.id}/withdraw`, {});
  link.state = 'withdrawn';
}

import { randomUUID } from 'node:crypto';
import type { DocumentInput, Link, LinkPatch, PositionPatch, SessionTokens } from '@vault/domain';
import { captureMailedCode, getTestApiUrl } from '../test-api';

export type HttpOwner = Awaited<ReturnType<typeof createHttpOwner>>;

/** A relative `url` refers to the API of the browser tests. Throws unless the status is 2xx. */
export async function callApi(
  accessToken: string,
  method: string,
  url: string,
  body: object,
): Promise<Response> {
  const isPdf = Buffer.isBuffer(body);
  const response = await fetch(URL.canParse(url) ? url : getTestApiUrl() + url, {
    method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': isPdf ? 'application/pdf' : 'application/json',
    },
    body: isPdf ? new Uint8Array(body) : JSON.stringify(body),
  });
  if (response.ok) return response;
  throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
}

/** A new Pro account on the API process of the browser tests. */
export async function createHttpOwner() {
  const email = `${randomUUID()}@example.com`;
  const code = await captureMailedCode(email, () =>
    callApi('', 'POST', '/v1/auth/codes', { email }),
  );
  const session = await callApi('', 'POST', '/v1/auth/sessions', { email, code });
  const { accessToken } = (await session.json()) as SessionTokens;
  const sendRequest = callApi.bind(null, accessToken);
  const receipt = `fake:lifetime:${randomUUID()}`;
  await sendRequest('POST', '/v1/billing/receipts', { billingProvider: 'apple', receipt });

  async function createPosition(fields: PositionPatch): Promise<string> {
    const id = randomUUID();
    await sendRequest('PUT', `/v1/positions/${id}`, fields);
    return id;
  }

  async function createDocument(fields: DocumentInput, pdf: Buffer): Promise<string> {
    const id = randomUUID();
    await sendRequest('PUT', `/v1/documents/${id}`, fields);
    const ticket = await sendRequest('POST', `/v1/documents/${id}/upload-tickets`, {
      sizeBytes: pdf.length,
    });
    await sendRequest('PUT', ((await ticket.json()) as { uploadUrl: string }).uploadUrl, pdf);
    return id;
  }

  async function createLink(fields: LinkPatch): Promise<Link> {
    const response = await sendRequest('POST', '/v1/links', { label: 'Application', ...fields });
    return (await response.json()) as Link;
  }

  return { sendRequest, createPosition, createDocument, createLink };
}

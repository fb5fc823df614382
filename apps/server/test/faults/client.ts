import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SessionTokens } from '@vault/domain';
import { findCode } from '../../dev/fake-smtp-server';
import { createEmail } from '../factories';
import type { Cluster } from './cluster';

const RECOVERY_TIMEOUT_MS = 90_000;
const RETRY_DELAY_MS = 25;

interface Request {
  method: string;
  path: string;
  accessToken?: string;
  idempotencyKey?: string;
  /** A `Buffer` is sent as a PDF, anything else as JSON. */
  body?: object;
}

interface Reply {
  status: number;
  body: Buffer;
  /** `false` if the connection ended before the body did. */
  isComplete: boolean;
}

/** A lost connection, an incomplete body, or a 503 with Retry-After. */
export class RetryableError extends Error {}

export type Client = ReturnType<typeof createClient>;

export async function sendRequestTo(origin: string, request: Request): Promise<Reply> {
  const { method, path, accessToken = '', idempotencyKey = randomUUID(), body } = request;
  const isPdf = Buffer.isBuffer(body);
  const response = await fetch(origin + path, {
    method,
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': isPdf ? 'application/pdf' : 'application/json',
      'idempotency-key': idempotencyKey,
    },
    body: isPdf ? new Uint8Array(body) : JSON.stringify(body),
    signal: AbortSignal.timeout(RECOVERY_TIMEOUT_MS),
  }).catch(ignoreNetworkError);
  if (!response) throw new RetryableError('The connection failed');

  const { status, headers } = response;
  const bytes = await response.arrayBuffer().catch(ignoreNetworkError);
  const reply = {
    status,
    body: Buffer.from(bytes ?? new ArrayBuffer(0)),
    isComplete: bytes !== null,
  };
  if (status === 503 && headers.has('retry-after')) throw new RetryableError(reply.body.toString());
  return reply;
}

/** fetch reports a network failure as a TypeError. A timeout means that the server hangs. */
function ignoreNetworkError(error: unknown): null {
  if (error instanceof TypeError) return null;
  throw error;
}

export async function retryUntilAnswered<Result>(attempt: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof RetryableError) || Date.now() > deadline) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** Alternates between the running instances, as a load balancer does. */
export function createClient(cluster: Cluster) {
  let instanceIndex = 0;

  /** Throws unless the status is 2xx. */
  async function sendRequest(request: Request): Promise<Buffer> {
    instanceIndex += 1;
    if (!cluster.getInstance(instanceIndex).isRunning()) instanceIndex += 1;
    const { url } = cluster.getInstance(instanceIndex);
    const { status, body, isComplete } = await sendRequestTo(url, request);
    if (!isComplete) throw new RetryableError('The body is incomplete');
    if (status < 300) return body;
    throw new Error(`${request.method} ${request.path} returned ${status}: ${body.toString()}`);
  }

  async function requestJson<Body>(request: Request): Promise<Body> {
    return JSON.parse((await sendRequest(request)).toString()) as Body;
  }

  /** Returns the access token of a new account on the paid tier. */
  async function createProAccount(): Promise<string> {
    const [method, email] = ['POST', createEmail()];
    await sendRequest({ method, path: '/v1/auth/codes', body: { email } });
    const { accessToken } = await requestJson<SessionTokens>({
      method,
      path: '/v1/auth/sessions',
      body: { email, code: findCode(cluster.smtpServer.getMails(email)[0]) },
    });
    const body = { billingProvider: 'apple', receipt: `fake:lifetime:${randomUUID()}` };
    await sendRequest({ method, path: '/v1/billing/receipts', accessToken, body });
    return accessToken;
  }

  async function requestUploadPath(accessToken: string, documentId: string, sizeBytes: number) {
    const { uploadUrl } = await requestJson<{ uploadUrl: string }>({
      method: 'POST',
      path: `/v1/documents/${documentId}/upload-tickets`,
      accessToken,
      body: { sizeBytes },
    });
    return new URL(uploadUrl).pathname;
  }

  return { sendRequest, requestJson, createProAccount, requestUploadPath };
}

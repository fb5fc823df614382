import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { StorageError } from './file-store';

const RETRY_DELAYS_MS = [100, 500];

export interface S3Options {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** The longest wait for the response headers, and for each chunk of the body. */
  timeoutMs: number;
}

interface S3Request {
  method: 'GET' | 'PUT' | 'DELETE';
  /** An object key or a query string, relative to the bucket. */
  path: string;
  headers?: Record<string, string>;
  /** In chunks, because fetch would block the event loop to copy one large buffer. */
  body?: Uint8Array[];
}

export interface S3Response {
  status: number;
  headers: Headers;
  /** Must be consumed or destroyed. */
  body: Readable;
}

/** Sends signed, path-style requests. A network failure or a timeout is a `StorageError`. */
export function createS3Client({ endpoint, bucket, timeoutMs, ...credentials }: S3Options) {
  const signer = new AwsClient({ ...credentials, service: 's3' });

  async function awaitWithTimeout<Result>(
    operation: Promise<Result>,
    controller: AbortController,
  ): Promise<Result> {
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await operation;
    } catch (error) {
      if (controller.signal.aborted) throw new StorageError(`S3 exceeded timeoutMs ${timeoutMs}`);
      // fetch reports every network failure as "fetch failed", with the reason in `cause`.
      const reason = error instanceof Error && error.cause instanceof Error ? error.cause : error;
      throw new StorageError(`S3 request failed: ${String(reason)}`);
    } finally {
      clearTimeout(timer);
    }
  }

  /** The timeout runs only during a read, so a slow consumer does not trigger it. */
  async function* readChunks(response: Response, controller: AbortController) {
    if (!response.body) return;
    // With `redirect: 'error'`, fetch ignores `signal` once its Request is garbage-collected.
    const reader = response.body
      .pipeThrough(new TransformStream<Uint8Array, Uint8Array>(), { signal: controller.signal })
      .getReader();
    for (;;) {
      const { done, value } = await awaitWithTimeout(reader.read(), controller);
      if (done) return;
      yield value;
    }
  }

  async function sendAttempt({ method, path, headers, body }: S3Request): Promise<S3Response> {
    const signed = await signer.sign(`${endpoint}/${bucket}/${path}`, { method, headers });
    // A compressed response would lack the object's Content-Length.
    signed.headers.set('accept-encoding', 'identity');
    const controller = new AbortController();
    const init = {
      method,
      headers: signed.headers,
      body: body && createBodyStream(body),
      duplex: 'half',
      signal: controller.signal,
      redirect: 'error',
    } as const;
    const response = await awaitWithTimeout(fetch(signed.url, init), controller);
    const stream = Readable.from(readChunks(response, controller), { objectMode: false });
    stream.once('close', () => controller.abort());
    return { status: response.status, headers: response.headers, body: stream };
  }

  /** A healthy cluster returns an occasional 5xx, and all these requests are idempotent. */
  async function sendRequest(request: S3Request): Promise<S3Response> {
    for (const delayMs of RETRY_DELAYS_MS) {
      const response = await sendAttempt(request);
      if (response.status < 500) return response;
      response.body.destroy();
      await sleep(delayMs);
    }
    return sendAttempt(request);
  }

  return { sendRequest };
}

function createBodyStream(chunks: Uint8Array[]): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      for (const chunk of chunks) controller.enqueue(chunk);
      controller.close();
    },
  });
}

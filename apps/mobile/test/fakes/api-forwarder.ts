import {
  request as createRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

export interface BufferedRequest {
  method: string;
  /** Includes the query string. */
  path: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface BufferedResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

function openRequest(apiUrl: string, { method, path, headers }: BufferedRequest) {
  return createRequest(apiUrl, { method, path, headers, agent: false });
}

export async function forwardRequest(
  apiUrl: string,
  request: BufferedRequest,
): Promise<BufferedResponse> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    openRequest(apiUrl, request).on('response', resolve).on('error', reject).end(request.body);
  });
  const { statusCode = 502, headers } = response;
  return { status: statusCode, headers, body: await buffer(response) };
}

/** Sends the headers and the first half of the body, then closes the connection. */
export function forwardTruncatedRequest(apiUrl: string, request: BufferedRequest): Promise<void> {
  const firstHalf = request.body.subarray(0, Math.floor(request.body.length / 2));
  return new Promise((resolve) => {
    // Destroying a request before its response emits `error`, which is the expected outcome.
    const apiRequest = openRequest(apiUrl, request)
      .on('error', () => resolve())
      .on('close', resolve);
    apiRequest.write(firstHalf, () => apiRequest.destroy());
  });
}

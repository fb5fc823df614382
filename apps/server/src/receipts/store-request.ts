import type { z } from 'zod';
import { ApiError } from '../http/api-error';

const STORE_TIMEOUT_MS = 10_000;
const RETRY_AFTER_SECONDS = 30;

export interface StoreResponse {
  host: string;
  status: number;
  /** `null` unless the request succeeded with a body. */
  body: unknown;
}

export function createStoreUnavailableError(message: string): ApiError {
  return new ApiError('store_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/** Errors name only the host of `url`, because its path can hold a purchase token. */
export async function sendStoreRequest(url: string, request: RequestInit): Promise<StoreResponse> {
  const { host } = new URL(url);
  try {
    const response = await fetch(url, {
      ...request,
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    const text = await response.text();
    return { host, status: response.status, body: response.ok && text ? JSON.parse(text) : null };
  } catch (error) {
    throw createStoreUnavailableError(`The request to ${host} failed: ${String(error)}`);
  }
}

export function assertStoreSuccess({ host, status }: StoreResponse): void {
  if (status >= 300) throw createStoreUnavailableError(`${host} replied with status ${status}`);
}

export function parseStoreResponse<Body>(schema: z.ZodType<Body>, response: StoreResponse): Body {
  assertStoreSuccess(response);
  const result = schema.safeParse(response.body);
  if (result.success) return result.data;
  const paths = result.error.issues.map(({ path }) => path.join('.') || 'body');
  throw createStoreUnavailableError(`${response.host} replied with invalid ${paths.join(', ')}`);
}

import { errorBodySchema, isApiErrorCode, resolveLocale } from '@vault/domain';
import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { z } from 'zod';
import { AppError } from '../errors/app-error';
import type { Platform } from '../platform/platform';

const REQUEST_TIMEOUT_MS = 30_000;

/** The access token of a signed-in user. */
export interface TokenSource {
  getAccessToken: () => Promise<string>;
  /** Makes `getAccessToken` refresh, unless `accessToken` has been replaced already. */
  invalidateAccessToken: (accessToken: string) => void;
}

function createAxios({ apiUrl, device }: Platform): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'Accept-Language': resolveLocale(device.getLanguageTags()) },
  });
}

/** For routes without a session. Requests reject with an `AppError`. */
export function createPublicClient(platform: Platform): AxiosInstance {
  const client = createAxios(platform);
  client.interceptors.response.use(null, throwAppError);
  return client;
}

/** Like `createPublicClient`, but sends the access token, and retries once with a new one. */
export function createAuthorizedClient(platform: Platform, tokens: TokenSource): AxiosInstance {
  const client = createAxios(platform);

  client.interceptors.request.use(async (config) => {
    config.headers.setAuthorization(`Bearer ${await tokens.getAccessToken()}`);
    return config;
  });
  client.interceptors.response.use(null, async (error: unknown) => {
    if (!isAxiosError(error) || !error.response) throw error;
    // Other 401s, such as `invalid_code`, refuse the body. Sending it again would use an attempt.
    if (toAppError(error.response).code !== 'unauthorized') throw error;
    const { config } = error.response;
    tokens.invalidateAccessToken(String(config.headers.Authorization).replace('Bearer ', ''));
    config.headers.setAuthorization(`Bearer ${await tokens.getAccessToken()}`);
    return axios.request(config);
  });
  client.interceptors.response.use(null, throwAppError);
  return client;
}

/** A response that is not the API's, such as a captive portal's page, counts as a network error. */
export function parseResponse<Body>(schema: z.ZodType<Body>, { data }: { data: unknown }): Body {
  const result = schema.safeParse(data);
  if (!result.success) throw new AppError('network', 'The response body does not match its schema');
  return result.data;
}

export function assertStatus({ status }: { status: number }, expectedStatus: number): void {
  if (status === expectedStatus) return;
  throw new AppError('network', `status ${status} is not expectedStatus ${expectedStatus}`);
}

function throwAppError(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  if (!error.response) throw new AppError('network', error.message);
  throw toAppError(error.response);
}

function toAppError(response: { status: number; data: unknown }): AppError {
  const { code, message, details } = parseResponse(errorBodySchema, response);
  if (isApiErrorCode(code)) return new AppError(code, message, details);
  // A refusal by a newer server must stay a refusal, or its endless retry would block the outbox.
  const isRefused = response.status < 500 && ![401, 429].includes(response.status);
  return new AppError(isRefused ? 'invalid_request' : 'unknown', message, details);
}

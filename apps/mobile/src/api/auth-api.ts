import {
  sessionTokensSchema,
  type Credentials,
  type PasswordReset,
  type RefreshRequest,
  type SessionTokens,
} from '@vault/domain';
import type { Platform } from '../platform/platform';
import { findPreviousUserId } from '../session/previous-users';
import { assertStatus, createPublicClient, parseResponse } from './http-client';

async function requestTokens(
  platform: Platform,
  url: string,
  body: object,
): Promise<SessionTokens> {
  return parseResponse(sessionTokensSchema, await createPublicClient(platform).post(url, body));
}

async function sendSignIn(
  platform: Platform,
  url: string,
  credentials: Credentials,
): Promise<SessionTokens> {
  const previousUserId = await findPreviousUserId(platform.secretStore, credentials.email);
  return requestTokens(platform, url, { ...credentials, previousUserId });
}

export async function requestCode(platform: Platform, email: string): Promise<void> {
  assertStatus(await createPublicClient(platform).post('/v1/auth/codes', { email }), 202);
}

export function requestSession(
  platform: Platform,
  credentials: Credentials,
): Promise<SessionTokens> {
  return sendSignIn(platform, '/v1/auth/sessions', credentials);
}

export function resetPassword(platform: Platform, reset: PasswordReset): Promise<SessionTokens> {
  return sendSignIn(platform, '/v1/auth/password-resets', reset);
}

export function refreshTokens(platform: Platform, request: RefreshRequest): Promise<SessionTokens> {
  return requestTokens(platform, '/v1/auth/refresh', request);
}

import type { Clock } from '@vault/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { parseStoreResponse, sendStoreRequest } from '../store-request';
import type { GoogleSettings } from '../store-settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFETIME_MS = 5 * 60_000;
const EXPIRY_MARGIN_MS = 60_000;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that resolves to the service account's current OAuth access token. */
export function createAccessTokenSource(
  settings: GoogleSettings,
  tokenUrl: string,
  clock: Clock,
): () => Promise<string> {
  let cachedToken = { accessToken: '', expiresAtMs: 0 };

  return async function getAccessToken() {
    const now = clock.getNow();
    if (now.getTime() < cachedToken.expiresAtMs - EXPIRY_MARGIN_MS) return cachedToken.accessToken;

    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.GOOGLE_PLAY_CLIENT_EMAIL)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
      .sign(settings.GOOGLE_PLAY_PRIVATE_KEY);
    const response = await sendStoreRequest(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
    });
    const { access_token, expires_in } = parseStoreResponse(tokenResponseSchema, response);
    cachedToken = { accessToken: access_token, expiresAtMs: now.getTime() + expires_in * 1000 };
    return access_token;
  };
}

import type { Clock } from '@vault/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import { ApiError } from '../../http/api-error';
import { createStoreUnavailableError } from '../store-request';
import type { GoogleSettings } from '../store-settings';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Returns a function that checks the Authorization header of a Pub/Sub push request. */
export function createPushAuthenticator(
  settings: GoogleSettings,
  publicKeysUrl: string,
  clock: Clock,
): (authorization: string | undefined) => Promise<void> {
  const publicKeys = createRemoteJWKSet(new URL(publicKeysUrl));

  async function verifyIdToken(idToken: string): Promise<JWTPayload> {
    try {
      const { payload } = await jwtVerify(idToken, publicKeys, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: settings.GOOGLE_PLAY_PUSH_AUDIENCE,
        currentDate: clock.getNow(),
      });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        throw new ApiError('unauthorized', `The push token is missing or invalid: ${error.code}`);
      }
      throw createStoreUnavailableError(`The request to ${publicKeysUrl} failed: ${String(error)}`);
    }
  }

  return async function authenticatePush(authorization = '') {
    const claims = await verifyIdToken(authorization.replace(/^Bearer /i, ''));
    // Google signs a token with any audience for any of its customers.
    if (claims.email === settings.GOOGLE_PLAY_PUSH_EMAIL && claims.email_verified === true) return;
    throw new ApiError('unauthorized', "The push token's email is not GOOGLE_PLAY_PUSH_EMAIL");
  };
}

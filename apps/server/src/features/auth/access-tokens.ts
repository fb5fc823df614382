import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const payloadSchema = z.object({ sub: z.string(), sid: z.string() });

export interface AccessTokenClaims {
  authId: string;
  sessionId: string;
}

export function signAccessToken(
  key: Buffer,
  claims: AccessTokenClaims,
  now: Date,
): Promise<string> {
  return new SignJWT({ sub: claims.authId, sid: claims.sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(key);
}

export async function verifyAccessToken(
  key: Buffer,
  accessToken: string,
  now: Date,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify(accessToken, key, {
      algorithms: [ALGORITHM],
      currentDate: now,
    });
    const { sub, sid } = payloadSchema.parse(payload);
    return { authId: sub, sessionId: sid };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('unauthorized', `The access token is missing or invalid: ${error.code}`);
  }
}

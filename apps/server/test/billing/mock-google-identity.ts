import { generateKeyPairSync, randomUUID } from 'node:crypto';
import fastifyFormbody from '@fastify/formbody';
import type { Clock } from '@vault/domain';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';

const TOKEN_LIFETIME_SECONDS = 3600;
const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pushKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const GOOGLE_PLAY_ENVIRONMENT = {
  GOOGLE_PLAY_PACKAGE_NAME: 'eu.careervault.app',
  GOOGLE_PLAY_CLIENT_EMAIL: 'billing@vault.example',
  GOOGLE_PLAY_PRIVATE_KEY: serviceAccountKeys.privateKey
    .export({ type: 'pkcs8', format: 'pem' })
    .toString(),
  GOOGLE_PLAY_PUSH_EMAIL: 'push@vault.example',
  GOOGLE_PLAY_PUSH_AUDIENCE: 'career-vault',
};

/** Returns the token that Pub/Sub sends with an authenticated push request. */
export function signPushToken(
  now: Date,
  claims: JWTPayload = {},
  key = pushKeys.privateKey,
): Promise<string> {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: GOOGLE_PLAY_ENVIRONMENT.GOOGLE_PLAY_PUSH_AUDIENCE,
    email: GOOGLE_PLAY_ENVIRONMENT.GOOGLE_PLAY_PUSH_EMAIL,
    email_verified: true,
    exp: now.getTime() / 1000 + TOKEN_LIFETIME_SECONDS,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'push' })
    .sign(key);
}

/** Serves `/certs` and `/token`. Returns a function that checks an Authorization header. */
export function registerIdentityRoutes(app: FastifyInstance, clock: Clock) {
  const expiryByAuthorization = new Map<string | undefined, number>();
  app.register(fastifyFormbody);

  app.get('/certs', () => ({
    keys: [{ ...pushKeys.publicKey.export({ format: 'jwk' }), kid: 'push', alg: 'RS256' }],
  }));

  app.post<{ Body: { grant_type: string; assertion: string } }>(
    '/token',
    async (request, reply) => {
      const { payload } = await jwtVerify(request.body.assertion, serviceAccountKeys.publicKey, {
        issuer: GOOGLE_PLAY_ENVIRONMENT.GOOGLE_PLAY_CLIENT_EMAIL,
        audience: `${app.listeningOrigin}/token`,
        requiredClaims: ['iat', 'exp'],
        currentDate: clock.getNow(),
      });
      const isValidGrant =
        request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (!isValidGrant) return reply.status(400).send({ error: 'invalid_grant' });

      const accessToken = randomUUID();
      const expiresAtMs = clock.getNow().getTime() + TOKEN_LIFETIME_SECONDS * 1000;
      expiryByAuthorization.set(`Bearer ${accessToken}`, expiresAtMs);
      return {
        access_token: accessToken,
        expires_in: TOKEN_LIFETIME_SECONDS,
        token_type: 'Bearer',
      };
    },
  );

  return function isAuthorized(authorization: string | undefined): boolean {
    return clock.getNow().getTime() < (expiryByAuthorization.get(authorization) ?? 0);
  };
}

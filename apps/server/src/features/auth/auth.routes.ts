import {
  codeRequestSchema,
  credentialsSchema,
  passwordResetSchema,
  refreshRequestSchema,
  sessionTokensSchema,
} from '@vault/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getClientNetwork } from '../../http/client-network';
import type { HttpServer } from '../../http/http-server';
import type { RateLimit } from '../../http/rate-limiter';
import { getRequestLocale } from '../../http/request-locale';
import { resetPassword, signInWithCode, signInWithPassword } from './auth.service';
import { sendCode } from './one-time-codes';
import { refreshSession } from './sessions.service';

const SIGN_INS_PER_IP: RateLimit = { name: 'signInsPerIp', maxCount: 400, windowSeconds: 600 };
const REFRESHES_PER_IP: RateLimit = { name: 'refreshesPerIp', maxCount: 2000, windowSeconds: 600 };

const tokensResponse = { 200: sessionTokensSchema };

export function registerAuthRoutes(server: HttpServer, dependencies: Dependencies): void {
  server.post(
    '/v1/auth/codes',
    {
      schema: {
        summary: 'Send a one-time code',
        body: codeRequestSchema,
        response: { 202: z.undefined().describe('Sent') },
      },
    },
    async (request, reply) => {
      const locale = getRequestLocale(request);
      await sendCode(dependencies, { ...request.body, purpose: 'signIn', locale, ip: request.ip });
      return reply.status(202).send();
    },
  );

  server.post(
    '/v1/auth/sessions',
    {
      schema: {
        summary: 'Sign in; the first valid code creates the account',
        body: credentialsSchema,
        response: tokensResponse,
      },
    },
    async (request) => {
      await dependencies.rateLimiter.consumeLimit(SIGN_INS_PER_IP, getClientNetwork(request));
      if ('password' in request.body) return signInWithPassword(dependencies, request.body);
      return signInWithCode(dependencies, request.body, getRequestLocale(request));
    },
  );

  server.post(
    '/v1/auth/password-resets',
    {
      schema: {
        summary: 'Set the password, end all sessions and sign in',
        body: passwordResetSchema,
        response: tokensResponse,
      },
    },
    async (request) => {
      await dependencies.rateLimiter.consumeLimit(SIGN_INS_PER_IP, getClientNetwork(request));
      return resetPassword(dependencies, request.body, getRequestLocale(request));
    },
  );

  server.post(
    '/v1/auth/refresh',
    {
      schema: {
        summary: 'Rotate the refresh token',
        body: refreshRequestSchema,
        response: tokensResponse,
      },
    },
    async (request) => {
      await dependencies.rateLimiter.consumeLimit(REFRESHES_PER_IP, getClientNetwork(request));
      return refreshSession(dependencies, request.body);
    },
  );
}

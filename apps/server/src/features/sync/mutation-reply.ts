import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { RateLimit } from '../../http/rate-limiter';
import { noContentResponse } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { runIdempotentMutation, runMutation, type MutationContext } from './mutation';

const MUTATIONS_PER_USER: RateLimit = {
  name: 'mutationsPerUser',
  maxCount: 50_000,
  windowSeconds: 86_400,
};

const headersSchema = z.looseObject({ 'idempotency-key': z.string().min(1).max(100).optional() });

/** The part of the route schema that all mutations of the sync protocol share. */
export const mutationRouteSchema = { headers: headersSchema, response: noContentResponse };

export async function replyToMutation(
  dependencies: Dependencies,
  reply: FastifyReply,
  applyMutation: (context: MutationContext) => Promise<void>,
): Promise<void> {
  const userId = getSession(reply.request).user.id;
  await dependencies.rateLimiter.consumeLimit(MUTATIONS_PER_USER, userId);

  const idempotencyKey = reply.request.headers['idempotency-key'];
  if (typeof idempotencyKey === 'string') {
    await runIdempotentMutation(dependencies, userId, idempotencyKey, applyMutation);
  } else {
    await runMutation(dependencies, userId, applyMutation);
  }
  await reply.status(204).send();
}

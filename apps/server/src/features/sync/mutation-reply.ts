import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { noContentResponse } from '../../http/validation';
import { getSession } from '../auth/require-session';
import { runIdempotentMutation, runMutation, type MutationContext } from './mutation';

const headersSchema = z.looseObject({ 'idempotency-key': z.string().min(1).max(100).optional() });

/** The part of the route schema that all mutations of the sync protocol share. */
export const mutationRouteSchema = { headers: headersSchema, response: noContentResponse };

export async function replyToMutation(
  dependencies: Dependencies,
  reply: FastifyReply,
  applyMutation: (context: MutationContext) => Promise<void>,
): Promise<void> {
  const userId = getSession(reply.request).user.id;
  const idempotencyKey = reply.request.headers['idempotency-key'];
  if (typeof idempotencyKey === 'string') {
    await runIdempotentMutation(dependencies, userId, idempotencyKey, applyMutation);
  } else {
    await runMutation(dependencies, userId, applyMutation);
  }
  await reply.status(204).send();
}

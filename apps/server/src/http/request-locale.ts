import { resolveLocale, type Locale } from '@vault/domain';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function getRequestLocale(request: FastifyRequest): Locale {
  return resolveLocale(new Negotiator(request).languages());
}

import fastifyFormbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { ApiError } from '../http/api-error';
import { prepareErrorReply } from '../http/error-handler';
import type { HttpServer } from '../http/http-server';
import { registerScope } from '../http/scope';
import { MessagePage } from './MessagePage';
import { getPageContext, type PageContext } from './page-context';
import { sendPage } from './send-page';
import { PAGE_TEXTS } from './texts';

const MAX_FORM_BODY_BYTES = 64 * 1024;
const REFUSAL_STATUS_CODES = [400, 403, 413, 415];

/** Routes in this scope parse forms, refuse cross-site posts and report errors as pages. */
export function registerPageScope(
  server: HttpServer,
  config: Config,
  configureScope: (scope: HttpServer) => void,
): void {
  registerScope(server, (scope) => {
    scope.removeAllContentTypeParsers();
    scope.register(fastifyFormbody, { bodyLimit: MAX_FORM_BODY_BYTES });
    scope.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, hide: true };
    });
    scope.addHook('onRequest', (request, _reply, done) => {
      if (isCrossSitePost(request)) throw new ApiError('forbidden', 'The POST is cross-site');
      done();
    });
    scope.setErrorHandler((error: Error, request, reply) => {
      sendErrorPage(reply, getPageContext(request, config), error);
    });
    registerScope(scope, configureScope);
  });
}

export function sendErrorPage(reply: FastifyReply, context: PageContext, error: Error): void {
  prepareErrorReply(error, reply);
  const texts = PAGE_TEXTS[context.locale].errorPages[getErrorKind(reply.statusCode)];
  sendPage(reply, <MessagePage context={context} {...texts} />);
}

function getErrorKind(statusCode: number) {
  if (statusCode === 429) return 'rateLimited';
  return REFUSAL_STATUS_CODES.includes(statusCode) ? 'refused' : 'failed';
}

/** `Origin` cannot be used: under `Referrer-Policy: no-referrer`, browsers send it as `null`. */
function isCrossSitePost({ method, headers }: FastifyRequest): boolean {
  const site = headers['sec-fetch-site'];
  return method === 'POST' && (site === 'cross-site' || site === 'same-site');
}

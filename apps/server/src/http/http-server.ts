import type { IncomingHttpHeaders } from 'node:http';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from './api-error';
import { sendJsonError } from './error-handler';
import { compileFieldSpellingAssertion, parseInput } from './validation';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const SOCKET_IDLE_TIMEOUT_MS = 180_000;
// Allows an upload of 25 MB at 120 kbit/s.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

export type HttpServer = ReturnType<typeof createHttpServer>;

export function createHttpServer(
  logger: FastifyBaseLogger,
  trustedProxies: string[],
  sendUrlError: (error: Error, reply: FastifyReply) => void,
) {
  const server = Fastify({
    loggerInstance: logger,
    // URLs hold link tokens and upload tickets, so only the route pattern is logged.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    routerOptions: { ignoreDuplicateSlashes: true, ignoreTrailingSlash: true },
    // Admission control sends this 503, with Retry-After and an error code.
    return503OnClosing: false,
    // A malformed URL fails before any hook runs.
    frameworkErrors: (error, _request, reply) =>
      sendUrlError(error, reply.headers(SECURITY_HEADERS)),
  }).withTypeProvider<ZodTypeProvider>();

  server.removeContentTypeParser('text/plain');
  server.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const assertFieldSpelling = compileFieldSpellingAssertion(schema);
    return (input: unknown) => {
      if (httpPart === 'body') assertFieldSpelling(input);
      return { value: parseInput(schema, input) };
    };
  });
  server.setSerializerCompiler<z.ZodType>(({ schema }) => {
    // Parsing strips the fields that `schema` does not declare.
    const compiledSchema = z.compile(schema);
    return (body) => JSON.stringify(compiledSchema.parse(body));
  });
  server.setErrorHandler(sendJsonError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });

  server.addHook('onRequest', ({ raw }, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    // Many clients send a default Content-Type without a body, which Fastify would refuse.
    if (!hasBody(raw.headers)) delete raw.headers['content-type'];
    done();
  });
  server.addHook(
    'onResponse',
    ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
      log.info(
        { method, route: routeOptions.url, statusCode, elapsedMs: Math.round(elapsedTime) },
        'Request completed',
      );
      done();
    },
  );
  return server;
}

function hasBody(headers: IncomingHttpHeaders): boolean {
  return 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
}

import { ERROR_STATUS_BY_CODE, type ErrorBody } from '@vault/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isForeignKeyViolation } from '../database/constraint-errors';
import { PdfError } from '../pdf/pdf-error';
import { isTransientError } from '../transient-errors';
import { ApiError } from './api-error';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

export function toApiError(error: FastifyError | Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof PdfError) return new ApiError(error.code, error.message, error.details);
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'A referenced record was deleted during the request');
  }
  // A client's abort is also ECONNRESET, but Fastify gives that error a `statusCode`.
  const statusCode = 'statusCode' in error ? error.statusCode : undefined;
  if (statusCode === undefined && isTransientError(error)) {
    return new ApiError('service_unavailable', 'The database or the file store is unavailable');
  }

  switch (statusCode) {
    case 400:
      return new ApiError('invalid_request', 'The URL or the JSON body is malformed');
    case 413:
      return new ApiError('request_too_large', 'The request body exceeds bodyLimit');
    case 414:
      return new ApiError('not_found', 'A path parameter exceeds maxParamLength');
    case 415:
      return new ApiError('unsupported_media_type', 'Content-Type must be application/json');
    default:
      return new ApiError('internal_error', 'The server failed to handle the request');
  }
}

/** Logs a server fault, sets the status and headers for `error`, and returns its public form. */
export function prepareErrorReply(error: Error, reply: FastifyReply): ApiError {
  const apiError = toApiError(error);
  const status = ERROR_STATUS_BY_CODE[apiError.code];
  if (status >= 500) reply.log.error({ err: error }, 'Request failed');

  // A download that fails before its first byte has already set these headers.
  for (const name of ['content-disposition', 'content-length', 'content-type']) {
    reply.removeHeader(name);
    reply.raw.removeHeader(name);
  }
  // Fastify closes the connection, so a client that is still sending would get EPIPE, not the 413.
  if (status === 413) reply.removeHeader('connection');
  if (status === 429 || status === 503) {
    reply.header('retry-after', apiError.details?.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
  }
  reply.status(status);
  return apiError;
}

export function sendJsonError(error: Error, _request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = prepareErrorReply(error, reply);
  reply.send({ code, message, details } satisfies ErrorBody);
}

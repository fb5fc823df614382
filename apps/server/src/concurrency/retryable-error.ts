import { ApiError } from '../http/api-error';

const RETRY_AFTER_SECONDS = 5;

/** For a failure that says nothing about the request, such as overload. */
export function createRetryableError(message: string): ApiError {
  return new ApiError('service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

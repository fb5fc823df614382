import { ApiError } from '../http/api-error';

const RETRY_AFTER_SECONDS = 5;

export function createOverloadError(message: string): ApiError {
  return new ApiError('service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

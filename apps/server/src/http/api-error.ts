import type { ApiErrorCode, ErrorDetails } from '@vault/domain';

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

/** The one reply for a record that is missing and for one that belongs to another account. */
export function createNotFoundError(recordName: string, id: string): ApiError {
  return new ApiError('not_found', `No ${recordName} with id ${id}`);
}

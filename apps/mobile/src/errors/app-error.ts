import {
  ERROR_STATUS_BY_CODE,
  isApiErrorCode,
  type ApiErrorCode,
  type ErrorDetails,
} from '@vault/domain';

type LocalErrorCode =
  | 'changes_not_synced'
  | 'database_key_lost'
  | 'disk_full'
  | 'document_changed'
  | 'network'
  | 'secret_store_failed'
  | 'unknown';

export type ErrorCode = ApiErrorCode | LocalErrorCode;

/** The serialisable part of an error, from which its translated message is chosen. */
export interface Failure {
  code: ErrorCode;
  details?: ErrorDetails;
}

export class AppError extends Error implements Failure {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

// SQLite, Android and iOS report a full disk only through their messages.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

export function toFailure(error: unknown): Failure {
  if (error instanceof AppError) return { code: error.code, details: error.details };
  return { code: DISK_FULL_PATTERN.test(String(error)) ? 'disk_full' : 'unknown' };
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Whether the API refused the request itself, so that sending it again would not help. */
export function isRefusal({ code }: Failure): boolean {
  if (!isApiErrorCode(code)) return false;
  const status = ERROR_STATUS_BY_CODE[code];
  return status < 500 && status !== 401 && status !== 429;
}

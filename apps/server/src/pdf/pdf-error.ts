import type { ErrorDetails } from '@vault/domain';

const RETRY_AFTER_SECONDS = 5;

export type PdfErrorCode =
  | 'invalid_pdf'
  | 'pdf_password_required'
  | 'pdf_password_incorrect'
  | 'too_many_pages'
  | 'pdf_too_complex'
  | 'service_unavailable';

export class PdfError extends Error {
  override readonly name = 'PdfError';
  readonly code: PdfErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: PdfErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** For a failure that says nothing about the file, so the caller can retry. */
export function createUnavailableError(message: string): PdfError {
  return new PdfError('service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

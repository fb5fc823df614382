import type { ErrorDetails } from '@vault/domain';

export type PdfErrorCode =
  | 'invalid_pdf'
  | 'pdf_password_required'
  | 'pdf_password_incorrect'
  | 'too_many_pages'
  | 'pdf_too_complex';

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

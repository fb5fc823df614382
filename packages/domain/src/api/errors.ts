import { z } from 'zod';

export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  password_too_common: 400,
  expiry_out_of_range: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  code_expired: 401,
  document_limit_reached: 402,
  link_limit_reached: 402,
  paid_feature_required: 402,
  forbidden: 403,
  invalid_upload_ticket: 403,
  recent_sign_in_required: 403,
  not_found: 404,
  email_in_use: 409,
  file_version_conflict: 409,
  file_not_stored: 409,
  link_withdrawn: 409,
  purchase_in_use: 409,
  redactions_outdated: 409,
  file_too_large: 413,
  request_too_large: 413,
  unsupported_media_type: 415,
  account_limit_reached: 422,
  document_private: 422,
  invalid_pdf: 422,
  invalid_receipt: 422,
  merge_limit_exceeded: 422,
  merge_too_large: 422,
  pdf_password_incorrect: 422,
  pdf_password_required: 422,
  pdf_too_complex: 422,
  too_many_pages: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
  store_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** The figures that the user's message names. */
export const errorDetailsSchema = z
  .object({
    pageCount: z.number(),
    sizeBytes: z.number(),
    retryAfterSeconds: z.number(),
    /** For `merge_too_large`: the largest documents first. */
    documentIds: z.array(z.string()),
  })
  .partial();

/** `code` is a plain string here because a newer server can send codes that a client lacks. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: errorDetailsSchema.optional(),
});

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
export type ErrorBody = z.infer<typeof errorBodySchema>;

export function isApiErrorCode(code: string): code is ApiErrorCode {
  return Object.keys(ERROR_STATUS_BY_CODE).includes(code);
}

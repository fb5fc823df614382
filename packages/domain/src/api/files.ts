import { z } from 'zod';
import { idSchema } from '../validation/fields';

export const MAX_MERGE_DOCUMENT_COUNT = 100;
export const MAX_MERGE_PAGE_COUNT = 250;

/** Carries the percent-encoded password for `POST /v1/documents/unlock`. */
export const PDF_PASSWORD_HEADER = 'x-pdf-password';

export const uploadTicketRequestSchema = z.object({
  sizeBytes: z.int().min(0),
  /** The `fileVersion` that this upload replaces. Absent: whichever is current. */
  baseFileVersion: z.int32().min(0).optional(),
});

export const uploadTicketSchema = z.object({ uploadUrl: z.string() });

export const mergeRequestSchema = z.object({
  documentIds: z.array(idSchema).min(1),
  maxSizeBytes: z.int().positive().nullish(),
});

export type UploadTicketRequest = z.infer<typeof uploadTicketRequestSchema>;
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

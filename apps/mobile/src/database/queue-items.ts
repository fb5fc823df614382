import { errorDetailsSchema, isApiErrorCode, mutationSchema, type Mutation } from '@vault/domain';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import type { Failure } from '../errors/app-error';

const failureSchema: z.ZodType<Failure> = z.object({
  code: z.string().transform((code) => (isApiErrorCode(code) ? code : 'unknown')),
  details: errorDetailsSchema.optional(),
});

const queueItemSchema = z.object({
  id: z.string(),
  /** An acknowledged item stays until a snapshot that contains its effect is stored. */
  isAcknowledged: z.boolean(),
  /** Why the API refused the item. It is not sent again until the user retries it. */
  refusal: failureSchema.nullable(),
});

/** `id` is the mutation's idempotency key. */
export const outboxEntrySchema = queueItemSchema.extend({
  mutation: mutationSchema,
  createdAt: z.string(),
});

/** A document has at most one upload. */
export const uploadSchema = queueItemSchema.extend({
  documentId: z.string(),
  file: z.object({ fileSha256: z.string(), sizeBytes: z.number(), pageCount: z.number() }),
  /** The files that the user chose to replace. Any other file on the server is a conflict. */
  replacedSha256s: z.array(z.string()),
});

export type QueueItem = z.infer<typeof queueItemSchema>;
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type Upload = z.infer<typeof uploadSchema>;

export function createOutboxEntry(mutation: Mutation, now: Date): OutboxEntry {
  return {
    id: generateUuid(),
    isAcknowledged: false,
    refusal: null,
    // An entry that violates its schema would make the stored outbox unreadable.
    mutation: mutationSchema.parse(mutation),
    createdAt: now.toISOString(),
  };
}

export function createUpload(fields: Omit<Upload, keyof QueueItem>): Upload {
  return { ...fields, id: generateUuid(), isAcknowledged: false, refusal: null };
}

/** A refused new document is excluded: discarding it would cost its file. */
export function isDiscardable({ mutation, refusal }: OutboxEntry): boolean {
  return refusal !== null && mutation.type !== 'createDocument';
}

export function isPending({ isAcknowledged, refusal }: QueueItem): boolean {
  return !isAcknowledged && refusal === null;
}

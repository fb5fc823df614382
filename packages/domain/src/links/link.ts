import { z } from 'zod';
import {
  allowBlank,
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  digitsSchema,
  idSchema,
} from '../validation/fields';
import { tagRule } from '../validation/rules';

export const DEFAULT_LINK_DURATION_DAYS = 30;
export const MAX_LINK_DURATION_DAYS = 365;
/** Applies to `label` too, because the watermark falls back to it. */
export const MAX_RECIPIENT_NAME_LENGTH = 120;
const MAX_LINK_ITEM_COUNT = 2000;

export const linkSchema = z.object({
  id: z.string(),
  url: z.string(),
  label: z.string(),
  recipientName: z.string().nullable(),
  message: z.string().nullable(),
  /** The first instant at which the link is unavailable. */
  expiresAt: z.string(),
  /** The last calendar date on which the link works, in the owner's time zone. */
  lastDay: z.string(),
  /** As of the response. `getLinkState` gives the state at a later time. */
  state: z.enum(['active', 'expired', 'withdrawn']),
  hasPin: z.boolean(),
  watermark: z.boolean(),
  hideAge: z.boolean(),
  hideGender: z.boolean(),
  includeNewDocuments: z.boolean(),
  notifyOnFirstAccess: z.boolean(),
  isFair: z.boolean(),
  fairName: z.string().nullable(),
  /** The selected documents. `isDocumentServable` decides which of them recipients get. */
  documentIds: z.array(z.string()),
  positionIds: z.array(z.string()),
  createdAt: z.string(),
});

export const pinSchema = digitsSchema.refine((pin) => /^\d{4,6}$/.test(pin), tagRule('invalidPin'));

export const linkFieldsSchema = z.object({
  label: createRequiredTextSchema(MAX_RECIPIENT_NAME_LENGTH),
  recipientName: createOptionalTextSchema(MAX_RECIPIENT_NAME_LENGTH),
  message: createOptionalTextSchema(2000),
  /** A calendar date is the link's last day in the owner's time zone; a timestamp is exact. */
  expiresAt: z.union([
    calendarDateSchema,
    z.iso.datetime({ offset: true, error: 'expected a timestamp such as 2027-03-31T22:00:00Z' }),
  ]),
  /** `null` removes the PIN. */
  pin: allowBlank(pinSchema),
  watermark: z.boolean(),
  hideAge: z.boolean(),
  hideGender: z.boolean(),
  includeNewDocuments: z.boolean(),
  notifyOnFirstAccess: z.boolean(),
  isFair: z.boolean(),
  fairName: createOptionalTextSchema(120),
  documentIds: z.array(idSchema).max(MAX_LINK_ITEM_COUNT),
  positionIds: z.array(idSchema).max(MAX_LINK_ITEM_COUNT),
});

export const linkPatchSchema = linkFieldsSchema.partial();
export const linkInputSchema = linkPatchSchema.required({ label: true, documentIds: true }).extend({
  /** Makes the request repeatable: a known `id` returns its link and changes nothing. */
  id: idSchema.optional(),
});

export type Link = z.infer<typeof linkSchema>;
export type LinkState = Link['state'];
export type LinkFields = z.infer<typeof linkFieldsSchema>;
export type LinkInput = z.infer<typeof linkInputSchema>;
export type LinkPatch = z.infer<typeof linkPatchSchema>;

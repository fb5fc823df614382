import { z } from 'zod';
import {
  allowBlank,
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  sha256Schema,
} from '../validation/fields';
import { tagRule } from '../validation/rules';
import { certTypeCodeSchema } from './cert-type';

export const DOCUMENT_CATEGORIES = [
  'certificate',
  'reference',
  'cv',
  'payslip',
  'id',
  'other',
] as const;
export const REMINDER_LEAD_DAYS = [30, 14, 7] as const;
export const MAX_DOCUMENT_TEXT_LENGTH = 200;
export const MAX_FILE_SIZE_BYTES = 26_214_400;
export const MAX_PAGE_COUNT = 30;
export const MAX_REDACTION_COUNT = 300;
export const PDF_MIME_TYPE = 'application/pdf';

const fractionSchema = z.number().min(0).max(1);

/** A box in fractions of the displayed page, from its top-left corner. */
const redactionSchema = z.object({
  pageIndex: z.int().min(0).lt(MAX_PAGE_COUNT),
  left: fractionSchema,
  top: fractionSchema,
  width: fractionSchema.positive(),
  height: fractionSchema.positive(),
});

export const documentSchema = z.object({
  id: z.string(),
  positionId: z.string().nullable(),
  title: z.string(),
  issuer: z.string().nullable(),
  issueDate: z.string().nullable(),
  certType: z.string().nullable(),
  validUntil: z.string().nullable(),
  /** The owner's switch alone. `isPrivateDocument` also considers the category. */
  isPrivate: z.boolean(),
  category: z.enum(DOCUMENT_CATEGORIES),
  reminderLeadDays: z.literal(REMINDER_LEAD_DAYS),
  /** The reminder is dismissed while this equals `validUntil`, so a new date revives it. */
  reminderDismissedFor: z.string().nullable(),
  redactions: z.array(redactionSchema),
  /** The file on which `redactions` were drawn. */
  redactedFileSha256: z.string().nullable(),
  /** 0 until a file is stored; the following four fields are `null` until then. */
  fileVersion: z.number(),
  fileSha256: z.string().nullable(),
  mimeType: z.string().nullable(),
  pageCount: z.number().nullable(),
  sizeBytes: z.number().nullable(),
  isSigned: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const documentFieldsSchema = z.object({
  positionId: allowBlank(idSchema),
  title: createRequiredTextSchema(MAX_DOCUMENT_TEXT_LENGTH),
  issuer: createOptionalTextSchema(MAX_DOCUMENT_TEXT_LENGTH),
  issueDate: allowBlank(calendarDateSchema),
  certType: allowBlank(certTypeCodeSchema),
  validUntil: allowBlank(calendarDateSchema),
  isPrivate: z.boolean(),
  category: z.enum(DOCUMENT_CATEGORIES),
  reminderLeadDays: z.literal(REMINDER_LEAD_DAYS),
  reminderDismissedFor: calendarDateSchema.nullable(),
  redactions: z.array(redactionSchema).max(MAX_REDACTION_COUNT),
  redactedFileSha256: sha256Schema.nullable(),
});

export const documentPatchSchema = documentFieldsSchema
  .extend({
    /** Limits which live links take a new or moved document. Absent: all that match. */
    linkIds: z.array(idSchema).max(1000),
    /** If present, the file's other stored boxes stay. Absent: `redactions` replace them all. */
    removedRedactions: documentFieldsSchema.shape.redactions,
  })
  .partial();

/** An absent `validUntil` is computed from `issueDate` and `certType`; `null` means no expiry. */
export const documentInputSchema = documentPatchSchema.required({ title: true, category: true });

/**
 * The fields that the owner types. The API does not check the order of the dates: after merging
 * edits from two phones that could reject a patch which also makes the document private.
 */
export const documentFormSchema = documentFieldsSchema
  .omit({
    reminderLeadDays: true,
    reminderDismissedFor: true,
    redactions: true,
    redactedFileSha256: true,
  })
  .refine(
    ({ issueDate, validUntil }) => !issueDate || !validUntil || issueDate <= validUntil,
    tagRule('validUntilBeforeIssueDate', ['validUntil']),
  );

export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];
export type ReminderLeadDays = (typeof REMINDER_LEAD_DAYS)[number];
export type Redaction = z.infer<typeof redactionSchema>;
export type VaultDocument = z.infer<typeof documentSchema>;
export type DocumentFields = z.infer<typeof documentFieldsSchema>;
export type DocumentInput = z.infer<typeof documentInputSchema>;
export type DocumentPatch = z.infer<typeof documentPatchSchema>;

export const DEFAULT_DOCUMENT_FIELDS: Omit<DocumentFields, 'title' | 'category'> = {
  positionId: null,
  issuer: null,
  issueDate: null,
  certType: null,
  validUntil: null,
  isPrivate: false,
  reminderLeadDays: 30,
  reminderDismissedFor: null,
  redactions: [],
  redactedFileSha256: null,
};

/** The file fields of a document that has no stored file. */
export const EMPTY_FILE_FIELDS = {
  fileVersion: 0,
  fileSha256: null,
  mimeType: null,
  pageCount: null,
  sizeBytes: null,
  isSigned: false,
} satisfies Partial<VaultDocument>;

export function isPrivateCategory(category: DocumentCategory): boolean {
  return category === 'payslip' || category === 'id';
}

export function isPrivateDocument(
  document: Pick<VaultDocument, 'isPrivate' | 'category'>,
): boolean {
  return document.isPrivate || isPrivateCategory(document.category);
}

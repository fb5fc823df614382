import {
  calendarDateSchema,
  computeValidUntil,
  DOCUMENT_CATEGORIES,
  documentFormSchema,
  isPrivateCategory,
  isPrivateDocument,
  suggestPosition,
  type CalendarDate,
  type CertType,
  type ExtractedFields,
  type Position,
  type VaultDocument,
} from '@vault/domain';
import { z } from 'zod';

const formValuesSchema = z.object({
  title: z.string(),
  issuer: z.string().nullable(),
  issueDate: z.string().nullable(),
  certType: z.string().nullable(),
  validUntil: z.string().nullable(),
  doesNotExpire: z.boolean(),
  positionId: z.string().nullable(),
  /** `null` until it is recognised or chosen. */
  category: z.enum(DOCUMENT_CATEGORIES).nullable(),
  isPrivate: z.boolean(),
});

export type FormValues = z.infer<typeof formValuesSchema>;
export type SubmittedFields = z.infer<typeof documentFormSchema>;

export const FORM_FIELD_NAMES = formValuesSchema.keyof().options;

export const EMPTY_FORM_VALUES: FormValues = {
  title: '',
  issuer: null,
  issueDate: null,
  certType: null,
  validUntil: null,
  doesNotExpire: false,
  positionId: null,
  category: null,
  isPrivate: false,
};

export function isFormPrivate({
  category,
  isPrivate,
}: Pick<FormValues, 'category' | 'isPrivate'>): boolean {
  return isPrivateDocument({ isPrivate, category: category ?? 'other' });
}

/** With a `defaultTitle`, the empty form is valid, so a failed recognition never blocks saving. */
export function createFormSchema(defaultTitle: string): z.ZodType<SubmittedFields, FormValues> {
  return formValuesSchema
    .transform(({ doesNotExpire, ...values }) => ({
      ...values,
      title: values.title.trim() || defaultTitle,
      validUntil: doesNotExpire ? null : values.validUntil,
      category: values.category ?? 'other',
      isPrivate: isFormPrivate(values),
    }))
    .pipe(documentFormSchema);
}

export function getDocumentValues(
  document: VaultDocument,
  certTypes: readonly CertType[],
): FormValues {
  return formValuesSchema.parse({
    ...document,
    // Keeps a pay slip private when only its category is changed.
    isPrivate: isPrivateDocument(document),
    doesNotExpire: document.validUntil === null && computeValidUntil(document, certTypes) !== null,
  });
}

/** The dates are left to the new certificate. */
export function getRenewalValues(renewedDocument: VaultDocument): FormValues {
  const { title, issuer, certType, positionId, category } = renewedDocument;
  const isPrivate = isPrivateDocument(renewedDocument);
  return { ...EMPTY_FORM_VALUES, title, issuer, certType, positionId, category, isPrivate };
}

/** `values.issueDate` can be half-typed text, for which the result is `null`. */
export function computeFormValidUntil(
  values: FormValues,
  certTypes: readonly CertType[],
): CalendarDate | null {
  const issueDate = calendarDateSchema.safeParse(values.issueDate).data;
  return computeValidUntil({ issueDate, certType: values.certType }, certTypes);
}

function applyExtractedFields(
  values: FormValues,
  extracted: ExtractedFields,
  positions: readonly Position[],
): FormValues {
  const isExtractedPrivate = extracted.category !== null && isPrivateCategory(extracted.category);
  return {
    ...values,
    title: values.title || (extracted.title ?? ''),
    issuer: extracted.issuer ?? values.issuer,
    issueDate: extracted.issueDate,
    certType: values.certType ?? extracted.certType,
    positionId: values.positionId ?? suggestPosition(extracted, positions)?.id ?? null,
    category: isExtractedPrivate ? extracted.category : (values.category ?? extracted.category),
    isPrivate: values.isPrivate || isExtractedPrivate,
  };
}

interface FormSources {
  initialValues: FormValues;
  /** `null` while recognition runs, after it failed, and for a stored document. */
  extractedFields: ExtractedFields | null;
  /** The fields that the user has changed. */
  userValues: Partial<FormValues>;
  certTypes: readonly CertType[];
  positions: readonly Position[];
}

/** `userValues` always win, whether they were entered before or after recognition finished. */
export function resolveFormValues(sources: FormSources): FormValues {
  const { initialValues, extractedFields, userValues, certTypes, positions } = sources;
  const prefilledValues = extractedFields
    ? applyExtractedFields(initialValues, extractedFields, positions)
    : initialValues;
  // A stored date that differs from the computed one was printed or typed, so it stays.
  const isInitialDateComputed =
    initialValues.validUntil === computeFormValidUntil(initialValues, certTypes);
  const validUntil =
    extractedFields?.validUntil ??
    (isInitialDateComputed ? null : initialValues.validUntil) ??
    computeFormValidUntil({ ...prefilledValues, ...userValues }, certTypes);

  return { ...prefilledValues, validUntil, ...userValues };
}

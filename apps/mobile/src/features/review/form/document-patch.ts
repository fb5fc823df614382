import {
  getChangedFields,
  isPrivateCategory,
  type DocumentPatch,
  type VaultDocument,
} from '@vault/domain';
import type { SubmittedFields } from './form-values';

/** `original` is the document as the form first showed it, so untouched fields are not sent. */
export function buildDocumentPatch(
  original: VaultDocument,
  fields: SubmittedFields,
  linkIds: string[],
): DocumentPatch {
  // While the category makes the document private, the switch is locked and so never an edit.
  const isPrivate = isPrivateCategory(fields.category) ? original.isPrivate : fields.isPrivate;
  const changedFields = getChangedFields(original, { ...fields, isPrivate });
  return 'positionId' in changedFields ? { ...changedFields, linkIds } : changedFields;
}

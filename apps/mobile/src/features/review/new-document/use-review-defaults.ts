import { isPrivateDocument, MAX_DOCUMENT_TEXT_LENGTH } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { useFormatters } from '../../../i18n/use-formatters';
import { selectDocuments } from '../../../store/selectors';
import { useToday } from '../../../ui/form/use-today';
import type { ReviewRoute } from '../close-review';
import { EMPTY_FORM_VALUES, getRenewalValues } from '../form/form-values';
import { useDuplicateDocument } from '../use-duplicate-document';

function convertFileNameToTitle(fileName: string): string {
  const title = fileName.replace(/\.pdf$/i, '').replace(/[_\s\p{Cc}]+/gu, ' ');
  return title.slice(0, MAX_DOCUMENT_TEXT_LENGTH).trim();
}

/** What is known about a new document before recognition. */
export function useReviewDefaults({ params }: ReviewRoute, fileSha256: string) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { store } = useAccount();
  const today = useToday();
  const duplicate = useDuplicateDocument(fileSha256);

  const [defaults] = useState(() => {
    const { renewedDocumentId, positionId = null } = params.target;
    const renewedDocument = selectDocuments(store.getState()).find(
      ({ id }) => id === renewedDocumentId,
    );
    const values = renewedDocument
      ? getRenewalValues(renewedDocument)
      : { ...EMPTY_FORM_VALUES, positionId };
    const isPrivate = values.isPrivate || (duplicate !== undefined && isPrivateDocument(duplicate));
    const defaultTitle =
      convertFileNameToTitle(params.importedFile?.fileName ?? '') ||
      t('review.defaultTitle', { date: formatDate(today) });
    return { renewedDocument, defaultTitle, initialValues: { ...values, isPrivate } };
  });

  return { ...defaults, duplicate };
}

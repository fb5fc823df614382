import type { Locale } from '@vault/domain';
import { formatDate } from '../../../pages/format-date';
import type { DocumentView } from './view-model';

export function DocumentDetails({ document, locale }: { document: DocumentView; locale: Locale }) {
  const { issuer, issueDate } = document;
  return (
    <small>
      {issuer}
      {issueDate && <span>{formatDate(issueDate, locale)}</span>}
    </small>
  );
}

import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/store';
import { SensitiveDataSummary } from '../redaction/detection/SensitiveDataSummary';
import { selectHasQueuedChanges } from './link-selectors';
import { StatusNote } from './StatusNote';
import { useSelectedDocuments } from './use-selected-documents';

/** What `link` reveals against the owner's intent. Belongs above the button that shares it. */
export function LinkWarnings({ link }: { link: Link }) {
  const { t } = useTranslation();
  const { id, documentIds, hideAge, hideGender } = link;
  const documents = useSelectedDocuments(documentIds);
  const hasQueuedChanges = useAppSelector((state) => selectHasQueuedChanges(state, id));
  return (
    <>
      <SensitiveDataSummary documents={documents} hideAge={hideAge} hideGender={hideGender} />
      {hasQueuedChanges && (
        <StatusNote icon="cloud-alert" color="danger" message={t('links.queuedChanges')} />
      )}
    </>
  );
}

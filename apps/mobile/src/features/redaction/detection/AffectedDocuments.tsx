import type { VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { ListRow } from '../../../ui/rows/ListRow';

const ROW_BATCH_SIZE = 5;

interface AffectedDocumentsProps {
  /** The editor opens at `pageIndex`. */
  entries: { document: VaultDocument; reason: string; pageIndex: number | undefined }[];
}

/** Rows that open the editor. Rendered in batches, because they are nested in a virtualised list. */
export function AffectedDocuments({ entries }: AffectedDocumentsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [maxRowCount, setMaxRowCount] = useState(ROW_BATCH_SIZE);

  return (
    <>
      {entries.slice(0, maxRowCount).map(({ document, reason, pageIndex }) => (
        <ListRow
          key={document.id}
          title={document.title}
          subtitle={reason}
          hasChevron
          onPress={() => navigation.navigate('Redaction', { documentId: document.id, pageIndex })}
        />
      ))}
      {entries.length > maxRowCount && (
        <ListRow
          icon="chevron-down"
          title={t('redaction.notice.more', { remainingCount: entries.length - maxRowCount })}
          onPress={() => setMaxRowCount(maxRowCount + ROW_BATCH_SIZE)}
        />
      )}
    </>
  );
}

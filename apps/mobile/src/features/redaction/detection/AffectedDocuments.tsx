import type { VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { ListRow } from '../../../ui/rows/ListRow';

const PAGE_SIZE = 10;

interface AffectedDocumentsProps {
  entries: { document: VaultDocument; reason: string }[];
}

/** Rows that open each document's editor. Paged, because they are nested in a virtualised list. */
export function AffectedDocuments({ entries }: AffectedDocumentsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE);

  return (
    <>
      {entries.slice(0, maxRowCount).map(({ document, reason }) => (
        <ListRow
          key={document.id}
          title={document.title}
          subtitle={reason}
          hasChevron
          onPress={() => navigation.navigate('Redaction', { documentId: document.id })}
        />
      ))}
      {entries.length > maxRowCount && (
        <ListRow
          icon="chevron-down"
          title={t('redaction.notice.more', { remainingCount: entries.length - maxRowCount })}
          onPress={() => setMaxRowCount(maxRowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { countPages } from './selection';

export function ContentSummary({ documents }: { documents: VaultDocument[] }) {
  const { t } = useTranslation();
  const documentCountText = t('timeline.documentCount', { count: documents.length });
  const pageCountText = t('review.pageCount', { count: countPages(documents) });
  return (
    <Text variant="secondary" color="textMuted" isCentered isTabular>
      {`${documentCountText} · ${pageCountText}`}
    </Text>
  );
}

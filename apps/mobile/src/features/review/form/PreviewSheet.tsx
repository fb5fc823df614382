import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { DocumentThumbnail } from '../../../ui/DocumentThumbnail';
import { ListRow } from '../../../ui/rows/ListRow';
import { Sheet } from '../../../ui/sheet/Sheet';

interface PreviewSheetProps {
  thumbnailUri: string | null;
  pageCount: number;
  sizeBytes: number;
  onPress: () => void;
  /** The state of recognition. */
  children?: ReactNode;
}

export function PreviewSheet({
  thumbnailUri,
  pageCount,
  sizeBytes,
  onPress,
  children,
}: PreviewSheetProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  return (
    <Sheet>
      <ListRow
        leading={<DocumentThumbnail uri={thumbnailUri} width={64} />}
        title={t('review.viewPages')}
        subtitle={`${t('review.pageCount', { count: pageCount })} · ${formatFileSize(sizeBytes)}`}
        hasChevron
        onPress={onPress}
      >
        {children}
      </ListRow>
    </Sheet>
  );
}

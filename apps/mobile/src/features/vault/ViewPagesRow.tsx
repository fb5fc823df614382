import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { ListRow } from '../../ui/rows/ListRow';

interface ViewPagesRowProps {
  pageCount: number;
  sizeBytes: number;
  leading?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

export function ViewPagesRow({ pageCount, sizeBytes, ...rowProps }: ViewPagesRowProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  return (
    <ListRow
      title={t('review.viewPages')}
      subtitle={`${t('review.pageCount', { count: pageCount })} · ${formatFileSize(sizeBytes)}`}
      hasChevron
      {...rowProps}
    />
  );
}

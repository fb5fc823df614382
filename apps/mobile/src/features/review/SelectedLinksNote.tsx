import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';

/** Stands above Save, because the links' switches can be scrolled out of view. */
export function SelectedLinksNote({ links }: { links: Link[] }) {
  const { t } = useTranslation();
  if (links.length === 0) return null;

  return (
    <Text variant="secondary" color="textMuted" isCentered numberOfLines={2}>
      {t('review.selectedLinks', { count: links.length, label: links[0]?.label })}
    </Text>
  );
}

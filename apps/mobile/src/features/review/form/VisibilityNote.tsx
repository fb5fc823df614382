import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../ui/Text';
import { isFormPrivate, type FormValues } from './form-values';

/** Rendered above Save, because the switches that it summarises can be scrolled out of view. */
export function VisibilityNote({ values, links }: { values: FormValues; links: Link[] }) {
  const { t } = useTranslation();
  const isPrivate = isFormPrivate(values);
  if (!isPrivate && links.length === 0) return null;

  return (
    <Text variant="secondary" color="textMuted" isCentered numberOfLines={2}>
      {isPrivate
        ? t('review.savedAsPrivate')
        : t('review.selectedLinks', { count: links.length, label: links[0]?.label })}
    </Text>
  );
}

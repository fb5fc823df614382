import type { Link } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/rows/ListRow';
import { LinkBadges } from './LinkBadges';

export function LinkRow({ link }: { link: Link }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const documentCountText = t('timeline.documentCount', { count: link.documentIds.length });
  return (
    <ListRow
      title={link.label}
      subtitle={[documentCountText, link.recipientName].filter(Boolean).join(' · ')}
      hasChevron
      onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
    >
      <LinkBadges link={link} />
    </ListRow>
  );
}

import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';

export function DuplicateBanner({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openDocument = () => navigation.push('DocumentDetail', { documentId: document.id });
  return (
    <Banner
      icon="copy"
      message={t('review.duplicate', { title: document.title })}
      actions={[{ label: t('review.openDuplicate'), onPress: openDocument }]}
    />
  );
}

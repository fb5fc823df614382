import type { VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useToday } from '../../../ui/form/use-today';
import { ListRow } from '../../../ui/rows/ListRow';
import { needsRenewal } from '../../reminders/needs-renewal';

export function RenewalRow({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  if (!needsRenewal(document, today)) return null;

  return (
    <ListRow
      icon="scan-line"
      title={t('reminders.addRenewal')}
      hasChevron
      onPress={() => navigation.push('Scanner', { renewedDocumentId: document.id })}
    />
  );
}

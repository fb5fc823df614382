import { getExpiringThreshold, isReminderDismissed, type VaultDocument } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useToday } from '../../../ui/form/use-today';
import { ListRow } from '../../../ui/rows/ListRow';

/** Renders only for a document that is expiring and whose reminder is not dismissed. */
export function RenewalRow({ document }: { document: VaultDocument }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, validUntil } = document;
  const isExpiring = validUntil !== null && validUntil <= getExpiringThreshold(today);
  if (!isExpiring || isReminderDismissed(document)) return null;

  return (
    <ListRow
      icon="scan-line"
      title={t('reminders.addRenewal')}
      hasChevron
      onPress={() => navigation.push('Scanner', { renewedDocumentId: id })}
    />
  );
}

import {
  addDays,
  countDaysBetween,
  hasFeature,
  isExpired,
  isReminderDismissed,
  type CalendarDate,
  type DocumentPatch,
} from '@vault/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { RowFailure } from '../../errors/RowFailure';
import { useAction } from '../../errors/use-action';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { saveMutation } from '../../store/record-edits';
import { useTier } from '../../store/use-tier';
import { Badge } from '../../ui/Badge';
import { TextButton } from '../../ui/controls/TextButton';
import { ListRow } from '../../ui/rows/ListRow';
import { RowActions } from '../../ui/rows/RowActions';
import { Text } from '../../ui/Text';
import { WrapRow } from '../../ui/WrapRow';
import type { Certificate } from './group-reminders';
import { LeadTimeButton } from './LeadTimeButton';
import { needsRenewal } from './needs-renewal';

interface ReminderRowProps {
  certificate: Certificate;
  today: CalendarDate;
}

function DaysLeftBadge({ certificate, today }: ReminderRowProps) {
  const { t } = useTranslation();
  const { validUntil } = certificate;
  const tone = needsRenewal(certificate, today) ? 'danger' : 'neutral';
  const label = isExpired(validUntil, today)
    ? t('vault.expired')
    : t('reminders.daysLeft', { count: countDaysBetween(today, validUntil) });

  return <Badge tone={tone} icon="calendar-clock" label={label} />;
}

function ReminderDate({ certificate, today }: ReminderRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const reminderDate = addDays(certificate.validUntil, -certificate.reminderLeadDays);
  if (reminderDate < today) return null;

  return (
    <Text variant="secondary" color="textMuted" isTabular>
      {t('reminders.scheduledFor', { date: formatDate(reminderDate) })}
    </Text>
  );
}

export const ReminderRow = memo(function ReminderRow({ certificate, today }: ReminderRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { id, title, validUntil } = certificate;
  const isDismissed = isReminderDismissed(certificate);
  const hasReminder =
    hasFeature(useTier(), 'reminders') && !isDismissed && !isExpired(validUntil, today);
  const updateAction = useAction((body: DocumentPatch) =>
    saveMutation(account, { type: 'updateDocument', recordId: id, body }),
  );

  return (
    <>
      <ListRow
        title={title}
        subtitle={t('vault.validUntil', { date: formatDate(validUntil) })}
        onPress={() => navigation.navigate('DocumentDetail', { documentId: id })}
      >
        <WrapRow>
          <DaysLeftBadge certificate={certificate} today={today} />
          {hasReminder && <ReminderDate certificate={certificate} today={today} />}
        </WrapRow>
      </ListRow>
      <RowActions>
        {!isDismissed && (
          <TextButton
            label={t('reminders.addRenewal')}
            accessibilityHint={title}
            onPress={() => navigation.navigate('Scanner', { renewedDocumentId: id })}
          />
        )}
        <TextButton
          label={t(isDismissed ? 'reminders.undoDismissal' : 'reminders.dismiss')}
          accessibilityHint={title}
          onPress={() =>
            updateAction.start({ reminderDismissedFor: isDismissed ? null : validUntil })
          }
        />
        {hasReminder && (
          <LeadTimeButton
            certificate={certificate}
            onChange={(reminderLeadDays) => updateAction.start({ reminderLeadDays })}
          />
        )}
      </RowActions>
      <RowFailure failure={updateAction.failure} />
    </>
  );
});

import {
  countDaysBetween,
  getExpiringThreshold,
  hasFeature,
  isExpired,
  isReminderDismissed,
  type CalendarDate,
  type DocumentPatch,
} from '@vault/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { FailureBanner } from '../../errors/FailureBanner';
import { useAction } from '../../errors/use-action';
import { useFormatters } from '../../i18n/use-formatters';
import { useAppNavigation } from '../../navigation/routes';
import { saveMutation } from '../../store/record-edits';
import { useTier } from '../../store/use-tier';
import { Badge } from '../../ui/Badge';
import { Chip } from '../../ui/controls/Chip';
import { ListRow } from '../../ui/rows/ListRow';
import { RowFooter } from '../../ui/rows/RowFooter';
import { WrapRow } from '../../ui/WrapRow';
import type { Certificate } from './group-reminders';
import { LeadTimeControl } from './LeadTimeControl';

interface ReminderRowProps {
  certificate: Certificate;
  today: CalendarDate;
}

export const ReminderRow = memo(function ReminderRow({ certificate, today }: ReminderRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { id, title, validUntil } = certificate;
  const isDismissed = isReminderDismissed(certificate);
  const hasLeadTime =
    hasFeature(useTier(), 'reminders') && !isDismissed && !isExpired(validUntil, today);
  const updateAction = useAction((body: DocumentPatch) =>
    saveMutation(account, { type: 'updateDocument', recordId: id, body }),
  );

  return (
    <>
      <ListRow
        title={title}
        subtitle={t('vault.validUntil', { date: formatDate(validUntil) })}
        hasChevron
        onPress={() => navigation.navigate('DocumentDetail', { documentId: id })}
      >
        <DaysLeftBadge certificate={certificate} today={today} />
      </ListRow>
      <RowFooter>
        {hasLeadTime && (
          <LeadTimeControl
            certificate={certificate}
            today={today}
            onChange={(reminderLeadDays) => updateAction.start({ reminderLeadDays })}
          />
        )}
        <WrapRow>
          {!isDismissed && (
            <Chip
              icon="scan-line"
              label={t('reminders.addRenewal')}
              accessibilityHint={title}
              onPress={() => navigation.navigate('Scanner', { renewedDocumentId: id })}
            />
          )}
          <Chip
            icon={isDismissed ? 'bell' : 'bell-off'}
            label={t(isDismissed ? 'reminders.undoDismissal' : 'reminders.dismiss')}
            accessibilityHint={title}
            onPress={() =>
              updateAction.start({ reminderDismissedFor: isDismissed ? null : validUntil })
            }
          />
        </WrapRow>
        <FailureBanner failure={updateAction.failure} />
      </RowFooter>
    </>
  );
});

function DaysLeftBadge({ certificate, today }: ReminderRowProps) {
  const { t } = useTranslation();
  const { validUntil } = certificate;
  const isUrgent = validUntil <= getExpiringThreshold(today) && !isReminderDismissed(certificate);
  const label = isExpired(validUntil, today)
    ? t('vault.expired')
    : t('reminders.daysLeft', { count: countDaysBetween(today, validUntil) });

  return <Badge tone={isUrgent ? 'danger' : 'neutral'} icon="calendar-clock" label={label} />;
}

import { isExpired, type CalendarDate } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Badge } from '../../ui/Badge';
import { useToday } from '../../ui/form/use-today';
import { needsRenewal } from '../reminders/needs-renewal';

interface ValidityBadgeProps {
  validUntil: CalendarDate;
  reminderDismissedFor?: CalendarDate | null;
}

export function ValidityBadge({ validUntil, reminderDismissedFor = null }: ValidityBadgeProps) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(validUntil);
  const today = useToday();
  return (
    <Badge
      tone={needsRenewal({ validUntil, reminderDismissedFor }, today) ? 'danger' : 'neutral'}
      icon="calendar-clock"
      label={isExpired(validUntil, today) ? t('vault.expired') : t('vault.validUntil', { date })}
    />
  );
}

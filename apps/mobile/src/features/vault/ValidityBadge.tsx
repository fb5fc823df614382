import { getExpiringThreshold, isExpired, type CalendarDate } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Badge } from '../../ui/Badge';
import { useToday } from '../../ui/form/use-today';

export function ValidityBadge({ validUntil }: { validUntil: CalendarDate }) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(validUntil);
  const today = useToday();
  return (
    <Badge
      tone={validUntil <= getExpiringThreshold(today) ? 'danger' : 'neutral'}
      icon="calendar-clock"
      label={isExpired(validUntil, today) ? t('vault.expired') : t('vault.validUntil', { date })}
    />
  );
}

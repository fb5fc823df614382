import {
  addDays,
  REMINDER_LEAD_DAYS,
  type CalendarDate,
  type ReminderLeadDays,
} from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Text } from '../../ui/Text';
import type { Certificate } from './group-reminders';

interface LeadTimeControlProps {
  certificate: Certificate;
  today: CalendarDate;
  onChange: (leadDays: ReminderLeadDays) => void;
}

export function LeadTimeControl({ certificate, today, onChange }: LeadTimeControlProps) {
  const { t } = useTranslation();
  const { title, validUntil, reminderLeadDays } = certificate;
  const reminderDate = addDays(validUntil, -reminderLeadDays);
  const date = useFormatters().formatDate(reminderDate);
  const options = REMINDER_LEAD_DAYS.map((value) => ({
    value,
    label: t('reminders.leadDays', { dayCount: value }),
  }));

  return (
    <>
      <Text variant="secondary" color="textMuted" isTabular>
        {t(reminderDate < today ? 'reminders.dueSince' : 'reminders.scheduledFor', { date })}
      </Text>
      <SegmentedControl
        label={t('reminders.leadTime', { title })}
        options={options}
        value={reminderLeadDays}
        onChange={onChange}
      />
    </>
  );
}

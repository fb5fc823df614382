import { REMINDER_LEAD_DAYS, type ReminderLeadDays } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../ui/controls/TextButton';
import { OptionPicker } from '../../ui/form/OptionPicker';
import type { Certificate } from './group-reminders';

interface LeadTimeButtonProps {
  certificate: Certificate;
  onChange: (leadDays: ReminderLeadDays) => void;
}

/** Shows the lead time of the certificate's reminder, and opens its picker. */
export function LeadTimeButton({ certificate, onChange }: LeadTimeButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, reminderLeadDays } = certificate;
  const formatLeadDays = (dayCount: number) => t('reminders.leadDays', { dayCount });

  function selectLeadDays(leadDays: ReminderLeadDays): void {
    setIsOpen(false);
    onChange(leadDays);
  }

  return (
    <>
      <TextButton
        label={formatLeadDays(reminderLeadDays)}
        hasChevron
        accessibilityHint={t('reminders.leadTimeHint', { title })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={t('reminders.leadTime')}
          options={REMINDER_LEAD_DAYS.map((value) => ({ value, label: formatLeadDays(value) }))}
          selectedValue={reminderLeadDays}
          onSelect={selectLeadDays}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { RowFailure } from '../../errors/RowFailure';
import { useAction } from '../../errors/use-action';
import { saveMutation } from '../../store/record-edits';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import type { IconName } from '../../ui/icons';
import { SwitchRow } from '../../ui/rows/SwitchRow';

interface ProfileSwitchRowProps {
  field: 'hideAgeByDefault' | 'hideGenderByDefault' | 'sendReminderEmails';
  icon: IconName;
  subtitle?: string;
}

export function ProfileSwitchRow({ field, ...rowProps }: ProfileSwitchRowProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const value = useAppSelector((state) => selectProfile(state)[field]);
  const saveAction = useAction((newValue: boolean) =>
    saveMutation(account, {
      type: 'updateProfile',
      recordId: account.userId,
      body: { [field]: newValue },
    }),
  );

  return (
    <>
      <SwitchRow
        {...rowProps}
        title={t(`settings.${field}`)}
        value={value}
        onChange={saveAction.start}
      />
      <RowFailure failure={saveAction.failure} />
    </>
  );
}

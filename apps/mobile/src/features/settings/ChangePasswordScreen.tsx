import type { PasswordReset } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { NewPasswordForm } from '../auth/NewPasswordForm';
import { changePassword } from './account-api';
import { SuccessScreen } from './SuccessScreen';

/** Opened after a code was sent to the account's address. */
export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { email } = useAppSelector(selectProfile);
  const [isSaved, setIsSaved] = useState(false);

  async function savePassword(reset: PasswordReset): Promise<void> {
    await changePassword(account, reset);
    setIsSaved(true);
  }

  if (!isSaved) return <NewPasswordForm email={email} onSubmit={savePassword} />;
  return (
    <SuccessScreen title={t('settings.passwordSaved')} message={t('settings.othersSignedOut')} />
  );
}

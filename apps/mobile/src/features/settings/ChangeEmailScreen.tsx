import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { hasErrorCode } from '../../errors/app-error';
import { Button } from '../../ui/controls/Button';
import { CodeForm } from '../auth/CodeForm';
import { changeEmail, requestEmailChangeCode } from './account-api';
import { NewEmailForm } from './NewEmailForm';
import { Reauthentication } from './Reauthentication';
import { SuccessScreen } from './SuccessScreen';

type Step = 'reauthentication' | 'address' | 'code' | 'done';

export function ChangeEmailScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const [step, setStep] = useState<Step>('reauthentication');
  const [newEmail, setNewEmail] = useState('');

  async function completeStep(request: Promise<void>, nextStep: Step): Promise<void> {
    try {
      await request;
      setStep(nextStep);
    } catch (error) {
      if (!hasErrorCode(error, 'recent_sign_in_required')) throw error;
      setStep('reauthentication');
    }
  }

  function sendCode(email: string): Promise<void> {
    setNewEmail(email);
    return completeStep(requestEmailChangeCode(account, email), 'code');
  }

  switch (step) {
    case 'reauthentication':
      return <Reauthentication onSuccess={() => setStep('address')} />;
    case 'address':
      return <NewEmailForm initialEmail={newEmail} onSubmit={sendCode} />;
    case 'code':
      return (
        <CodeForm
          email={newEmail}
          submitLabel={t('settings.changeEmail.confirm')}
          sendCode={() => sendCode(newEmail)}
          onSubmit={(credentials) => completeStep(changeEmail(account, credentials), 'done')}
        >
          <Button
            variant="plain"
            label={t('settings.changeEmail.correct')}
            onPress={() => setStep('address')}
          />
        </CodeForm>
      );
    case 'done':
      return (
        <SuccessScreen
          title={t('settings.changeEmail.doneTitle')}
          message={t('settings.changeEmail.doneMessage', { email: newEmail })}
        />
      );
  }
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../errors/use-action';
import { Banner } from '../../ui/Banner';
import { AuthButton } from './AuthButton';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }) {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  const resendAction = useAction(async () => {
    setIsSent(false);
    await sendCode();
    setIsSent(true);
  });

  return (
    <>
      {isSent && <Banner icon="mail" message={t('auth.codeResent')} />}
      <AuthButton variant="plain" label={t('auth.resendCode')} action={resendAction} />
    </>
  );
}

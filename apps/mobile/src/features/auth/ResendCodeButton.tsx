import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { Banner } from '../../ui/Banner';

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
      <ActionButton
        variant="plain"
        label={t('auth.resendCode')}
        action={resendAction}
        unreachableTitle={t('auth.unavailable')}
      />
      {isSent && <Banner icon="mail" message={t('auth.codeResent')} />}
    </>
  );
}

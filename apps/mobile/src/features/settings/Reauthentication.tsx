import { passwordCredentialsSchema, type Credentials } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { useAction } from '../../errors/use-action';
import { useSubmitAction } from '../../errors/use-submit-action';
import { selectProfile } from '../../store/selectors';
import { useAppSelector } from '../../store/store';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { AuthButton } from '../auth/AuthButton';
import { CodeForm } from '../auth/CodeForm';
import { requestOwnCode, signInAgain } from './account-api';

/** A new sign-in by password or code, which the API requires before it changes the account. */
export function Reauthentication({ onSuccess }: { onSuccess: () => void }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { email } = useAppSelector(selectProfile);
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(): Promise<void> {
    await requestOwnCode(account);
    setIsCodeSent(true);
  }

  async function submitCredentials(credentials: Credentials): Promise<void> {
    await signInAgain(account, credentials);
    onSuccess();
  }

  if (!isCodeSent) return <MethodForm sendCode={sendCode} onSubmit={submitCredentials} />;
  return (
    <CodeForm
      email={email}
      submitLabel={t('auth.signIn')}
      sendCode={sendCode}
      onSubmit={submitCredentials}
    />
  );
}

interface MethodFormProps {
  sendCode: () => Promise<void>;
  onSubmit: (credentials: Credentials) => Promise<void>;
}

function MethodForm({ sendCode, onSubmit }: MethodFormProps) {
  const { t } = useTranslation();
  const { email, hasPassword } = useAppSelector(selectProfile);
  const form = useZodForm(passwordCredentialsSchema, { email, password: '' });
  const passwordAction = useSubmitAction(form, onSubmit, { invalid_credentials: 'password' });
  const codeAction = useAction(sendCode);
  const codeButtonProps = { label: t('auth.sendCode'), action: codeAction };
  const signInButtonProps = { label: t('auth.signIn'), action: passwordAction };

  return (
    <Screen footer={<AuthButton {...(hasPassword ? signInButtonProps : codeButtonProps)} />}>
      <Sheet title={t('settings.reauthentication.title')}>
        <SheetContent>
          <Text>{t('settings.reauthentication.message', { email })}</Text>
          {hasPassword && (
            <TextField
              control={form.control}
              name="password"
              label={t('auth.password')}
              isPassword
              autoComplete="current-password"
              onSubmitEditing={() => passwordAction.start()}
            />
          )}
        </SheetContent>
      </Sheet>
      {hasPassword && <AuthButton variant="plain" {...codeButtonProps} />}
    </Screen>
  );
}

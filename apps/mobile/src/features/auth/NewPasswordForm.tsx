import { MIN_PASSWORD_LENGTH, passwordResetSchema, type PasswordReset } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/auth-api';
import { useSubmitAction } from '../../errors/use-submit-action';
import { usePlatform } from '../../platform/PlatformContext';
import { CODE_INPUT_PROPS } from '../../ui/form/input-props';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { AuthButton } from './AuthButton';
import { ResendCodeButton } from './ResendCodeButton';

interface NewPasswordFormProps {
  /** The address to which a code was just sent. */
  email: string;
  onSubmit: (reset: PasswordReset) => Promise<void>;
}

export function NewPasswordForm({ email, onSubmit }: NewPasswordFormProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const form = useZodForm(passwordResetSchema, { email, code: '', password: '' });
  const saveAction = useSubmitAction(form, onSubmit, {
    invalid_code: 'code',
    code_expired: 'code',
    password_too_common: 'password',
  });

  return (
    <Screen footer={<AuthButton label={t('auth.savePassword')} action={saveAction} />}>
      <Sheet>
        <SheetContent>
          <Text>{t('auth.codeSent', { email })}</Text>
          <TextField
            control={form.control}
            name="code"
            label={t('auth.code')}
            {...CODE_INPUT_PROPS}
          />
          <TextField
            control={form.control}
            name="password"
            label={t('auth.newPassword')}
            hint={t('auth.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
            isPassword
            autoComplete="new-password"
            onSubmitEditing={() => saveAction.start()}
          />
        </SheetContent>
      </Sheet>
      <ResendCodeButton sendCode={() => requestCode(platform, email)} />
    </Screen>
  );
}

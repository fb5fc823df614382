import { emailSchema, passwordCredentialsSchema } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccountManager } from '../../account/AccountContext';
import { requestCode, requestSession } from '../../api/auth-api';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { SheetContent } from '../../ui/SheetContent';
import type { AuthScreenProps } from './auth-routes';
import { EMAIL_INPUT_PROPS } from './input-props';

export function PasswordScreen({ navigation, route }: AuthScreenProps<'Password'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const manager = useAccountManager();
  const form = useZodForm(passwordCredentialsSchema, { email: route.params.email, password: '' });
  const signInAction = useAction(
    form.handleSubmit(async (credentials) =>
      manager.signIn(await requestSession(platform, credentials)),
    ),
  );
  const resetAction = useAction(async () => {
    if (!(await form.trigger('email'))) return;
    const email = emailSchema.parse(form.getValues('email'));
    await requestCode(platform, email);
    navigation.navigate('NewPassword', { email });
  });

  const footer = (
    <ActionButton
      label={t('auth.signIn')}
      action={signInAction}
      unreachableTitle={t('auth.unavailable')}
    />
  );
  return (
    <Screen footer={footer}>
      <Sheet>
        <SheetContent>
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            {...EMAIL_INPUT_PROPS}
            autoComplete="username"
          />
          <TextField
            control={form.control}
            name="password"
            label={t('auth.password')}
            isPassword
            autoComplete="current-password"
            onSubmitEditing={() => signInAction.start()}
          />
        </SheetContent>
      </Sheet>
      <ActionButton
        variant="plain"
        label={t('auth.forgotPassword')}
        action={resetAction}
        unreachableTitle={t('auth.unavailable')}
      />
    </Screen>
  );
}

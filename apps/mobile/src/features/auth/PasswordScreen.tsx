import { emailSchema, passwordCredentialsSchema } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAccountManager } from '../../account/AccountContext';
import { requestCode, requestSession } from '../../api/auth-api';
import { useAction } from '../../errors/use-action';
import { useSubmitAction } from '../../errors/use-submit-action';
import { usePlatform } from '../../platform/PlatformContext';
import { EMAIL_INPUT_PROPS } from '../../ui/form/input-props';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import type { AuthScreenProps } from './auth-routes';
import { AuthButton } from './AuthButton';

export function PasswordScreen({ navigation, route }: AuthScreenProps<'Password'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const manager = useAccountManager();
  const form = useZodForm(passwordCredentialsSchema, { email: route.params.email, password: '' });
  const signInAction = useSubmitAction(
    form,
    async (credentials) => manager.signIn(await requestSession(platform, credentials)),
    { invalid_credentials: 'password' },
  );
  const resetAction = useAction(async () => {
    if (!(await form.trigger('email'))) return;
    const email = emailSchema.parse(form.getValues('email'));
    await requestCode(platform, email);
    navigation.navigate('NewPassword', { email });
  });

  return (
    <Screen footer={<AuthButton label={t('auth.signIn')} action={signInAction} />}>
      <Sheet>
        <SheetContent>
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            {...EMAIL_INPUT_PROPS}
            autoComplete="username"
            autoFocus={!route.params.email}
          />
          <TextField
            control={form.control}
            name="password"
            label={t('auth.password')}
            isPassword
            autoComplete="current-password"
            autoFocus={Boolean(route.params.email)}
            onSubmitEditing={() => signInAction.start()}
          />
        </SheetContent>
      </Sheet>
      <AuthButton variant="plain" label={t('auth.forgotPassword')} action={resetAction} />
    </Screen>
  );
}

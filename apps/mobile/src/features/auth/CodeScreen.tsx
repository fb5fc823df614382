import { codeCredentialsSchema } from '@vault/domain';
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
import { Text } from '../../ui/Text';
import type { AuthScreenProps } from './auth-routes';
import { CODE_INPUT_PROPS } from './input-props';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeScreen({ route }: AuthScreenProps<'Code'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const manager = useAccountManager();
  const { email } = route.params;
  const form = useZodForm(codeCredentialsSchema, { email, code: '' });
  const signInAction = useAction(
    form.handleSubmit(async (credentials) =>
      manager.signIn(await requestSession(platform, credentials)),
    ),
  );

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
          <Text>{t('auth.codeSent', { email })}</Text>
          <TextField
            control={form.control}
            name="code"
            label={t('auth.code')}
            onSubmitEditing={() => signInAction.start()}
            {...CODE_INPUT_PROPS}
          />
        </SheetContent>
      </Sheet>
      <ResendCodeButton sendCode={() => requestCode(platform, email)} />
    </Screen>
  );
}

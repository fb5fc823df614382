import { codeRequestSchema } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/auth-api';
import { useAction } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/EmptyState';
import { EMAIL_INPUT_PROPS } from '../../ui/form/input-props';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { LegalPageRow } from '../plans/LegalPageRow';
import type { AuthScreenProps } from './auth-routes';
import { AuthButton } from './AuthButton';

export function WelcomeScreen({ navigation, route }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { expiredEmail } = route.params;
  const form = useZodForm(codeRequestSchema, { email: expiredEmail ?? '' });
  const codeAction = useAction(
    form.handleSubmit(async ({ email }) => {
      await requestCode(platform, email);
      navigation.navigate('Code', { email });
    }),
  );

  const footer = (
    <>
      <AuthButton label={t('auth.sendCode')} action={codeAction} />
      <Button
        variant="plain"
        label={t('auth.usePassword')}
        onPress={() => navigation.navigate('Password', form.getValues())}
      />
    </>
  );
  return (
    <Screen hasTopInset footer={footer}>
      <EmptyState
        icon="shield-check"
        title={t(expiredEmail ? 'auth.sessionEndedTitle' : 'auth.titles.Welcome')}
        message={t(expiredEmail ? 'auth.sessionEnded' : 'auth.introduction')}
      />
      <Sheet title={t(expiredEmail ? 'auth.signIn' : 'auth.signInOrUp')}>
        <SheetContent>
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            hint={t('auth.privacyPromise')}
            onSubmitEditing={() => codeAction.start()}
            {...EMAIL_INPUT_PROPS}
          />
        </SheetContent>
      </Sheet>
      <Sheet>
        <LegalPageRow page="terms" />
        <LegalPageRow page="privacy" />
      </Sheet>
    </Screen>
  );
}

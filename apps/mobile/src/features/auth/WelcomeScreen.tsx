import { codeRequestSchema } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/auth-api';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { usePlatform } from '../../platform/PlatformContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { SheetContent } from '../../ui/SheetContent';
import type { AuthScreenProps } from './auth-routes';
import { EMAIL_INPUT_PROPS } from './input-props';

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
      <ActionButton
        label={t('auth.sendCode')}
        action={codeAction}
        unreachableTitle={t('auth.unavailable')}
      />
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
        title={t('auth.titles.Welcome')}
        message={t('auth.introduction')}
      />
      {expiredEmail ? <Banner message={t('auth.sessionEnded')} /> : null}
      <Sheet title={t('auth.signInOrUp')}>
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
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../../errors/ActionButton';
import { useSubmitAction } from '../../../errors/use-submit-action';
import { useAppSelector } from '../../../store/store';
import { selectIsConnected } from '../../../store/sync-selectors';
import { Banner } from '../../../ui/Banner';
import { TextField } from '../../../ui/form/TextField';
import { useZodForm } from '../../../ui/form/use-zod-form';
import { Screen } from '../../../ui/screen/Screen';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { Text } from '../../../ui/Text';

// The PDF format uses at most 127 bytes of a password.
const passwordFormSchema = z.object({ password: z.string().min(1).max(127) });

export function UnlockPdfForm({ onSubmit }: { onSubmit: (password: string) => Promise<void> }) {
  const { t } = useTranslation();
  const isConnected = useAppSelector(selectIsConnected);
  const form = useZodForm(passwordFormSchema, { password: '' });
  const unlockAction = useSubmitAction(form, ({ password }) => onSubmit(password), {
    pdf_password_incorrect: 'password',
  });

  return (
    <Screen
      footer={
        <ActionButton
          icon="lock-open"
          label={t('review.unlock')}
          action={unlockAction}
          isDisabled={!isConnected}
          unreachableTitle={t('common.needsConnection')}
        />
      }
    >
      {!isConnected && (
        <Banner
          icon="wifi-off"
          title={t('common.needsConnection')}
          message={t('review.unlockOffline')}
        />
      )}
      <Sheet>
        <SheetContent>
          <Text variant="rowTitle">{t('errors.pdf_password_required')}</Text>
          <TextField
            control={form.control}
            name="password"
            label={t('review.password')}
            hint={t('review.passwordHint')}
            isPassword
            autoFocus
            autoComplete="off"
            returnKeyType="go"
            onSubmitEditing={() => unlockAction.start()}
          />
        </SheetContent>
      </Sheet>
    </Screen>
  );
}

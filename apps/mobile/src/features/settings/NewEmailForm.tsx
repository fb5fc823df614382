import { codeRequestSchema } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { EMAIL_INPUT_PROPS } from '../auth/input-props';

interface NewEmailFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function NewEmailForm({ initialEmail, onSubmit }: NewEmailFormProps) {
  const { t } = useTranslation();
  const form = useZodForm(codeRequestSchema, { email: initialEmail });
  const sendAction = useAction(form.handleSubmit(({ email }) => onSubmit(email)));
  useDiscardConfirmation(form.formState.isDirty);

  const footer = (
    <ActionButton
      label={t('auth.sendCode')}
      action={sendAction}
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
            label={t('settings.changeEmail.newEmail')}
            hint={t('settings.changeEmail.newEmailHint')}
            autoFocus
            onSubmitEditing={() => sendAction.start()}
            {...EMAIL_INPUT_PROPS}
          />
        </SheetContent>
      </Sheet>
    </Screen>
  );
}

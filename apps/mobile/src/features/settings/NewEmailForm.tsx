import { codeRequestSchema } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../errors/use-action';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { EMAIL_INPUT_PROPS } from '../../ui/form/input-props';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { AuthButton } from '../auth/AuthButton';

interface NewEmailFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function NewEmailForm({ initialEmail, onSubmit }: NewEmailFormProps) {
  const { t } = useTranslation();
  const form = useZodForm(codeRequestSchema, { email: initialEmail });
  const sendAction = useAction(form.handleSubmit(({ email }) => onSubmit(email)));
  useDiscardConfirmation(form.formState.isDirty);

  return (
    <Screen footer={<AuthButton label={t('auth.sendCode')} action={sendAction} />}>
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

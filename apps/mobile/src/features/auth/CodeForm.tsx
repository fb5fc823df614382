import { codeCredentialsSchema, type CodeCredentials } from '@vault/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitAction } from '../../errors/use-submit-action';
import { CODE_INPUT_PROPS } from '../../ui/form/input-props';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { AuthButton } from './AuthButton';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  /** The address to which a code was just sent. */
  email: string;
  submitLabel: string;
  sendCode: () => Promise<void>;
  onSubmit: (credentials: CodeCredentials) => Promise<void>;
  /** Further buttons below the form. */
  children?: ReactNode;
}

export function CodeForm({ email, submitLabel, sendCode, onSubmit, children }: CodeFormProps) {
  const { t } = useTranslation();
  const form = useZodForm(codeCredentialsSchema, { email, code: '' });
  const submitAction = useSubmitAction(form, onSubmit, {
    invalid_code: 'code',
    code_expired: 'code',
  });

  return (
    <Screen footer={<AuthButton label={submitLabel} action={submitAction} />}>
      <Sheet>
        <SheetContent>
          <Text>{t('auth.codeSent', { email })}</Text>
          <TextField
            control={form.control}
            name="code"
            label={t('auth.code')}
            onSubmitEditing={() => submitAction.start()}
            {...CODE_INPUT_PROPS}
          />
        </SheetContent>
      </Sheet>
      <ResendCodeButton sendCode={sendCode} />
      {children}
    </Screen>
  );
}

import { certTypeInputSchema, isDefaultCertType } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import { useLocale } from '../../i18n/use-locale';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { saveMutation } from '../../store/record-edits';
import { selectCertTypes } from '../../store/selectors';
import { WRAPPING_INPUT_PROPS } from '../../ui/form/input-props';
import { NumberField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { Text } from '../../ui/Text';
import { RemoveCertTypeButton } from './RemoveCertTypeButton';

export function CertTypeFormScreen({ navigation, route }: ScreenProps<'CertTypeForm'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const locale = useLocale();
  const [original] = useState(() =>
    selectCertTypes(account.store.getState(), locale).find(
      ({ code }) => code === route.params.code,
    ),
  );
  const { control, formState, handleSubmit } = useZodForm(
    certTypeInputSchema,
    original ?? { name: '', validityMonths: 12 },
  );
  const markSaved = useDiscardConfirmation(formState.isDirty);

  function closeForm(): void {
    markSaved();
    navigation.goBack();
  }

  const saveAction = useAction(
    handleSubmit(async (body) => {
      const recordId = original?.code ?? generateUuid();
      await saveMutation(account, { type: 'saveCertType', recordId, body });
      closeForm();
    }),
  );

  return (
    <Screen footer={<ActionButton label={t('common.save')} action={saveAction} />}>
      <Sheet>
        <SheetContent>
          {original && isDefaultCertType(original.code) ? (
            <Text variant="heading">{original.name}</Text>
          ) : (
            <TextField
              control={control}
              name="name"
              label={t('reminders.certTypes.name')}
              {...WRAPPING_INPUT_PROPS}
            />
          )}
          <NumberField
            control={control}
            name="validityMonths"
            label={t('reminders.certTypes.validityMonths')}
            hint={t('reminders.certTypes.validityMonthsHint')}
          />
        </SheetContent>
      </Sheet>
      {original && <RemoveCertTypeButton certType={original} onRemove={closeForm} />}
    </Screen>
  );
}

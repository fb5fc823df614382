import { getChangedFields } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { saveMutation } from '../../store/record-edits';
import { selectProfile } from '../../store/selectors';
import { DateField } from '../../ui/form/DateField';
import { EMAIL_INPUT_PROPS, WRAPPING_INPUT_PROPS } from '../../ui/form/input-props';
import { TextField } from '../../ui/form/TextField';
import { useToday } from '../../ui/form/use-today';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { createProfileFormSchema, type ProfileFieldName } from './profile-form';

export function ProfileFormScreen({ navigation }: ScreenProps<'ProfileForm'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const [original] = useState(() => selectProfile(account.store.getState()));
  const { control, formState, handleSubmit } = useZodForm(createProfileFormSchema(today), {
    ...original,
    displayName: original.displayName ?? '',
  });
  const markSaved = useDiscardConfirmation(formState.isDirty);
  const saveAction = useAction(
    handleSubmit(async (fields) => {
      const body = getChangedFields(original, fields);
      await saveMutation(account, { type: 'updateProfile', recordId: original.id, body });
      markSaved();
      navigation.goBack();
    }),
  );

  function getFieldProps(name: ProfileFieldName) {
    const isOptional = name !== 'displayName';
    return { control, name, label: t(`settings.profile.${name}`), isOptional };
  }

  return (
    <Screen footer={<ActionButton label={t('common.save')} action={saveAction} />}>
      <Sheet title={t('settings.profile.alwaysShown')}>
        <SheetContent>
          <TextField {...getFieldProps('displayName')} autoCapitalize="words" autoComplete="name" />
          <TextField
            {...getFieldProps('headline')}
            {...WRAPPING_INPUT_PROPS}
            placeholder={t('settings.profile.headlineExample')}
          />
          <TextField
            {...getFieldProps('contactEmail')}
            {...EMAIL_INPUT_PROPS}
            hint={t('settings.profile.contactEmailHint')}
          />
          <TextField {...getFieldProps('contactPhone')} inputMode="tel" autoComplete="tel" />
        </SheetContent>
      </Sheet>
      <Sheet title={t('settings.profile.hideable')}>
        <SheetContent>
          <DateField
            {...getFieldProps('birthDate')}
            hint={t('settings.profile.birthDateHint')}
            maxDate={today}
          />
          <TextField
            {...getFieldProps('gender')}
            placeholder={t('settings.profile.genderExample')}
          />
        </SheetContent>
      </Sheet>
    </Screen>
  );
}

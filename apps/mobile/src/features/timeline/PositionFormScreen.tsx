import { POSITION_TYPES, positionInputSchema, type PositionInput } from '@vault/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/AccountContext';
import { ActionButton } from '../../errors/ActionButton';
import { useAction } from '../../errors/use-action';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { selectPosition } from '../../store/selectors';
import { WRAPPING_INPUT_PROPS } from '../../ui/form/input-props';
import { MonthField } from '../../ui/form/MonthField';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useZodForm } from '../../ui/form/use-zod-form';
import { Screen } from '../../ui/screen/Screen';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetContent } from '../../ui/sheet/SheetContent';
import { savePosition } from './save-position';

const EMPTY_POSITION: PositionInput = {
  type: 'job',
  title: '',
  organisation: null,
  startMonth: '',
  endMonth: null,
  note: null,
};

export function PositionFormScreen({ navigation, route }: ScreenProps<'PositionForm'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const [original] = useState(() =>
    selectPosition(account.store.getState(), route.params.positionId ?? null),
  );
  const { control, formState, handleSubmit } = useZodForm(
    positionInputSchema,
    original ?? EMPTY_POSITION,
  );
  const markSaved = useDiscardConfirmation(formState.isDirty);
  const saveAction = useAction(
    handleSubmit(async (input) => {
      await savePosition(account, original, input);
      markSaved();
      navigation.goBack();
    }),
  );
  const typeOptions = POSITION_TYPES.map((value) => ({
    value,
    label: t(`timeline.types.${value}`),
  }));

  return (
    <Screen footer={<ActionButton label={t('common.save')} action={saveAction} />}>
      <Sheet>
        <SheetContent>
          <SelectField
            control={control}
            name="type"
            label={t('timeline.type')}
            options={typeOptions}
          />
          <TextField
            control={control}
            name="title"
            label={t('timeline.title')}
            placeholder={t('timeline.titleExample')}
            textContentType="jobTitle"
            {...WRAPPING_INPUT_PROPS}
          />
          <TextField
            control={control}
            name="organisation"
            label={t('timeline.organisation')}
            isOptional
            autoCapitalize="words"
            textContentType="organizationName"
            {...WRAPPING_INPUT_PROPS}
          />
          <MonthField control={control} name="startMonth" label={t('timeline.startMonth')} />
          <MonthField
            control={control}
            name="endMonth"
            label={t('timeline.endMonth')}
            hint={t('timeline.endMonthHint')}
            isOptional
          />
          <TextField
            control={control}
            name="note"
            label={t('timeline.note')}
            hint={t('timeline.noteHint')}
            isOptional
            multiline
          />
        </SheetContent>
      </Sheet>
    </Screen>
  );
}

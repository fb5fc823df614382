import { useTranslation } from 'react-i18next';
import { TextField } from '../../../ui/form/TextField';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import type { LinkForm, LinkFormValues } from './link-form';

interface RecipientFieldsProps {
  control: LinkForm['control'];
  initialValues: LinkFormValues;
}

export function RecipientFields({ control, initialValues }: RecipientFieldsProps) {
  const { t } = useTranslation();
  const { displayName, isFair } = initialValues;
  const labelKey = isFair ? 'fairName' : 'label';
  return (
    <Sheet>
      <SheetContent>
        {displayName === '' && (
          <TextField
            control={control}
            name="displayName"
            label={t('links.editor.displayName')}
            hint={t('links.editor.displayNameHint')}
            autoCapitalize="words"
            autoComplete="name"
          />
        )}
        <TextField
          control={control}
          name="label"
          label={t(`links.editor.${labelKey}`)}
          placeholder={t(`links.editor.${labelKey}Example`)}
        />
        {!isFair && (
          <TextField
            control={control}
            name="recipientName"
            label={t('links.editor.recipientName')}
            isOptional
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </SheetContent>
    </Sheet>
  );
}

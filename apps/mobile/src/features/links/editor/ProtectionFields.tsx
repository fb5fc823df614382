import { hasFeature, type Link } from '@vault/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTier } from '../../../store/use-tier';
import { TextField } from '../../../ui/form/TextField';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { generatePin } from './generate-pin';
import type { LinkForm } from './link-form';
import { PaidSwitchRow } from './PaidSwitchRow';

const USER_EDIT = { shouldDirty: true };

interface ProtectionFieldsProps {
  form: LinkForm;
  editedLink: Link | undefined;
}

function PinFields({ form: { control, setValue }, editedLink }: ProtectionFieldsProps) {
  const { t } = useTranslation();
  const canSetPin = hasFeature(useTier(), 'pin');
  const hasPin = useWatch({ control, name: 'hasPin' });
  const hasSavedPin = editedLink?.hasPin === true;

  function changeHasPin(value: boolean): void {
    setValue('hasPin', value, USER_EDIT);
    setValue('pin', value && !hasSavedPin ? generatePin() : null, USER_EDIT);
  }

  return (
    <>
      <PaidSwitchRow
        feature="pin"
        title={t('links.options.pin')}
        subtitle={t('links.editor.pinSwitchHint')}
        value={hasPin}
        savedValue={hasSavedPin}
        onChange={changeHasPin}
      />
      {hasPin && canSetPin && (
        <SheetContent>
          <TextField
            control={control}
            name="pin"
            label={t(hasSavedPin ? 'links.editor.newPin' : 'links.pin')}
            hint={t(hasSavedPin ? 'links.editor.newPinHint' : 'links.editor.pinHint')}
            isOptional={hasSavedPin}
            keyboardType="number-pad"
            autoComplete="off"
          />
        </SheetContent>
      )}
    </>
  );
}

export function ProtectionFields({ form, editedLink }: ProtectionFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [watermark, notifyOnFirstAccess, isFair] = useWatch({
    control,
    name: ['watermark', 'notifyOnFirstAccess', 'isFair'],
  });
  return (
    <Sheet title={t('links.editor.protection')}>
      <PinFields form={form} editedLink={editedLink} />
      <PaidSwitchRow
        feature="watermark"
        title={t('links.options.watermark')}
        subtitle={t(isFair ? 'links.editor.fairWatermarkHint' : 'links.editor.watermarkHint')}
        value={watermark}
        savedValue={editedLink?.watermark}
        onChange={(value) => setValue('watermark', value, USER_EDIT)}
      />
      <PaidSwitchRow
        feature="accessLog"
        title={t('links.options.notifyOnFirstAccess')}
        subtitle={t('links.editor.notifyHint')}
        value={notifyOnFirstAccess}
        savedValue={editedLink?.notifyOnFirstAccess}
        onChange={(value) => setValue('notifyOnFirstAccess', value, USER_EDIT)}
      />
    </Sheet>
  );
}

import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { TextField } from '../../../ui/form/TextField';
import { Screen } from '../../../ui/screen/Screen';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { SensitiveDataSummary } from '../../redaction/detection/SensitiveDataSummary';
import { OnlineActionButton } from '../OnlineActionButton';
import { LastDayField } from './LastDayField';
import { ProtectionFields } from './ProtectionFields';
import { RecipientFields } from './RecipientFields';
import { SelectionList } from './SelectionList';
import { useLinkEditor } from './use-link-editor';
import { useSensitiveDataProps } from './use-sensitive-data-props';
import { VisibilityFields } from './VisibilityFields';

export function LinkEditorScreen({ navigation, route }: ScreenProps<'LinkEditor'>) {
  const { t } = useTranslation();
  const { form, editedLink, initialValues, saveAction } = useLinkEditor(route.params);
  const { control } = form;
  const sensitiveDataProps = useSensitiveDataProps(control);

  useLayoutEffect(() => {
    if (editedLink) navigation.setOptions({ title: t('links.editor.editTitle') });
  }, [editedLink, navigation, t]);

  const optionFields = (
    <>
      <VisibilityFields control={control} />
      <ProtectionFields form={form} editedLink={editedLink} />
      <Sheet>
        <SheetContent>
          <LastDayField control={control} name="lastDay" />
          <TextField
            control={control}
            name="message"
            label={t('links.message')}
            hint={t('links.editor.messageHint')}
            isOptional
            multiline
          />
        </SheetContent>
      </Sheet>
    </>
  );
  const saveLabel = t(editedLink ? 'common.save' : 'links.editor.create');
  const footer = (
    <>
      <SensitiveDataSummary {...sensitiveDataProps} />
      <OnlineActionButton label={saveLabel} action={saveAction} />
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <SelectionList
        form={form}
        header={<RecipientFields control={control} initialValues={initialValues} />}
        footer={optionFields}
      />
    </Screen>
  );
}

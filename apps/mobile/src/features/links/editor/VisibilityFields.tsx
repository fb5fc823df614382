import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../ui/form/SwitchField';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SensitiveDataNotice } from '../../redaction/SensitiveDataNotice';
import { useSelectedDocuments } from '../use-selected-documents';
import type { LinkForm } from './link-form';

const SWITCH_NAMES = ['includeNewDocuments', 'hideAge', 'hideGender'] as const;

export function VisibilityFields({ control }: Pick<LinkForm, 'control'>) {
  const { t } = useTranslation();
  const [documentIds, hideAge, hideGender] = useWatch({
    control,
    name: ['documentIds', 'hideAge', 'hideGender'],
  });
  const documents = useSelectedDocuments(documentIds);
  return (
    <>
      <Sheet title={t('links.editor.visibility')}>
        {SWITCH_NAMES.map((name) => (
          <SwitchField
            key={name}
            control={control}
            name={name}
            label={t(`links.options.${name}`)}
            hint={t(`links.editor.${name}Hint`)}
          />
        ))}
      </Sheet>
      <SensitiveDataNotice documents={documents} hideAge={hideAge} hideGender={hideGender} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../ui/form/SwitchField';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SensitiveDataNotice } from '../../redaction/detection/SensitiveDataNotice';
import type { LinkForm } from './link-form';
import { useSensitiveDataProps } from './use-sensitive-data-props';

const SWITCH_NAMES = ['includeNewDocuments', 'hideAge', 'hideGender'] as const;

export function VisibilityFields({ control }: Pick<LinkForm, 'control'>) {
  const { t } = useTranslation();
  const sensitiveDataProps = useSensitiveDataProps(control);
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
      <SensitiveDataNotice {...sensitiveDataProps} />
    </>
  );
}

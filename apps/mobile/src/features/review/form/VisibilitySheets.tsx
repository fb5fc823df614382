import { DOCUMENT_CATEGORIES, isPrivateCategory } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../ui/form/SelectField';
import { SwitchRow } from '../../../ui/rows/SwitchRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import type { DocumentForm } from './use-document-form';
import type { LiveLinks } from './use-live-links';

interface VisibilitySheetsProps {
  form: DocumentForm;
  liveLinks: LiveLinks;
  /** Marks an empty category as not recognised. */
  isHighlighted?: boolean;
}

export function VisibilitySheets({ form, liveLinks, isHighlighted }: VisibilitySheetsProps) {
  const { t } = useTranslation();
  const { control, values, enterValues } = form;
  const { offeredLinks, selectedLinks, setLinkSelected } = liveLinks;
  const hasPrivateCategory = values.category !== null && isPrivateCategory(values.category);
  const categoryOptions = DOCUMENT_CATEGORIES.map((value) => ({
    value,
    label: t(`review.categories.${value}`),
  }));

  return (
    <>
      <Sheet title={t('review.privacy')}>
        <SheetContent>
          <SelectField
            control={control}
            name="category"
            label={t('review.category')}
            options={categoryOptions}
            isHighlighted={isHighlighted}
          />
        </SheetContent>
        <SwitchRow
          icon="lock"
          title={t('review.private')}
          subtitle={t(hasPrivateCategory ? 'review.alwaysPrivateHint' : 'review.privateHint')}
          value={values.isPrivate || hasPrivateCategory}
          isDisabled={hasPrivateCategory}
          onChange={(isPrivate) => enterValues({ isPrivate })}
        />
      </Sheet>
      {offeredLinks.length > 0 && (
        <Sheet title={t('review.willAppearIn')}>
          {offeredLinks.map((link) => (
            <SwitchRow
              key={link.id}
              icon="link"
              title={link.label}
              subtitle={link.recipientName}
              value={selectedLinks.includes(link)}
              onChange={(isSelected) => setLinkSelected(link.id, isSelected)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

import type { CalendarDate } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { DateField } from '../../../ui/form/DateField';
import { SelectField } from '../../../ui/form/SelectField';
import { SwitchField } from '../../../ui/form/SwitchField';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { CandidateChips } from './CandidateChips';
import { computeFormValidUntil } from './form-values';
import type { DocumentForm } from './use-document-form';

interface ValiditySheetProps {
  form: DocumentForm;
  candidateDates?: CalendarDate[];
  /** Marks the empty fields of a certificate as not recognised. */
  isHighlighted?: boolean;
}

export function ValiditySheet({ form, candidateDates = [], isHighlighted }: ValiditySheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { control, values, enterValues, certTypes } = form;
  const canBeCertificate = values.category === null || values.category === 'certificate';
  const fieldProps = { control, isHighlighted: isHighlighted && canBeCertificate };
  const isTypicalPeriod =
    values.validUntil !== null && values.validUntil === computeFormValidUntil(values, certTypes);
  const certTypeOptions = certTypes.map(({ code, name, validityMonths }) => ({
    value: code,
    label: name,
    description: t('review.typicalValidity', { count: validityMonths }),
  }));

  return (
    <Sheet title={t('review.validity')}>
      <SheetContent>
        <SelectField
          {...fieldProps}
          name="certType"
          label={t('review.certType')}
          nullLabel={t('common.none')}
          options={certTypeOptions}
        />
        {!values.doesNotExpire && (
          <>
            <DateField
              {...fieldProps}
              name="validUntil"
              label={t('review.validUntil')}
              hint={isTypicalPeriod ? t('review.validUntilHint') : undefined}
            />
            <CandidateChips
              candidates={candidateDates.filter(
                (date) => date !== values.validUntil && date > (values.issueDate ?? ''),
              )}
              getLabel={formatDate}
              onSelect={(validUntil) => enterValues({ validUntil })}
            />
          </>
        )}
      </SheetContent>
      <SwitchField control={control} name="doesNotExpire" label={t('review.doesNotExpire')} />
    </Sheet>
  );
}

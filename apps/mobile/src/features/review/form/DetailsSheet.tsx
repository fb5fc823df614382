import type { FieldCandidates } from '@vault/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { useAppNavigation } from '../../../navigation/routes';
import { Chip } from '../../../ui/controls/Chip';
import { DateField } from '../../../ui/form/DateField';
import { WRAPPING_INPUT_PROPS } from '../../../ui/form/input-props';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { useToday } from '../../../ui/form/use-today';
import { Sheet } from '../../../ui/sheet/Sheet';
import { SheetContent } from '../../../ui/sheet/SheetContent';
import { usePeriodFormatter } from '../../timeline/use-period-formatter';
import { CandidateChips } from './CandidateChips';
import { FieldChips } from './FieldChips';
import type { DocumentForm } from './use-document-form';

interface DetailsSheetProps {
  form: DocumentForm;
  candidates?: FieldCandidates;
  /** Marks the empty fields as not recognised. */
  isHighlighted?: boolean;
}

export function DetailsSheet({ form, candidates, isHighlighted }: DetailsSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatPeriod = usePeriodFormatter();
  const navigation = useAppNavigation();
  const today = useToday();
  const { control, values, enterValues } = form;
  const fieldProps = { control, isHighlighted };
  const positionOptions = form.positions.map((position) => ({
    value: position.id,
    label: [position.title, position.organisation].filter(Boolean).join(', '),
    description: formatPeriod(position),
  }));

  return (
    <Sheet title={t('review.details')}>
      <SheetContent>
        <TextField
          {...fieldProps}
          name="title"
          label={t('review.title')}
          placeholder={form.defaultTitle}
          {...WRAPPING_INPUT_PROPS}
        />
        <TextField
          {...fieldProps}
          name="issuer"
          label={t('review.issuer')}
          autoCapitalize="words"
          {...WRAPPING_INPUT_PROPS}
        />
        <CandidateChips
          candidates={candidates?.issuers.filter((issuer) => issuer !== values.issuer) ?? []}
          getLabel={String}
          onSelect={(issuer) => enterValues({ issuer })}
        />
        <DateField {...fieldProps} name="issueDate" label={t('review.issueDate')} />
        <CandidateChips
          candidates={
            candidates?.dates.filter((date) => date !== values.issueDate && date <= today) ?? []
          }
          getLabel={formatDate}
          onSelect={(issueDate) => enterValues({ issueDate })}
        />
        <SelectField
          control={control}
          name="positionId"
          label={t('review.position')}
          nullLabel={t('review.noPosition')}
          options={positionOptions}
          isHighlighted={isHighlighted && positionOptions.length > 0}
        />
        {values.positionId === null && (
          <FieldChips>
            <Chip
              icon="plus"
              label={t('timeline.addPosition')}
              onPress={() => navigation.push('PositionForm', {})}
            />
          </FieldChips>
        )}
      </SheetContent>
    </Sheet>
  );
}

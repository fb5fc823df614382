import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui/controls/Chip';
import { Text } from '../../../ui/Text';
import { FieldChips } from './FieldChips';

interface CandidateChipsProps {
  candidates: string[];
  getLabel: (candidate: string) => string;
  onSelect: (candidate: string) => void;
}

/** Other values that the document shows for the field above. */
export function CandidateChips({ candidates, getLabel, onSelect }: CandidateChipsProps) {
  const { t } = useTranslation();
  if (candidates.length === 0) return null;

  return (
    <FieldChips>
      <Text variant="secondary" color="textMuted">
        {t('review.candidates')}
      </Text>
      {candidates.map((candidate) => (
        <Chip key={candidate} label={getLabel(candidate)} onPress={() => onSelect(candidate)} />
      ))}
    </FieldChips>
  );
}

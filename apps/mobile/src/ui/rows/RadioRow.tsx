import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Row } from './Row';
import { RowText } from './RowText';

interface RadioRowProps {
  title: string;
  subtitle?: string | null;
  /** Text at the end of the title's line, such as a price. */
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Badges below the subtitle. */
  children?: ReactNode;
}

export function RadioRow({ isSelected, onSelect, ...textProps }: RadioRowProps) {
  const styles = useStyles();
  return (
    <Row role="radio" aria-checked={isSelected} onPress={onSelect}>
      <View style={[styles.radio, isSelected && styles.selected]} />
      <RowText {...textProps} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  radio: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  selected: { borderWidth: 7, borderColor: colors.accent },
}));

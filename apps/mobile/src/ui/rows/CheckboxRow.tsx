import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { createStyles } from '../theme/create-styles';
import { Row } from './Row';
import { RowText } from './RowText';

interface CheckboxRowProps {
  title: string;
  subtitle?: string | null;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  /** Badges below the subtitle. */
  children?: ReactNode;
}

export function CheckboxRow({ isChecked, onChange, isDisabled, ...textProps }: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[styles.checkbox, isChecked && styles.checked, isDisabled && styles.disabled]}>
        {isChecked && <Icon name="check" color="onAccent" />}
      </View>
      <RowText titleColor={isDisabled ? 'textMuted' : 'text'} {...textProps} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, opacities, radii }) => ({
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
}));

import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { opacities } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { Row } from './Row';
import { RowText } from './RowText';

interface SwitchRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Badges below the subtitle. */
  children?: ReactNode;
}

export function SwitchRow({ icon, value, onChange, isDisabled, ...textProps }: SwitchRowProps) {
  const { colors } = useTheme();
  // iOS draws a white thumb inside the track; Android draws a coloured thumb above a thin track.
  const colorProps =
    Platform.OS === 'ios'
      ? { trackColor: { true: colors.accent }, ios_backgroundColor: colors.borderStrong }
      : {
          trackColor: { true: colors.border, false: colors.border },
          thumbColor: value ? colors.accent : colors.borderStrong,
        };
  return (
    <Row
      role="switch"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      {icon && <Icon name={icon} size={24} color={isDisabled ? 'textMuted' : 'accent'} />}
      <RowText titleColor={isDisabled ? 'textMuted' : 'text'} {...textProps} />
      <View aria-hidden style={[styles.indicator, isDisabled && styles.disabled]}>
        <Switch value={value} {...colorProps} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The whole row is the control, so the switch only displays the value.
  indicator: { pointerEvents: 'none' },
  disabled: { opacity: opacities.disabled },
});

import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Text } from '../Text';
import { createStyles } from '../theme/create-styles';
import { useTheme } from '../theme/use-theme';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  const pressedStyle = variant === 'primary' ? styles.primaryPressed : styles.pressed;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text variant="rowTitle" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  plain: { borderColor: 'transparent' },
  destructive: { backgroundColor: colors.surface, borderColor: colors.danger },
  primaryPressed: { opacity: opacities.pressed },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));

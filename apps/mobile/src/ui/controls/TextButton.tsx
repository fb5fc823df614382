import { Pressable } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles } from '../theme/create-styles';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: 'accent' | 'danger';
  /** Sets the label apart on a tinted background. */
  isUnderlined?: boolean;
  /** Marks a button that opens a picker. */
  hasChevron?: boolean;
  /** Tells screen readers which row a repeated button belongs to. */
  accessibilityHint?: string;
}

/** An action of a banner or a row. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  isUnderlined,
  hasChevron,
  accessibilityHint,
}: TextButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text variant="label" color={color} style={[styles.label, isUnderlined && styles.underlined]}>
        {label}
      </Text>
      {hasChevron && <Icon name="chevron-down" size={16} color={color} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
  pressed: { backgroundColor: colors.border },
}));

import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Text } from '../Text';
import { createStyles } from '../theme/create-styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for a filter, and omitted for a one-tap suggestion. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <View style={[styles.chip, isSelected && styles.selected, pressed && styles.pressed]}>
          {iconName && <Icon name={iconName} size={16} color={color} />}
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  touchTarget: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  pressed: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));

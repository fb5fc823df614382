import { Pressable } from 'react-native';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { createStyles } from '../theme/create-styles';
import type { ForegroundColor } from '../theme/tokens';

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: opacities.disabled },
}));

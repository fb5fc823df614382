import { View } from 'react-native';
import { ICONS, type IconName } from './icons';
import type { ForegroundColor } from './theme/tokens';
import { useTheme } from './theme/use-theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Hidden from screen readers: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 20, color = 'textMuted' }: IconProps) {
  const { colors } = useTheme();
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}

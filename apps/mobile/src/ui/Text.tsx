import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, type ForegroundColor } from './theme/tokens';
import { useTheme } from './theme/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
  isCentered?: boolean;
  /** Uses digits of equal width, for dates and counts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      android_hyphenationFrequency="normal"
      dynamicTypeRamp={variant === 'title' ? 'title1' : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { useTheme, type Theme } from './use-theme';

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}

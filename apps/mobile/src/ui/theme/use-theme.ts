import { useColorScheme } from 'react-native';
import { darkColors, lightColors, opacities, radii, sizes, spacing, typography } from './tokens';

const lightTheme = {
  isDark: false,
  colors: lightColors,
  opacities,
  radii,
  sizes,
  spacing,
  typography,
};
const darkTheme = { ...lightTheme, isDark: true, colors: darkColors };

export type Theme = typeof lightTheme;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

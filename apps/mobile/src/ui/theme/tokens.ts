import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#E9EFF2',
  surface: '#FFFFFF',
  surfaceMuted: '#DCE5E9',
  border: '#C5D2D8',
  borderStrong: '#6F858F',
  text: '#10232B',
  textMuted: '#485E68',
  accent: '#075E6E',
  onAccent: '#FFFFFF',
  accentMuted: '#CFE6EB',
  danger: '#B01F24',
  dangerMuted: '#FBE7E6',
  backdrop: '#10232B80',
};

export type Colors = typeof lightColors;
export type ForegroundColor = 'text' | 'textMuted' | 'accent' | 'onAccent' | 'danger';

export const darkColors: Colors = {
  background: '#0D161A',
  surface: '#17242A',
  surfaceMuted: '#22333B',
  border: '#30444D',
  borderStrong: '#6F8893',
  text: '#E8F0F3',
  textMuted: '#A3B6BF',
  accent: '#6CCBDB',
  onAccent: '#04262D',
  accentMuted: '#143C45',
  danger: '#FF9A94',
  dangerMuted: '#431D1D',
  backdrop: '#000000A6',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sheet: 4, control: 6 };

export const sizes = { border: 1, touchTarget: 44, control: 48, row: 56 };

export const opacities = { pressed: 0.8, disabled: 0.45 };

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

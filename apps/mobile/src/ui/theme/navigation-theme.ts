import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Theme } from './use-theme';

export function getNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function getStackScreenOptions({ colors }: Theme): NativeStackNavigationOptions {
  return {
    headerStyle: { backgroundColor: colors.background },
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleStyle: { color: colors.text, fontWeight: '600' },
    headerBackButtonDisplayMode: 'minimal',
  };
}

export function getTabScreenOptions({ colors, sizes, spacing }: Theme): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarStyle: { borderTopWidth: sizes.border, elevation: 0 },
    // The negative margin gives long labels the item's padding on a 320 pt screen.
    tabBarLabelStyle: { fontFamily: 'System', fontWeight: '600', marginHorizontal: -spacing.xs },
    // The bar has a fixed height. iOS offers its large content viewer on a long press instead.
    tabBarAllowFontScaling: false,
  };
}

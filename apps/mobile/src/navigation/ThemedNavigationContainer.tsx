import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getNavigationTheme } from '../ui/theme/navigation-theme';
import { useTheme } from '../ui/theme/use-theme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const theme = useTheme();
  return <NavigationContainer theme={getNavigationTheme(theme)}>{children}</NavigationContainer>;
}

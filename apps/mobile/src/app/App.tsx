import { resolveLocale } from '@vault/domain';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from '../i18n/create-i18n';
import type { Platform } from '../platform/platform';
import { PlatformContext } from '../platform/PlatformContext';
import { useTheme } from '../ui/theme/use-theme';
import { AccountGate } from './AccountGate';
import { ErrorBoundary } from './ErrorBoundary';

export function App({ platform }: { platform: Platform }) {
  const { isDark } = useTheme();
  const [i18n] = useState(() => createI18n(resolveLocale(platform.device.getLanguageTags())));

  return (
    <PlatformContext value={platform}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary>
            <AccountGate />
          </ErrorBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    </PlatformContext>
  );
}

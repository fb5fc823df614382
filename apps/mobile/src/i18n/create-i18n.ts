import type { Locale } from '@vault/domain';
import { createInstance, type i18n } from 'i18next';
import { getTranslations } from './get-translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getTranslations> };
  }
}

/** Returns an initialised instance for `I18nextProvider`. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  // With inline resources, init completes synchronously.
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: {
      en: { translation: getTranslations('en') },
      de: { translation: getTranslations('de') },
    },
    // React Native renders text literally, so HTML escaping would display entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}

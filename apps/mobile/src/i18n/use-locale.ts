import type { Locale } from '@vault/domain';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  const { i18n } = useTranslation();
  return i18n.language === 'de' ? 'de' : 'en';
}

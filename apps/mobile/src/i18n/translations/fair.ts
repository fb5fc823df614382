import { defineTranslations } from '../define-translations';

export const fair = defineTranslations({
  en: {},
  de: {},
});

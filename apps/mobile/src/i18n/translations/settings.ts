import { defineTranslations } from '../define-translations';

export const settings = defineTranslations({
  en: {},
  de: {},
});

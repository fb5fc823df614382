import { defineTranslations } from '../define-translations';

export const lock = defineTranslations({
  en: {},
  de: {},
});

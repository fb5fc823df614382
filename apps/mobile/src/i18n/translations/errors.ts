import { defineTranslations } from '../define-translations';

export const errors = defineTranslations({
  en: {},
  de: {},
});

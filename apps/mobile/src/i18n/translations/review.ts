import { defineTranslations } from '../define-translations';

export const review = defineTranslations({
  en: {},
  de: {},
});

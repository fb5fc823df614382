import { defineTranslations } from '../define-translations';

export const timeline = defineTranslations({
  en: {},
  de: {},
});

import { defineTranslations } from '../define-translations';

export const auth = defineTranslations({
  en: {},
  de: {},
});

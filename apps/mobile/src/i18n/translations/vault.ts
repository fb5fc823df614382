import { defineTranslations } from '../define-translations';

export const vault = defineTranslations({
  en: {},
  de: {},
});

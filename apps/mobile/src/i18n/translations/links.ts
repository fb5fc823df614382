import { defineTranslations } from '../define-translations';

export const links = defineTranslations({
  en: {},
  de: {},
});

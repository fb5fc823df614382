import { defineTranslations } from '../define-translations';

export const redaction = defineTranslations({
  en: {},
  de: {},
});

import { defineTranslations } from '../define-translations';

export const scanner = defineTranslations({
  en: {},
  de: {},
});

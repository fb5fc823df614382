import { defineTranslations } from '../define-translations';

export const plans = defineTranslations({
  en: {},
  de: {},
});

import { defineTranslations } from '../define-translations';

export const application = defineTranslations({
  en: {},
  de: {},
});

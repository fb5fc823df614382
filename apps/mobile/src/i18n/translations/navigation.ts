import { defineTranslations } from '../define-translations';

export const navigation = defineTranslations({
  en: {},
  de: {},
});

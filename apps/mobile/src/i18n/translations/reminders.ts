import { defineTranslations } from '../define-translations';

export const reminders = defineTranslations({
  en: {},
  de: {},
});

import { defineTranslations } from '../define-translations';

export const sync = defineTranslations({
  en: {
    offline: 'You are offline. Changes are saved on this phone and backed up later.',
  },
  de: {
    offline:
      'Sie sind offline. Änderungen werden auf diesem Telefon gespeichert und später gesichert.',
  },
});

import { defineTranslations } from '../define-translations';

export const start = defineTranslations({
  en: {
    firstSync: 'Loading your vault…',
    firstSyncFailed: 'Your vault could not be loaded',
    openFailed: 'Your vault could not be opened',
    reset: 'Download vault again',
    resetTitle: 'Download your vault again?',
    resetMessage:
      'This replaces the copy on this phone. Scans and changes that were never backed up are lost.',
    crashTitle: 'Something went wrong',
    crashMessage: 'Your saved documents are safe.',
    restart: 'Restart',
  },
  de: {
    firstSync: 'Ihr Tresor wird geladen …',
    firstSyncFailed: 'Ihr Tresor konnte nicht geladen werden',
    openFailed: 'Ihr Tresor konnte nicht geöffnet werden',
    reset: 'Tresor neu herunterladen',
    resetTitle: 'Tresor neu herunterladen?',
    resetMessage:
      'Das ersetzt die Kopie auf diesem Telefon. Scans und Änderungen, die nie gesichert wurden, gehen verloren.',
    crashTitle: 'Etwas ist schiefgelaufen',
    crashMessage: 'Ihre gespeicherten Dokumente sind sicher.',
    restart: 'Neu starten',
  },
});

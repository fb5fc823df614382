import { defineTranslations } from '../define-translations';

export const sync = defineTranslations({
  en: {
    offline: 'You are offline. Changes are backed up later.',
    delayed: 'Backup is delayed. Changes stay on this phone.',
    refusedEdit: 'Change not backed up',
    refusedNamedEdit: 'Change to “{{name}}” not backed up',
    refusedProfileEdit: 'Change to your profile not backed up',
    discardTitle: 'Discard this change?',
    discardMessage: 'It is undone on this phone. What is already backed up stays.',
  },
  de: {
    offline: 'Sie sind offline. Änderungen werden später gesichert.',
    delayed: 'Die Sicherung verzögert sich. Änderungen bleiben auf diesem Telefon.',
    refusedEdit: 'Änderung nicht gesichert',
    refusedNamedEdit: 'Änderung an „{{name}}“ nicht gesichert',
    refusedProfileEdit: 'Änderung am Profil nicht gesichert',
    discardTitle: 'Diese Änderung verwerfen?',
    discardMessage:
      'Die Änderung wird auf diesem Telefon rückgängig gemacht. Was bereits gesichert ist, bleibt erhalten.',
  },
});

import { defineTranslations } from '../define-translations';

export const lock = defineTranslations({
  en: {
    title: 'App lock',
    hint: 'Asks for your face, fingerprint or passcode when you open the app.',
    needsScreenLock: 'Needs a screen lock. Set one up in your phone’s settings.',
    prompt: 'Confirm that it is you',
    lockedTitle: 'Your vault is locked',
    lockedMessage: 'Unlock it with your face, your fingerprint or your phone’s passcode.',
    unlock: 'Unlock',
    offerTitle: 'Protect your private documents?',
    offerMessage:
      'With the app lock, your vault opens only with your face, fingerprint or passcode. You can change this under Profile at any time.',
    turnOn: 'Turn on app lock',
  },
  de: {
    title: 'App-Sperre',
    hint: 'Fragt beim Öffnen der App nach Gesicht, Fingerabdruck oder Gerätecode.',
    needsScreenLock: 'Richten Sie dafür in den Telefoneinstellungen eine Displaysperre ein.',
    prompt: 'Bestätigen Sie, dass Sie es sind',
    lockedTitle: 'Ihr Tresor ist gesperrt',
    lockedMessage: 'Entsperren Sie ihn per Gesichtserkennung, Fingerabdruck oder Gerätecode.',
    unlock: 'Entsperren',
    offerTitle: 'Private Dokumente schützen?',
    offerMessage:
      'Mit der App-Sperre öffnet sich Ihr Tresor nur per Gesichtserkennung, Fingerabdruck oder Gerätecode. Sie können das jederzeit unter „Profil“ ändern.',
    turnOn: 'App-Sperre einschalten',
  },
});

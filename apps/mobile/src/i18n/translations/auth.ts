import { defineTranslations } from '../define-translations';

export const auth = defineTranslations({
  en: {
    titles: {
      Welcome: 'Career Vault',
      Password: 'Sign in with password',
      Code: 'Check your e-mail',
      NewPassword: 'Set a password',
    },
    introduction:
      'Keep your certificates and references safe, and share them with a link that you can withdraw.',
    privacyPromise: 'Stored in the EU. No advertising, no tracking.',
    signInOrUp: 'Sign in or create an account',
    sessionEnded: 'Please sign in again. Your documents are still on this phone.',
    unavailable: 'Sign-in unavailable',
    email: 'E-mail address',
    password: 'Password',
    code: '6-digit code',
    sendCode: 'Send me a code',
    usePassword: 'Use a password',
    signIn: 'Sign in',
    forgotPassword: 'Forgot or have no password?',
    codeSent: 'We sent a code to {{email}}. It works for 10 minutes.',
    resendCode: 'Send a new code',
    codeResent: 'A new code is on its way.',
    newPassword: 'New password',
    newPasswordHint: 'At least {{minLength}} characters. Your other phones will be signed out.',
    savePassword: 'Save password',
  },
  de: {
    titles: {
      Welcome: 'Career Vault',
      Password: 'Mit Passwort anmelden',
      Code: 'Code eingeben',
      NewPassword: 'Passwort festlegen',
    },
    introduction:
      'Bewahren Sie Zertifikate und Zeugnisse sicher auf und teilen Sie sie mit einem Link, den Sie zurückziehen können.',
    privacyPromise: 'In der EU gespeichert. Keine Werbung, kein Tracking.',
    signInOrUp: 'Anmelden oder Konto erstellen',
    sessionEnded:
      'Bitte melden Sie sich erneut an. Ihre Dokumente sind weiterhin auf diesem Telefon.',
    unavailable: 'Anmeldung nicht verfügbar',
    email: 'E-Mail-Adresse',
    password: 'Passwort',
    code: '6-stelliger Code',
    sendCode: 'Code zusenden',
    usePassword: 'Passwort verwenden',
    signIn: 'Anmelden',
    forgotPassword: 'Passwort vergessen oder noch keins?',
    codeSent: 'Wir haben einen Code an {{email}} gesendet. Er gilt 10 Minuten.',
    resendCode: 'Neuen Code senden',
    codeResent: 'Ein neuer Code ist unterwegs.',
    newPassword: 'Neues Passwort',
    newPasswordHint: 'Mindestens {{minLength}} Zeichen. Ihre anderen Telefone werden abgemeldet.',
    savePassword: 'Passwort speichern',
  },
});

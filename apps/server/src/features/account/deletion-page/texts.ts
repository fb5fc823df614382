import type { Locale } from '@vault/domain';

const en = {
  labels: { email: 'E-mail address', code: 'Code' },
  emailStep: {
    heading: 'Delete your account',
    text:
      'This permanently deletes your documents, timeline, profile, access logs and fair contacts. ' +
      'Your links stop working at once. Copies in backups are gone within 30 days.',
  },
  exportAdvice: 'To keep your documents, first use “Export my data” in the app.',
  subscriptionAdvice:
    'Deleting your account does not end a subscription. Cancel it in the App Store or Google Play.',
  sendCode: 'Send me a code',
  codeStep: {
    heading: 'Confirm the deletion',
    formatText: (email: string) =>
      `Enter the 6-digit code that we sent to ${email}. The deletion cannot be undone.`,
  },
  codeErrors: {
    invalid_code: 'This code is not correct. Check the latest e-mail.',
    code_expired: 'This code is no longer valid. Request a new one.',
  },
  deleteAccount: 'Delete account permanently',
  requestNewCode: 'Request a new code',
  deleted: {
    heading: 'Your account has been deleted',
    text: 'Your links no longer work. To remove the copies on your phone, uninstall the app.',
  },
  noAccount: {
    heading: 'There is no account with this address',
    text: 'Nothing was deleted. You may have signed up with a different e-mail address.',
  },
  tryOtherEmail: 'Try another address',
};

const de: typeof en = {
  labels: { email: 'E-Mail-Adresse', code: 'Code' },
  emailStep: {
    heading: 'Konto löschen',
    text:
      'Ihre Dokumente, Ihr Werdegang, Ihr Profil, Ihre Zugriffsprotokolle und Messekontakte werden ' +
      'endgültig gelöscht. Ihre Links werden sofort ungültig. Kopien in Datensicherungen sind ' +
      'spätestens nach 30 Tagen entfernt.',
  },
  exportAdvice: 'Wenn Sie Ihre Dokumente behalten möchten, exportieren Sie sie vorher in der App.',
  subscriptionAdvice:
    'Ein Abo endet nicht mit dem Konto. Kündigen Sie es im App Store oder bei Google Play.',
  sendCode: 'Code anfordern',
  codeStep: {
    heading: 'Löschung bestätigen',
    formatText: (email) =>
      `Geben Sie den sechsstelligen Code ein, den wir an ${email} geschickt haben. ` +
      'Die Löschung lässt sich nicht rückgängig machen.',
  },
  codeErrors: {
    invalid_code: 'Dieser Code stimmt nicht. Sehen Sie in der neuesten E-Mail nach.',
    code_expired: 'Dieser Code gilt nicht mehr. Fordern Sie einen neuen an.',
  },
  deleteAccount: 'Konto endgültig löschen',
  requestNewCode: 'Neuen Code anfordern',
  deleted: {
    heading: 'Ihr Konto wurde gelöscht',
    text:
      'Ihre Links funktionieren nicht mehr. Deinstallieren Sie die App, um auch die Kopien auf ' +
      'Ihrem Smartphone zu entfernen.',
  },
  noAccount: {
    heading: 'Zu dieser Adresse gibt es kein Konto',
    text: 'Es wurde nichts gelöscht. Vielleicht haben Sie sich mit einer anderen Adresse registriert.',
  },
  tryOtherEmail: 'Andere Adresse eingeben',
};

export const DELETION_TEXTS: Record<Locale, typeof en> = { en, de };

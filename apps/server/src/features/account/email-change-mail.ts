import type { Locale } from '@vault/domain';
import type { MailContent } from '../../mail/mailer';

interface Addresses {
  newEmail: string;
  operatorEmail: string;
}

const TEMPLATES: Record<Locale, (addresses: Addresses) => MailContent> = {
  en: ({ newEmail, operatorEmail }) => ({
    subject: 'Your Career Vault e-mail address was changed',
    text:
      `You now sign in to Career Vault with ${newEmail}. Codes and reminders go there too.\n\n` +
      `If you did not make this change, write to ${operatorEmail} straight away.`,
  }),
  de: ({ newEmail, operatorEmail }) => ({
    subject: 'Ihre E-Mail-Adresse bei Career Vault wurde geändert',
    text:
      `Sie melden sich bei Career Vault ab sofort mit ${newEmail} an. ` +
      'Auch Codes und Erinnerungen gehen an diese Adresse.\n\n' +
      `Wenn die Änderung nicht von Ihnen stammt, schreiben Sie bitte umgehend an ${operatorEmail}.`,
  }),
};

export function createEmailChangeMail(locale: Locale, addresses: Addresses): MailContent {
  return TEMPLATES[locale](addresses);
}

import type { Locale } from '@vault/domain';
import type { CodePurpose } from '../../database/tables/accounts';
import type { MailContent } from '../../mail/mailer';

interface MailedCode {
  purpose: CodePurpose;
  code: string;
  lifetimeMinutes: number;
}

interface CodeMailTexts {
  subject: string;
  introductions: Record<CodePurpose, string>;
  formatAdvice: (lifetimeMinutes: number) => string;
}

const TEXTS: Record<Locale, CodeMailTexts> = {
  en: {
    subject: 'Your Career Vault code',
    introductions: {
      signIn: 'Enter this code in the Career Vault app to confirm that it is you:',
      emailChange: 'Enter this code in the Career Vault app to confirm your new e-mail address:',
      accountDeletion: 'Enter this code to delete your Career Vault account and all its documents:',
    },
    formatAdvice: (lifetimeMinutes) =>
      `The code works once and for ${lifetimeMinutes} minutes. Never pass it on. ` +
      'If you did not ask for it, you can ignore this e-mail.',
  },
  de: {
    subject: 'Ihr Code für Career Vault',
    introductions: {
      signIn: 'Bestätigen Sie mit diesem Code in der Career-Vault-App, dass Sie es sind:',
      emailChange:
        'Bestätigen Sie mit diesem Code in der Career-Vault-App Ihre neue E-Mail-Adresse:',
      accountDeletion:
        'Mit diesem Code löschen Sie Ihr Career-Vault-Konto und alle Dokumente darin:',
    },
    formatAdvice: (lifetimeMinutes) =>
      `Der Code ist ${lifetimeMinutes} Minuten lang gültig und funktioniert nur einmal. ` +
      'Geben Sie ihn niemals weiter. ' +
      'Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.',
  },
};

export function createCodeMail(
  locale: Locale,
  { purpose, code, lifetimeMinutes }: MailedCode,
): MailContent {
  const { subject, introductions, formatAdvice } = TEXTS[locale];
  return {
    subject,
    text: [introductions[purpose], code, formatAdvice(lifetimeMinutes)].join('\n\n'),
  };
}

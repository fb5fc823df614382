import {
  isPrivateDocument,
  type CalendarDate,
  type Locale,
  type VaultDocument,
} from '@vault/domain';
import type { MailContent } from '../../mail/mailer';
import { formatDate } from '../../pages/format-date';

type ExpiringDocument = Pick<VaultDocument, 'title' | 'isPrivate' | 'category'> & {
  validUntil: CalendarDate;
};

interface ReminderMailTexts {
  formatSubject: (documentCount: number) => string;
  privateTitle: string;
  validUntil: string;
  advice: string;
}

const TEXTS: Record<Locale, ReminderMailTexts> = {
  en: {
    formatSubject: (documentCount) =>
      documentCount === 1
        ? 'A document in your Career Vault expires soon'
        : `${documentCount} documents in your Career Vault expire soon`,
    privateTitle: 'A private document',
    validUntil: 'valid until',
    advice:
      'Once you have a renewal, add it in the app under Reminders. ' +
      'You can switch these e-mails off under Profile.',
  },
  de: {
    formatSubject: (documentCount) =>
      documentCount === 1
        ? 'Ein Dokument in Career Vault läuft bald ab'
        : `${documentCount} Dokumente in Career Vault laufen bald ab`,
    privateTitle: 'Ein privates Dokument',
    validUntil: 'gültig bis',
    advice:
      'Sobald Sie einen neuen Nachweis haben, fügen Sie ihn in der App unter „Fristen“ hinzu. ' +
      'Diese E-Mails können Sie unter „Profil“ abschalten.',
  },
};

export function createReminderMail(locale: Locale, documents: ExpiringDocument[]): MailContent {
  const texts = TEXTS[locale];
  const subject = texts.formatSubject(documents.length);
  const lines = documents.map((document) => {
    const title = isPrivateDocument(document) ? texts.privateTitle : document.title;
    const date = formatDate(document.validUntil, locale);
    return `• ${title.replace(/\s+/g, ' ')}: ${texts.validUntil} ${date}`;
  });
  return { subject, text: [`${subject}:`, lines.join('\n'), texts.advice].join('\n\n') };
}

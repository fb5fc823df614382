import { expect, it } from 'vitest';
import { createReminderMail } from './reminder-mail';

const CERTIFICATE = {
  title: 'Erste Hilfe',
  isPrivate: false,
  category: 'certificate',
  validUntil: '2027-03-01',
} as const;

it.each([
  ['en', 'A document in your Career Vault expires soon', '• Erste Hilfe: valid until 1 March 2027'],
  ['de', 'Ein Dokument in Career Vault läuft bald ab', '• Erste Hilfe: gültig bis 1. März 2027'],
] as const)('writes in the locale %s', (locale, expectedSubject, expectedLine) => {
  const { subject, text } = createReminderMail(locale, [CERTIFICATE]);

  expect(subject).toBe(expectedSubject);
  expect(text.split('\n')).toContain(expectedLine);
});

it.each([{ isPrivate: true }, { category: 'id' }, { category: 'payslip' }] as const)(
  'omits the title of a document with %o',
  (fields) => {
    const mail = createReminderMail('en', [{ ...CERTIFICATE, ...fields }]);

    expect(JSON.stringify(mail)).not.toContain('Erste Hilfe');
  },
);

it('keeps a title with line breaks on one line', () => {
  const { text } = createReminderMail('en', [{ ...CERTIFICATE, title: 'First\r\naid' }]);

  expect(text).toContain('• First aid: ');
});

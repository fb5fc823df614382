import type { Locale } from '@vault/domain';

export const PRODUCT_NAME = 'Career Vault';

const en = {
  home: {
    heading: 'Application documents in one link',
    text: 'With the Career Vault app, applicants share their certificates and references through a link that expires. To see their documents, open the complete link that you received.',
  },
  imprint: 'Imprint',
  privacy: 'Privacy notice',
  terms: 'Terms of use',
  report: 'Report abuse',
  fieldErrors: {
    required: (label: string) => `Fill in “${label}”.`,
    tooLong: (label: string, maxLength: number) => `Shorten “${label}” to ${maxLength} characters.`,
    invalidEmail: 'Enter an e-mail address such as name@example.com.',
    invalidPin: 'The PIN has 4 to 6 digits.',
    invalidCode: 'The code has 6 digits.',
    invalid: (label: string) => `Check “${label}”.`,
  },
  errorPages: {
    rateLimited: {
      heading: 'Too many requests',
      text: 'Please wait a few minutes, then reload this page.',
    },
    refused: {
      heading: 'This request could not be accepted',
      text: 'Go back, reload the page and try again.',
    },
    failed: {
      heading: 'Something went wrong',
      text: 'The fault is on our side. Please reload this page in a moment.',
    },
  },
};

const de: typeof en = {
  home: {
    heading: 'Alle Nachweise in einem Link',
    text: 'Mit der Career-Vault-App teilen Bewerberinnen und Bewerber ihre Zeugnisse und Nachweise über einen befristeten Link. Um die Unterlagen zu sehen, öffnen Sie den vollständigen Link, den Sie erhalten haben.',
  },
  imprint: 'Impressum',
  privacy: 'Datenschutz',
  terms: 'Nutzungsbedingungen',
  report: 'Missbrauch melden',
  fieldErrors: {
    required: (label) => `Füllen Sie das Feld „${label}“ aus.`,
    tooLong: (label, maxLength) => `Kürzen Sie „${label}“ auf ${maxLength} Zeichen.`,
    invalidEmail: 'Geben Sie eine E-Mail-Adresse wie name@example.com ein.',
    invalidPin: 'Die PIN hat 4 bis 6 Ziffern.',
    invalidCode: 'Der Code hat 6 Ziffern.',
    invalid: (label) => `Prüfen Sie das Feld „${label}“.`,
  },
  errorPages: {
    rateLimited: {
      heading: 'Zu viele Anfragen',
      text: 'Bitte warten Sie einige Minuten und laden Sie die Seite dann neu.',
    },
    refused: {
      heading: 'Diese Anfrage wurde nicht angenommen',
      text: 'Gehen Sie zurück, laden Sie die Seite neu und versuchen Sie es noch einmal.',
    },
    failed: {
      heading: 'Etwas ist schiefgelaufen',
      text: 'Der Fehler liegt bei uns. Bitte laden Sie die Seite gleich noch einmal.',
    },
  },
};

export const PAGE_TEXTS: Record<Locale, typeof en> = { en, de };

import type { Locale } from '@vault/domain';

const en = {
  title: 'Application documents',
  ownerPreview: 'Your preview. Nothing that you do here is logged or saved.',
  formatBirth: (date: string, age: number) => `Born ${date} (age ${age})`,
  formatGender: (gender: string) => `Gender: ${gender}`,
  formatAvailability: (date: string) => `Available until ${date}.`,
  logNotice: 'The owner of this link can see opens, views and downloads.',
  profile: 'Profile',
  message: 'Message',
  noDocuments: 'No documents are shared at the moment.',
  groups: { cv: 'CV', other: 'Documents' },
  positionTypes: { job: 'Job', training: 'Training', education: 'Education', other: 'Other' },
  formatOpenPeriod: (startMonth: string) => `Since ${startMonth}`,
  view: 'View',
  download: 'Download PDF',
  downloadAll: 'Download all as one PDF',
  mailLink: 'E-mail this link',
  back: 'Overview',
  next: 'Next document',
  formatPageNumber: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  unavailable: {
    heading: 'This link is no longer available',
    text: 'Check that the address is complete. If it is, please ask the sender for a new link.',
  },
  notShared: {
    heading: 'This document is not available',
    text: 'The overview shows everything that is shared with you at the moment.',
  },
  mergeLimit: {
    heading: 'Too large for one PDF',
    text: 'Together, these documents have too many pages or megabytes. Please download them one by one.',
  },
  pin: {
    heading: 'Enter the PIN',
    text: 'This link is protected. The sender can give you its PIN.',
    labels: { pin: 'PIN' },
    submit: 'Open documents',
    incorrect: 'This PIN is not correct. After five wrong PINs, the link is locked for 15 minutes.',
    lockedHeading: 'This link is locked',
    formatLock: (minutes: number) =>
      `Too many wrong PINs were entered. Try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`,
    retry: 'Try again',
  },
  contact: {
    tab: 'Contact',
    heading: 'Leave your contact details',
    labels: { company: 'Company', name: 'Name', email: 'E-mail', note: 'Note (optional)' },
    notice:
      'Only the owner of this link receives your details. Your name and company then appear in their access log and in your watermarks.',
    submit: 'Send contact details',
    sent: 'Thank you. Your contact details were sent.',
  },
};

const de: typeof en = {
  title: 'Bewerbungsunterlagen',
  ownerPreview: 'Ihre Vorschau. Was Sie hier tun, wird weder protokolliert noch gespeichert.',
  formatBirth: (date, age) => `Geboren am ${date} (${age} Jahre)`,
  formatGender: (gender) => `Geschlecht: ${gender}`,
  formatAvailability: (date) => `Verfügbar bis ${date}.`,
  logNotice: 'Wer diesen Link geteilt hat, kann Aufrufe, Ansichten und Downloads sehen.',
  profile: 'Profil',
  message: 'Nachricht',
  noDocuments: 'Zurzeit sind keine Dokumente freigegeben.',
  groups: { cv: 'Lebenslauf', other: 'Dokumente' },
  positionTypes: {
    job: 'Beruf',
    training: 'Aus- und Weiterbildung',
    education: 'Schule und Studium',
    other: 'Sonstiges',
  },
  formatOpenPeriod: (startMonth) => `Seit ${startMonth}`,
  view: 'Ansehen',
  download: 'PDF herunterladen',
  downloadAll: 'Alles als ein PDF herunterladen',
  mailLink: 'Link per E-Mail senden',
  back: 'Übersicht',
  next: 'Nächstes Dokument',
  formatPageNumber: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
  unavailable: {
    heading: 'Dieser Link ist nicht mehr verfügbar',
    text: 'Prüfen Sie, ob die Adresse vollständig ist. Wenn ja, bitten Sie um einen neuen Link.',
  },
  notShared: {
    heading: 'Dieses Dokument ist nicht verfügbar',
    text: 'Die Übersicht zeigt alles, was zurzeit für Sie freigegeben ist.',
  },
  mergeLimit: {
    heading: 'Zu groß für ein PDF',
    text: 'Zusammen haben diese Dokumente zu viele Seiten oder Megabyte. Bitte laden Sie sie einzeln herunter.',
  },
  pin: {
    heading: 'PIN eingeben',
    text: 'Dieser Link ist geschützt. Die PIN erhalten Sie von der Person, die ihn geteilt hat.',
    labels: { pin: 'PIN' },
    submit: 'Unterlagen öffnen',
    incorrect:
      'Diese PIN ist falsch. Nach fünf Fehlversuchen wird der Link für 15 Minuten gesperrt.',
    lockedHeading: 'Dieser Link ist gesperrt',
    formatLock: (minutes) =>
      `Die PIN wurde zu oft falsch eingegeben. Versuchen Sie es in ${minutes} ${minutes === 1 ? 'Minute' : 'Minuten'} erneut.`,
    retry: 'Erneut versuchen',
  },
  contact: {
    tab: 'Kontakt',
    heading: 'Kontaktdaten hinterlassen',
    labels: { company: 'Unternehmen', name: 'Name', email: 'E-Mail', note: 'Notiz (optional)' },
    notice:
      'Ihre Angaben erhält nur die Person, die diesen Link geteilt hat. Name und Unternehmen stehen danach in deren Zugriffsprotokoll und in Ihren Wasserzeichen.',
    submit: 'Kontaktdaten senden',
    sent: 'Vielen Dank. Ihre Kontaktdaten wurden übermittelt.',
  },
};

export const RECIPIENT_TEXTS: Record<Locale, typeof en> = { en, de };

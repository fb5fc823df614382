import { TIER_LIMITS, type Locale } from '@vault/domain';
import type { LegalSection } from './legal-text';

const { maxDocumentCount, maxLinkCount } = TIER_LIMITS.free;

const en: LegalSection[] = [
  {
    heading: 'The service',
    paragraphs: [
      `Career Vault stores your career documents and shares those that you choose through expiring links. The free tier never expires. It includes an unlimited timeline, ${maxDocumentCount} documents and ${maxLinkCount} link.`,
      'Recognised fields, validity periods and reminders are aids: check them against the document, and keep your originals.',
    ],
  },
  {
    heading: 'Pro',
    paragraphs: [
      'Pro is sold through the App Store or Google Play as a monthly plan, a yearly plan or a one-time lifetime purchase, at the price shown there. A plan renews automatically unless you cancel it in the store at least 24 hours before its period ends. The store handles payment, withdrawal and refunds.',
      'When Pro ends, your documents and links are kept, and an existing PIN keeps protecting its link. Watermarks, fair mode, the access log and reminders are switched off.',
    ],
  },
  {
    heading: 'Your content',
    paragraphs: [
      'Your documents remain yours. We process them only to provide the service. Store and share only what you have the right to, and nothing forged or unlawful. We may block links or accounts that break this rule. Report such content to the address above.',
      'Withdrawing a link ends access at once. It cannot recall copies that were already downloaded.',
    ],
  },
  {
    heading: 'Ending the contract',
    paragraphs: [
      'You can export your data and delete your account at any time. Deleting the account does not cancel a plan: do that in the store. These terms do not limit your statutory rights.',
    ],
  },
];

const de: LegalSection[] = [
  {
    heading: 'Der Dienst',
    paragraphs: [
      `Career Vault speichert Ihre beruflichen Unterlagen und teilt die von Ihnen ausgewählten über befristete Links. Die kostenlose Version läuft nie ab. Sie umfasst einen unbegrenzten Werdegang, ${maxDocumentCount} Dokumente und ${maxLinkCount} Link.`,
      'Erkannte Angaben, Gültigkeitsfristen und Erinnerungen sind Hilfen: Prüfen Sie sie anhand des Dokuments und bewahren Sie Ihre Originale auf.',
    ],
  },
  {
    heading: 'Pro',
    paragraphs: [
      'Pro erhalten Sie im App Store oder bei Google Play als Monatsabo, Jahresabo oder Einmalkauf zum dort genannten Preis. Ein Abo verlängert sich automatisch, wenn Sie es nicht spätestens 24 Stunden vor Ende der Laufzeit im Store kündigen. Zahlung, Widerruf und Erstattung wickelt der Store ab.',
      'Endet Pro, bleiben Ihre Dokumente und Links erhalten, und eine bestehende PIN schützt ihren Link weiter. Wasserzeichen, Messemodus, Zugriffsprotokoll und Erinnerungen werden abgeschaltet.',
    ],
  },
  {
    heading: 'Ihre Inhalte',
    paragraphs: [
      'Ihre Dokumente gehören Ihnen. Wir verarbeiten sie nur, um den Dienst zu erbringen. Speichern und teilen Sie nur, wozu Sie berechtigt sind, und nichts Gefälschtes oder Rechtswidriges. Bei Verstößen können wir Links oder Konten sperren. Melden Sie solche Inhalte an die oben genannte Adresse.',
      'Wenn Sie einen Link zurückziehen, endet der Zugriff sofort. Bereits heruntergeladene Kopien lassen sich nicht zurückholen.',
    ],
  },
  {
    heading: 'Vertragsende',
    paragraphs: [
      'Sie können jederzeit Ihre Daten exportieren und Ihr Konto löschen. Ein Abo endet dadurch nicht; kündigen Sie es im Store. Ihre gesetzlichen Rechte bleiben unberührt.',
    ],
  },
];

export const TERMS: Record<Locale, LegalSection[]> = { en, de };

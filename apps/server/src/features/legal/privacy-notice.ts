import type { Locale } from '@vault/domain';
import type { LegalSection } from './legal-text';

const en: LegalSection[] = [
  {
    heading: 'In brief',
    paragraphs: [
      'Career Vault has no advertising, no tracking and no data trading. Data is held on servers in the EU. The operator named above is the controller.',
    ],
  },
  {
    heading: 'If you open a link',
    paragraphs: [
      'We record when the link is opened, which documents are viewed or downloaded, and wrong PINs. The owner of the link sees this beside the recipient name that they entered. These records hold no IP address and no details of your browser. They serve the owner’s legitimate interest in knowing who reads their documents (Art. 6(1)(f) GDPR).',
      'One cookie per link tells visitors apart and remembers a correct PIN. It ends with your browser session. To limit abuse, we count requests per IP address for a short time; the database holds only a keyed hash of it.',
      'If you send the contact form at a fair, the owner receives your company, name, e-mail address and note, and can export them. Your name and company then appear in their access log and in your watermarks. You can withdraw this consent (Art. 6(1)(a) GDPR) at any time.',
    ],
  },
  {
    heading: 'If you use the app',
    paragraphs: [
      'To provide the service (Art. 6(1)(b) GDPR), we store your e-mail address, a hash of your password, and your profile, positions, documents, links, reminders and purchases. Files are stored encrypted. Our servers decrypt them to deliver, redact, merge and watermark them.',
      'Text recognition runs on your phone, and the recognised text stays there. Others see only what you share. Private documents never appear in a link.',
      'Apple or Google handles payments under its own privacy terms. We check the receipt with that store and never see your payment details. Our e-mail provider delivers sign-in codes and notifications.',
    ],
  },
  {
    heading: 'How long we keep data',
    paragraphs: [
      'Data stays until the owner deletes it or their account. When an account is deleted, its links stop working at once, and its files, logs and contacts are removed within 30 days.',
      'The access log of a link is deleted 12 months after the link expired or was withdrawn.',
    ],
  },
  {
    heading: 'Your rights',
    paragraphs: [
      'You have the right to access, correct, erase and receive your data, to restrict its processing and to object to it. Write to the address above, or use “Export my data” and “Delete account” in the app. You can also complain to a data protection authority.',
    ],
  },
];

const de: LegalSection[] = [
  {
    heading: 'Kurz gesagt',
    paragraphs: [
      'Bei Career Vault gibt es keine Werbung, kein Tracking und keinen Datenhandel. Die Daten liegen auf Servern in der EU. Verantwortlich ist der oben genannte Anbieter.',
    ],
  },
  {
    heading: 'Wenn Sie einen Link öffnen',
    paragraphs: [
      'Wir protokollieren, wann der Link geöffnet wird, welche Dokumente angesehen oder heruntergeladen werden und wann eine falsche PIN eingegeben wird. Wer den Link geteilt hat, sieht das zusammen mit dem selbst eingetragenen Empfängernamen. Das Protokoll enthält weder IP-Adressen noch Angaben zu Ihrem Browser. Es dient dem berechtigten Interesse dieser Person zu wissen, wer ihre Unterlagen liest (Art. 6 Abs. 1 lit. f DSGVO).',
      'Ein Cookie pro Link unterscheidet die Besuche und merkt sich eine richtige PIN. Es endet mit Ihrer Browsersitzung. Zum Schutz vor Missbrauch zählen wir für kurze Zeit die Anfragen je IP-Adresse; in der Datenbank steht davon nur ein mit einem Schlüssel gebildeter Hashwert.',
      'Wenn Sie auf einer Messe das Kontaktformular senden, erhält die Person, die den Link geteilt hat, Unternehmen, Name, E-Mail-Adresse und Notiz und kann diese Angaben exportieren. Name und Unternehmen stehen danach in deren Zugriffsprotokoll und in Ihren Wasserzeichen. Diese Einwilligung (Art. 6 Abs. 1 lit. a DSGVO) können Sie jederzeit widerrufen.',
    ],
  },
  {
    heading: 'Wenn Sie die App nutzen',
    paragraphs: [
      'Um den Dienst zu erbringen (Art. 6 Abs. 1 lit. b DSGVO), speichern wir Ihre E-Mail-Adresse, einen Hashwert Ihres Passworts sowie Profil, Stationen, Dokumente, Links, Erinnerungen und Käufe. Dateien werden verschlüsselt gespeichert. Unsere Server entschlüsseln sie, um sie auszuliefern, zu schwärzen, zusammenzufügen und mit Wasserzeichen zu versehen.',
      'Die Texterkennung läuft auf Ihrem Smartphone, und der erkannte Text bleibt dort. Andere sehen nur, was Sie teilen. Private Dokumente erscheinen nie in einem Link.',
      'Zahlungen wickeln Apple oder Google nach ihren eigenen Datenschutzbestimmungen ab. Wir prüfen den Kaufbeleg beim jeweiligen Store und sehen Ihre Zahlungsdaten nicht. Anmeldecodes und Benachrichtigungen stellt unser E-Mail-Dienstleister zu.',
    ],
  },
  {
    heading: 'Speicherdauer',
    paragraphs: [
      'Daten bleiben gespeichert, bis sie oder das zugehörige Konto gelöscht werden. Mit der Löschung eines Kontos enden seine Links sofort; Dateien, Protokolle und Kontakte werden innerhalb von 30 Tagen entfernt.',
      'Das Zugriffsprotokoll eines Links wird 12 Monate nach dessen Ablauf oder Widerruf gelöscht.',
    ],
  },
  {
    heading: 'Ihre Rechte',
    paragraphs: [
      'Sie haben das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung der Verarbeitung, Datenübertragbarkeit und Widerspruch. Schreiben Sie an die oben genannte Adresse oder exportieren und löschen Sie Ihre Daten in der App. Sie können sich außerdem bei einer Datenschutzaufsichtsbehörde beschweren.',
    ],
  },
];

export const PRIVACY_NOTICE: Record<Locale, LegalSection[]> = { en, de };

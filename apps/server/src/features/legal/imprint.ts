import type { Locale } from '@vault/domain';
import type { LegalSection } from './legal-text';

export const IMPRINT: Record<Locale, LegalSection[]> = {
  en: [
    {
      heading: 'Reporting content',
      paragraphs: [
        'Profiles and documents in a link come from the person who shared it. To report unlawful content or misuse, send the link and your reason to the e-mail address above.',
      ],
    },
  ],
  de: [
    {
      heading: 'Inhalte melden',
      paragraphs: [
        'Profil und Dokumente eines Links stammen von der Person, die ihn geteilt hat. Um rechtswidrige Inhalte oder Missbrauch zu melden, senden Sie den Link mit einer Begründung an die oben genannte E-Mail-Adresse.',
      ],
    },
  ],
};

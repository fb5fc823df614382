import type { RecognizedPage } from '@vault/domain';

/** An A4 page with one line per text, from top to bottom. */
export function createRecognizedPage(...texts: string[]): RecognizedPage {
  const lines = texts.map((text, lineIndex) => ({
    text,
    frame: { left: 150, top: 150 + lineIndex * 150, width: text.length * 20, height: 40 },
  }));
  return { width: 1654, height: 2339, lines };
}

export const FIRST_AID_PAGE = createRecognizedPage(
  'Sanitätsschule Weserland gGmbH',
  'Teilnahmebescheinigung Erste Hilfe',
  'Lehrgang vom 08.04.2024 bis 09.04.2024',
  'Ausgestellt am 12.04.2024',
);

export const PAYSLIP_PAGE = createRecognizedPage(
  'Nordbrise Windservice GmbH',
  'Gehaltsabrechnung',
  'Gesamtbrutto 3.400,00 EUR',
  'Lohnsteuer 420,00 EUR',
);

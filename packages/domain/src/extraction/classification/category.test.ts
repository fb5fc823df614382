import { describe, expect, it } from 'vitest';
import { createPage, extractFromRows, REFERENCE_DATE } from '../../../test/extraction/pages';
import { extractFields } from '../extract-fields';

const PAYSLIP_ROWS = ['Monatslohn\t6.200,00', 'AHV\t328,60', 'Auszahlung\t5.871,40'];

describe('category', () => {
  it.each([
    ['Entgeltabrechnung Mai 2026', 'payslip'],
    ['Verdienstbescheinigung', 'payslip'],
    ['Lohnausweis', 'payslip'],
    ['Earnings Statement', 'payslip'],
    ['PERSONALAUSWEIS', 'id'],
    ['Schwerbehindertenausweis', 'id'],
    ['Residence Permit', 'id'],
    ['Birth Certificate', 'id'],
    ['Fiihrerschein', 'id'],
    ['A R B E I T S Z E U G N I S', 'reference'],
    ['Certificate of Employment', 'reference'],
    ['Résumé', 'cv'],
    ['Prüfungszeugnis', 'certificate'],
    ['Arbeitsvertrag', 'other'],
  ])('of the heading %j is %s', (heading, expected) => {
    expect(extractFromRows([`# ${heading}`, 'Anna Roth']).category).toBe(expected);
  });

  it.each([
    ['payslip', PAYSLIP_ROWS],
    ['id', ['ROTH<<ANNA<<<<<<<<<<<<<<<<<<<<']],
    ['id', ['Standesamt Graz', 'Vater: Josef Roth', 'Mutter: Eva Roth']],
    ['id', ['Hans Maier', 'GdB 80']],
    ['id', ['Registry of Births', 'Certified on 11 August 2003']],
    ['id', ['Date of birth: 07/12/1982', 'Wexcombe County Council']],
    ['certificate', ['Verhalten\tgut', 'Mathematik\tausreichend', '2. Halbjahr']],
    ['reference', ['Sie arbeitete stets zu unserer vollen Zufriedenheit.']],
    ['cv', ['Education', '2016 - 2018\tLeeds City College', 'Skills']],
  ])('is %s without a heading, by its wording', (expected, rows) => {
    expect(extractFromRows(rows).category).toBe(expected);
  });

  it.each([
    'Nur gültig in Verbindung mit dem Personalausweis',
    'Personalausweis-Nr.: L01X00T47',
    'Passport No. 533401287',
    'Legitimation\tPersonalausweis',
    'This is not a driving licence.',
  ])('of a certificate that says %j is certificate', (row) => {
    expect(extractFromRows([row, 'Anna Roth', 'Staplerschein']).category).toBe('certificate');
  });

  it.each([
    ['id', ['# Ausweis', 'für schwerbehinderte Menschen', 'Gültig bis 02/2028']],
    ['reference', ['# Bestätigung', 'Er steht bei uns in einem Arbeitsverhältnis.']],
  ])('is %s below a generic heading, by its wording', (expected, rows) => {
    expect(extractFromRows(rows).category).toBe(expected);
  });

  it('of a reference that mentions a licence in a sentence is reference', () => {
    const fields = extractFromRows(['He drove the forklift for us and was our first trainer.']);

    expect(fields.category).toBe('reference');
  });

  it('of a payroll course is certificate', () => {
    const fields = extractFromRows([
      '# Zertifikat',
      'Lohn- und Gehaltsabrechnung',
      'Inhalte: Brutto, Lohnsteuer, Kirchensteuer',
      'Anna Roth hat bestanden.',
    ]);

    expect(fields.category).toBe('certificate');
  });

  it("of an authority's letter about a disability is id", () => {
    const fields = extractFromRows(['# Bescheid', 'Es wird ein GdB von 50 festgestellt.']);

    expect(fields.category).toBe('id');
  });

  it('is payslip when one page in the middle is a pay slip', () => {
    const certificatePages = Array.from({ length: 5 }, () => createPage(['# Staplerschein']));
    const pages = [...certificatePages, createPage(PAYSLIP_ROWS), ...certificatePages];

    expect(extractFields(pages, { referenceDate: REFERENCE_DATE }).category).toBe('payslip');
  });

  it('is null for text that shows none', () => {
    expect(extractFromRows(['two passport photos', 'padlock']).category).toBeNull();
  });
});

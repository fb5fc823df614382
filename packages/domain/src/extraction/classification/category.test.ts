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
    ['Meldebescheinigung zur Sozialversicherung', 'payslip'],
    ['Renteninformation', 'payslip'],
    ['Bulletin de paie', 'payslip'],
    ['Rentenbezugsbescheinigung', 'payslip'],
    ['Tax Credit Certificate', 'payslip'],
    ['Gehaltsanpassung', 'payslip'],
    ['Ledigkeitsbescheinigung', 'id'],
    ['Certificate of Sponsorship', 'id'],
    ['Ausweis S', 'id'],
    ['PERSONALAUSWEIS', 'id'],
    ['CERTIFICAT DE NAȘTERE', 'id'],
    ['Kimlik Kartı', 'id'],
    ['Schwerbehindertenausweis', 'id'],
    ['Residence Permit', 'id'],
    ['Birth Certificate', 'id'],
    ['Fiihrerschein', 'id'],
    ['A R B E I T S Z E U G N I S', 'reference'],
    ['Certificate of Employment', 'reference'],
    ['To whom it may concern,', 'reference'],
    ['Résumé', 'cv'],
    ['Prüfungszeugnis', 'certificate'],
    ['Führerschein für Gabelstapler', 'certificate'],
    ['Arbeitsvertrag', 'other'],
    ['Member Card', null],
  ])('of the heading %j is %s', (heading, expected) => {
    expect(extractFromRows([`# ${heading}`, 'Anna Roth']).category).toBe(expected);
  });

  it.each([
    ['payslip', PAYSLIP_ROWS],
    ['payslip', ['Peruspalkka\t3 200,00', 'Vero\t640,00', 'Maksetaan\t2 560,00']],
    ['id', ['ROTH<<ANNA<<<<<<<<<<<<<<<<<<<<']],
    ['id', ['ROTH«ANNA<K« <K««']],
    ['id', ['1. Virtanen', '4a. 08.10.2019']],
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
    ['id', ['# Beiblatt zum Ausweis des Versorgungsamtes', 'Wertmarke gültig bis 03/2027']],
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

  it('is id when one page has only the heading of an identity document', () => {
    const pages = [
      createPage(['# Zertifikat', 'Anna Roth hat teilgenommen.']),
      createPage(['# Reisepass', 'Roth', 'Anna']),
    ];

    expect(extractFields(pages, { referenceDate: REFERENCE_DATE }).category).toBe('id');
  });

  it('is id for a certificate that was copied together with a passport', () => {
    const fields = extractFromRows([
      '# Zertifikat',
      'Anna Roth hat bestanden.',
      'ROTH<<ANNA<<<<<<<<',
    ]);

    expect(fields.category).toBe('id');
  });

  it('is id for a certificate that was copied together with the front of an identity card', () => {
    const fields = extractFromRows([
      '# Zertifikat',
      'BUNDESREPUBLIK DEUTSCHLAND',
      'PERSONALAUSWEIS',
      'Vornamen\tStaatsangehörigkeit',
    ]);

    expect(fields.category).toBe('id');
  });

  it("is payslip for an employer's letter with a table of pay", () => {
    const fields = extractFromRows([
      '# To whom it may concern',
      'He has been employed with us since 2018. His salary is:',
      'Basic\t3,200.00',
      'Housing\t1,000.00',
      'Total\t4,200.00',
    ]);

    expect(fields.category).toBe('payslip');
  });

  it('is reference for a reference that states a salary in a sentence', () => {
    const fields = extractFromRows([
      'He has been with us since 2019.',
      'His gross salary is £34,500.00 a year, with',
      'overtime of £2,140.50 and a bonus of £1,200.00 paid in the last tax year.',
      'We recommend him without hesitation.',
    ]);

    expect(fields.category).toBe('reference');
  });

  it('is payslip for a letter that lists pay', () => {
    const fields = extractFromRows([
      '# Bescheid',
      'Sehr geehrte Frau Roth,',
      'Entgelt\t14.880,00',
      'Arbeitslosengeld\t7.912,80',
    ]);

    expect(fields.category).toBe('payslip');
  });

  it("is certificate when an inner page has only the holder's personal data", () => {
    const pages = [
      createPage(['# Zertifikat']),
      createPage(['Geburtsort\tKöln', 'Staatsangehörigkeit\tdeutsch']),
    ];

    expect(extractFields(pages, { referenceDate: REFERENCE_DATE }).category).toBe('certificate');
  });

  it('is other for a contract that states the pay', () => {
    const fields = extractFromRows([
      '# Arbeitsvertrag',
      'Das Gehalt beträgt',
      '3.400,00 € brutto',
      'Die Auszahlung von Entgelt und Zulage erfolgt nach Abzug der Lohnsteuer.',
    ]);

    expect(fields.category).toBe('other');
  });

  it('is other for the invoice of a payroll course', () => {
    const fields = extractFromRows([
      '# Rechnung',
      'Kurs Lohn und Gehalt\t490,00',
      'Netto\t490,00',
      'Brutto\t583,10',
    ]);

    expect(fields.category).toBe('other');
  });

  it('is certificate for a course about disability law', () => {
    const fields = extractFromRows([
      '# Teilnahmebestätigung',
      'Anna Roth',
      'Themen: SGB IX, Grad der Behinderung, Merkzeichen, Versorgungsamt.',
    ]);

    expect(fields.category).toBe('certificate');
  });

  it.each([
    ['a benefit', 'payslip', 'Sie hat Arbeitslosengeld in Höhe von 7.912 Euro bezogen.'],
    ['a Swiss pension', 'payslip', 'Sie bezieht von uns eine Altersrente von Fr. 840.- im Monat.'],
    ['tax data', 'payslip', 'Steuerklasse 1, Kinderfreibeträge 0, Kirchensteuerabzug'],
    ['a residence status', 'id', 'Ihr Aufenthalt gilt als erlaubt.'],
    ['a citizenship', 'id', 'Sie besitzt die österreichische Staatsbürgerschaft.'],
    ['a need for care', 'id', 'Es liegt der Pflegegrad 2 vor.'],
  ])('of an attestation of %s is %s', (_subject, expected, row) => {
    const fields = extractFromRows(['# Bescheinigung', row, 'Gültig bis 30.09.2027']);

    expect(fields.category).toBe(expected);
  });

  it.each([
    ['# Bescheid', 'Ihnen wird Elterngeld in Höhe von 1.240 Euro bewilligt.'],
    ['# To whom it may concern', 'He receives Universal Credit at £393 a month.'],
    ['Dear Ms Roth,', 'Please note that your State Pension will be £221 a week.'],
  ])('of a benefit notice that starts with %j is payslip', (firstRow, row) => {
    expect(extractFromRows([firstRow, 'Leeds', row]).category).toBe('payslip');
  });

  it('is payslip for a confirmation of employment that states the net pay', () => {
    const fields = extractFromRows([
      '# Arbeitgeberbescheinigung',
      'Er ist seit 2019 bei uns in einem ungekündigten Arbeitsverhältnis.',
      'Sein Nettogehalt beträgt zurzeit monatlich 2.410 Euro.',
    ]);

    expect(fields.category).toBe('payslip');
  });

  it('is certificate for a course about net pay that states its fee', () => {
    const fields = extractFromRows([
      '# Teilnahmebescheinigung',
      'Vom Bruttolohn zum Nettolohn',
      'Gebühr: 390,00 €',
    ]);

    expect(fields.category).toBe('certificate');
  });

  it('is certificate for an attestation of a course about asylum law', () => {
    const fields = extractFromRows([
      '# Bescheinigung',
      'Anna Roth hat am Seminar zum Asylverfahren teilgenommen.',
    ]);

    expect(fields.category).toBe('certificate');
  });

  it('is null for text that shows none', () => {
    expect(extractFromRows(['two passport photos', 'padlock']).category).toBeNull();
  });
});

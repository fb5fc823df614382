import { describe, expect, it } from 'vitest';
import { extractFromRows } from '../../../test/extraction/pages';

describe('issue date', () => {
  it('is the dateline, not the birth date or the period of employment', () => {
    const fields = extractFromRows([
      'geb. am 03.05.1988 … vom 01.03.2019 bis 30.06.2022 … Köln, den 04.07.2022',
    ]);

    expect(fields.issueDate).toBe('2022-07-04');
  });

  it('is told from the end of validity by its label', () => {
    const fields = extractFromRows(['Gültig bis 11.04.2028 / Ausgestellt am 12.04.2026']);

    expect(fields).toMatchObject({ issueDate: '2026-04-12', validUntil: '2028-04-11' });
  });

  it.each([
    '2024-04-12',
    '12.04.2024',
    '12/04/2024',
    '12.4.24',
    '12. April 2024',
    "12. April '24",
    '12.O4.2O24',
    'Certificate dated 12 April 2024',
    'Frankfurt am Main, 12,04.2024',
    'Given under our seal this 12th day of April 2024.',
    'Dated this twelfth day of April, two thousand and twenty-four',
  ])('is read from %j', (row) => {
    expect(extractFromRows([row]).issueDate).toBe('2024-04-12');
  });

  it.each([
    ['a birth date', 'geb. am 03.05.1988'],
    ['a date that does not exist', '31.02.2024'],
    ['a month', 'März 2016'],
    ['a future date', 'Datum: 08.01.2027'],
    ['the date of a law', 'gemäß Gesetz vom 20. Juli 2000'],
    ['the date of a form', 'Form LT3, revised 14/01/2020'],
    ['the date of another letter', 'Thank you for your letter dated 6 January 2022'],
    ['the start of a membership', 'Member since\t12 Jun 2019'],
    ['the date of another certificate', 'Staplerschein vom\t14.06.2013'],
    ['part of a serial number', 'Nr. 7.12.04.2024.1'],
  ])('is not %s', (_, row) => {
    expect(extractFromRows([row]).issueDate).toBeNull();
  });

  it.each([
    ['to its left', ['Expiry date\t01.02.2026', 'Date of issue\t12.04.2024']],
    ['above it', ['Expiry date\tDate of issue', '01.02.2026\t12.04.2024']],
    ['below it', ['01.02.2026\t12.04.2024', 'Expiry date\tDate of issue']],
  ])('is found by a label %s', (_, rows) => {
    expect(extractFromRows(rows).issueDate).toBe('2024-04-12');
  });

  it.each(['Luton LU1 2AB', '# Kingsway Training Centre'])(
    'is a date on its own below %j',
    (row) => {
      expect(extractFromRows([row, '12 April 2024', 'Dear Ms Ahmed']).issueDate).toBe('2024-04-12');
    },
  );

  it.each([
    ['91.07.2024', '2024-07-01'],
    ['01.87.2024', '2024-07-01'],
    ['27.18.2024', '2024-10-27'],
  ])('of %s with a misread slashed zero is %s', (text, expected) => {
    expect(extractFromRows([`Datum: ${text}`]).issueDate).toBe(expected);
  });

  it('is the last day of the course on a certificate without another date', () => {
    const fields = extractFromRows([
      '# Zertifikat',
      'hat vom 10.04.2024 bis 12.04.2024 teilgenommen.',
    ]);

    expect(fields.issueDate).toBe('2024-04-12');
  });

  it.each(['Portland, ME 04101', 'Hired: 03/27/2019'])(
    'is month first in a document that contains %j',
    (row) => {
      expect(extractFromRows([row, 'Date: 04/12/2024']).issueDate).toBe('2024-04-12');
    },
  );
});

describe('printed validity', () => {
  it.each([
    ['Giiltig bis zum 11.04.2028', '2028-04-11'],
    ['Gültigkeit: 12.04.2024 – 11.04.2028', '2028-04-11'],
    ['Dieser Nachweis ist bis 11.05.2026 gültig.', '2026-05-11'],
    ['Ablauf 02/2028', '2028-02-29'],
    ['It expires at the end of June 2026.', '2026-06-30'],
    ['Die Bescheinigung gilt drei Jahre.', '2027-04-12'],
    ['Valid for eighteen (18) months', '2025-10-12'],
    ['Es hat eine Laufzeit von einem Jahr.', '2025-04-12'],
    ['Gültig: unbefristet', null],
    ['Die Anerkennung gilt bis 31.12.2027.', null],
    ['Die Ausbildung dauerte drei Jahre.', null],
  ])('of %j is %s', (row, expected) => {
    expect(extractFromRows(['# Zertifikat', 'Datum: 12.04.2024', row]).validUntil).toBe(expected);
  });

  it('runs from the assessment where the certificate says so', () => {
    const fields = extractFromRows([
      'Assessed: 02.04.2024',
      'Issued: 12.04.2024',
      'Valid for 3 years from the date of assessment',
    ]);

    expect(fields.validUntil).toBe('2027-04-02');
  });

  it('is the end of an unlabelled span of whole years', () => {
    expect(extractFromRows(['# Pool Lifeguard', '04/05/2024 - 03/05/2026']).validUntil).toBe(
      '2026-05-03',
    );
  });

  it('is not computed from the certificate type', () => {
    expect(extractFromRows(['# Staplerschein', 'Datum: 12.04.2024']).validUntil).toBeNull();
  });

  it.each(['# Lebenslauf', '# Arbeitsvertrag'])(
    'is not taken from a certificate that %j names',
    (heading) => {
      expect(
        extractFromRows([heading, 'Staplerschein, gültig bis 14.03.2028']).validUntil,
      ).toBeNull();
    },
  );
});

describe('birth date', () => {
  it.each([
    [['geboren in Bad Homburg am 3. Mai 1988']],
    [['ist am 03.05.1988 in Graz geboren']],
    [['ist am 3. Mai 1988', 'in Graz geboren.']],
    [['Anna Roth (03.05.1988) hat bei uns gearbeitet.', 'Köln, 04.07.2022']],
    [['Anna Roth was born on May', '3, 1988 in Leeds.']],
    [['Anna Roth, * 03.05.1988']],
    [['Leeds · 03/05/1988 · British', 'Experience', 'Education']],
    [['F SRB 03 05 1988', 'Gültig bis 24 07 2026']],
    [['D.O.B. 03/05/88']],
    [['D.0.B. 03/05/88']],
    [['3.03.05.1988', '4a.19.01.2018']],
    [['Ort, Tag der Geburt\tKöln, 03.05.1988']],
    [['Geburtsdatum', '030588']],
    [['Date of birth/Date de naissance', '03 MAY /MAI 88']],
    [['Frau Anna Roth, geboren am 3. Mai', '1988 in Köln, war bei uns tätig.']],
    [['3. 03.05.1988', '4a. 19.01.2018']],
    [['Date of birth', '03 TPA/MAY 88']],
    [['8805038 F 3108011D«<<K<<<<4']],
    [['8805038F3108011D<<<<<<<<<<<<<4']],
  ])('is read from %j', (rows) => {
    expect(extractFromRows(rows).birthDate).toBe('1988-05-03');
  });

  it('is not the start of a period in parentheses', () => {
    const fields = extractFromRows([
      'Ausbildung (01.08.2005 - 31.07.2008)',
      'Hubwerk GmbH',
      'Köln',
    ]);

    expect(fields.birthDate).toBeNull();
  });

  it('is not a date that follows a birth name', () => {
    expect(
      extractFromRows(['Anna Roth, geb. Maas, hat am 03.05.2018 teilgenommen.']).birthDate,
    ).toBeNull();
  });

  it('is not read from a machine-readable zone with a wrong check digit', () => {
    expect(extractFromRows(['8805037F3108011D<<<<<<<<<<<<<4']).birthDate).toBeNull();
  });
});

import { describe, expect, it } from 'vitest';
import { extractFromRows } from '../../../test/extraction/pages';

const BLANK_ROWS = ['', '', '', ''];

describe('issuer', () => {
  it.each([
    [['© Hubwerk Akademie GmbH'], 'Hubwerk Akademie GmbH'],
    [['Kessler GmbH & Co. KG · Ring 4 · 73431 Aalen'], 'Kessler GmbH & Co. KG'],
    [['Redwood Fabrication, Inc.'], 'Redwood Fabrication, Inc.'],
    [['Landesamt fiir Soziales'], 'Landesamt für Soziales'],
    [['Industrie- und Handelskammer', 'zu Westerau'], 'Industrie- und Handelskammer zu Westerau'],
    [['Standesamt\tWolfenhausen'], 'Standesamt Wolfenhausen'],
    [['Die Zertis Personal GmbH bescheinigt hiermit, dass'], 'Zertis Personal GmbH'],
    [['Universitit Elbmark'], 'Universität Elbmark'],
    [['Issued by: Cloudmere'], 'Cloudmere'],
    [['Universität Mannheim', 'Anna Roth'], 'Universität Mannheim'],
    [['apex', 'Signal Masts Ltd', 'Apex Safety Ltd'], 'Apex Safety Ltd'],
    [['Hessen', 'Zeugnis', 'Sie hat das Gymnasium Bensheim besucht.'], 'Gymnasium Bensheim'],
    [['# Apotheke am Markt', 'Inhaberin Birgit Sauer e.K.', 'Zeugnis'], 'Apotheke am Markt'],
    [['The Surf Association awards this to'], 'Surf Association'],
    [['Ausstellungsbehörde', 'Landratsamt Ostalb'], 'Landratsamt Ostalb'],
    [['Office of the Registrar General'], 'Office of the Registrar General'],
    [['Freie Hansestadt Bremen', 'Gesamtschule Am Deich'], 'Gesamtschule Am Deich'],
    [['Nordsee Sicherheitstraining', 'GmbH & Co. KG'], 'Nordsee Sicherheitstraining GmbH & Co. KG'],
    [['Westshire Rescue Service 4'], 'Westshire Rescue Service'],
    [['Municipal Corporation of Navapur'], 'Municipal Corporation of Navapur'],
    [['Skyreach', 'Operator Card', 'Anna Roth'], 'Skyreach'],
    [['# Autohaus Wehner', 'Vertragspartner der Nordmotor AG', 'Zeugnis'], 'Autohaus Wehner'],
    [['Training centre\tAtlantic Wind Skills'], 'Atlantic Wind Skills'],
    [
      ['Landesamt für Soziales, Jugend und Versorgung, Mainz'],
      'Landesamt für Soziales, Jugend und Versorgung',
    ],
    [['Praxis Dr. med. Sabine Kolb'], 'Praxis Dr. med. Sabine Kolb'],
    [['# EMBERGUARD', 'Fire Consultants', '', 'Anna Roth'], 'EMBERGUARD Fire Consultants'],
    [['Department of Chemistry\tUniversity of Westmoor'], 'University of Westmoor'],
    [['Staatlich anerkannte Ausbildung', 'Kranschule Obermeier'], 'Kranschule Obermeier'],
    [['Summit Access Training certifies that'], 'Summit Access Training'],
    [['Zertifizierungsstelle der Prüfwerk Nord GmbH'], 'Prüfwerk Nord GmbH'],
    [['windkraft Schulung Rostock GmbH'], 'windkraft Schulung Rostock GmbH'],
    [['Freight Certification Agency'], 'Freight Certification Agency'],
    [['Eastmoor Borough Council PAYSLIP'], 'Eastmoor Borough Council'],
    [['Standesamt Bergheide No 311/1988'], 'Standesamt Bergheide'],
    [['# suva', 'Kranführerausweis', 'Anna Roth'], 'suva'],
    [['Anna Roth', 'Cloudmere', 'cloudmere.com/verify'], 'Cloudmere'],
    [['SwiftLearn certifies that'], 'SwiftLearn'],
    [
      ['Die Hochschule für angewandte Wissenschaften Hof verleiht'],
      'Hochschule für angewandte Wissenschaften Hof',
    ],
    [['The Board of Regents of Westmoor University'], 'Westmoor University'],
    [['Survivex Training', 'Dyce Avenue, Aberdeen AB21 0LQ'], 'Survivex Training'],
    [['Tischlerei Holzwurm', 'Volksbank Fresena eG · IBAN DE12 2836'], 'Tischlerei Holzwurm'],
    [
      ['Sie beriet die Lumen AG.', 'Die Nordlux GmbH ist ein Hersteller von Leuchten.'],
      'Nordlux GmbH',
    ],
    [['Merkzeichen aG', 'Landratsamt Hohenfels'], 'Landratsamt Hohenfels'],
  ])('of %j is %j', (rows, expected) => {
    expect(extractFromRows(rows).issuer).toBe(expected);
  });

  it.each([
    'Arbeitgeber\tStahlbau Lenz AG',
    'Accredited by Standards Council Ltd',
    'zertifiziert durch Nordcert AG',
    'Studentin der Universität Elbmark',
    'tätig für die Polytec Folien GmbH',
    '(Cambrian Telecom Ltd)',
    'Teilnehmer: Timo Harms, Enerwind GmbH',
  ])('of a certificate is not the third party in %j', (row) => {
    expect(
      extractFromRows(['# Zertifikat', row, ...BLANK_ROWS, 'Kranschule Obermeier']).issuer,
    ).toBe('Kranschule Obermeier');
  });

  it.each([
    [['# Laura Finch', 'Acorn Primary School', 'Level 2']],
    [['Laura Finch', 'Acorn Primary School', 'has completed the course.']],
  ])('of a certificate is not the affiliation in %j', (rows) => {
    const fields = extractFromRows(['# Certificate', ...rows, ...BLANK_ROWS, 'Meridian Academy']);

    expect(fields.issuer).toBe('Meridian Academy');
  });

  it('of a pay slip is the employer', () => {
    const fields = extractFromRows([
      '# Lohnabrechnung',
      'Bank\tWeserbank eG',
      'Arbeitgeber\tStahlbau Lenz AG',
    ]);

    expect(fields.issuer).toBe('Stahlbau Lenz AG');
  });

  it('of a letter is not its recipient', () => {
    const recipientRows = ['Wohnbau Saaletal GmbH', 'Gartenstraße 12', '97688 Bad Kissingen'];

    const fields = extractFromRows([
      'Bäckerei Hollerbach',
      ...BLANK_ROWS,
      ...recipientRows,
      'Sehr geehrte Damen und Herren,',
    ]);

    expect(fields.issuer).toBe('Bäckerei Hollerbach');
  });

  it('of a letter is not the company below the name of its addressee', () => {
    const recipientRows = ['Mr Alun Rees', 'Western Power Ltd', 'Swansea SA1 4PQ'];

    const fields = extractFromRows(['Gridskills Training', '25 September 2020', ...recipientRows]);

    expect(fields.issuer).toBe('Gridskills Training');
  });

  it('of a reference without a letterhead is the employer, not a customer', () => {
    const fields = extractFromRows([
      '# Arbeitszeugnis',
      'Er war bei der Firma Gartenbau Lüdemann tätig und pflegte die Anlagen der',
      'Wohnbau Elbufer eG. Wir waren mit ihm stets zufrieden.',
    ]);

    expect(fields.issuer).toBe('Gartenbau Lüdemann');
  });

  it('of a CV is null', () => {
    expect(extractFromRows(['# Lebenslauf', 'Donau Guss AG']).issuer).toBeNull();
  });

  it('is null when only people are named', () => {
    expect(
      extractFromRows(['# Certificate', '# Dermot Keane', 'Centre Manager']).issuer,
    ).toBeNull();
  });
});

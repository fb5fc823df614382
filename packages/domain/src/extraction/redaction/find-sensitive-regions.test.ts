import { describe, expect, it } from 'vitest';
import { createPage, REFERENCE_DATE } from '../../../test/extraction/pages';
import { findSensitiveRegions, type SensitiveRegion } from './find-sensitive-regions';

function findTexts(
  kind: SensitiveRegion['kind'],
  rows: string[],
  birthDate: string | null,
): string[] {
  return findSensitiveRegions([createPage(rows)], { referenceDate: REFERENCE_DATE, birthDate })
    .filter((region) => region.kind === kind)
    .map(({ text }) => text);
}

describe('birth date regions', () => {
  it.each([
    [['geboren am 03.05.1988, seit 01.02.2024 bei uns'], ['03.05.1988']],
    [['Date of birth\t3 May 1988'], ['3 May 1988']],
    [
      ['Anna Roth, geboren am 3. Mai', '1988 in Köln'],
      ['3. Mai', '1988'],
    ],
    [['geb. am 03.0S.l9B8 in Köln'], ['03.0S.l9B8']],
    [['geboren am\t03.05.1988', 'am 20.07.2021 mündlich belehrt wurde.'], ['03.05.1988']],
    [['Geburtsjahr: 1988'], ['1988']],
    [['Anna Roth (Jg. 1988)'], ['1988']],
    [['Anna Roth, *1988 in Köln'], ['1988']],
    [['Ich wurde 1988 in Köln geboren.'], ['1988']],
    [['03.0S.l9B8', 'Geburtsdatum'], ['03.0S.l9B8']],
    [['Geburtsdatum (TT.MM.JJJJ)\t03.0S.l9B8'], ['03.0S.l9B8']],
    [['Versicherungsnummer 12 030588 R 514'], ['030588']],
    [['SV-Nr.: 4471 030588'], ['030588']],
    [['Alter\t38 Jahre'], ['38 Jahre']],
    [['Leeds · Age: 38 · British'], ['38']],
    [['Ich bin 38 Jahre alt und habe 12 Jahre Erfahrung.'], ['38 Jahre']],
    [['* 2016 - 2018 Hubwerk GmbH'], []],
    [['Anna Roth, geb. Maas', 'Köln, 04.07.2022'], []],
  ])('of %j are %j without a birth date in the profile', (rows, expected) => {
    expect(findTexts('birthDate', rows, null)).toEqual(expected);
  });

  it.each([
    '3.5.88',
    '1988-05-03',
    '05/03/1988',
    'May 3rd, 1988',
    '3. Mal 1988',
    '3 de mayo de 1988',
    '030588',
    '19880503',
    '03 05 88',
  ])("include the profile's birth date spelt %j without a label", (spelling) => {
    expect(findTexts('birthDate', [`Anna Roth (${spelling})`], '1988-05-03')).toEqual([spelling]);
  });

  it('include an unlabelled repetition on another page', () => {
    const pages = [createPage(['geb. 03.05.1988']), createPage(['Roth 03.05.1988'])];

    const regions = findSensitiveRegions(pages, { referenceDate: REFERENCE_DATE, birthDate: null });

    expect(regions.map(({ redaction }) => redaction.pageIndex)).toEqual([0, 1]);
  });
});

describe('gender regions', () => {
  it.each([
    [['Frau Roth und Herrn Lenz'], ['Frau', 'Herrn']],
    [['Sehr geehrter Herr Lenz,'], ['geehrter Herr']],
    [['Dear Ms. Roth'], ['Ms.']],
    [['Geschlecht: divers'], ['divers']],
    [['Geschlecht\tweiblich'], ['weiblich']],
    [['Sex/Sexe (5)', 'F'], ['F']],
    [['Sex/Sexe F'], ['F']],
    [['Sex (M/F)\tF'], ['F']],
    [['w', 'Geschlecht'], ['w']],
    [['Asha Rao, D/o Vikram Rao'], ['D/o']],
    [['Sehr geehrte Damen und Herren', 'Fraunhofer', 'MS Office', 'Fr. 250'], []],
  ])('of %j are %j', (rows, expected) => {
    expect(findTexts('gender', rows, null)).toEqual(expected);
  });
});

import { describe, expect, it } from 'vitest';
import { createPage, REFERENCE_DATE, rotatePage } from '../../test/extraction/pages';
import { extractFields, findFieldCandidates } from './extract-fields';

const OPTIONS = { referenceDate: REFERENCE_DATE };
const LICENCE_PAGE = createPage([
  'Hubwerk Akademie GmbH',
  '# Staplerschein',
  'Mara Lindqvist, geb. 23.08.1994',
  'Elektro Tiedemann GmbH',
  'Prüfung\t17.03.2022',
  'Ausgestellt am\t18.03.2022',
  'Gültig bis\t18.03.2027',
]);

describe('extractFields', () => {
  it.each([0, 8, -8, 90, 180, 265])('reads all fields of a page rotated by %i°', (degrees) => {
    expect(extractFields([rotatePage(LICENCE_PAGE, degrees)], OPTIONS)).toStrictEqual({
      title: 'Staplerschein',
      issuer: 'Hubwerk Akademie GmbH',
      issueDate: '2022-03-18',
      validUntil: '2027-03-18',
      certType: 'forklift',
      category: 'certificate',
      birthDate: '1994-08-23',
    });
  });

  it.each([
    ['no page', []],
    ['a blank page', [createPage([])]],
  ])('leaves all fields empty for %s', (_, pages) => {
    expect(extractFields(pages, OPTIONS)).toStrictEqual({
      title: null,
      issuer: null,
      issueDate: null,
      validUntil: null,
      certType: null,
      category: null,
      birthDate: null,
    });
  });

  it('reads the dateline on the last of 30 pages', () => {
    const pages = [
      ...Array.from({ length: 29 }, () => createPage(['Text'])),
      createPage(['Köln, 04.07.2022']),
    ];

    expect(extractFields(pages, OPTIONS).issueDate).toBe('2022-07-04');
  });
});

describe('findFieldCandidates', () => {
  it('offers the extracted dates first, and no birth date', () => {
    expect(findFieldCandidates([LICENCE_PAGE], OPTIONS).dates).toEqual([
      '2022-03-18',
      '2027-03-18',
      '2022-03-17',
    ]);
  });

  it('offers the extracted issuer first', () => {
    expect(findFieldCandidates([LICENCE_PAGE], OPTIONS).issuers).toEqual([
      'Hubwerk Akademie GmbH',
      'Elektro Tiedemann GmbH',
    ]);
  });

  it('offers a repeated name once', () => {
    const page = createPage(['Hubwerk GmbH', 'HUBWERK GMBH']);

    expect(findFieldCandidates([page], OPTIONS).issuers).toEqual(['Hubwerk GmbH']);
  });

  it('offers at most four dates', () => {
    const page = createPage(['1.1.24', '2.1.24', '3.1.24', '4.1.24', '5.1.24']);

    expect(findFieldCandidates([page], OPTIONS).dates).toHaveLength(4);
  });
});

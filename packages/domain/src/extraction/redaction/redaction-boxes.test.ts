import { describe, expect, it } from 'vitest';
import { REFERENCE_DATE, rotatePage } from '../../../test/extraction/pages';
import type { Frame, RecognizedPage } from '../recognized-page';
import { findSensitiveRegions } from './find-sensitive-regions';
import { getLineRedaction } from './redaction-boxes';

const PAGE_SIZE = 1024;

function createLinePage(text: string, frame: Frame): RecognizedPage {
  return { width: PAGE_SIZE, height: PAGE_SIZE, lines: [{ text, frame }] };
}

function findRedactions(page: RecognizedPage) {
  return findSensitiveRegions([page], { referenceDate: REFERENCE_DATE, birthDate: null }).map(
    ({ redaction }) => redaction,
  );
}

describe('the box of a phrase', () => {
  /** Each word is 96 px wide and starts 128 px after the previous one. */
  function createWordPage(text: string, wordTexts: string[]): RecognizedPage {
    const frame = { left: 4, top: 132, width: 736, height: 16 };
    const words = wordTexts.map((wordText, index) => ({
      text: wordText,
      frame: { ...frame, left: 4 + index * 128, width: 96 },
    }));
    return { width: PAGE_SIZE, height: PAGE_SIZE, lines: [{ text, frame, words }] };
  }

  it.each([
    {
      text: 'geb. 03.05.1988, seit 01.03.2019',
      words: ['geb.', '03.05.1988,', 'seit', '01.03.2019'],
      width: 104,
    },
    {
      text: 'geb. 3. Mai 1988 in Köln',
      words: ['geb.', '3.', 'Mai', '1988', 'in', 'Köln'],
      width: 360,
    },
  ])('covers only the words of the date in $text', ({ text, words, width }) => {
    expect(findRedactions(createWordPage(text, words))).toEqual([
      { pageIndex: 0, left: 0.125, top: 0.125, width: width / PAGE_SIZE, height: 24 / PAGE_SIZE },
    ]);
  });

  it('covers the word where a rotated page shows it', () => {
    const page = rotatePage(createWordPage('geb. 03.05.1988', ['geb.', '03.05.1988']), 90);

    const [box] = findRedactions(page);

    expect(box?.left).toBeCloseTo(872 / PAGE_SIZE, 5);
    expect(box?.top).toBeCloseTo(128 / PAGE_SIZE, 5);
    expect(box?.height).toBeCloseTo(104 / PAGE_SIZE, 5);
  });

  it.each([
    ['there are no word frames', []],
    ['the words do not spell the line', ['Roth,', 'geb.', '03.05.1988', 'in', 'Köln']],
  ])('covers the whole line when %s', (_, words) => {
    const page = createWordPage('Anna Roth, geb. 03.05.1988 in Köln', words);

    expect(findRedactions(page)).toEqual([
      { pageIndex: 0, left: 0, top: 0.125, width: 744 / PAGE_SIZE, height: 24 / PAGE_SIZE },
    ]);
  });
});

describe('getLineRedaction', () => {
  it('returns the padded frame in fractions of the page', () => {
    const line = { text: 'Anna Roth', frame: { left: 272, top: 144, width: 480, height: 64 } };

    expect(getLineRedaction(createLinePage(line.text, line.frame), 2, line)).toEqual({
      pageIndex: 2,
      left: 0.25,
      top: 0.125,
      width: 0.5,
      height: 0.09375,
    });
  });

  it('ends at the edges of the page', () => {
    const line = { text: 'Anna Roth', frame: { left: -10, top: -10, width: 2000, height: 2000 } };

    expect(getLineRedaction(createLinePage(line.text, line.frame), 0, line)).toEqual({
      pageIndex: 0,
      left: 0,
      top: 0,
      width: 1,
      height: 1,
    });
  });
});

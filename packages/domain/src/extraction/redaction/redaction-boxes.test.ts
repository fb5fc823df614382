import { describe, expect, it } from 'vitest';
import { createPage, REFERENCE_DATE, turnPage } from '../../../test/extraction/pages';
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

/** Returns the pixel interval of the first box on a line of 20 px text that starts at 0. */
function findBoxInterval(text: string, width: number) {
  const [box] = findRedactions(createLinePage(text, { left: 0, top: 100, width, height: 20 }));
  return { left: box && box.left * PAGE_SIZE, right: box && (box.left + box.width) * PAGE_SIZE };
}

describe('the box of a phrase', () => {
  const text = 'Lilli Tillit, geboren am 03.05.1988 in WUPPERTAL, war bei uns';

  // The widths and the date's interval are those of `text` rendered at 20 px.
  it.each([
    { font: 'Liberation Serif', width: 523, left: 188, right: 278 },
    { font: 'Liberation Sans', width: 555, left: 193, right: 293 },
    { font: 'Liberation Mono', width: 732, left: 300, right: 420 },
    { font: 'Roboto Condensed', width: 484, left: 174, right: 263 },
  ])('covers the date in $font', ({ width, left, right }) => {
    const box = findBoxInterval(text, width);

    expect(box.left).toBeLessThan(left);
    expect(box.right).toBeGreaterThan(right);
  });

  it('leaves the name at the start of the line readable', () => {
    expect(findBoxInterval(text, 540).left).toBeGreaterThan(100);
  });

  it('covers the whole of a line with a gap, whose position is unknown', () => {
    expect(findBoxInterval('Geboren 03.05.1988 in Essen', 800)).toEqual({ left: 0, right: 805 });
  });

  it.each([1, 2, 3])('covers the whole line after %i quarter turns', (turnCount) => {
    const page = turnPage(createPage([text]), turnCount);

    expect(findRedactions(page)).toEqual(page.lines.map((line) => getLineRedaction(page, 0, line)));
  });
});

describe('the box of a phrase in a line with word frames', () => {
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
    { text: 'geb.03.05.1988,  Köln', words: ['geb.', '03.05.', '1988', ',', 'Köln'], width: 232 },
  ])('covers only the words of the date in $text', ({ text, words, width }) => {
    expect(findRedactions(createWordPage(text, words))).toEqual([
      { pageIndex: 0, left: 0.125, top: 0.125, width: width / PAGE_SIZE, height: 24 / PAGE_SIZE },
    ]);
  });

  it('is estimated when the words do not spell the line', () => {
    const text = 'Anna Roth, geb. 03.05.1988 in Köln';

    const redactions = findRedactions(
      createWordPage(text, ['Roth,', 'geb.', '03.05.1988', 'in', 'Köln']),
    );

    expect(redactions).toEqual(findRedactions(createWordPage(text, [])));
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

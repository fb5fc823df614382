import { describe, expect, it } from 'vitest';
import { createPage, rotatePage } from '../../../test/extraction/pages';
import type { RecognizedLine, RecognizedPage } from '../recognized-page';
import { getTextLines } from './text-lines';

const TABLE_PAGE = createPage(['Date of issue\t12.04.2024', 'Date of expiry\t11.04.2026']);
const TABLE_TEXTS = ['Date of issue', '12.04.2024', 'Date of expiry', '11.04.2026'];

function createText(text: string, left: number, width: number) {
  return { text, frame: { left, top: 100, width, height: 20 } };
}

function getTexts(page: RecognizedPage): string[] {
  return getTextLines(page, 0).map(({ text }) => text);
}

function getLineTexts(lines: RecognizedLine[]): string[] {
  return getTexts({ width: 1000, height: 1000, lines });
}

describe('getTextLines', () => {
  it.each([8, -8, 90, 180, 265])('keeps the rows of a page rotated by %i°', (degrees) => {
    expect(getTexts(rotatePage(TABLE_PAGE, degrees))).toEqual(TABLE_TEXTS);
  });

  it('gives a skewed line the height of its text', () => {
    const [line] = getTextLines(rotatePage(TABLE_PAGE, 4), 0);

    expect(line?.frame.height).toBeCloseTo(28, 0);
  });

  it('does not rotate a page because of a note along its margin', () => {
    const frame = { left: 20, top: 1000, width: 20, height: 200 };
    const words = [
      { text: 'Form', frame: { ...frame, top: 1120, height: 80 } },
      { text: 'LT3', frame: { ...frame, height: 80 } },
    ];
    const lines = [...TABLE_PAGE.lines, { text: 'Form LT3', frame, words }];

    expect(getTexts({ ...TABLE_PAGE, lines })).toEqual([...TABLE_TEXTS, 'Form LT3']);
  });

  it('joins a line that the recogniser split at a space', () => {
    const lines = [createText('2024', 200, 40), createText('12. April', 100, 90)];

    expect(getLineTexts(lines)).toEqual(['12. April 2024']);
  });

  it('splits a line in which the recogniser joined two columns', () => {
    const words = [createText('Erfurt', 100, 60), createText('09.08.2023', 700, 100)];

    const texts = getLineTexts([{ ...createText('Erfurt 09.08.2023', 100, 700), words }]);

    expect(texts).toEqual(['Erfurt', '09.08.2023']);
  });

  it('keeps the text of a line without a frame', () => {
    const line = { text: 'Lohnabrechnung', frame: { left: 0, top: 0, width: 0, height: 0 } };

    expect(getLineTexts([line])).toEqual(['Lohnabrechnung']);
  });
});

import {
  extractFields,
  type ExtractedFields,
  type RecognizedLine,
  type RecognizedPage,
} from '../../src';

export const REFERENCE_DATE = '2027-01-07';

const PAGE_SIZE = { width: 1600, height: 2200 };
const MARGIN = 100;
const COLUMN_WIDTH = 500;
const ROW_HEIGHT = 50;
const CHARACTER_SIZE = { width: 13, height: 28 };

function createRow(row: string, rowIndex: number): RecognizedLine[] {
  const scale = row.startsWith('# ') ? 1.6 : 1;
  return row
    .replace(/^# /, '')
    .split('\t')
    .map((text, columnIndex) => ({
      text,
      frame: {
        left: MARGIN + columnIndex * COLUMN_WIDTH,
        top: MARGIN + rowIndex * ROW_HEIGHT,
        width: text.length * CHARACTER_SIZE.width * scale,
        height: CHARACTER_SIZE.height * scale,
      },
    }));
}

/** Lays out `rows` from the top. A tab starts the next column, and `# ` marks large text. */
export function createPage(rows: readonly string[]): RecognizedPage {
  return { ...PAGE_SIZE, lines: rows.flatMap(createRow).filter(({ text }) => text !== '') };
}

export function extractFromRows(rows: readonly string[]): ExtractedFields {
  return extractFields([createPage(rows)], { referenceDate: REFERENCE_DATE });
}

/** Returns the page as OCR reports it after `turnCount` anticlockwise quarter turns. */
export function turnPage(page: RecognizedPage, turnCount: number): RecognizedPage {
  if (turnCount === 0) return page;
  const lines = page.lines.map(({ text, frame: { left, top, width, height } }) => ({
    text,
    frame: { left: top, top: page.width - left - width, width: height, height: width },
  }));
  return turnPage({ width: page.height, height: page.width, lines }, turnCount - 1);
}

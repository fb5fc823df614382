import {
  extractFields,
  type ExtractedFields,
  type Frame,
  type RecognizedLine,
  type RecognizedPage,
} from '../../src';

export const REFERENCE_DATE = '2027-01-07';

const PAGE_SIZE = { width: 1600, height: 2200 };
const MARGIN = 100;
const COLUMN_WIDTH = 500;
const ROW_HEIGHT = 50;
const CHARACTER_SIZE = { width: 13, height: 28 };

const LARGE_TEXT_SCALE = 1.6;

function createLine(text: string, left: number, top: number, scale: number): RecognizedLine {
  const createFrame = (startIndex: number, length: number) => ({
    left: left + startIndex * CHARACTER_SIZE.width * scale,
    top,
    width: length * CHARACTER_SIZE.width * scale,
    height: CHARACTER_SIZE.height * scale,
  });
  const words = [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    frame: createFrame(match.index, match[0].length),
  }));
  return { text, frame: createFrame(0, text.length), words };
}

function createRow(row: string, rowIndex: number): RecognizedLine[] {
  const scale = row.startsWith('# ') ? LARGE_TEXT_SCALE : 1;
  const top = MARGIN + rowIndex * ROW_HEIGHT;
  return row
    .replace(/^# /, '')
    .split('\t')
    .map((text, columnIndex) => createLine(text, MARGIN + columnIndex * COLUMN_WIDTH, top, scale));
}

/** Lays out `rows` from the top. A tab starts the next column, and `# ` marks large text. */
export function createPage(rows: readonly string[]): RecognizedPage {
  return { ...PAGE_SIZE, lines: rows.flatMap(createRow).filter(({ text }) => text !== '') };
}

export function extractFromRows(rows: readonly string[]): ExtractedFields {
  return extractFields([createPage(rows)], { referenceDate: REFERENCE_DATE });
}

/** Returns the axis-aligned frame around `frame` after a clockwise rotation about the origin. */
function rotateFrame({ left, top, width, height }: Frame, degrees: number): Frame {
  const radians = (degrees * Math.PI) / 180;
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  const corners = [left, left + width].flatMap((x) => [top, top + height].map((y) => ({ x, y })));
  const xValues = corners.map(({ x, y }) => x * cos - y * sin);
  const yValues = corners.map(({ x, y }) => x * sin + y * cos);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    width: Math.max(...xValues) - Math.min(...xValues),
    height: Math.max(...yValues) - Math.min(...yValues),
  };
}

/** Returns the page as a recogniser reports it after a clockwise rotation by `degrees`. */
export function rotatePage(page: RecognizedPage, degrees: number): RecognizedPage {
  const bounds = rotateFrame({ left: 0, top: 0, width: page.width, height: page.height }, degrees);
  const rotateText = ({ text, frame }: RecognizedLine) => {
    const { left, top, width, height } = rotateFrame(frame, degrees);
    return { text, frame: { left: left - bounds.left, top: top - bounds.top, width, height } };
  };
  return {
    width: bounds.width,
    height: bounds.height,
    lines: page.lines.map((line) => ({ ...rotateText(line), words: line.words?.map(rotateText) })),
  };
}

import type { Font, Glyph } from 'fontkit';
import {
  PLACEHOLDER_FONT_NAME,
  PLACEHOLDER_GLYPH_WIDTH_EM,
  PLACEHOLDER_GRAPHICS_STATE_NAME,
  PLACEHOLDER_WIDTH,
} from './placeholder';
import type { TextRun } from './text-runs';

const TEXT_WIDTH = 0.8 * PLACEHOLDER_WIDTH;
const STROKE_WIDTH_EM = 0.025;
const PATH_OPERATORS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'c',
  bezierCurveTo: 'c',
  closePath: 'h',
};

/** fontkit keeps one `Glyph` per id, so the font's glyph count bounds this cache. */
const pathsByGlyph = new WeakMap<Glyph, string>();

/** Returns operators that draw `runs` as centred paths: black with a white edge, for dark pages. */
export function drawOutlines(font: Font, runs: TextRun[]): string {
  const operators: string[] = [];
  let width = 0;
  for (const { text, direction } of runs) {
    // The font's left-to-right scripts need no shaper, and fontkit's throws on some Tifinagh.
    const script = direction === 'ltr' ? 'latn' : undefined;
    const { glyphs, positions } = font.layout(text, [], script, undefined, direction);
    for (const [index, glyph] of glyphs.entries()) {
      const { xOffset = 0, yOffset = 0, xAdvance = 0 } = positions[index] ?? {};
      const origin = formatIntegers([width + xOffset, yOffset]);
      const path = pathsByGlyph.get(glyph) ?? formatGlyphPath(glyph);
      pathsByGlyph.set(glyph, path);
      if (path !== '') operators.push(`q 1 0 0 1 ${origin} cm ${path} B Q`);
      width += xAdvance;
    }
  }
  const scale = (TEXT_WIDTH / width).toFixed(6);
  return [
    `q /${PLACEHOLDER_GRAPHICS_STATE_NAME} gs 0 g 1 G 1 j`,
    `${Math.round(STROKE_WIDTH_EM * font.unitsPerEm)} w`,
    `${scale} 0 0 ${scale} 0 0 cm`,
    `1 0 0 1 ${formatIntegers([-width / 2, -(font.ascent + font.descent) / 2])} cm`,
    ...operators,
    'Q',
  ].join('\n');
}

/**
 * Returns operators that make `sentence` extractable. Readers that ignore ActualText, such as
 * pdf.js, read the character codes, which are UTF-16 code units in visual order.
 */
export function drawInvisibleText(runs: TextRun[], sentence: string): string {
  const fontSize = (TEXT_WIDTH / (sentence.length * PLACEHOLDER_GLYPH_WIDTH_EM)).toFixed(3);
  return [
    `/Span <</ActualText <feff${encodeUtf16Hex(sentence)}>>> BDC`,
    `BT 3 Tr /${PLACEHOLDER_FONT_NAME} ${fontSize} Tf ${-TEXT_WIDTH / 2} 0 Td`,
    ...runs.map(showRun),
    'ET EMC',
  ].join('\n');
}

function showRun({ text, direction }: TextRun): string {
  // One character code cannot represent a surrogate pair.
  const characters = Array.from(text, (character) => (character.length > 1 ? '\ufffd' : character));
  return direction === 'ltr'
    ? `<${encodeUtf16Hex(characters.join(''))}> Tj`
    : `/ReversedChars BMC <${encodeUtf16Hex(characters.reverse().join(''))}> Tj EMC`;
}

function formatGlyphPath(glyph: Glyph): string {
  let currentPoint: number[] = [];
  const operators: string[] = [];
  for (const { command, args } of glyph.path.commands) {
    const operands = command === 'quadraticCurveTo' ? convertToCubic(currentPoint, args) : args;
    operators.push(`${formatIntegers(operands)} ${PATH_OPERATORS[command]}`);
    currentPoint = args.slice(-2);
  }
  return operators.join(' ');
}

/** PDF has no operator for the quadratic curves of TrueType. */
function convertToCubic(start: number[], quadraticCurve: number[]): number[] {
  const [startX = 0, startY = 0] = start;
  const [controlX = 0, controlY = 0, endX = 0, endY = 0] = quadraticCurve;
  const firstControl = [(startX + 2 * controlX) / 3, (startY + 2 * controlY) / 3];
  const secondControl = [(endX + 2 * controlX) / 3, (endY + 2 * controlY) / 3];
  return [...firstControl, ...secondControl, endX, endY];
}

function formatIntegers(values: number[]): string {
  return values.map(Math.round).join(' ');
}

function encodeUtf16Hex(text: string): string {
  return Buffer.from(text, 'utf16le').swap16().toString('hex');
}

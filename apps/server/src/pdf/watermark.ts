import { type CalendarDate, MAX_RECIPIENT_NAME_LENGTH } from '@vault/domain';
import anyAscii from 'any-ascii';
import type { Font } from 'fontkit';
import type { Placeholder } from './pdf-processor';
import { encodePlaceholderContent } from './placeholder';
import { splitIntoRuns, type TextRun } from './text-runs';
import { drawInvisibleText, drawOutlines } from './watermark-content';
import { loadWatermarkFont } from './watermark-font';

export interface Watermark {
  recipientName: string;
  date: CalendarDate;
}

export interface Watermarker {
  /** Returns exactly `placeholder.length` bytes, to be written at `placeholder.offset`. */
  createOverlay: (placeholder: Placeholder, watermark: Watermark) => Buffer;
}

const PREFIX = 'Shared with ';
const TRUNCATION_RATIO = 0.75;

export function createWatermarker(): Watermarker {
  const font = loadWatermarkFont();
  return { createOverlay: ({ length }, watermark) => createOverlay(font, length, watermark) };
}

/** Truncates the drawn name if its outlines do not fit. The extractable text is always complete. */
function createOverlay(font: Font, length: number, { recipientName, date }: Watermark): Buffer {
  const name = normalizeName(recipientName);
  const suffix = ` · ${date}`;
  const invisibleText = drawInvisibleText(createRuns(name, suffix), PREFIX + name + suffix);
  const characters = Array.from(transliterateMissingGlyphs(font, name));

  let maxCharacterCount = MAX_RECIPIENT_NAME_LENGTH;
  while (maxCharacterCount > 0) {
    const ellipsis = characters.length > maxCharacterCount ? '…' : '';
    const drawnName = characters.slice(0, maxCharacterCount).join('') + ellipsis;
    const outlines = drawOutlines(font, createRuns(drawnName, suffix));
    const overlay = encodePlaceholderContent(`${outlines}\n${invisibleText}`, length);
    if (overlay) return overlay;
    maxCharacterCount = Math.floor(maxCharacterCount * TRUNCATION_RATIO);
  }
  throw new Error(`placeholder length ${length} is too small for a watermark`);
}

function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

function transliterateMissingGlyphs(font: Font, text: string): string {
  return text.replace(/\P{ASCII}/gu, (character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : anyAscii(character),
  );
}

/** The name is ordered on its own, so that a right-to-left name cannot move the date. */
function createRuns(name: string, suffix: string): TextRun[] {
  return [
    { text: PREFIX, direction: 'ltr' },
    ...splitIntoRuns(name),
    { text: suffix, direction: 'ltr' },
  ];
}

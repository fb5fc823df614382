import { randomUUID } from 'node:crypto';
import {
  type PDF,
  PdfArray,
  PdfBool,
  PdfDict,
  PdfName,
  PdfNumber,
  type PdfRef,
  PdfStream,
} from '@libpdf/core';
import type { PdfTemplate } from '../../pdf-processor';
import {
  encodePlaceholderContent,
  PLACEHOLDER_FILTERS,
  PLACEHOLDER_FONT_NAME,
  PLACEHOLDER_GRAPHICS_STATE_NAME,
  PLACEHOLDER_WIDTH,
} from '../../placeholder';
import { formatRotation, formatScaling, formatTranslation, getPageGeometry } from './geometry';
import { registerGlyphlessFont } from './glyphless-font';
import {
  createNumberArray,
  createResolver,
  type Resolver,
  retainKeys,
  viewAsBuffer,
} from './objects';
import { addXObject, getXObjects } from './page-content';

/** Marks the placeholder's stream, so that a merge can find it. */
export const PLACEHOLDER_KEY = 'VaultPlaceholder';

export const PLACEHOLDER_LENGTH = 24_576;
/** Limits the font size on a narrow page, such as a receipt, whose edges would clip the text. */
const MAX_WIDTH_TO_SHORT_SIDE_RATIO = 3;
const FILL_OPACITY = 0.22;
const STROKE_OPACITY = 0.35;

export interface PlaceholderObject {
  ref: PdfRef;
  /** The random start of the stream's data, which locates it in the saved file. */
  marker: string;
}

export function registerPlaceholder(pdf: PDF): PlaceholderObject {
  const marker = randomUUID();
  const graphicsState = PdfDict.of({
    ca: PdfNumber.of(FILL_OPACITY),
    CA: PdfNumber.of(STROKE_OPACITY),
  });
  const entries = {
    Type: PdfName.XObject,
    Subtype: PdfName.of('Form'),
    BBox: createNumberArray([-0.5, -0.5, 0.5, 0.5].map((value) => value * PLACEHOLDER_WIDTH)),
    Resources: PdfDict.of({
      ExtGState: PdfDict.of({ [PLACEHOLDER_GRAPHICS_STATE_NAME]: graphicsState }),
      Font: PdfDict.of({ [PLACEHOLDER_FONT_NAME]: registerGlyphlessFont(pdf) }),
    }),
    Filter: new PdfArray(PLACEHOLDER_FILTERS.map((name) => PdfName.of(name))),
    [PLACEHOLDER_KEY]: PdfBool.of(true),
  };
  return { ref: pdf.createStream(entries, Buffer.from(marker.padEnd(PLACEHOLDER_LENGTH))), marker };
}

/** Returns operators that paint the placeholder along the displayed page's rising diagonal. */
export function drawPlaceholder(
  page: PdfDict,
  placeholder: PlaceholderObject,
  resolve: Resolver,
): string {
  const { box, rotationDegrees, displayedSize } = getPageGeometry(page, resolve);
  const diagonalDegrees = (Math.atan2(displayedSize.height, displayedSize.width) * 180) / Math.PI;
  const maxWidth = MAX_WIDTH_TO_SHORT_SIDE_RATIO * Math.min(box.width, box.height);
  const scale = Math.min(Math.hypot(box.width, box.height), maxWidth) / PLACEHOLDER_WIDTH;
  return [
    'q',
    formatTranslation(box.left + box.width / 2, box.bottom + box.height / 2),
    formatRotation(diagonalDegrees + rotationDegrees),
    formatScaling(scale, scale),
    `/${addXObject(page, placeholder.ref, resolve)} Do Q`,
  ].join(' ');
}

/** Makes a page that was copied from another template paint `placeholder` instead of its own. */
export function replacePlaceholder(
  page: PdfDict,
  placeholder: PlaceholderObject,
  resolve: Resolver,
): void {
  const xObjects = getXObjects(page, resolve);
  const names = [...xObjects.keys()].filter((name) => {
    const xObject = xObjects.get(name, resolve);
    return xObject instanceof PdfStream && xObject.has(PLACEHOLDER_KEY);
  });
  if (names.length === 0) throw new Error(`page has no XObject with ${PLACEHOLDER_KEY}`);
  for (const name of names) xObjects.set(name, placeholder.ref);
}

/** Saves `pdf` with an empty watermark, without its Info dictionary and with a new file ID. */
export async function saveTemplate(pdf: PDF, { marker }: PlaceholderObject): Promise<PdfTemplate> {
  retainKeys(pdf.context.info.trailer, ['Root']);
  const bytes = viewAsBuffer(await pdf.save());
  const offset = bytes.lastIndexOf(marker);
  const emptyContent = encodePlaceholderContent('q Q', PLACEHOLDER_LENGTH);
  if (offset === -1 || !emptyContent) throw new Error('saved PDF has no writable placeholder');
  bytes.set(emptyContent, offset);

  const resolve = createResolver(pdf);
  const pageSizes = pdf.getPages().map(({ dict }) => getPageGeometry(dict, resolve).displayedSize);
  return { bytes, placeholder: { offset, length: PLACEHOLDER_LENGTH }, pageSizes };
}

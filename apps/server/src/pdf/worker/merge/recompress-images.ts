import { type PDF, PdfName, PdfNumber, type PdfStream } from '@libpdf/core';
import sharp from 'sharp';
import type { TaskContext } from '../task-context';
import { readImageAsJpeg } from './large-images';

interface CompressionLevel {
  /** The resolution of an image that fills an A4 page. */
  dpi: number;
  quality: number;
}

/** From the best quality to the lowest that OCR still reads. */
const COMPRESSION_LEVELS: CompressionLevel[] = [
  { dpi: 250, quality: 80 },
  { dpi: 200, quality: 72 },
  { dpi: 170, quality: 65 },
  { dpi: 150, quality: 58 },
  { dpi: 135, quality: 50 },
  { dpi: 120, quality: 42 },
  { dpi: 110, quality: 32 },
];
const A4_AREA_SQUARE_INCHES = 8.27 * 11.69;
/** An upper bound for the growth of an image's dictionary in `applyReplacement`. */
const DICTIONARY_GROWTH_BYTES = 128;

interface SourceImage {
  image: PdfStream;
  jpeg: Uint8Array;
}

interface Replacement extends SourceImage {
  width: number;
  height: number;
  savedBytes: number;
}

/**
 * Returns the fewest replacements, at the best level, that save `excessBytes`. If no level saves
 * enough, returns all replacements of the lowest level.
 */
export async function planReplacements(
  context: TaskContext,
  pdf: PDF,
  images: PdfStream[],
  excessBytes: number,
): Promise<Replacement[]> {
  const sources: SourceImage[] = [];
  for (const image of images) {
    sources.push({ image, jpeg: await readImageAsJpeg(context.pdfium, pdf, image) });
    context.reportProgress();
  }

  // Binary search. If no level is sufficient, the last one tried is the lowest.
  let levels = COMPRESSION_LEVELS;
  let lastTried: Replacement[] = [];
  let bestSufficient: Replacement[] | undefined;
  for (let level = getMedian(levels); level; level = getMedian(levels)) {
    lastTried = await compressImages(context, sources, level);
    if (sumSavedBytes(lastTried) >= excessBytes) {
      bestSufficient = lastTried;
      levels = levels.slice(0, levels.indexOf(level));
    } else {
      levels = levels.slice(levels.indexOf(level) + 1);
    }
  }
  return selectLargestSavings(bestSufficient ?? lastTried, excessBytes);
}

export function sumSavedBytes(replacements: Replacement[]): number {
  return replacements.reduce((sum, { savedBytes }) => sum + savedBytes, 0);
}

export function applyReplacement({ image, jpeg, width, height }: Replacement): void {
  image.setData(jpeg);
  image.set('Filter', PdfName.of('DCTDecode'));
  image.set('Width', PdfNumber.of(width));
  image.set('Height', PdfNumber.of(height));
  image.set('ColorSpace', PdfName.of('DeviceRGB'));
  image.set('BitsPerComponent', PdfNumber.of(8));
  image.delete('Decode');
}

function getMedian(levels: CompressionLevel[]): CompressionLevel | undefined {
  return levels[Math.floor(levels.length / 2)];
}

async function compressImages(
  { reportProgress }: TaskContext,
  sources: SourceImage[],
  level: CompressionLevel,
): Promise<Replacement[]> {
  const replacements: Replacement[] = [];
  for (const source of sources) {
    replacements.push(await compressImage(source, level));
    reportProgress();
  }
  return replacements.filter(({ savedBytes }) => savedBytes > 0);
}

/** Limits the pixel count, not the longer side, so that a long receipt stays legible. */
async function compressImage(
  { image, jpeg }: SourceImage,
  { dpi, quality }: CompressionLevel,
): Promise<Replacement> {
  // PDF viewers ignore a JPEG's own profile and tolerate damaged data.
  const input = sharp(jpeg, { ignoreIcc: true, failOn: 'none' });
  const { width, height } = await input.metadata();
  const scale = Math.min(dpi * Math.sqrt(A4_AREA_SQUARE_INCHES / (width * height)), 1);
  const { data, info } = await input
    .resize({ width: Math.ceil(width * scale) })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  const savedBytes = image.data.length - data.length - DICTIONARY_GROWTH_BYTES;
  return { image, jpeg: data, width: info.width, height: info.height, savedBytes };
}

function selectLargestSavings(replacements: Replacement[], excessBytes: number): Replacement[] {
  const selected: Replacement[] = [];
  for (const replacement of replacements.toSorted((a, b) => b.savedBytes - a.savedBytes)) {
    if (sumSavedBytes(selected) < excessBytes) selected.push(replacement);
  }
  return selected;
}

import { createHash } from 'node:crypto';
import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

interface ScanPage {
  seed: number;
  pageIndex: number;
}

const WORDS = (
  'employee training completed safety course warehouse reliable customer project quality team ' +
  'during always with the and certificate electrical systems responsible conduct excellent'
).split(' ');
const LINE_COUNT = 28;
const WORDS_PER_LINE = 8;
const FONT_FAMILY = 'Scan Serif';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSerif.ttf'),
  FONT_FAMILY,
);

/** The lines printed on a generated page. */
export function getScanLines(page: ScanPage): string[] {
  const randomBytes = createSeededBytes(page, LINE_COUNT * WORDS_PER_LINE);
  const words = Array.from(randomBytes, (byte) => WORDS[byte % WORDS.length]);
  return Array.from({ length: LINE_COUNT }, (_, index) =>
    words.slice(index * WORDS_PER_LINE, (index + 1) * WORDS_PER_LINE).join(' '),
  );
}

/** 10-point text on unevenly lit paper with sensor noise, at the best quality that fits. */
export async function createScanJpeg(page: ScanPage, maxSizeBytes: number): Promise<Buffer> {
  // About 0.2 bytes a pixel, as a phone's scanner produces, but no less than 120 dpi.
  const width = Math.max(Math.round(Math.sqrt(maxSizeBytes / 0.2 / Math.SQRT2)), 992);
  const height = Math.round(width * Math.SQRT2);
  const image = sharp(drawPage(page, width, height), { raw: { width, height, channels: 4 } });
  for (let quality = 86; quality > 0; quality -= quality > 76 ? 1 : 8) {
    const jpeg = await image.removeAlpha().jpeg({ quality, optimizeCoding: false }).toBuffer();
    if (jpeg.length <= maxSizeBytes) return jpeg;
  }
  throw new Error(`maxSizeBytes ${maxSizeBytes} is too small for a scanned page`);
}

function drawPage(page: ScanPage, width: number, height: number): Uint8ClampedArray {
  const context = createCanvas(width, height).getContext('2d');
  const lighting = context.createLinearGradient(0, 0, width, height);
  lighting.addColorStop(0, '#f2f0ea');
  lighting.addColorStop(1, '#dedad0');
  context.fillStyle = lighting;
  context.fillRect(0, 0, width, height);

  context.scale(width / 595, width / 595);
  context.fillStyle = '#202028';
  context.font = `10px "${FONT_FAMILY}"`;
  getScanLines(page).forEach((line, index) => context.fillText(line, 64, 110 + index * 22));

  const pixels = context.getImageData(0, 0, width, height).data;
  const noise = createSeededBytes(page, 100_003);
  for (let index = 0; index < pixels.length; index++) {
    const noiseByte = noise[(index >> 2) % noise.length] ?? 0;
    pixels[index] = (pixels[index] ?? 0) + (noiseByte % 16) - 8;
  }
  return pixels;
}

function createSeededBytes({ seed, pageIndex }: ScanPage, outputLength: number): Buffer {
  return createHash('shake128', { outputLength }).update(`${seed}/${pageIndex}`).digest();
}

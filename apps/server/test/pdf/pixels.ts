import sharp from 'sharp';

/** RGBA rows from the top. */
export interface PagePixels {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** Fractions of the displayed page, from its top-left corner. */
export interface Point {
  x: number;
  y: number;
}

export const BLACK = [0, 0, 0];
export const RED = [255, 0, 0];

const MIN_CHANNEL_DIFFERENCE = 24;
const COLOR_TOLERANCE = 64;

export async function decodeImage(image: Uint8Array): Promise<PagePixels> {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Returns the positions at which two renderings of the same size differ visibly. */
export function findChangedPoints(before: PagePixels, after: PagePixels): Point[] {
  return findPoints(before, (offset) =>
    [offset, offset + 1, offset + 2].some(
      (index) =>
        Math.abs((before.data[index] ?? 0) - (after.data[index] ?? 0)) >= MIN_CHANNEL_DIFFERENCE,
    ),
  );
}

/** Returns the positions whose colour is close to `rgb`. */
export function findColorPoints(pixels: PagePixels, rgb: number[]): Point[] {
  return findPoints(pixels, (offset) =>
    rgb.every(
      (value, channel) => Math.abs((pixels.data[offset + channel] ?? 0) - value) < COLOR_TOLERANCE,
    ),
  );
}

/** The bounding box of `points`, rounded to hundredths of the page. */
export function getBounds(points: Point[]): Record<'left' | 'top' | 'right' | 'bottom', number> {
  const xValues = [...new Set(points.map(({ x }) => Math.round(x * 100) / 100))];
  const yValues = [...new Set(points.map(({ y }) => Math.round(y * 100) / 100))];
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

function findPoints(
  { width, height }: PagePixels,
  matchesOffset: (offset: number) => boolean,
): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < width * height; index++) {
    if (!matchesOffset(index * 4)) continue;
    points.push({
      x: ((index % width) + 0.5) / width,
      y: (Math.floor(index / width) + 0.5) / height,
    });
  }
  return points;
}

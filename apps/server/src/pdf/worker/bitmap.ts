import sharp from 'sharp';

export const BYTES_PER_PIXEL = 4;

/** RGBA rows from the top. The alpha channel is ignored. */
export interface Bitmap {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export function encodeJpeg({ width, height, pixels }: Bitmap, quality: number): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: BYTES_PER_PIXEL } })
    .removeAlpha()
    .jpeg({ quality })
    .toBuffer();
}

import type { ImageEncoder, ImageFile } from '../../src/platform/image-encoder';
import type { MemoryDisk } from '../memory-disk';

export function createCanvas(width: number, height: number): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(width);
  canvas.height = Math.round(height);
  return canvas;
}

/** `quality` is from 1 to 100. */
export async function saveJpeg(
  disk: MemoryDisk,
  canvas: HTMLCanvasElement,
  quality: number,
): Promise<ImageFile> {
  const { width, height } = canvas;
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', quality / 100),
  );
  if (!blob) throw new Error(`Cannot encode a canvas of width ${width} and height ${height}`);
  const path = disk.createFile('image.jpg', new Uint8Array(await blob.arrayBuffer()));
  return { path, width, height };
}

export function createCanvasImageEncoder(disk: MemoryDisk): ImageEncoder {
  return {
    async encodeJpeg(sourcePath, { maxDimension, quality, rotationDegrees }) {
      const bitmap = await createImageBitmap(new Blob([disk.readFile(sourcePath)]));
      const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
      const width = bitmap.width * scale;
      const height = bitmap.height * scale;
      const canvas =
        rotationDegrees % 180 === 0 ? createCanvas(width, height) : createCanvas(height, width);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The canvas has no 2D context');

      context.fillStyle = 'white';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.translate(canvas.width / 2, canvas.height / 2);
      context.rotate((rotationDegrees * Math.PI) / 180);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, -width / 2, -height / 2, width, height);
      bitmap.close();
      return saveJpeg(disk, canvas, quality);
    },
  };
}

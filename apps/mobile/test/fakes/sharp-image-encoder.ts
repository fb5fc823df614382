import type { MemoryDisk } from '../../dev/memory-disk';
import type { ImageEncoder } from '../../src/platform/image-encoder';
import { loadSharp } from './lazy-modules';

export function createSharpImageEncoder(disk: MemoryDisk): ImageEncoder {
  return {
    async encodeJpeg(sourcePath, { maxDimension, quality, rotationDegrees }) {
      const sharp = loadSharp();
      const { data, info } = await sharp(disk.readFile(sourcePath))
        .autoOrient()
        .rotate(rotationDegrees)
        .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality })
        .toBuffer({ resolveWithObject: true });
      return { path: disk.createFile('image.jpg', data), width: info.width, height: info.height };
    },
  };
}

import { MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT } from '@vault/domain';
import { v4 as generateUuid } from 'uuid';
import { PAGE_DIMENSION, readAndDeleteFile } from '../../indexing/page-images';
import type { ScanTarget } from '../../navigation/routes';
import type { ImageFile } from '../../platform/image-encoder';
import type { Platform } from '../../platform/platform';
import type { AccountServices } from '../../store/local-store';
import { appendDraftPage } from './scan-draft';

const PDF_OVERHEAD_PER_PAGE_BYTES = 2048;
const MAX_PAGE_SIZE_BYTES =
  Math.floor(MAX_FILE_SIZE_BYTES / MAX_PAGE_COUNT) - PDF_OVERHEAD_PER_PAGE_BYTES;

/** Best first. With the last one, even a square image of pure noise fits MAX_PAGE_SIZE_BYTES. */
const PAGE_ENCODINGS = [
  { maxDimension: PAGE_DIMENSION, quality: 80 },
  { maxDimension: PAGE_DIMENSION, quality: 65 },
  { maxDimension: PAGE_DIMENSION, quality: 50 },
  { maxDimension: 1754, quality: 50 },
  { maxDimension: 1169, quality: 40 },
];
const THUMBNAIL_OPTIONS = { maxDimension: 480, quality: 70, rotationDegrees: 0 } as const;

async function encodePage(
  { fileSystem, imageEncoder }: Platform,
  imagePath: string,
): Promise<ImageFile> {
  for (const encoding of PAGE_ENCODINGS) {
    const jpeg = await imageEncoder.encodeJpeg(imagePath, { ...encoding, rotationDegrees: 0 });
    if ((await fileSystem.getSizeBytes(jpeg.path)) <= MAX_PAGE_SIZE_BYTES) return jpeg;
    await fileSystem.deletePath(jpeg.path);
  }
  throw new Error(`No encoding of ${imagePath} fits MAX_PAGE_SIZE_BYTES ${MAX_PAGE_SIZE_BYTES}`);
}

/** Appends the image to the draft, without its metadata, and only then deletes `imagePath`. */
export async function storeCapturedPage(
  { connection, platform }: Pick<AccountServices, 'connection' | 'platform'>,
  target: ScanTarget,
  imagePath: string,
): Promise<void> {
  const { fileSystem, imageEncoder } = platform;
  const { path, width, height } = await encodePage(platform, imagePath);
  const jpegBase64Chunks = await readAndDeleteFile(fileSystem, path);
  const thumbnail = await imageEncoder.encodeJpeg(imagePath, THUMBNAIL_OPTIONS);
  const thumbnailBase64 = (await readAndDeleteFile(fileSystem, thumbnail.path)).join('');
  const page = { id: generateUuid(), width, height, rotationDegrees: 0 };
  await appendDraftPage(connection, target, page, { jpegBase64Chunks, thumbnailBase64 });
  await fileSystem.deletePath(imagePath);
}

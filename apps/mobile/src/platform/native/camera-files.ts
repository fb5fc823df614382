import { v7 as createSortableUuid } from 'uuid';
import {
  createTemporaryPath,
  type FileDriver,
  getScannedPagesDirectory,
  listDirectory,
} from './temporary-files';

// react-native-document-scanner-plugin writes DOCUMENT_SCAN_{pageIndex}_{date}_{time}.jpg on iOS.
const IOS_SCAN_PREFIX = 'DOCUMENT_SCAN_';
const ANDROID_PHOTO_PREFIX = 'rn_image_picker_lib_temp_';

/** Moves one file at a time, so that an interruption keeps the order. */
async function moveFiles(
  fs: FileDriver,
  sourcePaths: string[],
  createPath: () => string,
): Promise<string[]> {
  const paths: string[] = [];
  for (const sourcePath of sourcePaths) {
    const path = createPath();
    await fs.mv(sourcePath, path);
    paths.push(path);
  }
  return paths;
}

export async function moveScannedPages(fs: FileDriver, sourcePaths: string[]): Promise<string[]> {
  const directory = getScannedPagesDirectory(fs);
  if (!(await fs.exists(directory))) await fs.mkdir(directory);
  return moveFiles(fs, sourcePaths, () => `${directory}/${createSortableUuid()}.jpg`);
}

function parsePageIndex(iosScanPath: string): number {
  return parseInt(iosScanPath.split(IOS_SCAN_PREFIX).pop() ?? '', 10);
}

/** Includes the pages that the library had written when iOS terminated the app. */
export async function listScannedPages(fs: FileDriver): Promise<string[]> {
  const unmovedPaths = await listDirectory(fs, fs.dirs.DocumentDir, IOS_SCAN_PREFIX);
  unmovedPaths.sort((left, right) => parsePageIndex(left) - parsePageIndex(right));
  await moveScannedPages(fs, unmovedPaths);
  return (await listDirectory(fs, getScannedPagesDirectory(fs))).sort();
}

/** Also deletes the second copy of each photo, which react-native-image-picker makes on Android. */
export async function movePickedPhotos(fs: FileDriver, sourcePaths: string[]): Promise<string[]> {
  const paths = await moveFiles(fs, sourcePaths, () => createTemporaryPath(fs, ''));
  const copyPaths = await listDirectory(fs, fs.dirs.CacheDir, ANDROID_PHOTO_PREFIX);
  await Promise.all(copyPaths.map((path) => fs.unlink(path)));
  return paths;
}

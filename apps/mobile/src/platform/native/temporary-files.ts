import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

const { fs } = BlobUtil;
const TEMPORARY_PATH_PREFIX = `${fs.dirs.CacheDir}/temporary-`;

/** Outlasts a restart. On Android, InterruptedScanReceiver.kt also writes to it. */
export const SCANNED_PAGES_DIRECTORY = `${fs.dirs.CacheDir}/scanned-pages`;

/** Returns an unused path in the cache directory. `suffix` includes the dot of an extension. */
export function createTemporaryPath(suffix: string): string {
  return TEMPORARY_PATH_PREFIX + createUuid() + suffix;
}

export async function listDirectory(directory: string): Promise<string[]> {
  if (!(await fs.exists(directory))) return [];
  const names = await fs.ls(directory);
  return names.map((name) => `${directory}/${name}`);
}

/** Lists every path at which the app, a library or the OS can have left a plaintext document. */
export async function listTemporaryPaths(): Promise<string[]> {
  const cachePaths = await listDirectory(fs.dirs.CacheDir);
  // The scanner and the image picker also write to the cache directory on Android.
  if (Platform.OS === 'android') {
    return cachePaths.filter((path) => path !== SCANNED_PAGES_DIRECTORY);
  }

  const documentPaths = await listDirectory(fs.dirs.DocumentDir);
  const sharedPaths = await listDirectory(`${fs.dirs.DocumentDir}/Inbox`);
  const pickedPaths = await listDirectory(fs.dirs.DocumentDir.replace(/Documents$/, 'tmp'));
  return [
    ...cachePaths.filter((path) => path.startsWith(TEMPORARY_PATH_PREFIX)),
    ...documentPaths.filter((path) => path.includes('/DOCUMENT_SCAN_')),
    ...sharedPaths,
    ...pickedPaths,
  ];
}

import type { PlatformOSType } from 'react-native';
import type { FS } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

const TEMPORARY_NAME_PREFIX = 'temporary-';

/** The part of react-native-blob-util's `fs` that lists, moves and deletes files. */
export interface FileDriver extends Pick<FS, 'exists' | 'ls' | 'mkdir' | 'mv' | 'unlink'> {
  dirs: Pick<FS['dirs'], 'CacheDir' | 'DocumentDir'>;
}

/** Outlasts a restart. On Android, InterruptedScanReceiver.kt also writes to it. */
export function getScannedPagesDirectory(fs: FileDriver): string {
  return `${fs.dirs.CacheDir}/scanned-pages`;
}

/** Returns an unused path in the cache directory. `suffix` includes the dot of an extension. */
export function createTemporaryPath(fs: FileDriver, suffix: string): string {
  return `${fs.dirs.CacheDir}/${TEMPORARY_NAME_PREFIX}${createUuid()}${suffix}`;
}

export async function listDirectory(
  fs: FileDriver,
  directory: string,
  namePrefix = '',
): Promise<string[]> {
  if (!(await fs.exists(directory))) return [];
  const names = await fs.ls(directory);
  return names.filter((name) => name.startsWith(namePrefix)).map((name) => `${directory}/${name}`);
}

/** Lists where the app, a library or the OS can have left plaintext, apart from scanned pages. */
export async function listTemporaryPaths(fs: FileDriver, os: PlatformOSType): Promise<string[]> {
  const { CacheDir, DocumentDir } = fs.dirs;
  // The scanner and the image picker also write to the cache directory on Android.
  if (os === 'android') {
    const cachePaths = await listDirectory(fs, CacheDir);
    return cachePaths.filter((path) => path !== getScannedPagesDirectory(fs));
  }

  const ownPaths = await listDirectory(fs, CacheDir, TEMPORARY_NAME_PREFIX);
  const sharedPaths = await listDirectory(fs, `${DocumentDir}/Inbox`);
  const pickedPaths = await listDirectory(fs, DocumentDir.replace(/Documents$/, 'tmp'));
  return [...ownPaths, ...sharedPaths, ...pickedPaths];
}

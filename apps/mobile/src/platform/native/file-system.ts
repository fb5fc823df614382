import { AppState, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileSystem } from '../file-system';
import { createTemporaryPath, listTemporaryPaths } from './temporary-files';
import { waitUntilActive } from './wait-until-active';

const { fs } = BlobUtil;

// A multiple of 3, so that only the last base64 chunk has padding.
const CHUNK_SIZE_BYTES = 786_432;
const CHUNK_DELAY_MS = 0;

export async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function getSizeBytes(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

async function readBase64Chunks(path: string): Promise<string[]> {
  const expectedLength = Math.ceil((await getSizeBytes(path)) / 3) * 4;
  const stream = await fs.readStream(path, 'base64', CHUNK_SIZE_BYTES, CHUNK_DELAY_MS);
  const chunks: string[] = [];
  await new Promise<void>((resolve, reject) => {
    stream.onData((chunk) => chunks.push(String(chunk)));
    stream.onError(reject);
    stream.onEnd(resolve);
    stream.open();
  });

  // On iOS the library reports a read error as the end of the stream.
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  if (length !== expectedLength) {
    throw new Error(`Read ${length} base64 characters from ${path}, expected ${expectedLength}`);
  }
  return chunks;
}

async function appendFile(path: string, sourcePath: string): Promise<void> {
  const initialSizeBytes = (await fs.exists(path)) ? await getSizeBytes(path) : 0;
  const expectedSizeBytes = initialSizeBytes + (await getSizeBytes(sourcePath));
  await fs.appendFile(path, sourcePath, 'uri');

  // On iOS the library ignores write errors, so a full disk would truncate the file silently.
  const sizeBytes = await getSizeBytes(path);
  if (sizeBytes !== expectedSizeBytes) {
    throw new Error(`ENOSPC: ${path} has ${sizeBytes} bytes, expected ${expectedSizeBytes}`);
  }
}

/** `getRetainedPaths` names the temporary files that `deleteTemporaryFiles` must keep. */
export function createFileSystem(getRetainedPaths: () => Promise<string[]>): FileSystem {
  return {
    async createTemporaryDirectory() {
      const path = createTemporaryPath(fs, '');
      await fs.mkdir(path);
      return path;
    },
    async deleteTemporaryFiles() {
      // Android can destroy and recreate the activity, and so stop and start the app, while the
      // scanner, the camera or a share target in front of it still uses a temporary file.
      if (Platform.OS === 'android') await waitUntilActive(AppState);
      // Listed first, so that a file shared in the meantime is either unlisted or retained.
      const paths = await listTemporaryPaths(fs, Platform.OS);
      const retainedPaths = await getRetainedPaths();
      // The OS keeps entries of its own in these directories, which the app may not delete.
      await Promise.allSettled(
        paths.filter((path) => !retainedPaths.includes(path)).map(deletePath),
      );
    },
    deletePath,
    getSizeBytes,
    getSha256: (path) => fs.hash(path, 'sha256'),
    readText: async (path) => String(await fs.readFile(path, 'utf8')),
    readBase64Chunks,
    async appendText(path, text) {
      await fs.appendFile(path, text, 'utf8');
    },
    async appendBase64(path, base64) {
      await fs.appendFile(path, base64, 'base64');
    },
    appendFile,
  };
}

import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { FileContent, FileStore, OpenedFile, StoredFile } from './file-store';
import { StaleFileError } from './stale-file';

// Smaller chunks slow downloads; larger ones raise the peak RSS of concurrent downloads.
const READ_CHUNK_LENGTH = 192 * 1024;
// Flushing a large file at once would stall the commits of a database on the same disk.
const MAX_UNFLUSHED_BYTES = 2 * 1024 * 1024;

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  async function writeFile(key: string, chunks: FileContent): Promise<void> {
    try {
      await writeFileDurably(path.resolve(rootDirectory, key), chunks);
    } catch (error) {
      if (!hasErrorCode(error, 'ENOENT')) throw error;
      throw new StaleFileError(`The directory of key ${key} was deleted during the write`);
    }
  }

  async function openFile(key: string): Promise<OpenedFile | null> {
    const handle = await fs.open(path.resolve(rootDirectory, key)).catch(ignoreMissingPath);
    if (!handle) return null;
    const { size } = await handle.stat();
    return {
      chunks: readChunks(handle),
      sizeBytes: size,
      // Nothing was written, so a failure to close loses no data.
      close: () => void handle.close().catch(() => undefined),
    };
  }

  async function deleteFile(key: string): Promise<void> {
    const filePath = path.resolve(rootDirectory, key);
    await fs.rm(filePath, { force: true });
    await deleteDirectoryIfEmpty(path.dirname(filePath));
  }

  async function* listFiles(prefix: string): AsyncGenerator<StoredFile> {
    const names = await fs.readdir(path.resolve(rootDirectory, prefix)).catch(ignoreMissingPath);
    for (const name of names ?? []) {
      const key = prefix + name;
      const stats = await fs.stat(path.resolve(rootDirectory, key)).catch(ignoreMissingPath);
      if (stats?.isDirectory()) yield* listFiles(`${key}/`);
      else if (stats) yield { key, modifiedAt: stats.mtime };
    }
  }

  return {
    writeFile,
    openFile,
    listFiles,
    deleteFile,
    // maxRetries covers the ENOTEMPTY that a concurrent write causes.
    deletePrefix: (prefix) =>
      fs.rm(path.resolve(rootDirectory, prefix), { force: true, recursive: true, maxRetries: 3 }),
  };
}

/** Reuses one buffer, because a read stream's buffer per chunk doubles a download's garbage. */
async function* readChunks(handle: fs.FileHandle): AsyncGenerator<Buffer> {
  const buffer = Buffer.allocUnsafe(READ_CHUNK_LENGTH);
  try {
    for (;;) {
      const { bytesRead } = await handle.read({ buffer });
      if (bytesRead === 0) return;
      yield buffer.subarray(0, bytesRead);
    }
  } finally {
    await handle.close();
  }
}

async function writeFileDurably(filePath: string, chunks: FileContent): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await createDirectoryDurably(path.dirname(filePath));
  try {
    await writeChunksDurably(temporaryPath, chunks);
    await fs.rename(temporaryPath, filePath);
  } catch (error) {
    await fs.rm(temporaryPath, { force: true });
    throw error;
  }
  await flushDirectory(path.dirname(filePath));
}

async function writeChunksDurably(filePath: string, chunks: FileContent): Promise<void> {
  const handle = await fs.open(filePath, 'w', 0o600);
  try {
    let unflushedBytes = 0;
    for await (const chunk of chunks) {
      await handle.appendFile(chunk);
      unflushedBytes += chunk.length;
      if (unflushedBytes < MAX_UNFLUSHED_BYTES) continue;
      await handle.datasync();
      unflushedBytes = 0;
    }
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** A new directory survives a power loss only after its parent is flushed. */
async function createDirectoryDurably(directory: string): Promise<void> {
  const firstCreatedDirectory = await fs.mkdir(directory, { recursive: true, mode: 0o700 });
  if (firstCreatedDirectory === undefined) return;
  for (
    let created = directory;
    created.startsWith(firstCreatedDirectory);
    created = path.dirname(created)
  ) {
    await flushDirectory(path.dirname(created));
  }
}

async function flushDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

async function deleteDirectoryIfEmpty(directory: string): Promise<void> {
  try {
    await fs.rmdir(directory);
  } catch (error) {
    if (!hasErrorCode(error, 'ENOTEMPTY', 'ENOENT')) throw error;
  }
}

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

function ignoreMissingPath(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) return null;
  throw error;
}

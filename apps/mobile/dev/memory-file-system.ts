import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystem } from '../src/platform/file-system';
import { makeAsync } from './make-async';
import type { MemoryDisk } from './memory-disk';

/** A multiple of 3, so that only the last chunk has base64 padding. */
const CHUNK_SIZE_BYTES = 786_432;

function encodeBase64Chunks(bytes: Uint8Array): string[] {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    chunks.push(fromByteArray(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)));
  }
  return chunks;
}

export function createMemoryFileSystem(disk: MemoryDisk): FileSystem {
  return {
    createTemporaryDirectory: makeAsync(disk.createDirectory),
    deleteTemporaryFiles: makeAsync(disk.deleteUnretainedPaths),
    deletePath: makeAsync(disk.deletePath),
    getSizeBytes: makeAsync((path) => disk.readFile(path).length),
    async getSha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', disk.readFile(path)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    readText: makeAsync((path) => new TextDecoder().decode(disk.readFile(path))),
    readBase64Chunks: makeAsync((path) => encodeBase64Chunks(disk.readFile(path))),
    appendText: makeAsync((path, text) => disk.appendFile(path, new TextEncoder().encode(text))),
    appendBase64: makeAsync((path, base64) => disk.appendFile(path, toByteArray(base64))),
    appendFile: makeAsync((path, sourcePath) => disk.appendFile(path, disk.readFile(sourcePath))),
  };
}

import { setImmediate } from 'node:timers/promises';

const CHUNK_LENGTH = 512 * 1024;

/** Yields to the event loop between chunks, so that processing a large file does not block it. */
export async function* splitIntoChunks(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    yield bytes.subarray(offset, offset + CHUNK_LENGTH);
    await setImmediate();
  }
}

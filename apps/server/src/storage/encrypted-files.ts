import { decryptChunks, encryptToChunks, ENCRYPTION_OVERHEAD_BYTES } from '../crypto/encryption';
import type { DataKeyOwner, Keyring } from '../crypto/keyring';
import type { FileStore } from './file-store';
import { StaleFileError } from './stale-file';

export interface PlaintextStream {
  /** Throws before the last chunk when the stored file was modified. */
  chunks: AsyncIterable<Buffer>;
  sizeBytes: number;
  /** Releases the stored file, whether or not `chunks` was read. */
  close: () => void;
}

/** Reads and writes the files of a `FileStore` under their owner's data key. */
export interface EncryptedFiles {
  writeFile: (owner: DataKeyOwner, key: string, plaintext: Uint8Array) => Promise<void>;
  /** Rejects with a `StaleFileError` when `key` does not exist. */
  openFile: (owner: DataKeyOwner, key: string) => Promise<PlaintextStream>;
  /** Resolves only after the whole file is verified. */
  readFile: (owner: DataKeyOwner, key: string) => Promise<Buffer>;
}

export function createEncryptedFiles(fileStore: FileStore, keyring: Keyring): EncryptedFiles {
  async function writeFile(owner: DataKeyOwner, key: string, plaintext: Uint8Array): Promise<void> {
    await fileStore.writeFile(key, encryptToChunks(keyring.unwrapDataKey(owner), key, plaintext));
  }

  async function openFile(owner: DataKeyOwner, key: string): Promise<PlaintextStream> {
    const dataKey = keyring.unwrapDataKey(owner);
    const file = await fileStore.openFile(key);
    if (!file) throw new StaleFileError(`FileStore has no file with key ${key}`);
    return {
      chunks: decryptChunks(dataKey, key, { chunks: file.chunks, length: file.sizeBytes }),
      sizeBytes: file.sizeBytes - ENCRYPTION_OVERHEAD_BYTES,
      close: file.close,
    };
  }

  async function readFile(owner: DataKeyOwner, key: string): Promise<Buffer> {
    return readPlaintext(await openFile(owner, key));
  }

  return { writeFile, openFile, readFile };
}

/** Copies chunk by chunk, because joining 25 MB at once blocks the event loop. */
export async function readPlaintext({
  chunks,
  sizeBytes,
  close,
}: PlaintextStream): Promise<Buffer> {
  try {
    const bytes = Buffer.alloc(sizeBytes);
    let offset = 0;
    for await (const chunk of chunks) offset += chunk.copy(bytes, offset);
    return bytes;
  } finally {
    close();
  }
}

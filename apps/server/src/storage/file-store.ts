export type FileContent = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export interface StoredFile {
  key: string;
  modifiedAt: Date;
}

export interface OpenedFile {
  /** Requesting a chunk can overwrite the previous one, so copy what must be kept. */
  chunks: AsyncIterable<Buffer>;
  sizeBytes: number;
  /** Releases the file. Not needed once an iteration of `chunks` has ended. */
  close: () => void;
}

/** Keys have the form `{userId}/{documentId}/{fileName}`. */
export interface FileStore {
  /** Atomic, and durable once it resolves. Replaces an existing file. */
  writeFile: (key: string, chunks: FileContent) => Promise<void>;
  /** Resolves to `null` when `key` does not exist. */
  openFile: (key: string) => Promise<OpenedFile | null>;
  /** A missing `key` is not an error. */
  deleteFile: (key: string) => Promise<void>;
  /** Deletes every file whose key starts with `prefix`. */
  deletePrefix: (prefix: `${string}/`) => Promise<void>;
  /** `prefix` is empty or ends with a slash. */
  listFiles: (prefix: string) => AsyncIterable<StoredFile>;
}

/** A failure of the store after which the caller can retry. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

export async function listKeys(fileStore: FileStore, prefix: `${string}/`): Promise<string[]> {
  const keys: string[] = [];
  for await (const { key } of fileStore.listFiles(prefix)) keys.push(key);
  return keys;
}

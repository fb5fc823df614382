type Bytes = Uint8Array<ArrayBuffer>;

/** The files behind the stand-ins. All of them are temporary plaintext. */
export interface MemoryDisk {
  createDirectory: () => string;
  /** Writes `bytes` to a new directory and returns the file's path. */
  createFile: (fileName: string, bytes: Uint8Array) => string;
  readFile: (path: string) => Bytes;
  /** Creates a missing file, but not a missing directory. */
  appendFile: (path: string, bytes: Uint8Array) => void;
  deletePath: (path: string) => void;
  listFiles: () => string[];
  /** Deletes everything but `retainedPaths`. */
  deleteUnretainedPaths: () => void;
  retainedPaths: Set<string>;
  isFull: () => boolean;
  /** While full, every write throws. */
  setFull: (isFull: boolean) => void;
}

export function createMemoryDisk(): MemoryDisk {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const directories = new Set<string>();
  const retainedPaths = new Set<string>();
  let directoryCount = 0;
  let isFull = false;

  function createDirectory(): string {
    directoryCount += 1;
    const directory = `/cache/${directoryCount}`;
    directories.add(directory);
    return directory;
  }

  function appendFile(path: string, bytes: Uint8Array): void {
    if (!directories.has(getDirectory(path))) throw new Error(`ENOENT: no directory for ${path}`);
    if (isFull) throw new Error(`ENOSPC: No space left on device, write ${path}`);
    chunksByPath.set(path, [...(chunksByPath.get(path) ?? []), bytes]);
  }

  function deletePath(path: string): void {
    directories.delete(path);
    for (const filePath of chunksByPath.keys()) {
      if (filePath === path || getDirectory(filePath) === path) chunksByPath.delete(filePath);
    }
  }

  return {
    createDirectory,
    appendFile,
    deletePath,
    retainedPaths,
    createFile(fileName, bytes) {
      const path = `${createDirectory()}/${fileName}`;
      appendFile(path, bytes);
      return path;
    },
    readFile(path) {
      const chunks = chunksByPath.get(path);
      if (!chunks) throw new Error(`ENOENT: no file at ${path}`);
      return joinChunks(chunks);
    },
    listFiles: () => [...chunksByPath.keys()],
    deleteUnretainedPaths() {
      const retainedDirectories = [...retainedPaths].map(getDirectory);
      [...directories].filter((path) => !retainedDirectories.includes(path)).forEach(deletePath);
    },
    isFull: () => isFull,
    setFull(value) {
      isFull = value;
    },
  };
}

function joinChunks(chunks: Uint8Array[]): Bytes {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

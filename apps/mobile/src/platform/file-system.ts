/** All paths in the platform interfaces are absolute file paths, not `file:` URIs. */
export interface FileSystem {
  /** Creates a unique directory in the app's cache. */
  createTemporaryDirectory: () => Promise<string>;
  /**
   * Deletes all temporary directories and every plaintext file that a native library left behind,
   * except a PDF that `PdfSource` still holds and the pages of `Camera.listScannedPages`. On Android
   * it first waits for the app to be in the foreground.
   */
  deleteTemporaryFiles: () => Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath: (path: string) => Promise<void>;
  getSizeBytes: (path: string) => Promise<number>;
  /** Resolves to lower-case hexadecimal. */
  getSha256: (path: string) => Promise<string>;
  readText: (path: string) => Promise<string>;
  /** Each chunk is valid base64 by itself, and so is their concatenation. */
  readBase64Chunks: (path: string) => Promise<string[]>;
  /** Appends `text` as UTF-8. All append functions create a missing file. */
  appendText: (path: string, text: string) => Promise<void>;
  appendBase64: (path: string, base64: string) => Promise<void>;
  /** Copies natively, so that the bytes of `sourcePath` never enter JavaScript. */
  appendFile: (path: string, sourcePath: string) => Promise<void>;
}

import { PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';

// yazl counts ZIP64 end records in the total size once the central directory reaches 64 KiB, but
// writes them only from 4 GiB. Forcing them keeps the size exact. Fewer entries than this stay below
// 64 KiB with paths of up to 350 bytes.
const MIN_ZIP64_ENTRY_COUNT = 150;

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  modifiedAt: Date;
  /** Called when the preceding entries are written. */
  readChunks: () => AsyncIterable<Buffer> | Iterable<Buffer>;
}

export interface ZipStream {
  /** Fails before `sizeBytes` when an entry fails or differs from its own `sizeBytes`. */
  stream: Readable;
  sizeBytes: number;
}

/** Entries are stored without compression, so that the total size is known in advance. */
export async function createZipStream(entries: ZipEntry[]): Promise<ZipStream> {
  const zipFile = new ZipFile();
  const stream = zipFile.outputStream.pipe(new PassThrough());
  let entryStream: Readable | undefined;
  zipFile.on('error', (error: Error) => stream.destroy(error));
  stream.once('close', () => entryStream?.destroy());

  for (const { path, sizeBytes, modifiedAt, readChunks } of entries) {
    const options = { size: sizeBytes, mtime: modifiedAt, compress: false };
    zipFile.addReadStreamLazy(path, options, (provideStream) => {
      if (stream.destroyed) return;
      entryStream = Readable.from(readChunks(), { objectMode: false });
      entryStream.once('error', (error) => stream.destroy(error));
      provideStream(null, entryStream);
    });
  }

  const forceZip64Format = entries.length >= MIN_ZIP64_ENTRY_COUNT;
  const sizeBytes = await new Promise<number>((resolve) => {
    // @types/yazl omits the callback's parameter.
    zipFile.end({ forceZip64Format, comment: '' }, resolve as () => void);
  });
  return { stream, sizeBytes };
}

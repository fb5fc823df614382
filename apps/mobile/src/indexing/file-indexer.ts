import type { RecognizedPage } from '@vault/domain';
import { createRetryLoop } from '../async/retry-loop';
import { exportBlob } from '../database/blobs';
import type { Unsubscribe } from '../platform/subscription';
import { withTemporaryDirectory } from '../platform/temporary-directory';
import type { AccountServices } from '../store/local-store';
import { selectDocuments } from '../store/selectors';
import { watchState } from '../store/watch-state';
import { buildFileIndexWrite } from './file-indexes';
import { recognizePage, renderThumbnail } from './page-images';

interface StoredFile {
  fileSha256: string;
  pageCount: number;
}

/** Builds the index of every file on the phone, one file at a time, newest document first. */
export interface FileIndexer {
  /** Indexes until the returned function is called. */
  startIndexing: () => Unsubscribe;
  onFileIndexed: (listener: (fileSha256: string) => void) => Unsubscribe;
  /** The indexer starts no further page until `task` settles. */
  pauseUntil: (task: Promise<unknown>) => void;
  /** Supplies the leading pages of a file that is about to be saved, so they are not read twice. */
  setRecognizedPages: (fileSha256: string, pages: readonly RecognizedPage[]) => void;
}

async function findUnindexedFile(
  { connection, store }: AccountServices,
  excludedSha256s: ReadonlySet<string>,
): Promise<StoredFile | null> {
  const rows = await connection.queryRows(
    'select sha256 from files except select sha256 from fileIndexes',
    [],
  );
  const unindexedSha256s = new Set(rows.map(({ sha256 }) => sha256));
  for (const { fileSha256, pageCount } of selectDocuments(store.getState())) {
    if (fileSha256 === null || pageCount === null || excludedSha256s.has(fileSha256)) continue;
    if (unindexedSha256s.has(fileSha256)) return { fileSha256, pageCount };
  }
  return null;
}

export function createFileIndexer(services: AccountServices): FileIndexer {
  const { connection, platform, store } = services;
  const listeners = new Set<(fileSha256: string) => void>();
  const pagesBySha256 = new Map<string, readonly RecognizedPage[]>();
  // Not persisted, so that a file which failed for a transient reason is retried on the next start.
  const failedSha256s = new Set<string>();
  let pausePromise: Promise<unknown> = Promise.resolve();

  async function indexFile(
    { fileSha256, pageCount }: StoredFile,
    pdfPath: string,
    signal: AbortSignal,
  ): Promise<void> {
    await exportBlob(connection, platform.fileSystem, fileSha256, pdfPath);
    const thumbnailBase64 = await renderThumbnail(platform, pdfPath);
    const pages = [...(pagesBySha256.get(fileSha256) ?? [])];
    pagesBySha256.delete(fileSha256);
    while (pages.length < pageCount) {
      await pausePromise;
      if (signal.aborted) return;
      pages.push(await recognizePage(platform, pdfPath, pages.length));
    }
    await connection.executeTransaction([
      buildFileIndexWrite(fileSha256, { pages, thumbnailBase64 }),
    ]);
    for (const listener of listeners) listener(fileSha256);
  }

  async function indexFiles(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await pausePromise;
      const file = await findUnindexedFile(services, failedSha256s);
      if (!file) return;
      await withTemporaryDirectory(platform.fileSystem, (directory) =>
        indexFile(file, `${directory}/index.pdf`, signal),
      ).catch(() => failedSha256s.add(file.fileSha256));
    }
  }

  return {
    startIndexing() {
      const controller = new AbortController();
      const loop = createRetryLoop(() => indexFiles(controller.signal));
      const unsubscribe = watchState(store, ({ data }) => data.fileSha256s, loop.requestRun);
      loop.requestRun();
      return () => {
        controller.abort();
        loop.stopLoop();
        unsubscribe();
      };
    },
    onFileIndexed(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pauseUntil(task) {
      pausePromise = Promise.allSettled([pausePromise, task]).then(() => undefined);
    },
    setRecognizedPages(fileSha256, pages) {
      pagesBySha256.set(fileSha256, pages);
    },
  };
}

import type { ImportedFile, IncomingPdf, PdfSource } from '../pdf-source';
import { createBufferedEmitter } from './buffered-emitter';

interface IncomingPdfDependencies {
  getInitialUri: () => Promise<string | null>;
  onUri: (listener: (uri: string) => void) => void;
  importFile: (uri: string) => Promise<ImportedFile>;
}

export interface IncomingPdfs {
  onIncomingPdf: PdfSource['onIncomingPdf'];
  /** Waits for running imports, then resolves to the files that no listener has received yet. */
  getUndeliveredPaths: () => Promise<string[]>;
}

/** Imports each shared file at once, because the sender's permission to read it is temporary. */
export function receiveIncomingPdfs({
  getInitialUri,
  onUri,
  importFile,
}: IncomingPdfDependencies): IncomingPdfs {
  const emitter = createBufferedEmitter<IncomingPdf>();
  const importsByUri = new Map<string, Promise<void>>();

  function startImport(uri: string): void {
    const completion = importFile(uri).then(
      (file) => emitter.emitEvent({ status: 'received', file }),
      () => emitter.emitEvent({ status: 'unreadable' }),
    );
    importsByUri.set(uri, completion);
  }

  onUri(startImport);
  const initialUriCheck = getInitialUri().then((uri) => {
    // Android reports a URI that arrives during start-up as an event and as the initial URI.
    if (uri !== null && !importsByUri.has(uri)) startImport(uri);
  });

  return {
    onIncomingPdf: emitter.addListener,
    async getUndeliveredPaths() {
      await initialUriCheck;
      await Promise.allSettled([...importsByUri.values()]);
      return emitter
        .getBufferedEvents()
        .flatMap((event) => (event.status === 'received' ? [event.file.path] : []));
    },
  };
}

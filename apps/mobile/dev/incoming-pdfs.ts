import { createBufferedEmitter } from '../src/platform/native/buffered-emitter';
import type { ImportedFile, IncomingPdf, PdfSource } from '../src/platform/pdf-source';
import type { MemoryDisk } from './memory-disk';

export interface PdfFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface IncomingPdfs extends Pick<PdfSource, 'onIncomingPdf'> {
  /** Acts as another app that shares `file` with this one. */
  receivePdf: (file: PdfFile) => void;
  receiveUnreadablePdf: () => void;
}

export function importPdfFile(disk: MemoryDisk, { fileName, bytes }: PdfFile): ImportedFile {
  return { fileName, path: disk.createFile('import.pdf', bytes) };
}

export function createIncomingPdfs(disk: MemoryDisk): IncomingPdfs {
  const incomingPdfs = createBufferedEmitter<IncomingPdf>();
  return {
    onIncomingPdf: (listener) =>
      incomingPdfs.addListener((incomingPdf) => {
        if (incomingPdf.status === 'received') disk.retainedPaths.delete(incomingPdf.file.path);
        listener(incomingPdf);
      }),
    receivePdf(pdfFile) {
      const file = importPdfFile(disk, pdfFile);
      disk.retainedPaths.add(file.path);
      incomingPdfs.emitEvent({ status: 'received', file });
    },
    receiveUnreadablePdf: () => incomingPdfs.emitEvent({ status: 'unreadable' }),
  };
}

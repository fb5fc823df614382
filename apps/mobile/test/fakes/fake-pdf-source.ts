import {
  createIncomingPdfs,
  importPdfFile,
  type IncomingPdfs,
  type PdfFile,
} from '../../dev/incoming-pdfs';
import { makeAsync } from '../../dev/make-async';
import type { MemoryDisk } from '../../dev/memory-disk';
import type { PdfSource } from '../../src/platform/pdf-source';

export interface FakePdfSource extends PdfSource, IncomingPdfs {
  /** The result of the next file picker. Without a file, it is cancelled. */
  setNextPickedPdf: (file: PdfFile) => void;
}

export function createFakePdfSource(disk: MemoryDisk): FakePdfSource {
  let nextPickedPdf: PdfFile | null = null;
  return {
    ...createIncomingPdfs(disk),
    pickPdf: makeAsync(() => {
      const file = nextPickedPdf;
      nextPickedPdf = null;
      return file && importPdfFile(disk, file);
    }),
    setNextPickedPdf(file) {
      nextPickedPdf = file;
    },
  };
}

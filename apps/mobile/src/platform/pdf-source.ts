import type { Unsubscribe } from './subscription';

/** A local plaintext copy that the receiver must delete. */
export interface ImportedFile {
  path: string;
  fileName: string;
}

export type IncomingPdf = { status: 'received'; file: ImportedFile } | { status: 'unreadable' };

export interface PdfSource {
  /** Opens the system file picker. Resolves to `null` when cancelled. */
  pickPdf: () => Promise<ImportedFile | null>;
  /**
   * Reports files that other apps share with this one. A file that arrives without a listener, as
   * on a cold start or while signed out, is held and goes once to the next listener.
   */
  onIncomingPdf: (listener: (incomingPdf: IncomingPdf) => void) => Unsubscribe;
}

import type { Redaction } from '@vault/domain';

export const PAGE_IMAGE_MIME_TYPE = 'image/jpeg';

/** The byte range of a template that a download overwrites with the watermark. */
export interface Placeholder {
  offset: number;
  length: number;
}

/** The displayed size in points. */
export interface PageSize {
  width: number;
  height: number;
}

/** A sanitised PDF whose every page paints the object at `placeholder`. */
export interface PdfTemplate {
  bytes: Uint8Array;
  placeholder: Placeholder;
  pageSizes: PageSize[];
}

export interface PreparedPdf {
  template: PdfTemplate;
  isSigned: boolean;
}

export interface MergePart {
  /** The text of the part's bookmark. */
  title: string;
  /** The `bytes` of a `PdfTemplate`. */
  templateBytes: Uint8Array;
}

export type MergeResult =
  | { status: 'merged'; template: PdfTemplate }
  /** `partSizesBytes` are the sizes at the lowest legible quality, in the order of the parts. */
  | { status: 'tooLarge'; partSizesBytes: number[] };

/** Parses untrusted PDFs in child processes. A file that is refused causes a `PdfError`. */
export interface PdfProcessor {
  /** Validates an original and builds its template, rasterised if `redactions` is not empty. */
  preparePdf: (original: Uint8Array, redactions: Redaction[]) => Promise<PreparedPdf>;
  unlockPdf: (original: Uint8Array, password: string) => Promise<Uint8Array>;
  renderPage: (pdf: Uint8Array, pageIndex: number) => Promise<Uint8Array>;
  mergePdfs: (parts: MergePart[], maxSizeBytes: number | null) => Promise<MergeResult>;
  close: () => Promise<void>;
}

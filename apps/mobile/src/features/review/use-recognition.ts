import {
  extractFields,
  findFieldCandidates,
  getCalendarDate,
  SYSTEM_TIME_ZONE,
  type ExtractedFields,
  type FieldCandidates,
  type RecognizedPage,
} from '@vault/domain';
import { useEffect, useState } from 'react';
import { useFileIndexer } from '../../indexing/FileIndexerProvider';
import { recognizePage } from '../../indexing/page-images';
import type { Platform } from '../../platform/platform';
import { usePlatform } from '../../platform/PlatformContext';
import type { PdfFile } from '../../store/document-files';

export interface Recognition {
  isRunning: boolean;
  /** The pages recognised so far. */
  pages: RecognizedPage[];
  /** Set only once all pages are read, because any one of them can make the document private. */
  result: { fields: ExtractedFields; candidates: FieldCandidates } | null;
}

async function recognizePdf(
  platform: Platform,
  pdf: PdfFile,
  signal: AbortSignal,
  onChange: (changes: Partial<Recognition>) => void,
): Promise<void> {
  let pages: RecognizedPage[] = [];
  while (pages.length < pdf.pageCount) {
    if (signal.aborted) return;
    pages = [...pages, await recognizePage(platform, pdf.path, pages.length)];
    onChange({ pages });
  }
  const options = { referenceDate: getCalendarDate(platform.clock.getNow(), SYSTEM_TIME_ZONE) };
  const fields = extractFields(pages, options);
  onChange({ result: { fields, candidates: findFieldCandidates(pages, options) } });
}

/** Reads `pdf` ahead of the background indexer. A failure ends it without a `result`. */
export function useRecognition(pdf: PdfFile): Recognition {
  const platform = usePlatform();
  const indexer = useFileIndexer();
  const [recognition, setRecognition] = useState<Recognition>({
    isRunning: true,
    pages: [],
    result: null,
  });

  useEffect(() => {
    const controller = new AbortController();
    const applyChanges = (changes: Partial<Recognition>) =>
      setRecognition((previous) => ({ ...previous, ...changes }));
    const markFinished = () => applyChanges({ isRunning: false });

    indexer.pauseUntil(
      recognizePdf(platform, pdf, controller.signal, applyChanges).then(markFinished, markFinished),
    );
    return () => controller.abort();
  }, [indexer, pdf, platform]);

  return recognition;
}

import { getLineRedaction, type Redaction, type VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useRecognizedPages } from '../../../indexing/use-file-index';
import { useCheckedPages } from '../detection/checked-pages';
import {
  redactRegions,
  findUncoveredRegions,
  listUncheckedPages,
  type SensitiveKind,
} from '../detection/sensitive-data';
import { useDetection } from '../detection/use-detections';
import { addRedactions, hasRedaction, removeRedaction } from '../redactions';
import { useRedactionDraft } from './use-redaction-draft';

export const EDITOR_MODES = ['draw', 'pan', 'lines'] as const;

export type Editor = ReturnType<typeof useEditor>;

/** `boxes`, `lines` and `pageSuggestions` are those of the current page. */
export function useEditor(document: VaultDocument, initialPageIndex: number) {
  const draft = useRedactionDraft(document);
  const { redactions, setRedactions } = draft;
  const [mode, setMode] = useState<(typeof EDITOR_MODES)[number]>('draw');
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [viewedPageIndexes, setViewedPageIndexes] = useState<number[]>([]);
  const [selection, selectBox] = useState<Redaction | null>(null);
  const pages = useRecognizedPages(document.fileSha256);
  const detection = useDetection(pages);
  const listCheckedPages = useCheckedPages();

  const pageCount = document.pageCount ?? 1;
  const suggestions = findUncoveredRegions(detection.regions, redactions);
  const checkedPageIndexes = listCheckedPages(document.fileSha256);
  const uncheckedPageIndexes = listUncheckedPages(pageCount, detection, checkedPageIndexes);

  const page = pages?.[pageIndex];
  const boxes = redactions.filter((box) => box.pageIndex === pageIndex);
  const lines = page?.lines.map((line) => ({
    text: line.text,
    redaction: getLineRedaction(page, pageIndex, line),
  }));

  /** Covers them on all pages, and shows the first affected page unless the current one is. */
  function acceptSuggestions(kind: SensitiveKind): void {
    const regions = suggestions.filter((region) => region.kind === kind);
    const pageIndexes = regions.map(({ redaction }) => redaction.pageIndex);
    setRedactions(redactRegions(redactions, regions));
    if (!pageIndexes.includes(pageIndex)) setPageIndex(pageIndexes[0] ?? pageIndex);
  }

  function replaceBox(previousBox: Redaction, box: Redaction): void {
    setRedactions([...removeRedaction(redactions, previousBox), box]);
    selectBox(box);
  }

  return {
    draft,
    mode,
    setMode,
    pageIndex,
    pageCount,
    setPageIndex,
    isPageUnchecked: uncheckedPageIndexes.includes(pageIndex),
    nextUncheckedPageIndex: uncheckedPageIndexes.find(
      (index) => index !== pageIndex && !viewedPageIndexes.includes(index),
    ),
    /** The pages whose image was on the screen. Saving marks them as checked. */
    viewedPageIndexes,
    markPageViewed: () => setViewedPageIndexes((indexes) => [...indexes, pageIndex]),
    boxes,
    lines: lines ?? [],
    suggestions,
    pageSuggestions: suggestions.filter(({ redaction }) => redaction.pageIndex === pageIndex),
    selectedBox: mode === 'draw' && selection && hasRedaction(boxes, selection) ? selection : null,
    selectBox,
    acceptSuggestions,
    addBox: (box: Redaction) => setRedactions(addRedactions(redactions, [box])),
    replaceBox,
    removeBox: (box: Redaction) => setRedactions(removeRedaction(redactions, box)),
  };
}

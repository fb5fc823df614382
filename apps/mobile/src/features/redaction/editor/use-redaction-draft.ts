import { hasOutdatedRedactions, type Redaction, type VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { useAccount } from '../../../account/AccountContext';
import { addRedactions, hasRedaction, saveRedactions } from '../redactions';

interface RedactionDraft {
  redactions: Redaction[];
  hasEdits: boolean;
  setRedactions: (redactions: Redaction[]) => void;
  undoEdit: () => void;
  /** Resolves to the saved boxes. */
  saveDraft: () => Promise<Redaction[]>;
}

/** After Replace, the draft starts with the previous file's boxes on the pages that still exist. */
export function useRedactionDraft(document: VaultDocument): RedactionDraft {
  const account = useAccount();
  const [edits, setEdits] = useState<{ before: Redaction[]; after: Redaction[] }[]>([]);
  const pageCount = document.pageCount ?? 0;
  const storedRedactions = document.redactions.filter(({ pageIndex }) => pageIndex < pageCount);
  const redactions = edits.at(-1)?.after ?? storedRedactions;

  async function saveDraft(): Promise<Redaction[]> {
    // Resending unchanged boxes could overwrite newer ones that this phone has not received yet.
    if (edits.length === 0 && !hasOutdatedRedactions(document)) return redactions;

    // Keeps the boxes that another phone has added since the first edit.
    const initialRedactions = edits[0]?.before ?? storedRedactions;
    const syncedBoxes = storedRedactions.filter((box) => !hasRedaction(initialRedactions, box));
    const mergedRedactions = addRedactions(redactions, syncedBoxes);
    await saveRedactions(account, [{ document, redactions: mergedRedactions }]);
    setEdits([]);
    return mergedRedactions;
  }

  return {
    redactions,
    hasEdits: edits.length > 0,
    setRedactions: (after) => setEdits([...edits, { before: redactions, after }]),
    undoEdit: () => setEdits(edits.slice(0, -1)),
    saveDraft,
  };
}

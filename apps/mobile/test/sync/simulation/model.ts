import type { Upload } from '../../../src/database/queue-items';

interface DocumentHistory {
  mayBeDeleted: boolean;
  mustEndDeleted: boolean;
  /** Made private after any `shareDocument`, with no such edit from the other phone in a race. */
  mustEndPrivate: boolean;
  /** The phones on which `shareDocument` put the document into the link. */
  sharingPhoneIndexes: Set<number>;
  /** The phones whose requests must not make the document visible. */
  withholdingPhoneIndexes: Set<number>;
  /** Every file that a phone queued for the document. */
  queuedSha256s: Set<string>;
}

/** What the user did, and what the server may therefore hold and show. */
export interface Model {
  documents: Map<string, DocumentHistory>;
  /** The files for which the app reported "Saved". */
  savedSha256s: Set<string>;
  /** The files that a phone showed when the user replaced them. */
  replacedSha256s: Set<string>;
  /** The files of the documents that were created in the link. */
  sharedSha256s: Set<string>;
  savedPositionIds: string[];
  visibleDocumentIds: string[];
  violations: string[];
}

export function createModel(): Model {
  return {
    documents: new Map(),
    savedSha256s: new Set(),
    replacedSha256s: new Set(),
    sharedSha256s: new Set(),
    savedPositionIds: [],
    visibleDocumentIds: [],
    violations: [],
  };
}

export function getHistory({ documents }: Model, documentId: string): DocumentHistory {
  const history = documents.get(documentId) ?? {
    mayBeDeleted: false,
    mustEndDeleted: false,
    mustEndPrivate: false,
    sharingPhoneIndexes: new Set(),
    withholdingPhoneIndexes: new Set(),
    queuedSha256s: new Set(),
  };
  documents.set(documentId, history);
  return history;
}

export function recordQueuedFiles(model: Model, uploads: Upload[]): void {
  for (const { documentId, file } of uploads) {
    getHistory(model, documentId).queuedSha256s.add(file.fileSha256);
  }
}

/** `documentIds` are on the link's page after a request of `phoneIndex`. */
export function recordVisibleDocuments(
  model: Model,
  phoneIndex: number,
  documentIds: string[],
): void {
  for (const documentId of documentIds.filter((id) => !model.visibleDocumentIds.includes(id))) {
    const history = getHistory(model, documentId);
    const wasShared =
      history.sharingPhoneIndexes.size > 0 ||
      [...history.queuedSha256s].some((sha256) => model.sharedSha256s.has(sha256));
    if (!wasShared || history.withholdingPhoneIndexes.has(phoneIndex)) {
      model.violations.push(`phoneIndex ${phoneIndex} made document ${documentId} visible`);
    }
  }
  model.visibleDocumentIds = documentIds;
}

/** Returns the saved files that the user has neither replaced nor deleted. */
export function listRequiredSha256s({ documents, replacedSha256s, savedSha256s }: Model): string[] {
  const deletedDocuments = [...documents.values()].filter(({ mayBeDeleted }) => mayBeDeleted);
  return [...savedSha256s].filter(
    (sha256) =>
      !replacedSha256s.has(sha256) &&
      !deletedDocuments.some(({ queuedSha256s }) => queuedSha256s.has(sha256)),
  );
}

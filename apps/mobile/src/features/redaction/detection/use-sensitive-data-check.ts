import { hasOutdatedRedactions, type SensitiveRegion, type VaultDocument } from '@vault/domain';
import { useAccount } from '../../../account/AccountContext';
import { useAction, type Action } from '../../../errors/use-action';
import { saveRedactions } from '../redactions';
import { useCheckedPages } from './checked-pages';
import {
  redactRegions,
  findExposedRegions,
  listUncheckedPages,
  type HidingOptions,
} from './sensitive-data';
import { useDetections } from './use-detections';

export interface SensitiveDataProps extends HidingOptions {
  documents: VaultDocument[];
}

export interface DocumentResult {
  document: VaultDocument;
  exposedRegions: SensitiveRegion[];
  uncheckedPageIndexes: number[];
}

export interface SensitiveDataCheck {
  /** There is no document, or nothing to hide. */
  isSkipped: boolean;
  /** How many documents have no result yet. */
  pendingCount: number;
  exposedResults: DocumentResult[];
  /** Documents with an unchecked page or unconfirmed boxes. They can be exposed as well. */
  uncheckedResults: DocumentResult[];
  /** Adds a box for every exposed region. It marks no page as checked. */
  redactAction: Action;
}

export function useSensitiveDataCheck(props: SensitiveDataProps): SensitiveDataCheck {
  const account = useAccount();
  const documents = props.hideAge || props.hideGender ? props.documents : [];
  const detections = useDetections(documents);
  const listCheckedPages = useCheckedPages();

  const results = documents.flatMap((document): DocumentResult[] => {
    const { fileSha256, pageCount } = document;
    const detection = detections.get(fileSha256);
    if (!detection) return [];
    const exposedRegions = findExposedRegions(document, detection, props);
    const checkedPageIndexes = listCheckedPages(fileSha256);
    const uncheckedPageIndexes = listUncheckedPages(pageCount ?? 1, detection, checkedPageIndexes);
    return [{ document, exposedRegions, uncheckedPageIndexes }];
  });
  const exposedResults = results.filter(({ exposedRegions }) => exposedRegions.length > 0);
  const uncheckedResults = results.filter(
    ({ document, uncheckedPageIndexes }) =>
      uncheckedPageIndexes.length > 0 || hasOutdatedRedactions(document),
  );

  const redactAction = useAction(() => {
    const edits = exposedResults.map(({ document, exposedRegions }) => ({
      document,
      redactions: redactRegions(document.redactions, exposedRegions),
    }));
    return saveRedactions(account, edits);
  });

  return {
    isSkipped: documents.length === 0,
    pendingCount: documents.length - results.length,
    exposedResults,
    uncheckedResults,
    redactAction,
  };
}

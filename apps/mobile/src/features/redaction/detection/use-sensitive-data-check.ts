import type { SensitiveRegion, VaultDocument } from '@vault/domain';
import { useAccount } from '../../../account/AccountContext';
import { useAction, type Action } from '../../../errors/use-action';
import { saveRedactions } from '../redactions';
import { checkFile, coverRegions, type HidingOptions } from './sensitive-data';
import { useDetections } from './use-detections';

export interface SensitiveDataProps extends HidingOptions {
  documents: VaultDocument[];
}

export interface SensitiveDataCheck {
  /** `skipped` when there is no document, or nothing to hide. */
  status: 'skipped' | 'running' | 'complete';
  exposures: { document: VaultDocument; uncoveredRegions: SensitiveRegion[] }[];
  uncheckedDocuments: VaultDocument[];
  /** Adds a box for every region of `exposures`. */
  coverAction: Action;
}

export function useSensitiveDataCheck(props: SensitiveDataProps): SensitiveDataCheck {
  const { hideAge, hideGender } = props;
  const account = useAccount();
  const documents = hideAge || hideGender ? props.documents : [];
  const detections = useDetections(documents);
  const results = documents.flatMap((document) => {
    const detection = detections.get(document.fileSha256);
    return detection
      ? [{ document, ...checkFile(document, detection, { hideAge, hideGender }) }]
      : [];
  });
  const exposures = results.filter(({ uncoveredRegions }) => uncoveredRegions.length > 0);
  const uncheckedDocuments = results
    .filter(({ isUnchecked }) => isUnchecked)
    .map(({ document }) => document);

  const coverAction = useAction(async () => {
    for (const { document, uncoveredRegions } of exposures) {
      await saveRedactions(account, document, coverRegions(document.redactions, uncoveredRegions));
    }
  });

  function getStatus(): SensitiveDataCheck['status'] {
    if (documents.length === 0) return 'skipped';
    return results.length < documents.length ? 'running' : 'complete';
  }

  return { status: getStatus(), exposures, uncheckedDocuments, coverAction };
}

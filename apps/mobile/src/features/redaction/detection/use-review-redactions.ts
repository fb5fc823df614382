import {
  hasOutdatedRedactions,
  type DocumentPatch,
  type RecognizedPage,
  type SensitiveRegion,
} from '@vault/domain';
import { useState } from 'react';
import { useCheckedPages } from './checked-pages';
import {
  redactRegions,
  findExposedRegions,
  listUncheckedPages,
  type HidingOptions,
  type RedactedFile,
  type SensitiveKind,
} from './sensitive-data';
import { useDetection } from './use-detections';

export interface ReviewRedactions {
  /** What the file prints although one of the links hides it. */
  exposedRegions: SensitiveRegion[];
  isAcceptedByKind: Record<SensitiveKind, boolean>;
  setKindAccepted: (kind: SensitiveKind, isAccepted: boolean) => void;
  isUnchecked: boolean;
  /** Belongs in the mutation that adds the file to the links, so that it never precedes its boxes. */
  patch: Pick<DocumentPatch, 'redactions' | 'redactedFileSha256' | 'removedRedactions'>;
}

/** For a file that is about to appear in `links`. `pages` is `null` until all are recognised. */
export function useReviewRedactions(
  file: RedactedFile,
  pages: RecognizedPage[] | null,
  links: HidingOptions[],
): ReviewRedactions {
  // Accepted by default, because a box can be removed later and a disclosure cannot be undone.
  const [isAcceptedByKind, setIsAcceptedByKind] = useState({ birthDate: true, gender: true });
  const hideAge = links.some((link) => link.hideAge);
  const hideGender = links.some((link) => link.hideGender);
  const detection = useDetection(pages);
  const listCheckedPages = useCheckedPages();
  const isChecked =
    pages !== null &&
    !hasOutdatedRedactions(file) &&
    listUncheckedPages(pages.length, detection, listCheckedPages(file.fileSha256)).length === 0;
  const exposedRegions = findExposedRegions(file, detection, { hideAge, hideGender });
  const acceptedRegions = exposedRegions.filter(({ kind }) => isAcceptedByKind[kind]);
  const patch = {
    redactions: redactRegions(file.redactions, acceptedRegions),
    redactedFileSha256: file.fileSha256,
    removedRedactions: [],
  };

  return {
    exposedRegions,
    isAcceptedByKind,
    setKindAccepted: (kind, isAccepted) =>
      setIsAcceptedByKind({ ...isAcceptedByKind, [kind]: isAccepted }),
    isUnchecked: !isChecked && (hideAge || hideGender),
    patch: acceptedRegions.length > 0 ? patch : {},
  };
}

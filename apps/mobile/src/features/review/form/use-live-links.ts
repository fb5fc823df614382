import { isLiveForPosition, type Link, type VaultDocument } from '@vault/domain';
import { useState } from 'react';
import { selectLinks } from '../../../store/selectors';
import { useAppSelector } from '../../../store/store';
import { isFormPrivate, type FormValues } from './form-values';

export interface LiveLinks {
  /** The live links that can take the document at its chosen position. */
  offeredLinks: Link[];
  selectedLinks: Link[];
  setLinkSelected: (linkId: string, isSelected: boolean) => void;
}

function findOfferedLinks(
  links: Link[],
  values: FormValues,
  original: VaultDocument | null,
): Link[] {
  if (isFormPrivate(values) || values.positionId === original?.positionId) return [];
  return links
    .filter((link) => isLiveForPosition(link, values.positionId))
    .filter((link) => !original || !link.documentIds.includes(original.id));
}

/** `original` is `null` for a new document. */
export function useLiveLinks(values: FormValues, original: VaultDocument | null): LiveLinks {
  const links = useAppSelector(selectLinks);
  const [choicesByLinkId, setChoicesByLinkId] = useState<Record<string, boolean>>({});
  const offeredLinks = findOfferedLinks(links, values, original);
  // An unread pay slip must never be published by default. It is stored with the category `other`.
  const isCategoryUnknown =
    values.category === null || (values.category === 'other' && original?.category === 'other');

  return {
    offeredLinks,
    selectedLinks: offeredLinks.filter(({ id }) => choicesByLinkId[id] ?? !isCategoryUnknown),
    setLinkSelected: (linkId, isSelected) =>
      setChoicesByLinkId((choices) => ({ ...choices, [linkId]: isSelected })),
  };
}

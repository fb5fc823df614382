import { sortPositionsNewestFirst } from '@vault/domain';
import type { Visit } from './access/authorize-visit';
import type { SelectedDocument, SharedPosition } from './access/shared-link.repository';

interface DocumentGroup {
  subject: SharedPosition | 'cv' | 'other';
  documents: SelectedDocument[];
}

/**
 * Returns CVs, then the link's positions from the newest, then the rest. A document whose position
 * is not in the link belongs to the rest, so that position stays hidden.
 */
export function groupDocuments({ documents, positions }: Visit): DocumentGroup[] {
  function getSubject({ category, positionId }: SelectedDocument) {
    if (category === 'cv') return 'cv';
    return positions.find(({ id }) => id === positionId) ?? 'other';
  }

  const subjects = ['cv', ...sortPositionsNewestFirst(positions), 'other'] as const;
  const groups = subjects.map((subject): DocumentGroup => ({ subject, documents: [] }));
  for (const document of documents) {
    groups[subjects.indexOf(getSubject(document))]?.documents.push(document);
  }
  return groups.filter((group) => typeof group.subject !== 'string' || group.documents.length > 0);
}

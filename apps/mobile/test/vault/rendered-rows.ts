import type { ReactTestInstance } from 'react-test-renderer';
import { PositionCard } from '../../src/features/timeline/PositionCard';
import { DocumentRow } from '../../src/features/vault/DocumentRow';

export function findDocumentRows(root: ReactTestInstance): ReactTestInstance[] {
  return root.findAllByType(DocumentRow.type);
}

export function findPositionCards(root: ReactTestInstance): ReactTestInstance[] {
  return root.findAllByType(PositionCard.type);
}

/** The mounted rows of Timeline and Vault. */
export function findRows(root: ReactTestInstance): ReactTestInstance[] {
  return [...findPositionCards(root), ...findDocumentRows(root)];
}

function listDescendantProps(row: ReactTestInstance): object[] {
  return row.findAll(() => true).map(({ props }) => props);
}

/**
 * Returns a function that counts the rows which have rendered since this call. A component that
 * renders gives its children new props objects.
 */
export function trackRowRenders(root: ReactTestInstance): () => number {
  const knownProps = new Set(findRows(root).flatMap(listDescendantProps));
  const hasRendered = (row: ReactTestInstance) =>
    listDescendantProps(row).some((props) => !knownProps.has(props));
  return () => findRows(root).filter(hasRendered).length;
}

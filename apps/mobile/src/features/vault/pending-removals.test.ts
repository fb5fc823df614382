import type { DocumentPatch, Snapshot } from '@vault/domain';
import {
  createDocument,
  createLink,
  createSnapshot,
  TEST_TIME,
} from '../../../../../packages/domain/test/factories';
import { createOutboxEntry, type OutboxEntry } from '../../database/queue-items';
import { findPendingRemovals } from './pending-removals';

const NOW = new Date(TEST_TIME);
const DELETION = createOutboxEntry({ type: 'deleteDocument', recordId: 'document' }, NOW);

function createUpdate(body: DocumentPatch): OutboxEntry {
  return createOutboxEntry({ type: 'updateDocument', recordId: 'document', body }, NOW);
}

it.each<[string, OutboxEntry, boolean]>([
  ['a deletion', DELETION, true],
  ['a refused deletion', { ...DELETION, refusal: { code: 'invalid_request' } }, true],
  ['the Private switch', createUpdate({ isPrivate: true }), false],
  ['a private category', createUpdate({ category: 'payslip' }), false],
])('reports the link while %s is queued', (_description, entry, isDeleted) => {
  expect(findPendingRemovals(createSnapshot(), [entry], NOW)).toMatchObject([
    { document: { id: 'document' }, isDeleted, links: [{ id: 'link' }] },
  ]);
});

it('reports a link that took the document through an earlier queued move', () => {
  const positionId = '00000000-0000-4000-8000-000000000001';
  const snapshot = createSnapshot({
    positions: createSnapshot().positions.map((position) => ({ ...position, id: positionId })),
    documents: [createDocument({ positionId: null })],
    links: [createLink({ documentIds: [], positionIds: [positionId] })],
  });
  const outbox = [createUpdate({ positionId }), createUpdate({ isPrivate: true })];

  expect(findPendingRemovals(snapshot, outbox, NOW)).toMatchObject([{ links: [{ id: 'link' }] }]);
});

it.each<[string, OutboxEntry[]]>([
  ['an acknowledged deletion', [{ ...DELETION, isAcknowledged: true }]],
  ['an edit that does not affect privacy', [createUpdate({ title: 'Renamed' })]],
  [
    'a reverted Private switch',
    [createUpdate({ isPrivate: true }), createUpdate({ isPrivate: false })],
  ],
])('reports nothing for %s', (_description, outbox) => {
  expect(findPendingRemovals(createSnapshot(), outbox, NOW)).toEqual([]);
});

it.each<[string, Partial<Snapshot>]>([
  ['the link is withdrawn', { links: [createLink({ state: 'withdrawn' })] }],
  ['the link has expired', { links: [createLink({ expiresAt: TEST_TIME })] }],
  ['the document is not selected', { links: [createLink({ documentIds: [] })] }],
  ['the server has no file', { documents: [createDocument({ fileSha256: null })] }],
])('reports nothing for a deletion when %s', (_description, records) => {
  expect(findPendingRemovals(createSnapshot(records), [DELETION], NOW)).toEqual([]);
});

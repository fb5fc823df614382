import { describe, expect, it } from 'vitest';
import { createDocument, createSnapshot, TEST_TIME } from '../../test/factories';
import type { Snapshot } from '../api/snapshot';
import type { DocumentPatch } from '../documents/document';
import { positionInputSchema } from '../timeline/position';
import { applyMutations } from './apply-mutations';
import { getChangedFields, mutationSchema, type Mutation } from './mutation';

const cv = { title: 'CV', category: 'cv', positionId: 'position' } as const;
const position = positionInputSchema.parse({ type: 'job', title: 'Cook', startMonth: '2020-01' });

function applyAll(snapshot: Snapshot, ...mutations: Mutation[]): Snapshot {
  return applyMutations(
    snapshot,
    mutations.map((mutation) => ({ mutation, createdAt: TEST_TIME })),
  );
}

function createDocumentUpdate(body: DocumentPatch): Mutation {
  return { type: 'updateDocument', recordId: 'document', body };
}

describe.each<Mutation>([
  { type: 'updateProfile', recordId: 'user', body: { locale: 'de' } },
  { type: 'createPosition', recordId: 'new', body: position },
  { type: 'updatePosition', recordId: 'position', body: { title: 'Foreman' } },
  { type: 'deletePosition', recordId: 'position' },
  { type: 'createDocument', recordId: 'new', body: { title: 'CV', category: 'cv' } },
  { type: 'updateDocument', recordId: 'document', body: { isPrivate: true } },
  { type: 'deleteDocument', recordId: 'document' },
  { type: 'saveCertType', recordId: 'own', body: { name: 'Own', validityMonths: 6 } },
  { type: 'deleteCertType', recordId: 'first_aid' },
])('$type', (mutation) => {
  it('changes nothing in a snapshot that already contains it', () => {
    const snapshot = applyAll(createSnapshot(), mutation);

    expect(applyAll(snapshot, mutation)).toEqual(snapshot);
  });

  it('does not modify the given snapshot', () => {
    const snapshot = createSnapshot();

    applyAll(snapshot, mutation);

    expect(snapshot).toEqual(createSnapshot());
  });

  it('survives storage as JSON', () => {
    expect(mutationSchema.parse(JSON.parse(JSON.stringify(mutation)))).toStrictEqual(mutation);
  });
});

it('keeps the identity of unchanged records and lists', () => {
  const snapshot = createSnapshot({
    documents: [createDocument(), createDocument({ id: 'other' })],
  });

  const { documents, links } = applyAll(snapshot, createDocumentUpdate({ title: 'Renamed' }));

  expect(documents[1]).toBe(snapshot.documents[1]);
  expect(links).toBe(snapshot.links);
});

it('lets the last patch win per field', () => {
  const { documents } = applyAll(
    createSnapshot(),
    createDocumentUpdate({ title: 'First', issuer: 'DRK' }),
    createDocumentUpdate({ title: 'Second' }),
  );

  expect(documents).toMatchObject([{ title: 'Second', issuer: 'DRK' }]);
});

it('does not restore a document that was deleted on another phone', () => {
  const snapshot = createSnapshot({ documents: [] });

  expect(applyAll(snapshot, createDocumentUpdate({ title: 'Renamed' })).documents).toEqual([]);
});

it.each<[DocumentPatch, string[]]>([
  [{}, ['document', 'new']],
  [{ linkIds: [] }, ['document']],
  [{ category: 'payslip' }, ['document']],
])('after a new document with %j, the live link has %j', (fields, documentIds) => {
  const mutation = { type: 'createDocument', recordId: 'new', body: { ...cv, ...fields } } as const;

  expect(applyAll(createSnapshot(), mutation).links).toMatchObject([{ documentIds }]);
});

it('keeps a document that was private out of its links', () => {
  const { links } = applyAll(
    createSnapshot(),
    createDocumentUpdate({ isPrivate: true }),
    createDocumentUpdate({ isPrivate: false }),
  );

  expect(links).toMatchObject([{ documentIds: [] }]);
});

it('finds changed fields by value', () => {
  const previous = { title: 'CV', issuer: 'DRK', linkIds: ['link'] };

  expect(getChangedFields(previous, { title: 'CV', issuer: null, linkIds: ['link'] })).toEqual({
    issuer: null,
  });
});

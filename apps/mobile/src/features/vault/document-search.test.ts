import { createDocument, createSnapshot } from '../../../../../packages/domain/test/factories';
import { normalizeSearchText } from '../../indexing/search-text';
import { buildSearchEntries, searchDocuments } from './document-search';

const ENTRIES = buildSearchEntries(
  [
    createDocument({
      id: 'reference',
      title: 'Reference',
      positionId: 'position',
      fileSha256: 'scan',
    }),
    createDocument({ id: 'licence', title: 'Forklift licence (C+E)', issuer: 'Müller Logistik' }),
  ],
  createSnapshot().positions,
  new Map([['scan', normalizeSearchText('Sie wartete Schaltschränke, Große Straße 1. Forklift')]]),
);

function findIds(query: string): string[] {
  return searchDocuments(ENTRIES, query).map(({ id }) => id);
}

it.each([
  ['title', 'licen', 'licence'],
  ['issuer', 'logistik', 'licence'],
  ['position', 'electrician', 'reference'],
  ['recognised text', 'schaltschrank', 'reference'],
])('finds a document by its %s', (_field, query, expectedId) => {
  expect(findIds(query)).toEqual([expectedId]);
});

it.each(['muller', 'Mueller', 'MÜLLER', 'Mu\u0308ller', '  müller '])(
  'finds "Müller" by %j',
  (query) => {
    expect(findIds(query)).toEqual(['licence']);
  },
);

it.each(['reference strasse', 'strasse  reference'])(
  'combines the words of %j in any order',
  (query) => {
    expect(findIds(query)).toEqual(['reference']);
  },
);

it('requires every word in the same document', () => {
  expect(findIds('reference logistik')).toEqual([]);
});

it('treats punctuation as text', () => {
  expect(findIds('(c+e')).toEqual(['licence']);
});

it('lists a match in the fields before a match in the recognised text', () => {
  expect(findIds('forklift')).toEqual(['licence', 'reference']);
});

import { createDocument } from '../../../../../packages/domain/test/factories';
import { filterDocuments, type DocumentFilter } from './document-filters';

const DOCUMENTS = [
  createDocument({ id: 'switched private', positionId: 'position', isPrivate: true }),
  createDocument({ id: 'pay slip', positionId: 'position', category: 'payslip' }),
  createDocument({ id: 'expired passport', category: 'id', validUntil: '2020-01-01' }),
  createDocument({ id: '90 days left', positionId: 'position', validUntil: '2027-04-07' }),
  createDocument({ id: '91 days left', validUntil: '2027-04-08' }),
];

it.each<[DocumentFilter[], string[]]>([
  [['private'], ['switched private', 'pay slip', 'expired passport']],
  [['expiring'], ['expired passport', '90 days left']],
  [['unlinked'], ['expired passport', '91 days left']],
  [['private', 'expiring'], ['expired passport']],
])('filters %j keep %j', (filters, expectedIds) => {
  const documents = filterDocuments(DOCUMENTS, filters, '2027-01-07');

  expect(documents.map(({ id }) => id)).toEqual(expectedIds);
});

import { createDocument } from '../../../../../packages/domain/test/factories';
import { findCollapsibleGroup, groupReminders } from './group-reminders';

it('groups certificates in the order of their days left', () => {
  const documents = ['2026-01-06', '2026-01-07', '2027-01-07', '2027-04-08'].map((validUntil) =>
    createDocument({ validUntil }),
  );

  expect(groupReminders(documents, '2027-01-07')).toMatchObject([
    { name: 'longExpired', certificates: [{ validUntil: '2026-01-06' }] },
    { name: 'expired', certificates: [{ validUntil: '2026-01-07' }] },
    { name: 'expiring', certificates: [{ validUntil: '2027-01-07' }] },
    { name: 'later', certificates: [{ validUntil: '2027-04-08' }] },
  ]);
});

it.each([
  ['a single long-expired certificate', ['2013-05-01', '2027-02-01']],
  ['the only group', ['2013-05-01', '2015-05-01']],
])('does not collapse %s', (_name, dates) => {
  const documents = dates.map((validUntil) => createDocument({ validUntil }));

  expect(findCollapsibleGroup(groupReminders(documents, '2027-01-07'))).toBeUndefined();
});

import { createDocument } from '../../../../../packages/domain/test/factories';
import { groupReminders } from './group-reminders';

it('lists certificates that expired over a year ago after the valid ones', () => {
  const documents = ['2026-01-06', '2026-01-07', '2027-01-07', '2027-04-08'].map((validUntil) =>
    createDocument({ validUntil }),
  );

  expect(groupReminders(documents, '2027-01-07')).toMatchObject([
    { name: 'expired', certificates: [{ validUntil: '2026-01-07' }] },
    { name: 'expiring', certificates: [{ validUntil: '2027-01-07' }] },
    { name: 'later', certificates: [{ validUntil: '2027-04-08' }] },
    { name: 'longExpired', certificates: [{ validUntil: '2026-01-06' }] },
  ]);
});

import { expect, it } from 'vitest';
import {
  countMailsAround,
  getReminderMails,
  runReminderJobAt,
} from '../../../test/reminder-emails';
import {
  createDocumentWithoutFile,
  createProUser,
  createUser,
  getSnapshot,
  sendFakeReceipt,
  signIn,
  updateDocument,
  updateProfile,
} from '../../../test/factories';
import { createTestServer, TEST_START_TIME } from '../../../test/test-server';

const server = await createTestServer();
const FIRST_MAIL = { before: 0, after: 1 };

it('schedules a reminder 30 days before a date that is 40 days ahead', async () => {
  const owner = await createProUser(server);

  await createDocumentWithoutFile(owner, { validUntil: '2027-02-16' });

  expect((await getSnapshot(owner)).reminders).toMatchObject([
    { leadDays: 30, notifyAt: '2027-01-17T08:00:00.000Z', state: 'scheduled', emailSentAt: null },
  ]);
});

it.each([
  ['Europe/Berlin', '2027-04-10', '2027-03-11T09:00+01:00'],
  ['Europe/Berlin', '2027-04-27', '2027-03-28T09:00+02:00'],
  ['Europe/Berlin', '2027-11-30', '2027-10-31T09:00+01:00'],
  ['Asia/Kathmandu', '2027-04-10', '2027-03-11T09:00+05:45'],
])('in %s sends the e-mail for %s at %s', async (timeZone, validUntil, expectedTime) => {
  const owner = await createProUser(server);
  await updateProfile(owner, { timeZone });

  await createDocumentWithoutFile(owner, { validUntil });

  expect(await countMailsAround(owner, expectedTime)).toEqual(FIRST_MAIL);
});

it('follows a change of the time zone', async () => {
  const owner = await createProUser(server);
  await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });

  await updateProfile(owner, { timeZone: 'America/New_York' });

  expect(await countMailsAround(owner, '2027-03-11T09:00-05:00')).toEqual(FIRST_MAIL);
});

it('follows a change of the lead time', async () => {
  const owner = await createProUser(server);
  const { id } = await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });

  await updateDocument(owner, id, { reminderLeadDays: 7 });

  expect(await countMailsAround(owner, '2027-04-03T09:00+02:00')).toEqual(FIRST_MAIL);
});

it.each([
  ['2027-01-07T03:00+01:00', '2027-01-07T09:00+01:00'],
  ['2027-01-07T12:00+01:00', '2027-01-08T09:00+01:00'],
])('sends an overdue reminder that was added at %s at %s', async (addedAt, expectedTime) => {
  server.clock.setNow(addedAt);
  const owner = await createProUser(server);

  await createDocumentWithoutFile(owner, { validUntil: '2027-01-20' });

  expect(await countMailsAround(owner, expectedTime)).toEqual(FIRST_MAIL);
});

it('sends at once when the certificate expires before the next 09:00', async () => {
  const owner = await createProUser(server);

  await createDocumentWithoutFile(owner, { validUntil: '2027-01-07' });

  expect(await countMailsAround(owner, TEST_START_TIME)).toEqual(FIRST_MAIL);
});

it('does not postpone a due e-mail for an unrelated edit', async () => {
  server.clock.setNow('2027-03-11T08:59+01:00');
  const owner = await createProUser(server);
  const { id } = await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });
  server.clock.setNow('2027-03-11T09:00:01+01:00');

  await updateDocument(owner, id, { title: 'Forklift licence' });

  await runReminderJobAt(server, '2027-03-11T09:01+01:00');
  expect(getReminderMails(owner)).toHaveLength(1);
});

it('keeps a reminder when a document without an expiry is saved', async () => {
  const owner = await createProUser(server);
  const { id } = await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });

  await createDocumentWithoutFile(owner, { validUntil: null });

  expect((await getSnapshot(owner)).reminders).toMatchObject([{ documentId: id }]);
});

it('lists no reminder after a downgrade', async () => {
  const owner = await createProUser(server);
  await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });

  await sendFakeReceipt(owner, 'revoked');

  expect((await getSnapshot(owner)).reminders).toEqual([]);
});

it('schedules existing documents after an upgrade', async () => {
  const owner = await createUser(server);
  await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });

  await sendFakeReceipt(owner, 'yearly');

  expect(await countMailsAround(owner, '2027-03-11T09:00+01:00')).toEqual(FIRST_MAIL);
});

it('sends a reminder that fell due while the subscription had lapsed', async () => {
  const owner = await createUser(server);
  await sendFakeReceipt(owner, 'monthly');
  await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });
  await runReminderJobAt(server, '2027-03-15T12:00+01:00');

  await sendFakeReceipt(await signIn(server, owner.email), 'monthly');

  expect(await countMailsAround(owner, '2027-03-16T09:00+01:00')).toEqual(FIRST_MAIL);
});

it('schedules again when the e-mails are switched back on', async () => {
  const owner = await createProUser(server);
  await updateProfile(owner, { sendReminderEmails: false });
  await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });

  await updateProfile(owner, { sendReminderEmails: true });

  expect(await countMailsAround(owner, '2027-03-11T09:00+01:00')).toEqual(FIRST_MAIL);
});

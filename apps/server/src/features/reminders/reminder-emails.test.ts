import { expect, it } from 'vitest';
import { getReminderMails, runReminderJobAt } from '../../../test/reminder-emails';
import {
  createDocumentWithoutFile,
  createProUser,
  createUser,
  getSnapshot,
  sendFakeReceipt,
  sendRequest,
  signIn,
  updateDocument,
  updateProfile,
  type Owner,
} from '../../../test/factories';
import { createTestServer } from '../../../test/test-server';

const server = await createTestServer();
const VALID_UNTIL = '2027-04-10';
const NOTIFY_AT = '2027-03-11T08:00:00.000Z';
const LAST_DAY = '2027-04-10T12:00:00Z';

type ApplyChange = (owner: Owner, documentId: string) => Promise<unknown>;

async function createCertificateOwner() {
  const owner = await createProUser(server);
  const { id } = await createDocumentWithoutFile(owner, {
    title: 'First aid',
    validUntil: VALID_UNTIL,
  });
  return { owner, documentId: id };
}

function listPendingEmails({ userId }: Owner) {
  return server.dependencies.database
    .selectFrom('reminders')
    .select('emailDueAt')
    .where('userId', '=', userId)
    .where('emailDueAt', 'is not', null)
    .execute();
}

it('lists all due certificates of a user in one e-mail', async () => {
  const { owner } = await createCertificateOwner();
  await createDocumentWithoutFile(owner, {
    title: 'Forklift',
    validUntil: '2027-03-18',
    reminderLeadDays: 7,
  });
  await createDocumentWithoutFile(owner, { title: 'Not due', validUntil: '2027-04-11' });

  await runReminderJobAt(server, NOTIFY_AT);

  expect(getReminderMails(owner).map(({ text }) => text.match(/^•.*/gm))).toEqual([
    ['• Forklift: valid until 18 March 2027', '• First aid: valid until 10 April 2027'],
  ]);
});

it('omits the title of a document that became private after it was scheduled', async () => {
  const { owner, documentId } = await createCertificateOwner();
  await updateDocument(owner, documentId, { isPrivate: true });

  await runReminderJobAt(server, NOTIFY_AT);

  expect(getReminderMails(owner)[0]?.text).toContain('• A private document: valid until');
});

it('shows a sent reminder in the snapshot', async () => {
  const { owner } = await createCertificateOwner();

  await runReminderJobAt(server, NOTIFY_AT);

  const { reminders } = await getSnapshot(await signIn(server, owner.email));
  expect(reminders).toMatchObject([{ state: 'sent', emailSentAt: NOTIFY_AT }]);
});

it.each<[string, ApplyChange]>([
  ['no change', () => Promise.resolve()],
  ['a new lead time', (owner, id) => updateDocument(owner, id, { reminderLeadDays: 7 })],
  ['a new time zone', (owner) => updateProfile(owner, { timeZone: 'UTC' })],
  [
    'a return to the same date',
    async (owner, id) => {
      await updateDocument(owner, id, { validUntil: null });
      await updateDocument(owner, id, { validUntil: VALID_UNTIL });
    },
  ],
])('sends no second e-mail after %s', async (_description, applyChange) => {
  const { owner, documentId } = await createCertificateOwner();
  await runReminderJobAt(server, NOTIFY_AT);
  await applyChange(await signIn(server, owner.email), documentId);

  await runReminderJobAt(server, LAST_DAY);

  expect(getReminderMails(owner)).toHaveLength(1);
});

it('sends another e-mail for a new date', async () => {
  const { owner, documentId } = await createCertificateOwner();
  await runReminderJobAt(server, NOTIFY_AT);
  await updateDocument(await signIn(server, owner.email), documentId, { validUntil: '2029-04-10' });

  await runReminderJobAt(server, '2029-03-11T08:00:00Z');

  expect(getReminderMails(owner)).toHaveLength(2);
});

it.each<[string, ApplyChange]>([
  ['a refund', (owner) => sendFakeReceipt(owner, 'revoked')],
  ['an opt-out', (owner) => updateProfile(owner, { sendReminderEmails: false })],
  ['a dismissal', (owner, id) => updateDocument(owner, id, { reminderDismissedFor: VALID_UNTIL })],
  ['the removal of the date', (owner, id) => updateDocument(owner, id, { validUntil: null })],
  ['a date in the past', (owner, id) => updateDocument(owner, id, { validUntil: '2027-01-06' })],
  [
    'the deletion of the document',
    (owner, id) => sendRequest(owner, 'DELETE', `/v1/documents/${id}`),
  ],
])('has no pending e-mail after %s', async (_description, applyChange) => {
  const { owner, documentId } = await createCertificateOwner();

  await applyChange(owner, documentId);

  expect(await listPendingEmails(owner)).toEqual([]);
});

it('drops the e-mail of a subscription that has lapsed since it was scheduled', async () => {
  const owner = await createUser(server);
  await sendFakeReceipt(owner, 'monthly');
  await createDocumentWithoutFile(owner, { validUntil: VALID_UNTIL });

  await runReminderJobAt(server, NOTIFY_AT);

  expect(getReminderMails(owner)).toEqual([]);
  expect(await listPendingEmails(owner)).toEqual([]);
});

it("drops the e-mail of a certificate that has expired in the owner's time zone", async () => {
  const { owner } = await createCertificateOwner();

  await runReminderJobAt(server, '2027-04-11T00:00+02:00');

  expect(getReminderMails(owner)).toEqual([]);
  expect(await listPendingEmails(owner)).toEqual([]);
});

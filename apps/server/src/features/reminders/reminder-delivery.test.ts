import { beforeEach, expect, it, vi } from 'vitest';
import {
  countMailsAround,
  getReminderMails,
  runReminderJobAt,
} from '../../../test/reminder-emails';
import {
  createDocumentWithoutFile,
  createProUser,
  sendRequest,
  signIn,
  updateDocument,
} from '../../../test/factories';
import { createTestServer } from '../../../test/test-server';
import type { Mailer } from '../../mail/mailer';
import { sendReminderEmails } from './reminder-emails.service';

const server = await createTestServer();
const NOTIFY_AT = '2027-03-11T08:00:00Z';

beforeEach(async () => {
  await server.dependencies.database.deleteFrom('reminders').execute();
});

async function createCertificateOwner() {
  const owner = await createProUser(server);
  const { id } = await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });
  return { ...owner, documentId: id };
}

function createCertificateOwners(ownerCount: number) {
  return Promise.all(Array.from({ length: ownerCount }, createCertificateOwner));
}

function runJobWithMailer(time: string, sendMail: Mailer['sendMail']): Promise<void> {
  server.clock.setNow(time);
  return sendReminderEmails({ ...server.dependencies, mailer: { sendMail } });
}

function rejectMail(): Promise<void> {
  return Promise.reject(new Error('The SMTP server refused the message'));
}

it('sends each e-mail once when two instances run the job concurrently', async () => {
  const owners = await createCertificateOwners(8);

  await Promise.all([runReminderJobAt(server, NOTIFY_AT), runReminderJobAt(server, NOTIFY_AT)]);

  expect(owners.map((owner) => getReminderMails(owner).length)).toEqual([1, 1, 1, 1, 1, 1, 1, 1]);
});

it('skips an e-mail that another instance is still sending', async () => {
  const owner = await createCertificateOwner();

  await runJobWithMailer(NOTIFY_AT, () => runReminderJobAt(server, '2027-03-11T08:01:00Z'));

  expect(getReminderMails(owner)).toEqual([]);
});

it('retries 5 minutes after an SMTP failure', async () => {
  const owner = await createCertificateOwner();

  await runJobWithMailer(NOTIFY_AT, rejectMail);

  expect(await countMailsAround(owner, '2027-03-11T08:05:00Z')).toEqual({ before: 0, after: 1 });
});

it('doubles the delay after a second failure', async () => {
  const owner = await createCertificateOwner();

  await runJobWithMailer(NOTIFY_AT, rejectMail);
  await runJobWithMailer('2027-03-11T08:05:00Z', rejectMail);

  expect(await countMailsAround(owner, '2027-03-11T08:15:00Z')).toEqual({ before: 0, after: 1 });
});

it('sends to the other users when one address is refused', async () => {
  await createCertificateOwners(8);
  const sendMail = vi.fn(() => Promise.resolve()).mockImplementationOnce(rejectMail);

  await runJobWithMailer(NOTIFY_AT, sendMail);

  expect(sendMail).toHaveResolvedTimes(7);
});

it('ends the run after one batch while the SMTP server is down', async () => {
  await createCertificateOwners(8);
  const sendMail = vi.fn(rejectMail);

  await runJobWithMailer(NOTIFY_AT, sendMail);

  expect(sendMail).toHaveBeenCalledTimes(5);
});

it('keeps the e-mail of a date that is entered during the send', async () => {
  const owner = await createCertificateOwner();

  await runJobWithMailer(NOTIFY_AT, async () => {
    const patch = { validUntil: '2029-04-10' };
    await updateDocument(await signIn(server, owner.email), owner.documentId, patch);
  });

  expect(await countMailsAround(owner, '2029-03-11T08:00:00Z')).toEqual({ before: 0, after: 1 });
});

it('does not repeat an e-mail when one of its documents is deleted during the send', async () => {
  const owner = await createCertificateOwner();
  await createDocumentWithoutFile(owner, { validUntil: '2027-04-10' });

  await runJobWithMailer(NOTIFY_AT, async () => {
    const url = `/v1/documents/${owner.documentId}`;
    await sendRequest(await signIn(server, owner.email), 'DELETE', url);
  });

  await runReminderJobAt(server, '2027-03-12T08:00:00Z');
  expect(getReminderMails(owner)).toEqual([]);
});

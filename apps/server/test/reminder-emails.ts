import { findCode } from '../dev/fake-smtp-server';
import type { MailContent } from '../src/mail/mailer';
import type { Owner } from './factories';
import { runJob } from './jobs';
import type { TestServer } from './test-server';

export async function runReminderJobAt(server: TestServer, time: string): Promise<void> {
  server.clock.setNow(time);
  await runJob(server, 'sendReminderEmails');
}

/** Newest first. */
export function getReminderMails({ server, email }: Owner): MailContent[] {
  return server.smtpServer.getMails(email).filter((mail) => findCode(mail) === undefined);
}

/** Runs the job a second before `time` and at `time`, and counts the owner's e-mails after each. */
export async function countMailsAround(owner: Owner, time: string) {
  await runReminderJobAt(owner.server, new Date(Date.parse(time) - 1000).toISOString());
  const before = getReminderMails(owner).length;
  await runReminderJobAt(owner.server, time);
  return { before, after: getReminderMails(owner).length };
}

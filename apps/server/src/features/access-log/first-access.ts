import { getCalendarDate, type Locale } from '@vault/domain';
import { z } from 'zod';
import type { Database } from '../../database/database';
import type { LinkRow } from '../../database/tables/links';
import type { Dependencies } from '../../dependencies';
import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job';
import type { MailContent } from '../../mail/mailer';
import { formatDate } from '../../pages/format-date';

const FIRST_ACCESS_MAIL_JOB = {
  name: 'sendFirstAccessMail',
  payloadSchema: z.object({ linkId: z.uuid() }),
};

// A label or recipient name would tell every reader of the mailbox where the owner has applied.
const MAIL_FACTORIES: Record<Locale, (creationDate: string) => MailContent> = {
  en: (creationDate) => ({
    subject: 'Your shared documents were opened',
    text:
      `Someone has viewed or downloaded a document through the link that you created on ${creationDate}.\n\n` +
      'The access log in the Career Vault app has the details. You get this e-mail once per link.',
  }),
  de: (creationDate) => ({
    subject: 'Ihre geteilten Unterlagen wurden geöffnet',
    text:
      `Über den Link, den Sie am ${creationDate} erstellt haben, wurde ein Dokument angesehen oder heruntergeladen.\n\n` +
      'Einzelheiten finden Sie im Zugriffsprotokoll der Career-Vault-App. Sie erhalten diese E-Mail einmal pro Link.',
  }),
};

/** Of concurrent calls for one link, only the first enqueues the e-mail. */
export function markFirstAccess(
  database: Database,
  link: Pick<LinkRow, 'id' | 'notifyOnFirstAccess'>,
  now: Date,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('linkActivity')
      .set({ firstAccessAt: now })
      .where((expression) => expression.and({ linkId: link.id, firstAccessAt: null }))
      .executeTakeFirst();
    if (numUpdatedRows === 1n && link.notifyOnFirstAccess) {
      await enqueueJob(transaction, FIRST_ACCESS_MAIL_JOB, { linkId: link.id });
    }
  });
}

export function createFirstAccessMailHandler({ database, mailer }: Dependencies): JobHandler {
  return createJobHandler(FIRST_ACCESS_MAIL_JOB, async ({ linkId }) => {
    const link = await database
      .selectFrom('links')
      .innerJoin('users', 'users.id', 'links.userId')
      .select(['links.createdAt', 'email', 'locale', 'timeZone'])
      .where('links.id', '=', linkId)
      .executeTakeFirst();
    if (!link) return;

    const { createdAt, email, locale, timeZone } = link;
    const creationDate = formatDate(getCalendarDate(new Date(createdAt), timeZone), locale);
    await mailer.sendMail(email, MAIL_FACTORIES[locale](creationDate));
  });
}

import { contactSchema, type Contact, type ContactInput, type ContactPage } from '@vault/domain';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/api-error';
import { PAGE_QUERY_LIMIT, toKeysetPage } from '../access-log/keyset-page';

interface VisitorKey {
  linkId: string;
  visitorNumber: number;
}

function selectContacts(database: Database) {
  return database
    .selectFrom('fairContacts')
    .select(contactSchema.keyof().options)
    .orderBy('sequenceNumber', 'desc');
}

export async function getContactPage(
  database: Database,
  linkId: string,
  cursor: string | undefined,
): Promise<ContactPage> {
  let query = selectContacts(database).select('sequenceNumber').where('linkId', '=', linkId);
  if (cursor !== undefined) query = query.where('sequenceNumber', '<', cursor);
  const rows = await query.limit(PAGE_QUERY_LIMIT).execute();
  const { totalCount } = await database
    .selectFrom('fairContacts')
    .select(({ fn }) => fn.countAll().as('totalCount'))
    .where('linkId', '=', linkId)
    .executeTakeFirstOrThrow();
  return { ...toKeysetPage(rows, (row) => row.sequenceNumber), totalCount: Number(totalCount) };
}

export function listUserContacts(database: Database, userId: string): Promise<Contact[]> {
  const linkIds = database.selectFrom('links').select('id').where('userId', '=', userId);
  return selectContacts(database).where('linkId', 'in', linkIds).execute();
}

/** Updates the contact with the same `email` and `name`. Colleagues can share an address. */
export function saveContact(
  database: Database,
  visitor: VisitorKey,
  contact: ContactInput & { at: Date },
): Promise<void> {
  const { company, name, note } = contact;
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('fairContacts')
      .values({ ...contact, linkId: visitor.linkId })
      .onConflict((conflict) =>
        conflict
          .columns(['linkId', 'email', 'name'])
          .doUpdateSet({ company, note: note ?? undefined }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();

    const identity = { contactId: id, contactLabel: `${name}, ${company}` };
    await transaction
      .insertInto('fairVisitors')
      .values({ ...visitor, ...identity })
      .onConflict((conflict) => conflict.columns(['linkId', 'visitorNumber']).doUpdateSet(identity))
      .execute();
  });
}

export async function findContactLabel(
  database: Database,
  visitor: VisitorKey,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('fairVisitors')
    .select('contactLabel')
    .where((expression) => expression.and(visitor))
    .executeTakeFirst();
  return row?.contactLabel;
}

/** The contact's events stay in the access log, as those of "Visitor n". */
export async function deleteContact(database: Database, linkId: string, id: string): Promise<void> {
  await database
    .deleteFrom('fairContacts')
    .where((expression) => expression.and({ id, linkId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('contact', id));
}

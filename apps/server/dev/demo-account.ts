import { randomUUID } from 'node:crypto';
import { getCalendarDate, isPrivateDocument, type Link, type LinkInput } from '@vault/domain';
import type { UserRow } from '../src/database/tables/accounts';
import type { Dependencies } from '../src/dependencies';
import { findOrCreateUser } from '../src/features/auth/sign-up';
import { hashPassword } from '../src/features/auth/passwords';
import { redeemReceipt } from '../src/features/billing/billing.service';
import { listDocuments } from '../src/features/documents/documents.repository';
import { saveDocument } from '../src/features/documents/documents.service';
import { storeUpload } from '../src/features/files/uploads.service';
import { toLinkRecord } from '../src/features/links/link-record';
import { listLinks } from '../src/features/links/links.repository';
import { createLink } from '../src/features/links/links.service';
import { listPositions } from '../src/features/positions/positions.repository';
import { savePosition } from '../src/features/positions/positions.service';
import { updateProfile } from '../src/features/profile/profile.service';
import { runMutation } from '../src/features/sync/mutation';
import { findUserByEmail, updateUser } from '../src/features/users/users.repository';
import { createDemoPositions, DEMO_CV, DEMO_PROFILE, type DemoDocument } from './demo-data';

export const DEMO_CREDENTIALS = { email: 'mara@example.org', password: 'career-vault-demo' };

const FAIR_LINK = { label: 'Job fair', isFair: true, fairName: 'Jobmesse Bremen' };
const APPLICATION_LINK = {
  label: 'Application at Wattenmeer Energie',
  recipientName: 'Jane Doe',
  message: 'Thank you for the call. Here are my references and current certificates.',
};

export async function ensureDemoAccount(dependencies: Dependencies): Promise<UserRow> {
  const { email, password } = DEMO_CREDENTIALS;
  const existingUser = await findUserByEmail(dependencies.database, email);
  if (existingUser) return existingUser;

  // The account gets its address last, so that the next start repeats an interrupted seeding.
  const user = await dependencies.database.transaction().execute((transaction) =>
    findOrCreateUser(dependencies, transaction, {
      email: `${randomUUID()}@example.org`,
      locale: 'en',
    }),
  );
  await seedRecords(dependencies, user);
  const passwordHash = await hashPassword(password);
  return runMutation(dependencies, user.id, ({ transaction }) =>
    updateUser(transaction, user.id, { email, passwordHash }),
  );
}

/** Creates a new link when the previous ones have expired, are withdrawn or have a PIN. */
export async function ensureDemoLink(dependencies: Dependencies, user: UserRow): Promise<Link> {
  const openLink = (await listLinks(dependencies.database, user.id))
    .map((link) => toLinkRecord(dependencies, user, link))
    .findLast(({ state, hasPin, isFair }) => state === 'active' && !hasPin && !isFair);
  return openLink ?? shareAllDocuments(dependencies, user, APPLICATION_LINK);
}

async function seedRecords(dependencies: Dependencies, user: UserRow): Promise<void> {
  const receipt = `fake:lifetime:${user.id}`;
  await redeemReceipt(dependencies, user.id, { billingProvider: 'apple', receipt });
  await runMutation(dependencies, user.id, (context) => updateProfile(context, DEMO_PROFILE));

  const today = getCalendarDate(dependencies.clock.getNow(), user.timeZone);
  for (const { documents, ...fields } of await createDemoPositions(today)) {
    const positionId = randomUUID();
    await runMutation(dependencies, user.id, (context) =>
      savePosition(context, positionId, { ...fields, note: null }),
    );
    for (const document of documents) {
      await seedDocument(dependencies, user, { ...document, positionId });
    }
  }
  await seedDocument(dependencies, user, DEMO_CV);

  await shareAllDocuments(dependencies, user, FAIR_LINK);
}

async function seedDocument(
  dependencies: Dependencies,
  user: UserRow,
  { pdf, ...fields }: DemoDocument,
): Promise<void> {
  const documentId = randomUUID();
  await runMutation(dependencies, user.id, (context) => saveDocument(context, documentId, fields));
  const ticket = { documentId, sizeBytes: pdf.length, baseFileVersion: null };
  await storeUpload(dependencies, user, ticket, pdf);
}

async function shareAllDocuments(
  dependencies: Dependencies,
  user: UserRow,
  fields: Omit<LinkInput, 'documentIds'>,
): Promise<Link> {
  const documents = await listDocuments(dependencies.database, user.id);
  const positions = await listPositions(dependencies.database, user.id);
  return createLink(dependencies, user.id, {
    ...fields,
    documentIds: documents.filter((document) => !isPrivateDocument(document)).map(({ id }) => id),
    positionIds: positions.map(({ id }) => id),
  });
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { contactSchema } from '@vault/domain';
import { createPhone, renderApp } from '../../test/render-app';
import { readPageThumbnail, readScanDraft, getPageBlobKey } from '../features/scanner/scan-draft';
import { readRecognizedPages } from '../indexing/file-indexes';
import type { SqlConnection } from '../platform/sql';
import { writeStoredSession } from '../session/stored-session';
import { loadLocalStore } from '../store/local-store';
import { selectDocuments, selectLinks, selectPositions, selectProfile } from '../store/selectors';
import { exportBlob } from './blobs';
import { migrateDatabase } from './migrations';
import { readSetting } from './settings';
import { openUserDatabase } from './user-database';

// Values in the fixture.
const USER_ID = '94a7a782-2b20-4c40-aeff-ae74c1b61080';
const LINK_ID = '40542252-c63d-4b9f-9e7a-fad0aaec66f2';
const DRAFT_PAGE_ID = '0d5c7c1e-6f0a-4b52-9a55-3f1d2b7e8c90';
const STORED_SHA256 = 'b1677b79da4cd6f161c988879536a1bf091a58677160d96db2bcce87b0fddcbe';
const QUEUED_SHA256 = '50d8c7d4a0f0f5cf85f90eb49b9650c56283d8ed993360f01be179b9e411d303';
const DRAFT_PAGE_SHA256 = 'e5e12986d07ee289145973388c149c6108382fb50a29b7c697f2335101696100';

async function openVersion1() {
  const phone = await createPhone();
  const connection = await openUserDatabase(phone, USER_ID);
  const sqlText = readFileSync(join(__dirname, '../../test/fixtures/phone-store-v1.sql'), 'utf8');
  await connection.executeTransaction(
    sqlText
      .trim()
      .split(/;\r?\n/)
      .map((sql) => [sql, []]),
  );
  await migrateDatabase(connection);
  return { phone, connection, state: (await loadLocalStore(connection)).store.getState() };
}

function listColumns(connection: SqlConnection) {
  return connection.queryRows(
    `select tables.name as tableName, columns.*
     from sqlite_master as tables, pragma_table_info(tables.name) as columns
     order by tables.name, columns.name`,
    [],
  );
}

describe('a store of format version 1', () => {
  it('ends with the schema of a new store', async () => {
    const { phone, connection } = await openVersion1();
    const newConnection = await openUserDatabase(phone, 'other-user');

    await migrateDatabase(newConnection);

    expect(await listColumns(connection)).toEqual(await listColumns(newConnection));
  });

  it('keeps its snapshot, with the queued edits applied', async () => {
    const { state } = await openVersion1();

    expect(selectProfile(state)).toMatchObject({ displayName: 'Jane Doe', tier: 'pro' });
    expect(selectPositions(state)).toMatchObject([{ title: 'Electrician', endMonth: '2022-06' }]);
    expect(selectLinks(state)).toMatchObject([{ id: LINK_ID, fairName: 'Job fair' }]);
    expect(selectDocuments(state)).toMatchObject([
      { title: 'Identity card', isPrivate: true, fileSha256: QUEUED_SHA256 },
      { title: 'First aid course', redactions: [{ width: 0.5 }], fileSha256: STORED_SHA256 },
    ]);
  });

  it('keeps its queues in order', async () => {
    const { state } = await openVersion1();

    expect(state.data).toMatchObject({
      outbox: [
        { mutation: { type: 'updatePosition' }, refusal: { code: 'invalid_request' } },
        { mutation: { type: 'updateDocument' }, refusal: null, isAcknowledged: false },
        { mutation: { type: 'createDocument' }, refusal: null, isAcknowledged: false },
      ],
      uploads: [{ file: { fileSha256: QUEUED_SHA256 }, refusal: null, isAcknowledged: false }],
    });
  });

  it.each([
    ['stored file', STORED_SHA256, STORED_SHA256],
    ['queued file', QUEUED_SHA256, QUEUED_SHA256],
    ['draft page', getPageBlobKey(DRAFT_PAGE_ID), DRAFT_PAGE_SHA256],
  ])('keeps its %s byte for byte', async (_name, blobKey, expectedSha256) => {
    const { phone, connection } = await openVersion1();
    const path = `${await phone.fileSystem.createTemporaryDirectory()}/blob`;

    await exportBlob(connection, phone.fileSystem, blobKey, path);

    expect(await phone.fileSystem.getSha256(path)).toBe(expectedSha256);
  });

  it('keeps its scan draft', async () => {
    const { connection } = await openVersion1();

    expect((await readScanDraft(connection)).pages).toMatchObject([
      { id: DRAFT_PAGE_ID, rotationDegrees: 90 },
    ]);
    expect(await readPageThumbnail(connection, DRAFT_PAGE_ID)).toMatch(/^\/9j\//);
  });

  it('keeps its recognised text', async () => {
    const { connection } = await openVersion1();

    expect(await readRecognizedPages(connection, STORED_SHA256)).toMatchObject([
      { lines: [{ text: 'First aid' }] },
    ]);
  });

  it('keeps its fair contacts', async () => {
    const { connection } = await openVersion1();
    const setting = { name: `contacts:${LINK_ID}`, schema: contactSchema.array() };

    expect(await readSetting(connection, setting)).toMatchObject([{ company: 'Nordlicht GmbH' }]);
  });

  describe('in the app', () => {
    async function renderVersion1() {
      const { phone } = await openVersion1();
      await writeStoredSession(phone.secretStore, {
        userId: USER_ID,
        refreshToken: 'unused',
        requestId: null,
      });
      phone.device.setConnected(false);
      phone.clock.setNow('2027-01-08T10:00:00Z');
      phone.notifications.setPermission('granted');
      await renderApp(phone);
      await screen.findByText('Electrician');
      return phone;
    }

    it('keeps the app lock on', async () => {
      const phone = await renderVersion1();

      expect(phone.deviceAuthenticator.promptTitles).toHaveLength(1);
    });

    it('does not repeat a reminder that was delivered', async () => {
      const { notifications } = await renderVersion1();

      await waitFor(() => expect(notifications.listScheduled()).toHaveLength(1));

      expect(notifications.listDisplayed()).toEqual([]);
    });
  });
});

it('refuses a store of a newer app version', async () => {
  const { connection } = await openVersion1();
  await connection.executeTransaction([['pragma user_version = 1000', []]]);

  await expect(migrateDatabase(connection)).rejects.toThrow('schemaVersion 1000 is newer');
});

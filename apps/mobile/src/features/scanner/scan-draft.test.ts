import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { openMigratedDatabase } from '../../../test/migrated-database';
import { createHeadlessPhone } from '../../../test/sync/headless-app';
import type { SqlConnection } from '../../platform/sql';
import {
  appendDraftPage,
  buildSavedPagesRemoval,
  readScanDraft,
  updateDraftPages,
} from './scan-draft';

let platform: FakePlatform;
let connection: SqlConnection;

beforeEach(async () => {
  platform = await createHeadlessPhone();
  connection = await openMigratedDatabase(platform, 'user');
  for (const id of ['first', 'second']) {
    await appendDraftPage(
      connection,
      { replacedDocumentId: 'document' },
      { id, width: 100, height: 100, rotationDegrees: 0 },
      { jpegBase64Chunks: ['AAAA'], thumbnailBase64: 'AAAA' },
    );
  }
});

it('keeps nothing of discarded pages in the database', async () => {
  await updateDraftPages(connection, () => []);

  const rows = await connection.queryRows(
    'select name from settings union select blobKey from blobChunks',
    [],
  );
  expect(rows).toEqual([]);
});

it('does not let the remaining pages of a replacement replace the document again', async () => {
  await connection.executeTransaction(await buildSavedPagesRemoval(connection, ['first']));

  expect(await readScanDraft(connection)).toEqual({
    target: {},
    pages: [expect.objectContaining({ id: 'second' })],
  });
});

import { buildBlobWrite } from '../../src/database/blobs';
import { buildFileIndexWrite } from '../../src/indexing/file-indexes';
import { writeStoredSession } from '../../src/session/stored-session';
import { loadLocalStore } from '../../src/store/local-store';
import type { FakePlatform } from '../fakes/fake-platform';
import { createJpeg, createPdf } from '../fixtures/files';
import { openMigratedDatabase } from '../migrated-database';
import { createRecognizedPage } from '../scanner/recognized-pages';
import type { VaultContent } from './generated-vault';

/** Leaves `phone` signed in and offline, with every file downloaded and indexed. */
export async function storeOfflineVault(
  phone: FakePlatform,
  { snapshot, textsBySha256 }: VaultContent,
): Promise<void> {
  const userId = snapshot.profile.id;
  const pdfBase64 = Buffer.from(await createPdf()).toString('base64');
  const thumbnailBase64 = (await createJpeg()).toString('base64');
  const fileWrites = [...textsBySha256].flatMap(([fileSha256, text]) => [
    ...buildBlobWrite(fileSha256, [pdfBase64]),
    buildFileIndexWrite(fileSha256, {
      pages: [createRecognizedPage(text)],
      thumbnailBase64,
    }),
  ]);

  const connection = await openMigratedDatabase(phone, userId);
  const { commitChanges } = await loadLocalStore(connection);
  await commitChanges(
    () => ({ server: { snapshot, etag: 'etag' }, fileSha256s: [...textsBySha256.keys()] }),
    fileWrites,
  );
  await connection.close();
  await writeStoredSession(phone.secretStore, {
    userId,
    refreshToken: 'refresh-token',
    requestId: null,
  });
  phone.device.setConnected(false);
}

import { waitFor } from '@testing-library/react-native';
import { createOwner } from '../../test/api-owner';
import { createDeferred } from '../../test/fakes/deferred';
import type { FakePlatform } from '../../test/fakes/fake-platform';
import { createPdf } from '../../test/fixtures/files';
import { createRecognizedPage } from '../../test/scanner/recognized-pages';
import { startSyncedApp } from '../../test/sync/headless-app';
import type { Account } from '../account/account';
import { createDocument } from '../store/document-files';
import { createFileIndexer, type FileIndexer } from './file-indexer';
import {
  buildFileIndexWrite,
  readRecognizedPages,
  readSearchTexts,
  readThumbnailBase64,
} from './file-indexes';

let phone: FakePlatform;
let account: Account;
let indexer: FileIndexer;

beforeEach(async () => {
  ({ account, phone } = await startSyncedApp(await createOwner()));
  account.sync.stopSync();
  indexer = createFileIndexer(account);
});

/** Resolves to the file's SHA-256. */
async function storeFile(bytes: Uint8Array, pageCount = 1): Promise<string> {
  const path = phone.disk.createFile('document.pdf', bytes);
  const fileSha256 = await phone.fileSystem.getSha256(path);
  await createDocument(account, { title: 'Document', category: 'other' }, { path, pageCount });
  phone.disk.deletePath(path);
  return fileSha256;
}

/** Resolves to the hashes in the order of indexing, up to `lastSha256`. */
async function indexUntil(lastSha256: string): Promise<string[]> {
  const indexedSha256s: string[] = [];
  indexer.onFileIndexed((fileSha256) => indexedSha256s.push(fileSha256));
  const stopIndexing = indexer.startIndexing();
  await waitFor(() => expect(indexedSha256s).toContain(lastSha256), { timeout: 30_000 }).finally(
    stopIndexing,
  );
  return indexedSha256s;
}

it('stores the recognised pages, the search text and a JPEG thumbnail', async () => {
  const pages = [createRecognizedPage('Anna Müller'), createRecognizedPage('Hauptstraße 1')];
  phone.textRecognizer.setNextPages(pages);
  const sha256 = await storeFile(await createPdf({ pageCount: 2 }), 2);

  await indexUntil(sha256);

  expect(await readRecognizedPages(account.connection, sha256)).toEqual(pages);
  expect(await readSearchTexts(account.connection)).toEqual(
    new Map([[sha256, 'anna muller hauptstrasse 1']]),
  );
  expect(await readThumbnailBase64(account.connection, sha256)).toMatch(/^\/9j\//);
});

it('indexes the newest document first', async () => {
  const olderSha256 = await storeFile(await createPdf({ text: 'Older' }));
  const newerSha256 = await storeFile(await createPdf({ text: 'Newer' }));

  expect(await indexUntil(olderSha256)).toEqual([newerSha256, olderSha256]);
});

it('continues past a file that cannot be rendered', async () => {
  const readableSha256 = await storeFile(await createPdf());
  await storeFile(Buffer.from('not a PDF'));

  expect(await indexUntil(readableSha256)).toEqual([readableSha256]);
});

it('retries only the failed file after a restart', async () => {
  const olderSha256 = await storeFile(await createPdf({ text: 'Older' }));
  const failedSha256 = await storeFile(await createPdf({ text: 'Failed' }));
  await storeFile(await createPdf({ text: 'Newer' }));
  phone.textRecognizer.setNextPages([createRecognizedPage(), new Error('Out of memory')]);
  await indexUntil(olderSha256);

  indexer = createFileIndexer(account);

  expect(await indexUntil(failedSha256)).toEqual([failedSha256]);
});

it('recognises only the pages that Document Review has not', async () => {
  const sha256 = await storeFile(await createPdf({ pageCount: 2 }), 2);
  indexer.setRecognizedPages(sha256, [createRecognizedPage('From the review')]);
  phone.textRecognizer.setNextPages([createRecognizedPage('From the indexer')]);

  await indexUntil(sha256);

  expect((await readSearchTexts(account.connection)).get(sha256)).toBe(
    'from the review from the indexer',
  );
});

it('leaves the recogniser to a review until the review has finished', async () => {
  const sha256 = await storeFile(await createPdf());
  const queryRows = jest.spyOn(account.connection, 'queryRows');
  const review = createDeferred();
  indexer.pauseUntil(review.promise);

  const indexing = indexUntil(sha256);
  await new Promise(setImmediate);
  expect(queryRows).not.toHaveBeenCalled();
  review.resolve();

  expect(await indexing).toEqual([sha256]);
});

it('leaves no plaintext behind', async () => {
  const sha256 = await storeFile(await createPdf());
  await storeFile(await createPdf({ text: 'Unrecognisable' }));
  phone.textRecognizer.setNextPages([new Error('Out of memory')]);

  await indexUntil(sha256);

  expect(phone.disk.listFiles()).toEqual([]);
});

it('stores no text for a file that was deleted during its recognition', async () => {
  const index = { pages: [createRecognizedPage('Net pay')], thumbnailBase64: null };

  await account.connection.executeTransaction([buildFileIndexWrite('0'.repeat(64), index)]);

  expect(await readSearchTexts(account.connection)).toEqual(new Map());
});

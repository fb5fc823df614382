import { screen, waitFor } from '@testing-library/react-native';
import type { RecognizedPage, VaultDocument } from '@vault/domain';
import { getSnapshot, type Owner } from '../api-owner';
import type { FakePlatform } from '../fakes/fake-platform';
import { createJpeg, createPdf } from '../fixtures/files';
import { pressButton } from '../user-actions';

export async function createJpegs(imageCount: number): Promise<Uint8Array[]> {
  return Array<Uint8Array>(imageCount).fill(await createJpeg());
}

/** On the empty Scanner. Resolves when all pages are in the draft. */
export async function scanImages(phone: FakePlatform, images: Uint8Array[]): Promise<void> {
  phone.camera.setNextImages(images);
  await pressButton('Scan pages');
  await screen.findByRole('button', { name: 'Continue', disabled: false });
}

/** On the Timeline. */
export async function startScan(phone: FakePlatform, images: Uint8Array[]): Promise<void> {
  await pressButton('Scan document');
  await scanImages(phone, images);
}

/** On the Scanner. */
export async function importPdf(phone: FakePlatform, bytes: Uint8Array): Promise<void> {
  phone.pdfSource.setNextPickedPdf({ fileName: 'Picked_file.pdf', bytes });
  await pressButton('Import PDF');
}

export async function waitForRecognition(): Promise<void> {
  await screen.findByText(/^Text read|^Nothing was recognised/);
}

/** Opens Document Review for a one-page PDF whose recognition gives `result`. */
export async function sharePdf(phone: FakePlatform, result: RecognizedPage | Error): Promise<void> {
  phone.textRecognizer.setNextPages([result]);
  phone.pdfSource.receivePdf({ fileName: 'Shared_file.pdf', bytes: await createPdf() });
  await screen.findByLabelText('Title');
}

/** Resolves to the newest document on the server, once `documentCount` have their files. */
export async function waitForUpload(owner: Owner, documentCount = 1): Promise<VaultDocument> {
  return waitFor(async () => {
    const documents = (await getSnapshot(owner)).documents.filter(({ fileSha256 }) => fileSha256);
    const [newestDocument] = documents;
    if (newestDocument && documents.length === documentCount) return newestDocument;
    throw new Error(`${documents.length} documents have files, expected ${documentCount}`);
  });
}

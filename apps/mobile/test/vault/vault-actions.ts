import { screen, waitFor } from '@testing-library/react-native';
import type { RecognizedPage, Snapshot } from '@vault/domain';
import { createSnapshot, TEST_TIME } from '../../../../packages/domain/test/factories';
import type { FakePlatform } from '../fakes/fake-platform';
import { createPhone, renderApp } from '../render-app';
import { sharePdf, waitForRecognition } from '../scanner/scanner-actions';
import { openTab, pressButton } from '../user-actions';
import { storeOfflineVault } from './offline-vault';

/** Opens the Vault tab at `TEST_TIME`, on an offline phone that has the files in `textsBySha256`. */
export async function renderOfflineVault(
  records: Partial<Snapshot>,
  textsBySha256 = new Map([['current', '']]),
): Promise<FakePlatform> {
  const phone = await createPhone();
  phone.clock.setNow(TEST_TIME);
  await storeOfflineVault(phone, { snapshot: createSnapshot(records), textsBySha256 });
  await renderApp(phone);
  await openTab('Vault');
  return phone;
}

export function findRow(title: string) {
  return screen.findByRole('button', { name: title });
}

export async function openDocument(title: string): Promise<void> {
  await openTab('Vault');
  await pressButton(title);
}

export function waitForPreview() {
  return screen.findByRole('button', { name: 'Preview of the first page', busy: false });
}

/** Saves a PDF whose recognition gives `page`. Resolves on its Document Detail. */
export async function saveDocument(phone: FakePlatform, page: RecognizedPage): Promise<void> {
  await sharePdf(phone, page);
  await waitForRecognition();
  await pressButton('Save');
  await waitForPreview();
}

/** Resolves to the JSON body of the first request to a document's URL with `method`. */
export function waitForDocumentRequest(phone: FakePlatform, method: string): Promise<unknown> {
  return waitFor(() => {
    const request = phone.network.requests.find(
      (other) => other.method === method && /^\/v1\/documents\/[^/]+$/.test(other.path),
    );
    if (!request) throw new Error(`No document request has method ${method}`);
    const body: unknown = JSON.parse(request.body.toString());
    return body;
  });
}

import { screen, waitFor } from '@testing-library/react-native';
import type { RecognizedPage } from '@vault/domain';
import {
  createDocument,
  createLink,
  createOwner,
  getSnapshot,
  type Owner,
} from '../../../test/api-owner';
import { createPdf } from '../../../test/fixtures/files';
import { renderWithRecognizedPage } from '../../../test/render-app';
import { FIRST_AID_PAGE, PAYSLIP_PAGE } from '../../../test/scanner/recognized-pages';
import { importPdf } from '../../../test/scanner/scanner-actions';
import { pressButton } from '../../../test/user-actions';
import { openDocument } from '../../../test/vault/vault-actions';

let owner: Owner;

beforeEach(async () => {
  owner = await createOwner();
});

async function pickReplacement(
  recognizedPage: RecognizedPage | Promise<RecognizedPage>,
  pdf?: Uint8Array,
): Promise<void> {
  const { id } = await createDocument(owner, { title: 'Original' });
  await createLink(owner, { documentIds: [id] });
  const phone = await renderWithRecognizedPage(owner, recognizedPage);
  await openDocument('Original');
  await pressButton(/^Replace/);
  await importPdf(phone, pdf ?? (await createPdf({ pageCount: 2 })));
}

function waitForReplacement() {
  return waitFor(async () => {
    const document = (await getSnapshot(owner)).documents.find(
      ({ fileVersion }) => fileVersion > 1,
    );
    if (!document) throw new Error('No document has a second fileVersion');
    return document;
  });
}

it('replaces the file and keeps the fields, also at the free limit', async () => {
  await createDocument(owner);
  await createDocument(owner);
  await pickReplacement(FIRST_AID_PAGE);

  await pressButton('Replace file');

  expect(await waitForReplacement()).toMatchObject({
    title: 'Original',
    pageCount: 2,
    isPrivate: false,
  });
});

it('makes the document private when the new file is a pay slip', async () => {
  await pickReplacement(PAYSLIP_PAGE);
  await screen.findByText('This looks like a pay slip or an identity document.');

  await pressButton('Replace file');

  expect(await waitForReplacement()).toMatchObject({ isPrivate: true });
});

it('makes the document private when a private document has the new file', async () => {
  const pdf = await createPdf();
  await createDocument(owner, { pdf, isPrivate: true });
  await pickReplacement(FIRST_AID_PAGE, pdf);

  await pressButton('Replace file');

  expect(await waitForReplacement()).toMatchObject({ isPrivate: true });
});

it('does not replace a shared file while the new one is still being read', async () => {
  await pickReplacement(new Promise(() => undefined));

  expect(await screen.findByRole('button', { name: 'Replace file' })).toBeDisabled();
});

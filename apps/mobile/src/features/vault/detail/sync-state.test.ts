import { screen } from '@testing-library/react-native';
import { createDocument, createLink, createOwner, getSnapshot } from '../../../../test/api-owner';
import type { FakePlatform } from '../../../../test/fakes/fake-platform';
import { createPdf } from '../../../../test/fixtures/files';
import { renderSignedInApp } from '../../../../test/render-app';
import { FIRST_AID_PAGE } from '../../../../test/scanner/recognized-pages';
import { importPdf } from '../../../../test/scanner/scanner-actions';
import { pressButton } from '../../../../test/user-actions';
import { openDocument, saveDocument } from '../../../../test/vault/vault-actions';

const TICKET_REQUEST = { method: 'POST', path: /upload-tickets$/ };

async function replaceFile(phone: FakePlatform): Promise<void> {
  await pressButton('Replace');
  await importPdf(phone, await createPdf({ pageCount: 2 }));
  await pressButton('Replace file');
  await screen.findByText('Shared in');
}

it('shows a document that was saved offline as waiting', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.device.setConnected(false);

  await saveDocument(phone, FIRST_AID_PAGE);

  expect(screen.getByText('Waiting for backup')).toBeVisible();
});

it('shows the progress during an upload', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.network.holdRequest(TICKET_REQUEST);

  await saveDocument(phone, FIRST_AID_PAGE);

  expect(await screen.findByText('Backing up 0%')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Backup progress' })).toBeVisible();
});

describe('a refused upload', () => {
  async function saveRefusedDocument(): Promise<void> {
    const phone = await renderSignedInApp(await createOwner());
    phone.network.respondWithStatus(TICKET_REQUEST, 422, { code: 'pdf_too_complex', message: '' });
    await saveDocument(phone, FIRST_AID_PAGE);
  }

  it('is shown with its reason', async () => {
    await saveRefusedDocument();

    expect(await screen.findByRole('alert', { name: 'Not backed up' })).toHaveTextContent(
      /This PDF is too complex/,
    );
  });

  it('is backed up after Retry', async () => {
    await saveRefusedDocument();

    await pressButton('Retry');

    expect(await screen.findByText('Backed up')).toBeVisible();
  });
});

it('leads to the plans when only the server refuses a fourth document', async () => {
  const owner = await createOwner();
  const phone = await renderSignedInApp(owner);
  phone.device.setConnected(false);
  await Promise.all([createDocument(owner), createDocument(owner), createDocument(owner)]);
  await saveDocument(phone, FIRST_AID_PAGE);
  phone.device.setConnected(true);

  await pressButton('See plans');

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

describe('Replace', () => {
  it('stores the new file in the same document', async () => {
    const owner = await createOwner();
    const { id } = await createDocument(owner, { title: 'Reference' });
    const phone = await renderSignedInApp(owner);
    await openDocument('Reference');

    await replaceFile(phone);

    await screen.findByText('Backed up');
    expect((await getSnapshot(owner)).documents).toMatchObject([{ id, pageCount: 2 }]);
  });

  it('says that links get the new file only after its upload', async () => {
    const owner = await createOwner();
    const { id } = await createDocument(owner, { title: 'Reference' });
    await createLink(owner, { documentIds: [id] });
    const phone = await renderSignedInApp(owner);
    phone.device.setConnected(false);
    await openDocument('Reference');

    await replaceFile(phone);

    expect(screen.getByText('Recipients get the new file once it is backed up.')).toBeVisible();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import type { DocumentPatch } from '@vault/domain';
import { createOwner, updateDocument } from '../../../test/api-owner';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { createPdf } from '../../../test/fixtures/files';
import { lockApp, toggleAppLock } from '../../../test/lock/lock-actions';
import { dragOnPage } from '../../../test/redaction/canvas-actions';
import { TEXT_BOX } from '../../../test/redaction/fixtures';
import { inspectFirstPage } from '../../../test/redaction/inspect-first-page';
import {
  createRedactedDocument,
  setConnected,
  waitForSharedFile,
} from '../../../test/redaction/redaction-actions';
import { renderSignedInApp } from '../../../test/render-app';
import { importPdf } from '../../../test/scanner/scanner-actions';
import { leaveScreen, pressButton } from '../../../test/user-actions';
import { openDocument, waitForPreview } from '../../../test/vault/vault-actions';

const UPLOAD = { method: 'PUT', path: '/v1/uploads/' };
const REDACTED_FILE = { path: /redacted-file$/ };

/** The document prints "Secret". */
async function openDetail({ title = 'Diploma', ...fields }: DocumentPatch) {
  const owner = await createOwner();
  const pdf = await createPdf({ text: 'Secret' });
  const document = await createRedactedDocument(owner, { title, pdf, redactions: [], ...fields });
  const phone = await renderSignedInApp(owner);
  await openDocument(title);
  await waitForPreview();
  return { owner, document, pdf, phone };
}

async function replaceFile(phone: FakePlatform): Promise<void> {
  await pressButton(/^Replace/);
  await importPdf(phone, await createPdf({ text: 'Replacement' }));
  await pressButton('Replace file');
}

async function sendRedactedCopy(): Promise<void> {
  await pressButton('Send PDF');
  await pressButton('Send redacted copy');
}

async function inspectSharedFile(phone: FakePlatform) {
  return inspectFirstPage(phone, (await waitForSharedFile(phone)).bytes);
}

it('shares the original under a readable name while offline', async () => {
  const { pdf, phone } = await openDetail({ title: 'Prüfung 2023/24' });
  setConnected(phone, false);

  await pressButton('Send PDF');

  expect(await waitForSharedFile(phone)).toEqual({
    fileName: 'Prüfung 2023-24.pdf',
    mimeType: 'application/pdf',
    bytes: Buffer.from(pdf),
  });
});

it.each<DocumentPatch>([{ isPrivate: true }, { category: 'payslip' }])(
  'asks before it shares a document with %j',
  async (fields) => {
    const { phone } = await openDetail(fields);

    await pressButton('Send PDF');

    await waitForSharedFile(phone);
    expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Send a private document?' }]);
  },
);

it('shares no private document when the question is cancelled', async () => {
  const { phone } = await openDetail({ isPrivate: true });
  phone.dialogs.queueAnswer(false);

  await pressButton('Send PDF');

  await screen.findByRole('button', { name: 'Send PDF', busy: false });
  expect(phone.sharing.sharedFiles).toEqual([]);
});

describe('with redactions', () => {
  it.each([
    ['Send redacted copy', { text: '', isBlackedOut: true }],
    ['Send original', { text: 'Secret', isBlackedOut: false }],
  ])('shares the version of "%s"', async (buttonName, expected) => {
    const { phone } = await openDetail({ redactions: [TEXT_BOX] });

    await pressButton('Send PDF');
    await pressButton(buttonName);

    expect(await inspectSharedFile(phone)).toEqual(expected);
  });

  it('disables the redacted copy while offline', async () => {
    const { phone } = await openDetail({ redactions: [TEXT_BOX] });
    setConnected(phone, false);

    await pressButton('Send PDF');

    expect(await screen.findByRole('button', { name: 'Send redacted copy' })).toBeDisabled();
    expect(screen.getByRole('status', { name: 'Needs connection' })).toBeOnTheScreen();
  });

  it.each<[string, (phone: FakePlatform) => void]>([
    ['is lost', ({ network }) => network.loseResponse(REDACTED_FILE)],
    ['is no PDF', ({ network }) => network.respondWithStatus(REDACTED_FILE, 200)],
  ])('shares nothing when the response %s', async (_description, addFault) => {
    const { phone } = await openDetail({ redactions: [TEXT_BOX] });
    addFault(phone);

    await sendRedactedCopy();

    await screen.findByRole('alert', { name: 'Needs connection' });
    expect(phone.sharing.sharedFiles).toEqual([]);
  });

  it('waits for queued boxes', async () => {
    const { phone } = await openDetail({});
    const heldPatch = phone.network.holdRequest({ method: 'PATCH', path: '/v1/documents/' });
    await pressButton('Black out');
    await dragOnPage([0.05, 0.05], [0.9, 0.15]);
    await pressButton('Save');

    await sendRedactedCopy();
    heldPatch.release();

    expect(await inspectSharedFile(phone)).toEqual({ text: '', isBlackedOut: true });
  });

  it('shares nothing when the server refuses the queued boxes', async () => {
    const { phone } = await openDetail({});
    const error = { code: 'invalid_request', message: 'Refused' };
    phone.network.respondWithStatus({ method: 'PATCH', path: '/v1/documents/' }, 400, error);
    await pressButton('Black out');
    await dragOnPage([0.05, 0.05], [0.9, 0.15]);
    await pressButton('Save');

    await sendRedactedCopy();

    await screen.findByText(/has a change that is not backed up yet/);
    expect(phone.sharing.sharedFiles).toEqual([]);
  });

  it('shares nothing while the upload of a replacement fails', async () => {
    const { phone } = await openDetail({ redactions: [TEXT_BOX] });
    phone.network.loseRequest({ ...UPLOAD, count: Infinity });
    await replaceFile(phone);
    await pressButton('Confirm boxes');

    await sendRedactedCopy();

    await screen.findByRole('alert', { name: 'Needs connection' });
    expect(phone.sharing.sharedFiles).toEqual([]);
  });

  it('offers no redacted copy while the boxes of a replacement are unconfirmed', async () => {
    const { phone } = await openDetail({ redactions: [TEXT_BOX] });
    await replaceFile(phone);
    await leaveScreen('Confirm boxes');

    await pressButton('Send PDF');

    await screen.findByText('A replaced document needs its black boxes checked first.');
    expect(screen.queryByText('Send redacted copy')).not.toBeOnTheScreen();
  });

  it('shares nothing when another phone has removed the boxes', async () => {
    const { owner, document, phone } = await openDetail({ redactions: [TEXT_BOX] });
    await pressButton('Send PDF');
    await updateDocument(owner, document.id, { redactions: [] });

    await pressButton('Send redacted copy');

    await screen.findByText(/^A document has changed in the meantime/);
    expect(phone.sharing.sharedFiles).toEqual([]);
  });

  it('discards the copy when the sheet is closed during the download', async () => {
    const { phone } = await openDetail({ redactions: [TEXT_BOX] });
    const heldDownload = phone.network.holdResponse(REDACTED_FILE);
    await sendRedactedCopy();
    await heldDownload.arrival;
    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
    const deletePath = jest.spyOn(phone.fileSystem, 'deletePath');

    await pressButton('Close');
    heldDownload.release();

    await waitFor(() => expect(deletePath).toHaveBeenCalled());
    expect([...phone.sharing.sharedFiles, ...phone.disk.listFiles()]).toEqual([]);
  });
});

it('opens no share sheet when the app locks during the download', async () => {
  const owner = await createOwner();
  await createRedactedDocument(owner, { title: 'Diploma', redactions: [TEXT_BOX] });
  const phone = await renderSignedInApp(owner);
  await toggleAppLock();
  await openDocument('Diploma');
  await waitForPreview();
  const heldDownload = phone.network.holdResponse(REDACTED_FILE);
  await sendRedactedCopy();
  await heldDownload.arrival;
  await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
  const deletePath = jest.spyOn(phone.fileSystem, 'deletePath');

  await lockApp(phone);
  heldDownload.release();

  await waitFor(() => expect(deletePath).toHaveBeenCalled());
  expect(phone.sharing.sharedFiles).toEqual([]);
});

import { screen, waitFor } from '@testing-library/react-native';
import {
  createDocument,
  createOwner,
  downloadOriginal,
  getSnapshot,
} from '../../../../test/api-owner';
import { signInWithCode } from '../../../../test/auth/sign-in';
import { createPdf } from '../../../../test/fixtures/files';
import { createPhone, renderApp, renderSignedInApp } from '../../../../test/render-app';
import { FIRST_AID_PAGE } from '../../../../test/scanner/recognized-pages';
import { importPdf, sharePdf, waitForUpload } from '../../../../test/scanner/scanner-actions';
import { enterText, leaveScreen, pressButton } from '../../../../test/user-actions';

async function pickFile(bytes: Uint8Array) {
  const owner = await createOwner();
  const phone = await renderSignedInApp(owner);
  await pressButton('Scan document');
  await importPdf(phone, bytes);
  return { owner, phone };
}

describe('a picked file', () => {
  it('is uploaded byte for byte, under its file name', async () => {
    const pdf = await createPdf({ pageCount: 30 });
    const { owner } = await pickFile(pdf);

    await pressButton('Save');

    const { id, title } = await waitForUpload(owner);
    expect(title).toBe('Picked file');
    expect(await downloadOriginal(owner, id)).toEqual(Buffer.from(pdf));
  });

  it.each([
    ['This PDF has 31 pages. The limit is 30.', () => createPdf({ pageCount: 31 })],
    ['This file is 25.1 MB. The limit is 25 MB.', () => new Uint8Array(26_214_401)],
    ['This file is not a PDF, or it is damaged.', () => Buffer.from('<html></html>')],
    ['This file is not a PDF, or it is damaged.', () => new Uint8Array(0)],
  ])('is refused with %j and deleted', async (expectedMessage, createBytes) => {
    const { phone } = await pickFile(await createBytes());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    await pressButton('Close');
    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
  });

  it('opens in the zoomable view before it is saved', async () => {
    await pickFile(await createPdf());

    await pressButton('View pages');

    expect(await screen.findByTestId('pdf-view')).toHaveTextContent(/\.pdf$/);
  });

  it('is saved offline and uploaded on reconnecting', async () => {
    const { owner, phone } = await pickFile(await createPdf());
    phone.device.setConnected(false);
    await pressButton('Save and import next');
    await screen.findByText('“Picked file” is saved.');

    phone.device.setConnected(true);

    expect(await waitForUpload(owner)).toMatchObject({ title: 'Picked file' });
  });
});

describe('a file that a private document already has', () => {
  beforeEach(async () => {
    const owner = await createOwner();
    const pdf = await createPdf();
    await createDocument(owner, { pdf, title: 'Contract', isPrivate: true });
    const phone = await renderSignedInApp(owner);
    await pressButton('Scan document');
    await importPdf(phone, pdf);
  });

  it('is named as a duplicate', async () => {
    expect(
      await screen.findByText('This file is already in your vault as “Contract”.'),
    ).toBeOnTheScreen();
  });

  it('starts as private', async () => {
    expect(await screen.findByRole('switch', { name: /^Private/ })).toBeChecked();
  });
});

describe('an encrypted PDF', () => {
  it('needs no password when it has only an owner password', async () => {
    const { owner } = await pickFile(await createPdf({ ownerPassword: 'owner' }));

    await pressButton('Save');

    expect(await waitForUpload(owner)).toMatchObject({ pageCount: 1 });
  });

  it('is stored without its password', async () => {
    const { owner } = await pickFile(await createPdf({ userPassword: 'Grüße 100%' }));

    await enterText('Password of the PDF', 'Grüße 100%');
    await pressButton('Unlock');
    await pressButton('Save');

    const storedPdf = await downloadOriginal(owner, (await waitForUpload(owner)).id);
    expect(storedPdf.includes('/Encrypt')).toBe(false);
  });

  it('is named as a duplicate when it is imported again', async () => {
    const pdf = await createPdf({ userPassword: 'secret' });
    const { owner, phone } = await pickFile(pdf);
    await enterText('Password of the PDF', 'secret');
    await pressButton('Unlock');
    await pressButton('Save and import next');
    await waitForUpload(owner);

    await importPdf(phone, pdf);
    await enterText('Password of the PDF', 'secret');
    await pressButton('Unlock');

    expect(await screen.findByText(/^This file is already in your vault/)).toBeOnTheScreen();
  });

  it('names a wrong password and keeps it in the field', async () => {
    await pickFile(await createPdf({ userPassword: 'secret' }));

    await enterText('Password of the PDF', 'secert');
    await pressButton('Unlock');

    expect(await screen.findByText('This password does not open the PDF.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password of the PDF')).toHaveDisplayValue('secert');
  });

  it('says "Needs connection" offline', async () => {
    const { phone } = await pickFile(await createPdf({ userPassword: 'secret' }));

    phone.device.setConnected(false);

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('leaves no record and no file when cancelled', async () => {
    const { owner, phone } = await pickFile(await createPdf({ userPassword: 'secret' }));

    await leaveScreen('Unlock');

    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
    expect((await getSnapshot(owner)).documents).toEqual([]);
  });
});

describe('a shared PDF', () => {
  it('opens exactly one review after a cold start and sign-in', async () => {
    const { email } = await createOwner();
    const phone = await createPhone();
    phone.pdfSource.receivePdf({ fileName: 'Reference.pdf', bytes: await createPdf() });
    await renderApp(phone);

    await signInWithCode(email);

    await screen.findByPlaceholderText('Reference');
    expect(screen.getAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('keeps the input and the file of the review that was open', async () => {
    const owner = await createOwner();
    const phone = await renderSignedInApp(owner);
    await sharePdf(phone, FIRST_AID_PAGE);
    await enterText('Title', 'First');

    phone.pdfSource.receivePdf({
      fileName: 'Second.pdf',
      bytes: await createPdf({ pageCount: 2 }),
    });
    await screen.findByPlaceholderText('Second');
    await leaveScreen('Save');
    await pressButton('Save');

    expect(await waitForUpload(owner)).toMatchObject({ title: 'First', pageCount: 1 });
  });

  it('says what to do when the file cannot be read', async () => {
    const phone = await renderSignedInApp(await createOwner());

    phone.pdfSource.receiveUnreadablePdf();

    expect(await screen.findByText(/^The other app did not hand the file over/)).toBeOnTheScreen();
  });
});

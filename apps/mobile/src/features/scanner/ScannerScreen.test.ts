import { screen, waitFor } from '@testing-library/react-native';
import { createOwner, createPosition, downloadOriginal, type Owner } from '../../../test/api-owner';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { createJpeg, createPdf } from '../../../test/fixtures/files';
import { renderSignedInApp, restartApp } from '../../../test/render-app';
import {
  createJpegs,
  importPdf,
  scanImages,
  startScan,
  waitForUpload,
} from '../../../test/scanner/scanner-actions';
import { leaveScreen, openTab, pressButton } from '../../../test/user-actions';

let owner: Owner;
let positionId: string;
let phone: FakePlatform;

beforeEach(async () => {
  owner = await createOwner();
  positionId = (await createPosition(owner, { title: 'Electrician' })).id;
  phone = await renderSignedInApp(owner);
});

async function saveScan(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Save');
}

describe('capture', () => {
  it('offers scanning once the permission is granted in the settings', async () => {
    phone.camera.setPermission('denied');
    await pressButton('Scan document');
    await pressButton('Open settings');

    phone.camera.setPermission('granted');
    phone.device.setAppState('active');

    expect(await screen.findByRole('button', { name: 'Scan pages' })).toBeEnabled();
  });

  it('falls back to the camera and says that cropping is off', async () => {
    phone.camera.setScannerAvailable(false);

    await startScan(phone, await createJpegs(1));

    expect(screen.getByText('Page 1')).toBeOnTheScreen();
    expect(screen.getByText(/automatic cropping is off/)).toBeOnTheScreen();
  });

  it('adds photos from the library without the camera permission', async () => {
    phone.camera.setPermission('denied');
    phone.camera.setNextImages(await createJpegs(2));
    await pressButton('Scan document');

    await pressButton('Add photos');

    expect(await screen.findByText('Page 2')).toBeOnTheScreen();
  });

  it('keeps the pages past the limit for a second document', async () => {
    await startScan(phone, await createJpegs(32));
    expect(screen.getByText(/^This scan has 32 pages. The limit is 30/)).toBeOnTheScreen();

    await saveScan();
    expect(await waitForUpload(owner)).toMatchObject({ pageCount: 30 });
    await saveScan();

    expect(await waitForUpload(owner, 2)).toMatchObject({ pageCount: 2 });
  });

  it('goes from "Save and scan next" straight to the next review, for the same position', async () => {
    await pressButton(/Electrician/);
    await pressButton('Add document');
    await scanImages(phone, await createJpegs(1));
    await pressButton('Continue');
    phone.camera.setNextImages(await createJpegs(2));

    await pressButton('Save and scan next');
    await pressButton('Save');

    expect(await waitForUpload(owner, 2)).toMatchObject({ pageCount: 2, positionId });
  });
});

describe('the draft', () => {
  it.each([
    ['Move page 3 up', '/Rotate 0 /Width 100 /Rotate 0 /Width 300 /Rotate 0 /Width 200'],
    ['Move page 1 down', '/Rotate 0 /Width 200 /Rotate 0 /Width 100 /Rotate 0 /Width 300'],
    ['Rotate page 2', '/Rotate 0 /Width 100 /Rotate 90 /Width 200 /Rotate 0 /Width 300'],
    ['Delete page 2', '/Rotate 0 /Width 100 /Rotate 0 /Width 300'],
  ])('applies %j to the saved PDF', async (buttonName, expectedEntries) => {
    await startScan(
      phone,
      await Promise.all([100, 200, 300].map((width) => createJpeg({ width }))),
    );

    await pressButton(buttonName);
    await saveScan();

    const pdf = await downloadOriginal(owner, (await waitForUpload(owner)).id);
    const entries = pdf.toString('latin1').match(/\/(Rotate|Width) \d+/g);
    expect(entries?.join(' ')).toBe(expectedEntries);
  });

  it("keeps 20 pages and their position through the app's termination", async () => {
    await pressButton(/Electrician/);
    await pressButton('Add document');
    await scanImages(phone, await createJpegs(20));

    await restartApp(phone);
    await openTab('Vault');
    await pressButton('Finish scan');
    await saveScan();

    expect(await waitForUpload(owner)).toMatchObject({ pageCount: 20, positionId });
  });

  it.each([
    { isDiscarded: true, expectedText: 'Scan or import a document' },
    { isDiscarded: false, expectedText: 'Pages from your unfinished scan are still here.' },
  ])(
    'follows the answer isDiscarded $isDiscarded on leaving',
    async ({ isDiscarded, expectedText }) => {
      await startScan(phone, await createJpegs(1));
      phone.dialogs.queueAnswer(isDiscarded);

      await leaveScreen('Continue');
      await pressButton('Scan document');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('is empty after saving, without a question', async () => {
    await startScan(phone, await createJpegs(1));
    await pressButton('Continue');

    await pressButton('Save and scan next');

    expect(await screen.findByText('Scan or import a document')).toBeOnTheScreen();
    expect(phone.dialogs.confirmations).toEqual([]);
  });

  it('can be saved after a full disk made the first attempt fail', async () => {
    await startScan(phone, await createJpegs(2));
    await pressButton('Continue');
    await screen.findByLabelText('Title');
    phone.disk.setFull(true);
    await pressButton('Save');
    await screen.findByText(/^Your phone’s storage is full/);

    phone.disk.setFull(false);
    await pressButton('Save');

    expect(await waitForUpload(owner)).toMatchObject({ pageCount: 2 });
  });
});

describe('plaintext', () => {
  it('is gone after saving', async () => {
    await startScan(phone, await createJpegs(2));

    await saveScan();
    await waitForUpload(owner);

    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
  });

  it('is gone after leaving Document Review during recognition', async () => {
    const releaseResults = phone.textRecognizer.holdResults();
    await startScan(phone, await createJpegs(2));
    await pressButton('Continue');

    await leaveScreen('Save');
    releaseResults();

    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
  });
});

it('removes the failure of an import after a successful scan', async () => {
  await pressButton('Scan document');
  phone.disk.setFull(true);
  await importPdf(phone, await createPdf());
  await screen.findByText(/^Your phone’s storage is full/);
  phone.disk.setFull(false);

  await scanImages(phone, await createJpegs(1));

  expect(screen.queryByText(/^Your phone’s storage is full/)).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { createDocument, createOwner } from '../api-owner';
import { createTesseractTextRecognizer } from '../fakes/tesseract-text-recognizer';
import { readSample } from '../fixtures/files';
import { createPhone, renderApp, renderSignedInApp, restartApp, storeSession } from '../render-app';
import { createJpegs, startScan, waitForUpload } from '../scanner/scanner-actions';
import { openTab, pressButton } from '../user-actions';

const RECOGNITION_TIMEOUT_MS = 90_000;

it('explains a denied camera permission and offers "Open settings" and "Import PDF"', async () => {
  const phone = await renderSignedInApp(await createOwner());
  phone.camera.setPermission('denied');

  await pressButton('Scan document');

  expect(await screen.findByText(/^Scanning paper needs the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import PDF' })).toBeEnabled();
});

it('prefills the issuer and the date 12.04.2024 of a scanned certificate', async () => {
  const owner = await createOwner();
  const phone = await createPhone();
  await storeSession(phone, owner);
  await renderApp({ ...phone, textRecognizer: createTesseractTextRecognizer(phone.disk) });

  await startScan(phone, [readSample('first-aid-certificate.jpg')]);
  await pressButton('Continue');
  await screen.findByText(/^Text read/, {}, { timeout: RECOGNITION_TIMEOUT_MS });

  expect(screen.getByLabelText('Issuer')).toHaveDisplayValue('Sanitätsschule Weserland gGmbH');
  expect(screen.getByLabelText('Issue date')).toHaveDisplayValue('12 Apr 2024');
  await pressButton('Save');
  expect(await waitForUpload(owner)).toMatchObject({ issueDate: '2024-04-12' });
});

it('opens the plans screen instead of saving a fourth document on the free tier', async () => {
  const owner = await createOwner();
  for (const title of ['First', 'Second', 'Third']) await createDocument(owner, { title });
  const phone = await renderSignedInApp(owner);
  await startScan(phone, await createJpegs(1));
  await pressButton('Continue');

  await pressButton('Save');

  expect(await screen.findByText(/The free plan holds 3 documents/)).toBeOnTheScreen();
  await restartApp(phone);
  await openTab('Vault');
  expect(await screen.findByText('3/3 documents')).toBeOnTheScreen();
});

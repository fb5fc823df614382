import { screen, waitFor } from '@testing-library/react-native';
import { createDocument, createOwner } from '../../../test/api-owner';
import { createPdf } from '../../../test/fixtures/files';
import { renderSignedInApp, restartApp } from '../../../test/render-app';
import { createJpegs, startScan } from '../../../test/scanner/scanner-actions';
import { renderProfileTab } from '../../../test/settings/account-actions';
import { openTab, pressButton } from '../../../test/user-actions';

const EXPORT_REQUEST = { path: '/v1/account/export' };

it('shares a ZIP with the original file', async () => {
  const owner = await createOwner();
  const pdf = await createPdf();
  await createDocument(owner, { pdf });
  const phone = await renderProfileTab(owner);
  phone.clock.setNow('2027-01-07T12:00:00+01:00');

  await pressButton(/^Export my data/);
  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));

  const [file] = phone.sharing.sharedFiles;
  expect(file).toMatchObject({
    fileName: 'career-vault-export-2027-01-07.zip',
    mimeType: 'application/zip',
  });
  expect(file?.bytes.includes(Buffer.from(pdf))).toBe(true);
});

it('shows a progress bar during the download', async () => {
  const phone = await renderProfileTab(await createOwner());
  const heldRequest = phone.network.holdRequest(EXPORT_REQUEST);

  await pressButton(/^Export my data/);
  await heldRequest.arrival;

  expect(screen.getByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
});

it('renders the progress bar outside the button, where VoiceOver can reach it', async () => {
  const phone = await renderProfileTab(await createOwner());
  const heldRequest = phone.network.holdRequest(EXPORT_REQUEST);

  await pressButton(/^Export my data/);
  await heldRequest.arrival;

  expect(screen.getByRole('button', { name: /^Export my data/ })).not.toContainElement(
    screen.getByRole('progressbar', { name: 'Export progress' }),
  );
});

it('opens the share sheet only when the user is back on the screen', async () => {
  const phone = await renderProfileTab(await createOwner());
  const heldRequest = phone.network.holdRequest(EXPORT_REQUEST);
  await pressButton(/^Export my data/);
  const progressBar = await screen.findByRole('progressbar', { name: 'Export progress' });
  await openTab('Timeline');

  heldRequest.release();
  await waitFor(() => expect(progressBar).toHaveAccessibilityValue({ now: 100 }));
  expect(phone.sharing.sharedFiles).toHaveLength(0);

  await openTab('Profile');
  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
});

it('says what the export will lack', async () => {
  const phone = await renderSignedInApp(await createOwner());
  await startScan(phone, await createJpegs(1));
  await restartApp(phone);
  await openTab('Profile');

  await pressButton(/^Export my data/);

  await waitFor(() =>
    expect(phone.dialogs.confirmations[0]?.message).toBe(
      '1 scanned page is not in your vault yet.\n\nAn export contains only what is backed up.',
    ),
  );
});

it('leaves no file after a failed download', async () => {
  const phone = await renderProfileTab(await createOwner());
  phone.network.respondWithStatus(EXPORT_REQUEST, 500, { code: 'internal_error', message: '' });

  await pressButton(/^Export my data/);
  await screen.findByText(/^Something went wrong on our side/);

  expect(phone.disk.listFiles()).toEqual([]);
});

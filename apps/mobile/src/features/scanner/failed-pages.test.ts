import { screen, waitFor } from '@testing-library/react-native';
import { createOwner } from '../../../test/api-owner';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { createJpeg } from '../../../test/fixtures/files';
import { createSignedInPhone, renderApp, renderSignedInApp } from '../../../test/render-app';
import { createJpegs } from '../../../test/scanner/scanner-actions';
import { leaveScreen, pressButton } from '../../../test/user-actions';

async function captureImages(phone: FakePlatform, images: Uint8Array[]): Promise<void> {
  phone.camera.setNextImages(images);
  await pressButton('Scan document');
  await pressButton('Scan pages');
}

describe('pages that a full disk refuses', () => {
  const FAILURE_TITLE = '2 pages could not be added';
  let phone: FakePlatform;

  beforeEach(async () => {
    phone = await createSignedInPhone(await createOwner());
    async function scanPages(maxPageCount: number) {
      const result = await phone.camera.scanPages(maxPageCount);
      phone.disk.setFull(true);
      return result;
    }
    await renderApp({ ...phone, camera: { ...phone.camera, scanPages } });
    await captureImages(phone, await createJpegs(2));
    await screen.findByText(FAILURE_TITLE);
  });

  it('are added by Retry once there is space', async () => {
    phone.disk.setFull(false);

    await pressButton('Retry');

    expect(await screen.findByText('Page 2')).toBeOnTheScreen();
  });

  it('are kept when the user declines to leave', async () => {
    phone.dialogs.queueAnswer(false);

    await leaveScreen(FAILURE_TITLE);

    expect(phone.dialogs.confirmations).toMatchObject([{ title: FAILURE_TITLE }]);
    expect(phone.disk.listFiles()).toHaveLength(2);
  });

  it('are deleted when the user confirms leaving', async () => {
    await leaveScreen(FAILURE_TITLE);

    await screen.findByText('Add first position');
    expect(phone.disk.listFiles()).toEqual([]);
  });

  it('are kept when the user cancels Discard', async () => {
    phone.dialogs.queueAnswer(false);

    await pressButton('Discard');

    expect(phone.dialogs.confirmations).toMatchObject([{ title: 'Discard 2 pages?' }]);
    expect(phone.disk.listFiles()).toHaveLength(2);
  });

  it('are deleted by Discard', async () => {
    await pressButton('Discard');

    await waitFor(() => expect(phone.disk.listFiles()).toEqual([]));
  });
});

describe('an unreadable image', () => {
  beforeEach(async () => {
    const phone = await renderSignedInApp(await createOwner());
    await captureImages(phone, [Buffer.from('not an image'), await createJpeg()]);
    await screen.findByText('1 page could not be added');
  });

  it('does not affect the pages after it', () => {
    expect(screen.getAllByText(/^Page \d/)).toHaveLength(1);
  });

  it('blocks "Continue" until it is discarded', async () => {
    expect(screen.queryByText('Continue')).toBeNull();

    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

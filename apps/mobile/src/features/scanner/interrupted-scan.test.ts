import { screen, waitFor } from '@testing-library/react-native';
import { createOwner, createPosition, type Owner } from '../../../test/api-owner';
import type { FakePlatform } from '../../../test/fakes/fake-platform';
import { renderApp, renderSignedInApp, restartApp, storeSession } from '../../../test/render-app';
import { createJpegs, waitForUpload } from '../../../test/scanner/scanner-actions';
import { pressButton } from '../../../test/user-actions';

let owner: Owner;
let positionId: string;
let phone: FakePlatform;

beforeEach(async () => {
  owner = await createOwner();
  positionId = (await createPosition(owner, { title: 'Electrician' })).id;
  phone = await renderSignedInApp(owner);
  phone.camera.setNextImages(await createJpegs(2));
  phone.camera.interruptNextScan();
  await pressButton(/Electrician/);
  await pressButton('Add document');
  await pressButton('Scan pages');
  await waitFor(async () => expect(await phone.camera.listScannedPages()).toHaveLength(2));
});

it('continues with the pages and the position of a scan that a termination interrupted', async () => {
  await restartApp(phone);

  await screen.findByRole('button', { name: 'Continue', disabled: false });
  await pressButton('Continue');
  await pressButton('Save');

  expect(await waitForUpload(owner)).toMatchObject({ pageCount: 2, positionId });
});

it('deletes the pages when another account opens', async () => {
  await screen.unmountAsync();
  await storeSession(phone, await createOwner());

  await renderApp(phone);

  await waitFor(async () => expect(await phone.camera.listScannedPages()).toEqual([]));
  expect(screen.queryByText('Page 1')).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createOwner } from '../../../test/api-owner';
import { createSignedInPhone, renderApp } from '../../../test/render-app';
import { createJpegs, startScan } from '../../../test/scanner/scanner-actions';
import { pressButton } from '../../../test/user-actions';

it('says that pages are being added while a second page is stored', async () => {
  const phone = await createSignedInPhone(await createOwner());
  const encodeJpeg = jest.fn(phone.imageEncoder.encodeJpeg);
  await renderApp({ ...phone, imageEncoder: { encodeJpeg } });
  await startScan(phone, await createJpegs(1));
  encodeJpeg.mockReturnValue(new Promise(() => undefined));
  phone.camera.setNextImages(await createJpegs(1));

  await pressButton('Scan more pages');

  expect(await screen.findByText('Adding pages…')).toBeOnTheScreen();
});

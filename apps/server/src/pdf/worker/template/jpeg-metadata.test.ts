import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createScanJpeg } from '../../../../test/pdf/create-scan';
import { stripJpegMetadata } from './jpeg-metadata';

const scan = await createScanJpeg({ seed: 1, pageIndex: 0 }, 200_000);
const createImage = () => sharp(scan).resize(100);

it.each([false, true])('removes EXIF and XMP with progressive %s', async (progressive) => {
  const jpeg = await createImage()
    .withExif({ IFD0: { Artist: 'Jane Doe' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Jane Doe</x:xmpmeta>')
    .jpeg({ progressive })
    .toBuffer();

  expect(stripJpegMetadata(jpeg)).toEqual(await createImage().jpeg({ progressive }).toBuffer());
});

it('removes a comment', async () => {
  const jpeg = await createImage().toBuffer();
  const comment = Buffer.from('\xff\xfe\x00\x06Jane', 'latin1');

  expect(
    stripJpegMetadata(Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)])),
  ).toEqual(jpeg);
});

it('removes a second image after the end of the first', async () => {
  const jpeg = await createImage().toBuffer();

  expect(stripJpegMetadata(Buffer.concat([jpeg, jpeg]))).toEqual(jpeg);
});

it('keeps the colour profile', async () => {
  const jpeg = await createImage().withIccProfile('p3').toBuffer();

  expect(await sharp(stripJpegMetadata(jpeg)).metadata()).toMatchObject({ hasProfile: true });
});

it.each([0, 3, 5, 700])('returns a JPEG truncated to %i bytes unchanged', (length) => {
  const truncated = scan.subarray(0, length);

  expect(stripJpegMetadata(truncated)).toEqual(truncated);
});

import jsQR from 'jsqr';
import sharp from 'sharp';
import { createQrPath } from './qr-path';

const IMAGE_SIZE = 300;

it('draws a code that decodes to its text', async () => {
  const url = 'https://vault.example.com/s/Zm9vYmFyLWJhei1xdXV4_w';
  const { pathData, moduleCount } = createQrPath(url);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="0 0 ${moduleCount} ${moduleCount}">
    <rect width="100%" height="100%" fill="white"/><path d="${pathData}"/></svg>`;

  const pixels = await sharp(Buffer.from(svg)).raw().toBuffer();

  expect(jsQR(new Uint8ClampedArray(pixels), IMAGE_SIZE, IMAGE_SIZE)?.data).toBe(url);
});

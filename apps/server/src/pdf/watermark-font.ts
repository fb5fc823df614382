import { createRequire } from 'node:module';
import { type Font, openSync } from 'fontkit';

export function loadWatermarkFont(): Font {
  const path = createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
  const font = openSync(path);
  if ('fonts' in font) throw new Error(`${path} is a font collection, expected one font`);
  return font;
}

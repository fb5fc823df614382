import { expect, it } from 'vitest';
import { drawOutlines } from './watermark-content';
import { loadWatermarkFont } from './watermark-font';

it('draws Arabic joined and from right to left', () => {
  const font = loadWatermarkFont();
  // From the left: final dal, medial meem, medial hah, initial meem.
  const presentationForms = '\ufeaa\ufee4\ufea4\ufee3';

  expect(drawOutlines(font, [{ text: 'محمد', direction: 'rtl' }])).toBe(
    drawOutlines(loadWatermarkFont(), [{ text: presentationForms, direction: 'ltr' }]),
  );
});

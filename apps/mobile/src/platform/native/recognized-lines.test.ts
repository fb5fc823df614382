import { convertMlKitLines, convertVisionLines } from './recognized-lines';

describe('convertVisionLines', () => {
  const image = { width: 1000, height: 2000 };
  const visionText = { text: 'Zeugnis', x: 0.1, y: 0.85, width: 0.5, height: 0.05 };

  it('converts bottom-left fractions to top-left pixels', () => {
    expect(convertVisionLines([{ ...visionText, words: [] }], image)).toEqual([
      { text: 'Zeugnis', frame: { left: 100, top: 200, width: 500, height: 100 } },
    ]);
  });

  it('converts the box of a word', () => {
    const words = [{ ...visionText, x: 0.2, width: 0.3 }];

    expect(convertVisionLines([{ ...visionText, words }], image)[0]).toHaveProperty('words', [
      { text: 'Zeugnis', frame: { left: 200, top: 200, width: 300, height: 100 } },
    ]);
  });
});

describe('convertMlKitLines', () => {
  const element = { text: 'Frau', frame: { left: 10, top: 20, width: 30, height: 40 } };

  it('keeps the text of a line that has no frame', () => {
    expect(convertMlKitLines([{ text: 'Gehaltsabrechnung', elements: [] }])).toEqual([
      { text: 'Gehaltsabrechnung', frame: { left: 0, top: 0, width: 0, height: 0 } },
    ]);
  });

  it('converts elements to words', () => {
    expect(convertMlKitLines([{ text: 'Frau', elements: [element] }])[0]).toHaveProperty('words', [
      { text: 'Frau', frame: { left: 10, top: 20, width: 30, height: 40 } },
    ]);
  });

  it('omits all words when an element has no frame', () => {
    const line = { text: 'Frau Weber', elements: [element, { text: 'Weber' }] };

    expect(convertMlKitLines([line])[0]).toHaveProperty('words', undefined);
  });
});

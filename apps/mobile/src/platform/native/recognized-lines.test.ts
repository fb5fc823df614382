import { convertMlKitLines, convertVisionLines } from './recognized-lines';

it("converts Vision's bottom-left fractions to top-left pixels", () => {
  const line = { text: 'Zeugnis', x: 0.1, y: 0.85, width: 0.5, height: 0.05 };

  expect(convertVisionLines([line], { width: 1000, height: 2000 })).toEqual([
    { text: 'Zeugnis', frame: { left: 100, top: 200, width: 500, height: 100 } },
  ]);
});

it('keeps the text of an ML Kit line that has no frame', () => {
  expect(convertMlKitLines([{ text: 'Gehaltsabrechnung' }])).toEqual([
    { text: 'Gehaltsabrechnung', frame: { left: 0, top: 0, width: 0, height: 0 } },
  ]);
});

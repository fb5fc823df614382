import { getPageFrame, scaleViewport, transformViewport } from './viewport';

const LAYOUT = { canvas: { width: 248, height: 416 }, image: { width: 1000, height: 2000 } };
const CENTER = { x: 0.5, y: 0.5 };

describe('getPageFrame', () => {
  it.each([
    ['portrait', { width: 1000, height: 2000 }, { left: 24, top: 8, width: 200, height: 400 }],
    ['landscape', { width: 2000, height: 1000 }, { left: 24, top: 158, width: 200, height: 100 }],
  ])('fits and centres a %s page', (_orientation, image, expected) => {
    expect(getPageFrame({ ...LAYOUT, image }, { zoom: 1, center: { x: 0, y: 0 } })).toEqual(
      expected,
    );
  });

  it.each([
    [
      { x: -5, y: -5 },
      { left: 24, top: 8 },
    ],
    [
      { x: 5, y: 5 },
      { left: -176, top: -392 },
    ],
  ])('stops a zoomed page at the margin for center %j', (center, expected) => {
    expect(getPageFrame(LAYOUT, { zoom: 2, center })).toMatchObject(expected);
  });
});

describe('scaleViewport', () => {
  it.each([
    [0.1, 1],
    [100, 8],
  ])('limits factor %d to zoom %d', (factor, expected) => {
    expect(scaleViewport({ zoom: 2, center: CENTER }, factor).zoom).toBe(expected);
  });
});

describe('transformViewport', () => {
  it('moves the page with one touch', () => {
    const viewport = transformViewport(
      LAYOUT,
      { zoom: 2, center: CENTER },
      [{ x: 124, y: 208 }],
      [{ x: 174, y: 108 }],
    );

    expect(viewport).toEqual({ zoom: 2, center: { x: 0.375, y: 0.625 } });
  });

  it('keeps the point between two touches fixed during a pinch', () => {
    const startTouches = [
      { x: 64, y: 108 },
      { x: 84, y: 108 },
    ];
    const touches = [
      { x: 34, y: 108 },
      { x: 114, y: 108 },
    ];

    const viewport = transformViewport(LAYOUT, { zoom: 1, center: CENTER }, startTouches, touches);

    expect(getPageFrame(LAYOUT, viewport)).toEqual({
      left: -126,
      top: -292,
      width: 800,
      height: 1600,
    });
  });
});

import { createBox, dragBoxPart, findBoxPart, findTappedBox } from './box-drag';

const BOX = { left: 0.25, top: 0.25, width: 0.5, height: 0.25 };
const ORIGIN = { x: 0, y: 0 };

describe('createBox', () => {
  it.each([
    [
      { x: 0.25, y: 0.25 },
      { x: 0.75, y: 0.5 },
    ],
    [
      { x: 0.75, y: 0.5 },
      { x: 0.25, y: 0.25 },
    ],
    [
      { x: 0.25, y: 0.5 },
      { x: 0.75, y: 0.25 },
    ],
  ])('gives the same box from %j to %j', (start, end) => {
    expect(createBox(start, end)).toEqual(BOX);
  });

  it('clips the box to the page', () => {
    expect(createBox({ x: -1, y: 0.5 }, { x: 2, y: 2 })).toEqual({
      left: 0,
      top: 0.5,
      width: 1,
      height: 0.5,
    });
  });

  it('centres a box of the minimum height on a horizontal stroke', () => {
    expect(createBox({ x: 0, y: 0.5 }, { x: 1, y: 0.5 })).toMatchObject({
      top: 0.496,
      height: 0.008,
    });
  });
});

describe('dragBoxPart', () => {
  it.each([
    ['body', { left: 0.375, top: 0.375, width: 0.5, height: 0.25 }],
    ['topLeft', { left: 0.375, top: 0.375, width: 0.375, height: 0.125 }],
    ['bottomRight', { left: 0.25, top: 0.25, width: 0.625, height: 0.375 }],
  ] as const)('moves the %s', (part, expected) => {
    expect(dragBoxPart(BOX, part, ORIGIN, { x: 0.125, y: 0.125 })).toEqual(expected);
  });

  it('keeps the size of a box that is moved against the edge', () => {
    expect(dragBoxPart(BOX, 'body', ORIGIN, { x: 2, y: -2 })).toEqual({
      ...BOX,
      left: 0.5,
      top: 0,
    });
  });

  it('flips a box whose corner passes the opposite one', () => {
    expect(dragBoxPart(BOX, 'bottomRight', ORIGIN, { x: -0.75, y: -0.5 })).toEqual({
      left: 0,
      top: 0,
      width: 0.25,
      height: 0.25,
    });
  });
});

describe('findBoxPart', () => {
  it.each([
    [{ x: 150, y: 103 }, 'body'],
    [{ x: 150, y: 125 }, 'body'],
    [{ x: 92, y: 92 }, 'topLeft'],
    [{ x: 220, y: 125 }, 'bottomRight'],
    [{ x: 150, y: 140 }, undefined],
  ])('maps %j to %s for a box that is 6 points high', (point, expected) => {
    expect(findBoxPart({ left: 100, top: 100, width: 100, height: 6 }, point)).toBe(expected);
  });
});

describe('findTappedBox', () => {
  const pageFrame = { left: 0, top: 0, width: 1000, height: 1000 };
  const box = { name: 'box', left: 0, top: 0.1, width: 1, height: 0.01 };
  const line = { name: 'line', left: 0, top: 0.11, width: 1, height: 0.01 };

  it.each([
    [85, 'box'],
    [112, 'box'],
    [118, 'line'],
    [160, undefined],
  ])('maps y %d to %s', (y, expected) => {
    expect(findTappedBox([box], [line], { x: 500, y }, pageFrame)?.name).toBe(expected);
  });
});

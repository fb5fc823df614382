import type { PdfDict } from '@libpdf/core';
import type { PageSize } from '../../pdf-processor';
import { getNumbers, type Resolver } from './objects';

export interface Box {
  left: number;
  bottom: number;
  width: number;
  height: number;
}

export interface PageGeometry {
  /** The visible area in the page's own coordinates. */
  box: Box;
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  displayedSize: PageSize;
}

/** US Letter, which viewers assume for a missing or empty MediaBox. */
const DEFAULT_MEDIA_BOX: Box = { left: 0, bottom: 0, width: 612, height: 792 };

/** `page` must hold its inherited attributes itself. */
export function getPageGeometry(page: PdfDict, resolve: Resolver): PageGeometry {
  const mediaBox = getBox(page, 'MediaBox', resolve) ?? DEFAULT_MEDIA_BOX;
  const box = intersectBoxes(mediaBox, getBox(page, 'CropBox', resolve) ?? mediaBox) ?? mediaBox;
  const quarterTurnCount = Math.trunc((page.getNumber('Rotate', resolve)?.value ?? 0) / 90);
  const rotationDegrees = (((quarterTurnCount % 4) + 4) % 4) * 90;
  const userUnit = page.getNumber('UserUnit', resolve)?.value ?? 1;
  const [width, height] =
    rotationDegrees % 180 === 0 ? [box.width, box.height] : [box.height, box.width];
  return {
    box,
    rotationDegrees,
    displayedSize: { width: width * userUnit, height: height * userUnit },
  };
}

/** Reads a rectangle given by any two opposite corners. Returns null if it is missing or empty. */
export function getBox(dict: PdfDict, key: string, resolve: Resolver): Box | null {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = getNumbers(dict, key, resolve);
  return createBox(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
}

/** Returns the bounds of the transformed box. An empty `matrix` is the identity. */
export function transformBox(box: Box, matrix: number[]): Box | null {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = matrix;
  const corners = [box.left, box.left + box.width].flatMap((x) =>
    [box.bottom, box.bottom + box.height].map((y) => ({ x, y })),
  );
  const xValues = corners.map(({ x, y }) => a * x + c * y + e);
  const yValues = corners.map(({ x, y }) => b * x + d * y + f);
  return createBox(
    Math.min(...xValues),
    Math.min(...yValues),
    Math.max(...xValues),
    Math.max(...yValues),
  );
}

export function formatTranslation(x: number, y: number): string {
  return formatTransform([1, 0, 0, 1, x, y]);
}

export function formatScaling(scaleX: number, scaleY: number): string {
  return formatTransform([scaleX, 0, 0, scaleY, 0, 0]);
}

/** A positive angle is anticlockwise. */
export function formatRotation(degrees: number): string {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return formatTransform([cosine, sine, -sine, cosine, 0, 0]);
}

/** Rounds to 6 decimals, since PDF numbers have no exponent notation. */
function formatTransform(matrix: number[]): string {
  return `${matrix.map((value) => Number(value.toFixed(6))).join(' ')} cm`;
}

function intersectBoxes(first: Box, second: Box): Box | null {
  return createBox(
    Math.max(first.left, second.left),
    Math.max(first.bottom, second.bottom),
    Math.min(first.left + first.width, second.left + second.width),
    Math.min(first.bottom + first.height, second.bottom + second.height),
  );
}

function createBox(left: number, bottom: number, right: number, top: number): Box | null {
  return right > left && top > bottom
    ? { left, bottom, width: right - left, height: top - bottom }
    : null;
}

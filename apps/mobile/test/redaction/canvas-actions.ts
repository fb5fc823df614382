import { fireEventAsync, screen } from '@testing-library/react-native';

const CANVAS = { width: 448, height: 1000 };
/** An A4 page that is centred in `CANVAS`. */
const PAGE_FRAME = { left: 24, top: 217, width: 400, height: 566 };

/** Fractions of the page while it is not zoomed. */
type PagePoint = [x: number, y: number];

function createTouch([x, y]: PagePoint) {
  const locationX = PAGE_FRAME.left + x * PAGE_FRAME.width;
  const locationY = PAGE_FRAME.top + y * PAGE_FRAME.height;
  return { locationX, locationY, pageX: locationX, pageY: locationY + 150 };
}

export async function layOutCanvas(): Promise<void> {
  const canvasArea = await screen.findByTestId('canvas-area');
  await fireEventAsync(canvasArea, 'layout', { nativeEvent: { layout: CANVAS } });
  await screen.findByRole('img', { name: /^Page \d/ });
}

export async function performGesture(starts: PagePoint[], ends: PagePoint[]): Promise<void> {
  await layOutCanvas();
  const events: [name: string, points: PagePoint[]][] = [
    ['responderGrant', starts],
    ['responderStart', starts],
    ['responderMove', ends],
    ['responderEnd', []],
    ['responderRelease', []],
  ];
  for (const [name, points] of events) {
    const touches = points.map(createTouch);
    const canvas = screen.getByRole('img', { name: /^Page \d/ });
    await fireEventAsync(canvas, name, { nativeEvent: { ...touches[0], touches } });
  }
}

export function dragOnPage(start: PagePoint, end: PagePoint): Promise<void> {
  return performGesture([start], [end]);
}

export function tapOnPage(point: PagePoint): Promise<void> {
  return dragOnPage(point, point);
}

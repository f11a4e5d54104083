import type { Point } from '@/schemas/recognition';
import { clamp, sizeOf, toFrame, type Bounds, type Box, type Size } from './geometry';

/**
 * The photo is drawn centred in its view, enlarged `scale` times and moved by `x` and `y` times its
 * `fit`. So the same part stays in view when a notice takes some of the view's height.
 */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

/** A view, and the size of the whole photo in it before any zoom. */
export interface Viewport {
  view: Size;
  fitted: Size;
  /** View points for each pixel of the photo. */
  fit: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_ZOOM = 8;
const MAX_OPENING_ZOOM = 2.5;
/** In view points. Coming closer than this would only hide a sign's arrows. */
const EASY_LINE_HEIGHT = 24;
/** Height over width. Shown whole, a longer receipt or screenshot is only a sliver. */
const SCROLL_SHAPE = 4;

export function viewportFor(view: Size, photo: Size): Viewport {
  const fit = Math.min(view.width / photo.width, view.height / photo.height);
  return { view, fit, fitted: { width: photo.width * fit, height: photo.height * fit } };
}

/** Keeps the photo's edges from being dragged into the view. */
export function keepInView({ scale, x, y }: Zoom, { view, fitted, fit }: Viewport): Zoom {
  'worklet';
  const spareX = Math.max(0, (fitted.width * scale - view.width) / 2 / fit);
  const spareY = Math.max(0, (fitted.height * scale - view.height) / 2 / fit);
  return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
}

/** Zooms while what lies under a point of the view stays there. */
export function zoomAt(zoom: Zoom, factor: number, point: Point, viewport: Viewport): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const x = (point[0] - viewport.view.width / 2) / viewport.fit;
  const y = (point[1] - viewport.view.height / 2) / viewport.fit;
  const change = scale / zoom.scale;
  return keepInView(
    { scale, x: x - (x - zoom.x) * change, y: y - (y - zoom.y) * change },
    viewport,
  );
}

export function toPhotoPoint(point: Point, zoom: Zoom, { view, fitted, fit }: Viewport): Point {
  'worklet';
  return [
    ((point[0] - view.width / 2 - zoom.x * fit) / zoom.scale + fitted.width / 2) / fit,
    ((point[1] - view.height / 2 - zoom.y * fit) / zoom.scale + fitted.height / 2) / fit,
  ];
}

/** Brings a distant sign or page closer, with all its text in view. A long one opens at its top. */
export function zoomOnto(text: Bounds, lineHeight: number, viewport: Viewport): Zoom {
  const { view, fitted, fit } = viewport;
  if (fitted.height > SCROLL_SHAPE * fitted.width) {
    const scale = Math.min(MAX_ZOOM, view.width / fitted.width);
    return keepInView({ scale, x: 0, y: Infinity }, viewport);
  }
  const { width, height } = sizeOf(text);
  const filling = Math.min(view.width / width, view.height / height) / fit;
  const scale = Math.min(MAX_OPENING_ZOOM, 0.92 * filling, EASY_LINE_HEIGHT / (lineHeight * fit));
  if (!(scale > 1.15)) return UNZOOMED;
  const x = (scale * (fitted.width / fit - text.left - text.right)) / 2;
  const y = (scale * (fitted.height / fit - text.top - text.bottom)) / 2;
  return keepInView({ scale, x, y }, viewport);
}

/** The nearest item within `reach` of a point, so that small print is as easy to tap as a button. */
export function nearestTo<Item>(
  point: Point,
  items: Item[],
  boxesOf: (item: Item) => Box[],
  reach: number,
) {
  const distanceTo = (box: Box) => {
    const [[x, y] = point] = toFrame(box, [point]);
    return Math.hypot(
      Math.max(0, Math.abs(x) - box.width / 2),
      Math.max(0, Math.abs(y) - box.height / 2),
    );
  };
  return items
    .map((item) => ({ item, distance: Math.min(...boxesOf(item).map(distanceTo)) }))
    .filter(({ distance }) => distance <= reach)
    .sort((a, b) => a.distance - b.distance)[0]?.item;
}

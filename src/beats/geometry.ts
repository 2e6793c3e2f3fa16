/**
 * Board coordinates are points at 100% zoom. A viewport maps them to the
 * canvas: `canvas = board * scale + offset`. Functions marked `worklet` also
 * run on the UI thread, and must be defined before the worklets that call them.
 */
import { z } from 'zod';

export const MIN_SCALE = 0.05;
export const MAX_SCALE = 2.5;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export const viewportSchema = z.object({
  x: z.number(),
  y: z.number(),
  scale: z.number().min(MIN_SCALE).max(MAX_SCALE),
});

export type Viewport = z.infer<typeof viewportSchema>;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

export function toBoardPoint(viewport: Viewport, point: Point): Point {
  'worklet';
  return {
    x: (point.x - viewport.x) / viewport.scale,
    y: (point.y - viewport.y) / viewport.scale,
  };
}

/** Multiplies the scale by `factor`, keeping the board still under `focus`. */
export function zoomViewport(
  viewport: Viewport,
  focus: Point,
  factor: number,
): Viewport {
  'worklet';
  const scale = clampValue(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
  const { x, y } = toBoardPoint(viewport, focus);
  return { x: focus.x - x * scale, y: focus.y - y * scale, scale };
}

/** Returns the last of `rects` that contains `point`, which is drawn on top. */
export function findTopRect<Item extends Rect>(
  rects: readonly Item[],
  point: Point,
): Item | null {
  'worklet';
  for (let index = rects.length - 1; index >= 0; index -= 1) {
    const { x, y, width, height } = rects[index];
    const isInColumn = point.x >= x && point.x <= x + width;
    if (isInColumn && point.y >= y && point.y <= y + height) {
      return rects[index];
    }
  }
  return null;
}

export function toBoardRect(viewport: Viewport, rect: Rect): Rect {
  return {
    ...toBoardPoint(viewport, rect),
    width: rect.width / viewport.scale,
    height: rect.height / viewport.scale,
  };
}

export function expandRect(rect: Rect, margin: number): Rect {
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}

export function isOverlapping(left: Rect, right: Rect): boolean {
  return (
    left.x < right.x + right.width &&
    right.x < left.x + left.width &&
    left.y < right.y + right.height &&
    right.y < left.y + left.height
  );
}

/** `rects` must not be empty. */
export function getBounds(rects: readonly Rect[]): Rect {
  return rects.reduce((bounds, rect) => {
    const x = Math.min(bounds.x, rect.x);
    const y = Math.min(bounds.y, rect.y);
    const right = Math.max(bounds.x + bounds.width, rect.x + rect.width);
    const bottom = Math.max(bounds.y + bounds.height, rect.y + rect.height);
    return { x, y, width: right - x, height: bottom - y };
  });
}

/** Shows `bounds` at the top of the canvas's `area`, enlarged to at most 100%. */
export function fitViewport(bounds: Rect, area: Rect): Viewport {
  const scale = clampValue(
    Math.min(area.width / bounds.width, area.height / bounds.height),
    MIN_SCALE,
    1,
  );
  const sideMargin = Math.max(0, (area.width - bounds.width * scale) / 2);
  return {
    x: area.x + sideMargin - bounds.x * scale,
    y: area.y - bounds.y * scale,
    scale,
  };
}

/** Pans by the least distance that brings `rect` into the canvas's `area`. */
export function revealRect(
  viewport: Viewport,
  rect: Rect,
  area: Rect,
): Viewport {
  const { scale } = viewport;
  const minX = area.x - rect.x * scale;
  const minY = area.y - rect.y * scale;
  return {
    x: clampValue(viewport.x, minX, minX + area.width - rect.width * scale),
    y: clampValue(viewport.y, minY, minY + area.height - rect.height * scale),
    scale,
  };
}

import fc from 'fast-check';
import { findFreePosition, getCardRect, groupIntoColumns } from './cardLayout';
import {
  findTopRect,
  fitViewport,
  getBounds,
  isOverlapping,
  revealRect,
  toBoardPoint,
  zoomViewport,
} from './geometry';
import { stepBeat } from './stepBeat';
import { createBeat } from './testing/fixtures';

const AREA = { x: 16, y: 16, width: 358, height: 680 };
const coordinate = fc.integer({ min: -2_000, max: 2_000 });
const point = fc.record({ x: coordinate, y: coordinate });

test('zooming keeps the board still under the focus, also at the limits', () => {
  const factor = fc.double({ min: 0.01, max: 100, noNaN: true });
  fc.assert(
    fc.property(point, point, factor, (offset, focus, zoomFactor) => {
      const viewport = { ...offset, scale: 0.8 };
      const expected = toBoardPoint(viewport, focus);

      const actual = toBoardPoint(
        zoomViewport(viewport, focus, zoomFactor),
        focus,
      );

      expect(actual.x).toBeCloseTo(expected.x);
      expect(actual.y).toBeCloseTo(expected.y);
    }),
    { seed: 1 },
  );
});

test('fitting brings every card into view', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), positions => {
      const rects = positions.map(position =>
        getCardRect(createBeat(position)),
      );

      const viewport = fitViewport(getBounds(rects), AREA);

      for (const rect of rects) {
        expect(revealRect(viewport, rect, AREA).x).toBeCloseTo(viewport.x);
        expect(revealRect(viewport, rect, AREA).y).toBeCloseTo(viewport.y);
      }
    }),
    { seed: 1 },
  );
});

test('a touch finds the upper of two stacked cards', () => {
  const rects = [createBeat(), createBeat({ x: 10 })].map(getCardRect);

  expect(findTopRect(rects, { x: 20, y: 20 })).toBe(rects[1]);
});

test('a new card goes below the card that is in its way', () => {
  const rect = getCardRect(createBeat({ x: 16, y: 16 }));

  expect(findFreePosition([rect], AREA, 80)).toEqual({
    x: 16,
    y: 16 + rect.height + 20,
  });
});

test('a new card is in view when no position is free', () => {
  const position = findFreePosition([AREA], AREA, 80);

  expect(findTopRect([AREA], position)).toBe(AREA);
});

test('moving a card down swaps it with the next one', () => {
  const beats = [createBeat({ title: 'A' }), createBeat({ title: 'B', y: 90 })];

  const positions = stepBeat(beats, beats[0], 'down');

  const moved = beats.map((beat, index) => ({ ...beat, ...positions[index] }));
  expect(groupIntoColumns(moved)[0].map(beat => beat.title)).toEqual([
    'B',
    'A',
  ]);
});

test('moving a card sideways covers no other card', () => {
  const beats = [createBeat(), createBeat({ x: 188 })];

  const [position] = stepBeat(beats, beats[0], 'right');

  const rect = getCardRect({ ...beats[0], ...position });
  expect(isOverlapping(rect, getCardRect(beats[1]))).toBe(false);
});

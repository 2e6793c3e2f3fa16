import type { Point, Rect } from '../src/beats/geometry';
import { createBeat } from '../src/beats/testing/fixtures';
import {
  type BoardDriver,
  getCenter,
  openBoard,
  showBoard,
} from './support/beatBoard';
import { expect, test } from './support/fixtures';

const TITLE = 'Sold twice';
const EMPTY_POINT = { x: 200, y: 600 };

let board: BoardDriver;
let before: Rect;

test.beforeEach(async ({ device }) => {
  board = await openBoard(device, 'INT. CAR - DAY', [
    createBeat({ title: 'Origin' }),
    createBeat({ title: TITLE, x: 100, y: 250 }),
  ]);
  before = await board.getCardRect(TITLE);
});

function expectNear(actual: Point, expected: Point, tolerance = 1.5) {
  const distance = Math.hypot(actual.x - expected.x, actual.y - expected.y);
  expect(distance, JSON.stringify({ actual, expected })).toBeLessThan(
    tolerance,
  );
}

async function pinch({ x, y }: Point, fromRadius: number, toRadius: number) {
  const getFingers = (radius: number) => [
    { x, y: y - radius },
    { x, y: y + radius },
  ];
  await board.touch.startMoving(
    getFingers(fromRadius),
    getFingers(fromRadius * 0.98),
    1,
  );
  for (let step = 1; step <= 8; step += 1) {
    await board.touch.moveTo(
      getFingers(fromRadius + ((toRadius - fromRadius) * step) / 8),
      1,
    );
  }
  await board.touch.release();
}

test('dragging moves a card, and only that card', async () => {
  const origin = await board.getCardRect('Origin');

  await board.dragCard(TITLE, { x: 60, y: 120 });

  expectNear(await board.getCardRect(TITLE), {
    x: before.x + 60,
    y: before.y + 120,
  });
  expectNear(await board.getCardRect('Origin'), origin);
});

test('a card follows the finger when zoomed out', async () => {
  await pinch(getCenter(before), 200, 110);
  const zoomed = await board.getCardRect(TITLE);

  await board.dragCard(TITLE, { x: 60, y: 120 });

  expect(zoomed.width).toBeLessThan(before.width * 0.8);
  expectNear(await board.getCardRect(TITLE), {
    x: zoomed.x + 60,
    y: zoomed.y + 120,
  });
});

test('a move can be undone', async ({ device }) => {
  await board.dragCard(TITLE, { x: 60, y: 120 });

  await device.tapButton('Undo move');

  expectNear(await board.getCardRect(TITLE), before);
});

test('the canvas pans with the finger', async () => {
  await board.touch.startMoving([EMPTY_POINT], [{ x: 200, y: 580 }]);
  const started = await board.getCardRect(TITLE);

  await board.touch.moveTo([{ x: 150, y: 480 }]);

  expectNear(await board.getCardRect(TITLE), {
    x: started.x - 50,
    y: started.y - 100,
  });
});

test('the canvas keeps moving after a flick', async () => {
  await board.touch.startMoving([EMPTY_POINT], [{ x: 200, y: 580 }]);
  for (let y = 574; y >= 520; y -= 6) {
    await board.touch.moveTo([{ x: 200, y }], 1);
  }

  await board.touch.release();

  expect((await board.getCardRect(TITLE)).y).toBeLessThan(before.y - 100);
});

test('a pinch zooms about the fingers', async () => {
  await pinch(getCenter(before), 80, 170);

  const after = await board.getCardRect(TITLE);
  expect(after.width).toBeGreaterThan(before.width * 1.5);
  expectNear(getCenter(after), getCenter(before), 12);
});

test('the viewport is remembered', async ({ device }) => {
  await pinch(EMPTY_POINT, 150, 90);
  const zoomed = await board.getCardRect(TITLE);

  await device.tapButton('Back');
  await showBoard(device);

  expect(zoomed.width).toBeLessThan(before.width);
  expectNear(await board.getCardRect(TITLE), zoomed);
});

test('"Fit" brings every card into view', async ({ device }) => {
  await pinch(getCenter(before), 80, 200);
  await expect(board.getCard('Origin')).not.toBeInViewport();

  await device.tapButton(/^Fit all cards/);

  await expect(board.getCard('Origin')).toBeInViewport({ ratio: 1 });
  await expect(board.getCard(TITLE)).toBeInViewport({ ratio: 1 });
});

test('a long-press edits a card', async ({ page }) => {
  await board.longPressCard(TITLE);
  await board.tapSheetButton('Edit');
  await page.getByLabel('Title', { exact: true }).fill('Refund');
  await board.tapSheetButton('Save');

  await expect(board.getCard('Refund')).toBeVisible();
});

test('a long-press deletes a card, which can be undone', async ({ device }) => {
  await board.longPressCard(TITLE);
  await board.tapSheetButton('Delete');
  await expect(board.getCard(TITLE)).toBeHidden();

  await device.tapButton('Undo');

  expectNear(await board.getCardRect(TITLE), before);
});

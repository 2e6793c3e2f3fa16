import { expect, type Locator } from '@playwright/test';
import type { Beat } from '../../src/beats/beat';
import { BoardRepository } from '../../src/beats/BoardRepository';
import type { Point, Rect } from '../../src/beats/geometry';
import type { Device } from './Device';
import { ScriptEditor } from './editor';
import { openScript, signInWithData } from './library';
import { Touchscreen } from './Touchscreen';

export const SCRIPT_TITLE = 'Night Train';

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the Beat Board that is open on `device`. */
export class BoardDriver {
  readonly cards: Locator;
  readonly editor: ScriptEditor;

  constructor(
    private readonly device: Device,
    readonly touch: Touchscreen,
  ) {
    this.cards = device.page.getByTestId('beat-card');
    this.editor = new ScriptEditor(device.page);
  }

  getCard(title: string): Locator {
    return this.cards.filter({
      has: this.device.page.getByText(title, { exact: true }),
    });
  }

  /** Waits until the card is at rest, and returns its rectangle on the screen. */
  async getCardRect(title: string): Promise<Rect> {
    return this.getCard(title).evaluate(async card => {
      let previous = '';
      for (let stillFrameCount = 0; stillFrameCount < 5;) {
        await new Promise(requestAnimationFrame);
        const current = JSON.stringify(card.getBoundingClientRect());
        stillFrameCount = current === previous ? stillFrameCount + 1 : 0;
        previous = current;
      }
      return JSON.parse(previous);
    });
  }

  async tapCard(title: string): Promise<void> {
    const center = getCenter(await this.getCardRect(title));
    await Promise.all([this.touch.press(center), this.touch.release()]);
  }

  async dragCard(title: string, distance: Point): Promise<void> {
    const { x, y } = getCenter(await this.getCardRect(title));
    const target = { x: x + distance.x, y: y + distance.y };
    await this.touch.startMoving([{ x, y }], [target]);
    await this.touch.release();
  }

  async longPressCard(title: string): Promise<void> {
    await this.touch.press(getCenter(await this.getCardRect(title)));
    await expect(this.device.page.getByRole('dialog')).toBeVisible();
    await this.touch.release();
  }

  /** Taps a button of the topmost sheet. */
  async tapSheetButton(name: string | RegExp): Promise<void> {
    await this.device.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .last()
      .click();
  }

  async waitUntilSheetCloses(): Promise<void> {
    await expect(this.device.page.getByTestId('overlay-backdrop')).toHaveCount(
      0,
    );
  }
}

/** From the Editor. */
export async function showBoard(device: Device): Promise<BoardDriver> {
  await device.tapButton('Beats');
  await expect(
    device.page.getByRole('button', { name: 'Add card' }),
  ).toBeVisible();
  return new BoardDriver(device, await Touchscreen.attach(device.page));
}

/** Signs in with one script that has `beats`, and opens its board. */
export async function openBoard(
  device: Device,
  text: string,
  beats: Beat[] = [],
): Promise<BoardDriver> {
  await signInWithData(device, async ({ storage }) => {
    const { id } = storage.createScript({ title: SCRIPT_TITLE, text });
    const boards = new BoardRepository(storage, () => undefined);
    (await boards.openBoard(id)).putBeats(beats);
  });
  await openScript(device.page, SCRIPT_TITLE);
  return showBoard(device);
}

import type { CDPSession, Page } from '@playwright/test';
import type { Point } from '../../src/beats/geometry';

const FRAME_DURATION_MS = 16;

/** Sends real touch events, with any number of fingers. */
export class Touchscreen {
  private fingers: Point[] = [];
  /** Events carry their own time, so velocities do not depend on the machine. */
  private timeMs = 0;

  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<Touchscreen> {
    return new Touchscreen(await page.context().newCDPSession(page));
  }

  press(...fingers: Point[]): Promise<void> {
    this.timeMs = Math.max(this.timeMs, Date.now());
    return this.dispatchEvent('touchStart', fingers);
  }

  /** Presses and moves in one burst, which is never taken for a long-press. */
  async startMoving(from: Point[], to: Point[], stepCount = 8): Promise<void> {
    await Promise.all([this.press(...from), this.moveTo(to, stepCount)]);
  }

  async moveTo(targets: Point[], stepCount = 8): Promise<void> {
    const origins = this.fingers;
    await Promise.all(
      Array.from({ length: stepCount }, (_, step) =>
        this.dispatchEvent(
          'touchMove',
          origins.map(({ x, y }, index) => ({
            x: x + ((targets[index].x - x) * (step + 1)) / stepCount,
            y: y + ((targets[index].y - y) * (step + 1)) / stepCount,
          })),
        ),
      ),
    );
  }

  release(): Promise<void> {
    return this.dispatchEvent('touchEnd', []);
  }

  private async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    fingers: Point[],
  ): Promise<void> {
    this.fingers = fingers;
    this.timeMs += FRAME_DURATION_MS;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
      timestamp: this.timeMs / 1_000,
    });
  }
}

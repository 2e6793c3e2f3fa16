import { expect, type Locator } from '@playwright/test';
import type { Device } from './Device';

export async function allowMicrophone({ page }: Device): Promise<void> {
  await page.context().grantPermissions(['microphone']);
}

/** Granting no permission denies them all. */
export async function denyMicrophone({ page }: Device): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

export async function openRecorder(device: Device): Promise<void> {
  await device.tapButton(/^Voice memos/);
  await expect(
    device.page.getByRole('heading', { name: 'Voice memos' }),
  ).toBeVisible();
}

/** Resolves when the timer shows at least `seconds`, which is below 60. */
export async function startRecording(
  device: Device,
  seconds: number,
): Promise<void> {
  await device.tapButton('Record');
  const timer = device.page.getByRole('timer');
  await expect
    .poll(async () => parseInt((await timer.innerText()).slice(2), 10), {
      intervals: [200],
      timeout: seconds * 1000 + 15_000,
    })
    .toBeGreaterThanOrEqual(seconds);
}

export async function recordMemo(device: Device, seconds = 3): Promise<void> {
  await startRecording(device, seconds);
  await device.tapButton('Stop recording');
}

export function getMemoRows({ page }: Device): Locator {
  return page.getByTestId('memo');
}

export async function waitForTranscript(device: Device): Promise<void> {
  await expect(getMemoRows(device).first()).toContainText('Done', {
    timeout: 60_000,
  });
}

/** Holds uploads back until the returned function is called. */
export async function suspendUploads({ page }: Device): Promise<() => void> {
  let resume = (): void => {};
  const resumed = new Promise<void>(resolve => (resume = resolve));
  await page.route('**/memos', async route => {
    await resumed;
    await route.fallback();
  });
  return resume;
}

export async function refuseUploads(
  { page }: Device,
  code: string,
): Promise<void> {
  await page.route('**/memos', route =>
    route.fulfill({ status: 422, json: { code, message: code } }),
  );
}

import { expect } from '@playwright/test';
import type { Device } from './Device';
import { ScriptEditor } from './editor';

/** From the Editor, opens the Languages and keyboard screen. */
export async function openLanguages(device: Device): Promise<void> {
  await device.tapButton('Script menu');
  await device.tapButton('Languages and keyboard');
  await expect(
    device.page.getByRole('heading', { name: 'Languages and keyboard' }),
  ).toBeVisible();
}

/** From the Editor, turns on phonetic typing and returns to the Editor. */
export async function enableLanguages(
  device: Device,
  languageNames: readonly string[],
  scope: 'Dialogue only' | 'Everything' = 'Dialogue only',
): Promise<void> {
  const { page } = device;
  await openLanguages(device);
  for (const name of languageNames) {
    await page.getByRole('switch', { name }).click();
  }
  await page.getByRole('radio', { name: scope }).click();
  await device.tapButton('Back');
  await expect(new ScriptEditor(page).content).toBeVisible();
}

import type { Page } from '@playwright/test';
import path from 'node:path';
import { buildDirectory } from '../../dev/stack/paths';
import { test as base } from './fixtures';

export { createAccount, expect, updateProfile } from './fixtures';

/** Long enough for a sheet to finish sliding in. */
const ANIMATION_DURATION_MS = 400;

interface Fixtures {
  theme: string;
  /** Saves build/screenshots/PROJECT/NAME.png. */
  capture(name: string, page?: Page): Promise<void>;
}

/** Runs in the page before the app, whose settings are in the same database. */
function storeTheme(theme: string): void {
  if (window !== window.top || location.protocol !== 'http:') {
    return;
  }
  const request = indexedDB.open('storage');
  request.onupgradeneeded = () =>
    request.result
      .createObjectStore('entries')
      .put(JSON.stringify({ theme }), 'v1/settings');
}

export const test = base.extend<Fixtures>({
  theme: ['light', { option: true }],
  context: async ({ context, theme }, provide) => {
    await context.addInitScript(storeTheme, theme);
    await provide(context);
  },
  capture: ({ page: defaultPage }, provide, testInfo) =>
    provide(async (name, page = defaultPage) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(
          buildDirectory,
          'screenshots',
          testInfo.project.name,
          `${name}.png`,
        ),
      });
    }),
});

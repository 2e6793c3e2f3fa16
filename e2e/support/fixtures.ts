import { test as base, expect, type BrowserContext } from '@playwright/test';
import { phoneOptions } from './browser';
import { Device } from './Device';

export {
  createAccount,
  getApiUrl,
  updateProfile,
  type Account,
} from './accounts';
export { Device, expect };

interface Fixtures {
  /** Runs on the test's `page`. Not yet launched. */
  device: Device;
  /** Returns another phone, with its own storage. */
  createDevice(): Promise<Device>;
  /** Uncaught exceptions of every device. A test fails when there is one. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  device: ({ page }, provide) => provide(new Device(page)),
  createDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext(phoneOptions);
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      return new Device(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

import { expect, type Page } from '@playwright/test';
import type { Account } from './accounts';

/** One phone: a browser context with its own storage, running the preview. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly previewUrl = String(process.env.E2E_PREVIEW_URL),
  ) {}

  /** Starts the app, optionally from a `sceneway://` link. A running app is killed without notice. */
  async launch(deepLink?: string): Promise<void> {
    if (this.page.url() !== 'about:blank') {
      // Unloading a page reports it as hidden, which would give the app time to save.
      await this.page.evaluate(() =>
        window.addEventListener(
          'visibilitychange',
          event => event.stopPropagation(),
          { capture: true },
        ),
      );
      await this.page.goto('about:blank');
    }
    await this.page.goto(
      deepLink ? `${this.previewUrl}/#${deepLink}` : this.previewUrl,
    );
  }

  /** Launches the app when it is not running, signs in and waits for the Library. */
  async signIn({ email, password }: Account): Promise<void> {
    const { page } = this;
    if (page.url() === 'about:blank') {
      await this.launch();
    }
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await expect(
      page.getByRole('heading', { name: 'Scripts', exact: true }),
    ).toBeVisible();
  }

  /** Airplane mode. The app's own files stay readable, as they are on a phone. */
  async goOffline(): Promise<void> {
    const context = this.page.context();
    // Chromium treats a page served by a route as public, and such a page must ask to reach loopback.
    await context.grantPermissions(['local-network-access']);
    await context.route(`${this.previewUrl}/**`, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    await context.setOffline(true);
  }

  async goOnline(): Promise<void> {
    const context = this.page.context();
    await context.setOffline(false);
    await context.unroute(`${this.previewUrl}/**`);
  }

  async setAppState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Taps the button whose accessible name is exactly `name`. */
  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** From the Library, imports `content` through the picker. */
  async importFile(name: string, content: string | Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.page
      .getByRole('button', { name: /^Import/ })
      .first()
      .click();
    await (
      await fileChooser
    ).setFiles({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }
}

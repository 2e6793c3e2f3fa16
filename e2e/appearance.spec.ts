import { createScript } from './support/editor';
import { createAccount, expect, test } from './support/fixtures';

test.beforeEach(async ({ device }) => {
  await device.signIn(await createAccount());
  await device.tapButton('Account');
  await device.tapButton(/^Appearance/);
});

test('the theme follows the system until one is chosen', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading', { name: 'Appearance' })).toHaveCSS(
    'color',
    'rgb(245, 245, 247)',
  );
});

test('a chosen theme is kept after a relaunch', async ({ device, page }) => {
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await device.tapButton('Back');
  await device.launch();
  await expect(
    page.getByRole('heading', { name: 'Scripts', exact: true }),
  ).toHaveCSS('color', 'rgb(43, 33, 24)');
});

test('the text size applies to the editor', async ({ device }) => {
  await device.tapButton('Larger text');
  await device.tapButton('Back');
  await device.tapButton('Back');
  const editor = await createScript(device, 'Rain.');
  await expect(editor.getLine('Rain.')).toHaveCSS('font-size', '17px');
});

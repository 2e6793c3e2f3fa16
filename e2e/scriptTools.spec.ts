import { expect, test, type Device } from './support/fixtures';
import { openImportedScript, openMenuItem } from './support/scriptTools';

const SCRIPT = `INT. MILL - DAY

Nila waits.

NILA (V.O.)
One two three.

EXT. YARD - NIGHT

RAVI
Four.
`;

async function enterNewName(device: Device, name: string): Promise<void> {
  await openMenuItem(device, 'Rename character');
  await device.tapButton(/^NILA/);
  await device.page.getByLabel('New name').fill(name);
}

test.describe('renaming a character', () => {
  test('changes the cues as one undo step', async ({ device, page }) => {
    const editor = await openImportedScript(device, SCRIPT);
    await enterNewName(device, 'நிலா');

    await device.tapButton('Rename');
    await editor.expectText(SCRIPT.replace('NILA', '@நிலா'));

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await device.tapButton('Undo');
    await editor.expectText(SCRIPT);
  });

  test('changes the mentions on request', async ({ device, page }) => {
    const editor = await openImportedScript(device, SCRIPT);
    await enterNewName(device, 'Devi');

    await page.getByRole('switch', { name: 'Also change 1 mention' }).click();
    await device.tapButton('Rename');

    await editor.expectText(
      SCRIPT.replace('NILA', 'DEVI').replace('Nila', 'Devi'),
    );
  });

  test('warns before two characters merge', async ({ device, page }) => {
    await openImportedScript(device, SCRIPT);

    await enterNewName(device, 'ravi');

    await expect(page.getByText('RAVI already speaks')).toBeVisible();
  });

  test('refuses a name with brackets', async ({ device, page }) => {
    const editor = await openImportedScript(device, SCRIPT);
    await enterNewName(device, 'Devi (old)');

    await device.tapButton('Rename');

    await expect(page.getByRole('alert')).toContainText(
      'can’t contain brackets',
    );
    await editor.expectText(SCRIPT);
  });
});

test.describe('the title page form', () => {
  test('writes the title keys and keeps unknown ones', async ({
    device,
    page,
  }) => {
    const editor = await openImportedScript(
      device,
      `Title: Salt\nSeries: Coast\n\n${SCRIPT}`,
    );
    await openMenuItem(device, 'Title page');
    await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Salt');

    await page.getByLabel('Author').pressSequentially('மீனா K');
    await page.getByLabel('Contact').fill('Chennai\nIndia');
    await device.tapButton('Back');

    await editor.expectText(
      `Title: Salt\nAuthor: மீனா K\nContact:\n    Chennai\n    India\nSeries: Coast\n\n${SCRIPT}`,
    );
  });

  test('keeps what was typed when the app is backgrounded and killed', async ({
    device,
    page,
  }) => {
    const editor = await openImportedScript(device, SCRIPT);
    await openMenuItem(device, 'Title page');
    await page.getByLabel('Title', { exact: true }).fill('Salt');

    await device.setAppState('background');
    await page.waitForTimeout(200);
    await device.launch();

    await editor.expectText(`Title: Salt\n\n${SCRIPT}`);
  });
});

test('statistics show the totals and shares', async ({ device, page }) => {
  await openImportedScript(device, SCRIPT);

  await openMenuItem(device, 'Statistics');

  await expect(page.getByTestId(/^total-/)).toHaveText([
    '1Page',
    '2Scenes',
    '15Words',
    '2Speaking parts',
  ]);
  await expect(page.getByTestId('bar')).toHaveText([
    'NILA3 words · 75%',
    'RAVI1 word · 25%',
    'MILL1 scene',
    'YARD1 scene',
  ]);
  await expect(page.getByTestId('slice')).toHaveText([
    'Interior1 · 50%',
    'Exterior1 · 50%',
    'Day1 · 50%',
    'Night1 · 50%',
  ]);
});

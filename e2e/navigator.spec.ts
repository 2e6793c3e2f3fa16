import { generateScript } from '../dev/generateScript';
import { expect, test } from './support/fixtures';
import {
  getSceneRows,
  openImportedScript,
  openNavigator,
} from './support/scriptTools';

const MILL = 'INT. MILL - DAY\n\n= She finds the key.\n\nNILA\nHere.';
const YARD = 'EXT. YARD - NIGHT\n\n@மீனா\nவா.';
const ROAD = 'EXT. ROAD - DAWN\n\nDust.';
const SCRIPT = `# Act one\n\n${MILL}\n\n${YARD}\n\n${ROAD}\n`;

test('the navigator lists sections, scenes and synopses', async ({
  device,
  page,
}) => {
  await openNavigator(await openImportedScript(device, SCRIPT));

  await expect(
    page.getByRole('button', { name: 'Section, Act one' }),
  ).toBeVisible();
  await expect(getSceneRows(device)).toHaveCount(3);
  await expect(getSceneRows(device, 'MILL')).toContainText(
    'She finds the key.',
  );
});

test('tapping a scene moves the caret to its heading', async ({ device }) => {
  const editor = await openImportedScript(device, SCRIPT);
  await openNavigator(editor);

  await getSceneRows(device, 'ROAD').click();

  await expect.poll(() => editor.getCaretOffset()).toBe(SCRIPT.indexOf(ROAD));
  await expect(getSceneRows(device)).toHaveCount(0);
});

test('the navigator opens at the caret in a 1,200-page script', async ({
  device,
  page,
}) => {
  const half = generateScript({ pageCount: 600 }).replace(/^Title.*\n\n/, '');
  const editor = await openImportedScript(
    device,
    `${half}\nINT. MIDPOINT - DAY\n\n${half}`,
  );
  await editor.moveCaretAfter('MIDPOINT');

  await openNavigator(editor);

  await expect(
    page.getByRole('button', { name: /MIDPOINT.*current position/ }),
  ).toBeInViewport();
  expect(await getSceneRows(device).count()).toBeLessThan(60);
});

test('text filters the scenes', async ({ device, page }) => {
  await openNavigator(await openImportedScript(device, SCRIPT));

  await page.getByLabel('Filter scenes').fill('KEY');

  await expect(getSceneRows(device)).toHaveText([/MILL/]);
});

test('a character filters the scenes', async ({ device }) => {
  await openNavigator(await openImportedScript(device, SCRIPT));

  await device.tapButton('Scenes where மீனா speaks');

  await expect(getSceneRows(device)).toHaveText([/YARD/]);
});

test('a filter with no match can be cleared', async ({ device, page }) => {
  await openNavigator(await openImportedScript(device, SCRIPT));
  await page.getByLabel('Filter scenes').fill('zzz');

  await device.tapButton('Show all scenes');

  await expect(getSceneRows(device)).toHaveCount(3);
});

test('a scene move is one undo step', async ({ device }) => {
  const editor = await openImportedScript(device, SCRIPT);
  await openNavigator(editor);

  await device.tapButton('Move scene 1');
  await device.tapButton('Move after: Scene 3, EXT. ROAD - DAWN');
  await editor.expectText(`# Act one\n\n${YARD}\n\n${ROAD}\n\n${MILL}\n`);

  await device.tapButton('Undo');
  await editor.expectText(SCRIPT);
});

test('a cancelled move changes nothing', async ({ device }) => {
  const editor = await openImportedScript(device, SCRIPT);
  await openNavigator(editor);

  await device.tapButton('Move scene 1');
  await device.tapButton('Cancel');
  await getSceneRows(device, 'ROAD').click();

  await editor.expectText(SCRIPT);
});

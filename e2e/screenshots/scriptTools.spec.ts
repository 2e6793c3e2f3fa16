import { generateScript } from '../../dev/generateScript';
import { sampleScript } from '../../dev/sampleScript';
import { openNewScript } from '../support/editor';
import { expect, test } from '../support/screenshots';
import {
  openImportedScript,
  openMenuItem,
  openNavigator,
} from '../support/scriptTools';

const LONG_HEADING =
  'INT./EXT. கலங்கரை விளக்கம், THE OLD KEEPER’S STAIRCASE - LATER THAT NIGHT #112A#';

test('navigator, renaming and title page', async ({
  device,
  page,
  capture,
}) => {
  const editor = await openImportedScript(
    device,
    `${sampleScript.fountain}\n${LONG_HEADING}\n`,
  );
  await editor.moveCaretAfter('Blue light');
  await openNavigator(editor);
  await capture('navigator');
  await device.tapButton('Move scene 2');
  await capture('navigator-moving');
  await device.tapButton('Cancel');
  await device.tapButton('Scenes where MEERA speaks');
  await capture('navigator-filtered');
  await page.getByLabel('Filter scenes').fill('harbour');
  await capture('navigator-no-match');
  await device.tapButton('Close');

  await openMenuItem(device, 'Rename character');
  await expect(page.getByRole('button', { name: /^MEERA/ })).toBeVisible();
  await capture('rename-list');
  await device.tapButton(/^MEERA/);
  await device.tapButton('Rename');
  await capture('rename-error');
  await page.getByLabel('New name').fill('Conductor');
  await capture('rename-merge');
  await device.tapButton('Close');

  await openMenuItem(device, 'Title page');
  await page.getByLabel('Author').fill('மீரா');
  await capture('title-page');
});

test('statistics', async ({ device, page, capture }) => {
  await openImportedScript(device, generateScript({ pageCount: 110 }));
  await openMenuItem(device, 'Statistics');
  await expect(page.getByTestId('total-pages')).toHaveText(/\d/);
  await capture('statistics');
  await page
    .getByRole('heading', { name: 'Scene length' })
    .evaluate(heading => heading.scrollIntoView());
  await capture('statistics-charts');
  await page
    .getByRole('button', { name: /^Show all/ })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('statistics-locations');
});

test('tools of an empty script', async ({ device, page, capture }) => {
  await openNavigator(await openNewScript(device));
  await capture('navigator-empty');
  await device.tapButton('Close');
  await openMenuItem(device, 'Rename character');
  await expect(page.getByText('No characters yet')).toBeVisible();
  await capture('rename-empty');
  await device.tapButton('Close');
  await openMenuItem(device, 'Statistics');
  await expect(page.getByText('Nothing to count yet')).toBeVisible();
  await capture('statistics-empty');
  await device.tapButton('Back to the script');
  await openMenuItem(device, 'Title page');
  await expect(page.getByLabel('Author')).toBeVisible();
  await capture('title-page-empty');
});

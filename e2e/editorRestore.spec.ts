import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateScript } from '../dev/generateScript';
import { openNewScript } from './support/editor';
import { expect, test } from './support/fixtures';

const MARKER = 'A lamp gutters.';
const longScript = [
  generateScript({ pageCount: 10 }),
  MARKER,
  generateScript({ pageCount: 10, seed: 2 }),
].join('\n\n');

test('a relaunch restores the caret and the scroll position', async ({
  device,
  page,
}) => {
  const editor = await openNewScript(device, longScript);
  await editor.moveCaretAfter(MARKER);
  await editor.hideKeyboard();
  await expect(page.getByText(/^Page (9|1\d) of \d+$/)).toBeVisible();
  await device.setAppState('background');
  await editor.waitUntilSaved();
  await device.launch();

  await expect(editor.getLine(MARKER)).toBeInViewport();
  expect(await editor.getCaretOffset()).toBe(
    longScript.indexOf(MARKER) + MARKER.length,
  );
});

test('typing continues after the WebView process ends', async ({
  device,
  page,
}) => {
  const editor = await openNewScript(device, 'One. Three.');
  await editor.moveCaretAfter('One.');
  const frameDetached = page.waitForEvent('framedetached');
  await page.locator('iframe').dispatchEvent('terminate');
  await frameDetached;
  await editor.type(' Two.');

  await editor.expectText('One. Two. Three.');
});

test('page breaks are numbered in the text', async ({ device }) => {
  const editor = await openNewScript(device, 'One.\n\n===\n\nTwo.');

  await expect(editor.getLine('Two.')).toHaveAttribute('data-page', '2');
});

test('Big Fish comes back unchanged after an edit and a relaunch', async ({
  device,
}) => {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  test.skip(!corpusDirectory, 'CORPUS_DIRECTORY is not set.');
  const script = readFileSync(
    path.join(String(corpusDirectory), 'big-fish/script.fountain'),
    'utf8',
  );
  const editor = await openNewScript(device, script);
  await editor.moveCaretAfter('There are some fish');
  await expect(editor.getLine('There are some fish').first()).toHaveClass(
    /dialogue/,
  );
  await editor.type('x');
  await editor.press('Backspace');
  await editor.waitUntilSaved();
  await device.launch();

  await editor.expectText(script.replaceAll('\r\n', '\n'));
});

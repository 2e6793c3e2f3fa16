import { sampleScript } from '../../dev/sampleScript';
import { openNewScript } from '../support/editor';
import { expect, test } from '../support/screenshots';

const KEYBOARD_HEIGHT_RATIO = 0.34;

const SCENE = `INT. SLEEPER CAR - NIGHT

Blue light. MEERA (30s) writes on her knee while the carriage sleeps.

CONDUCTOR
(whispering)
That berth was sold twice.

@மீரா
நான் இறங்க மாட்டேன்.

`;

const ALL_ELEMENTS = `Title: Night Train
Author: A. Writer

# Act one

= She will not give up her berth.

EXT. PLATFORM 4 - DAWN #12#

*Steam*, **soot** and _one_ lamp. [[Check the hour.]] /* A dog. */

ANU
No.

@דנה ^
חדר 12, עכשיו!

~Sleep, little engine

CUT TO:

===

>THE END<`;

test('typing', async ({ device, page, capture }) => {
  const editor = await openNewScript(device);
  // The window shrinks by the space that a system keyboard takes.
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({
    width,
    height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)),
  });
  await capture('editor-empty');

  await editor.paste(SCENE);
  await editor.type('ext. platform 4 -');
  await capture('editor-typing');

  await editor.hideKeyboard();
  await editor.tap('Find and replace');
  await page.getByLabel('Find', { exact: true }).fill('er');
  await capture('editor-find');
});

test('every element', async ({ device, capture }) => {
  const editor = await openNewScript(device, ALL_ELEMENTS);
  await editor.tap('More');
  await capture('editor-more');

  await editor.tap('Hide keyboard');
  await expect(editor.getLine('THE END')).toHaveAttribute('data-page', '2');
  await capture('editor-elements');
});

test('reading and menus', async ({ device, capture }) => {
  const editor = await openNewScript(device, sampleScript.fountain);
  await editor.moveCaretAfter('INT.');
  await editor.hideKeyboard();
  await device.goOffline();
  await capture('editor-reading');

  await editor.tap('Script menu');
  await capture('editor-menu');

  await device.tapButton(/^Edit scene as plain text/);
  await expect(device.page.getByLabel('Scene text')).toBeVisible();
  await capture('editor-plain-text');
});

test('landscape', async ({ device, page, capture }) => {
  const editor = await openNewScript(device, SCENE);
  await page.setViewportSize({ width: 844, height: 200 });
  await editor.type('int');
  await capture('editor-landscape');
});

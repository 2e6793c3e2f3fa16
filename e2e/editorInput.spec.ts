import { openNewScript } from './support/editor';
import { expect, test } from './support/fixtures';

const SPEECHES = [
  { language: 'Tamil', name: 'மீனா', line: 'வணக்கம்' },
  { language: 'Telugu', name: 'లక్ష్మి', line: 'నమస్కారం' },
  { language: 'Kannada', name: 'ಕಾವ್ಯ', line: 'ನಮಸ್ಕಾರ' },
  { language: 'Malayalam', name: 'അമ്മു', line: 'അവന്\u200d' },
  { language: 'Hindi', name: 'किरण', line: 'क्षमा' },
  { language: 'Arabic', name: 'ليلى', line: 'مرحبا' },
  { language: 'Hebrew', name: 'דנה', line: 'שלום' },
];

for (const { language, name, line } of SPEECHES) {
  test(`a cue and its dialogue are composed in ${language}`, async ({
    device,
  }) => {
    const editor = await openNewScript(device);
    await editor.tap('Character');
    await editor.compose(name);
    await editor.press('Enter');
    await editor.compose(line);

    await editor.expectText(`@${name}\n${line}`);
    await expect(editor.getLine(line)).toHaveClass(/dialogue/);
  });
}

test('a line takes the direction of its text', async ({ device }) => {
  const editor = await openNewScript(device, '@דנה\nחדר 12!\n\nRain.');

  await expect(editor.getLine('חדר')).toHaveCSS('direction', 'rtl');
  await expect(editor.getLine('Rain')).toHaveCSS('direction', 'ltr');
});

test('a Latin word is upper-cased after its composition', async ({
  device,
}) => {
  const editor = await openNewScript(device);
  await editor.tap('Scene Heading');
  await editor.compose('roof');
  await editor.expectText('.ROOF');

  await editor.type(' ');
  await editor.compose('top');
  await editor.expectText('.ROOF TOP');
});

test('a toolbar command keeps a composed word once', async ({ device }) => {
  const editor = await openNewScript(device);
  await editor.startComposition(['n', 'ni', 'nila']);
  await editor.tap('Character');
  await editor.type('\nGo.');

  await editor.expectText('NILA\nGo.');
});

test('a word that is still being composed is saved', async ({ device }) => {
  const editor = await openNewScript(device);
  await editor.startComposition(['வ', 'வா']);
  await editor.waitUntilSaved();
  await device.launch();

  await editor.expectText('வா');
});

test('an autocorrection keeps the type and the caret', async ({ device }) => {
  const editor = await openNewScript(device, 'NILA\nI saw teh');
  // Keyboards replace the word in the DOM, without any key event.
  await editor.getLine('teh').evaluate(line => {
    const text = line.firstChild!;
    getSelection()!.setBaseAndExtent(text, 6, text, 9);
    document.execCommand('insertText', false, 'the ');
  });

  await editor.expectText('NILA\nI saw the ');
  await expect(editor.getLine('I saw')).toHaveClass(/dialogue/);
  expect(await editor.getCaretOffset()).toBe('NILA\nI saw the '.length);
});

test('Enter as an input event follows the Enter rules', async ({ device }) => {
  const editor = await openNewScript(device, 'Rain.');
  await editor.content.evaluate(() => document.execCommand('insertParagraph'));
  await editor.expectText('Rain.\n\n');

  await editor.type('NILA');
  await editor.content.evaluate(() => document.execCommand('insertParagraph'));
  await editor.expectText('Rain.\n\nNILA\n');
});

test('Backspace as an input event deletes a forcing mark', async ({
  device,
}) => {
  const editor = await openNewScript(device, 'Rain.\n\n@');
  await editor.content.evaluate(() => document.execCommand('delete'));

  await editor.expectText('Rain.\n\n');
});

test('a word composed between two elements leaves both intact', async ({
  device,
}) => {
  const editor = await openNewScript(device, 'Dust falls.\n\nNILA\nGo.');
  await editor.moveCaretAfter('falls.\n');
  await editor.compose('Rain');
  await editor.type(' starts.');
  await editor.expectText('Dust falls.\n\nRain starts.\n\nNILA\nGo.');
});

import { openNewScript } from './support/editor';
import { expect, test } from './support/fixtures';
import { WRITING_SAMPLES } from './support/writingSamples';

for (const { language, name, words, direction } of WRITING_SAMPLES) {
  test(`${language}: a composed cue starts a speech`, async ({ device }) => {
    const editor = await openNewScript(device, 'Rain.\n\n');
    await editor.tap('Character');

    await editor.compose(name);
    await editor.press('Enter');
    await editor.compose(words[0]);

    await editor.expectText(`Rain.\n\n@${name}\n${words[0]}`);
    await expect(editor.getLine(name)).toHaveCSS('text-align', 'center');
  });

  test(`${language}: composed dialogue is written once and saved`, async ({
    device,
    page,
  }) => {
    const editor = await openNewScript(device, `@${name}\n`);

    await editor.compose(words[0]);
    await page.keyboard.insertText(' ');
    await editor.compose(words[1]);
    await editor.waitUntilSaved();
    await device.launch();

    await editor.expectText(`@${name}\n${words.join(' ')}`);
    await expect(editor.getLine(words[0])).toHaveCSS('direction', direction);
  });

  test(`${language}: switching the element mid-composition keeps the word once`, async ({
    device,
  }) => {
    const editor = await openNewScript(device, 'Rain.\n\n');
    await editor.startComposition([name.slice(0, 2), name]);

    await editor.tap('Character');

    await editor.expectText(`Rain.\n\n@${name}`);
  });
}

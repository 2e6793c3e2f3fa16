import { openBoard } from './support/beatBoard';
import { createScript, openNewScript, ScriptEditor } from './support/editor';
import { shareAs } from './support/exporting';
import { createAccount, expect, test, type Device } from './support/fixtures';
import { getScriptTitles, openScript, signInWithData } from './support/library';
import { WRITING_SAMPLES } from './support/writingSamples';

const SAMPLES = WRITING_SAMPLES.filter(({ language }) =>
  ['Tamil', 'Arabic'].includes(language),
);
/** Persian with a non-joiner, and Malayalam with a joiner. */
const TEXT_WITH_JOINERS = 'می\u200cخواهم അവന\u0d4d\u200d';

function signInWithTitles(device: Device, titles: string[]) {
  return signInWithData(device, ({ storage }) =>
    titles.forEach(title => storage.createScript({ title })),
  );
}

for (const { language, name, location, words } of SAMPLES) {
  const speech = `@${name}\n${words.join(' ')}`;
  const script = `INT. ${location} - DAY\n\n${speech}\n\nEXT. ROAD - NIGHT\n\nRain.\n\n`;

  test.describe(language, () => {
    test('a line switches to Character and back', async ({ device }) => {
      const editor = await openNewScript(device, `Rain.\n\n${name}`);

      await editor.tap('Character');
      await editor.expectText(`Rain.\n\n@${name}`);
      await editor.tap('Action');

      await editor.expectText(`Rain.\n\n${name}`);
    });

    test('a name is completed', async ({ device }) => {
      const editor = await openNewScript(device, script);

      await editor.compose(name.slice(0, 2));
      await editor.tap(name);

      await editor.expectText(`${script}@${name}`);
    });

    test('a location is completed', async ({ device }) => {
      const editor = await openNewScript(device, script);
      await editor.type('ext. ');

      await editor.compose(location.slice(0, 2));
      await editor.tap(location);

      await editor.expectText(`${script}EXT. ${location} - `);
    });

    test('the navigator filters by location', async ({ device, page }) => {
      const editor = await openNewScript(device, script);
      await editor.hideKeyboard();
      await device.tapButton('Scenes');

      await page.getByLabel('Filter scenes').fill(location);

      await expect(page.getByRole('button', { name: /^Scene \d/ })).toHaveText([
        new RegExp(location),
      ]);
    });

    test('a word is found and replaced', async ({ device, page }) => {
      const editor = await openNewScript(device, script);
      await editor.hideKeyboard();
      await device.tapButton('Find and replace');

      await page.getByLabel('Find', { exact: true }).fill(words[0]);
      await page.getByLabel('Replace with').fill(name);
      await device.tapButton('Replace all');

      await editor.expectText(script.replace(words[0], name));
    });

    test('statistics list the character and the location', async ({
      device,
      page,
    }) => {
      await openNewScript(device, script);

      await device.tapButton('Script menu');
      await device.tapButton('Statistics');

      await expect(page.getByText(name, { exact: true })).toBeVisible();
      await expect(page.getByText(location, { exact: true })).toBeVisible();
    });

    test('a card is linked to a heading and opens it', async ({
      device,
      page,
    }) => {
      const board = await openBoard(device, `Dark.\n\n${script}`);
      await device.tapButton('Add card');
      await page.getByRole('radio', { name: 'Scene' }).click();
      await page.getByLabel('Title', { exact: true }).fill(name);
      await board.tapSheetButton(/^Link to a scene/);
      await page.getByLabel('Search headings').fill(location.normalize('NFD'));
      await page.getByRole('radio', { name: location }).click();
      await board.tapSheetButton('Add to board');

      await device.tapButton('Open in editor');

      await expect
        .poll(() => board.editor.getCaretOffset())
        .toBe('Dark.\n\n'.length);
    });

    test('the Library finds a title', async ({ device, page }) => {
      await signInWithTitles(device, [location, name]);

      await page.getByLabel('Search scripts').fill(location.normalize('NFD'));

      await expect(getScriptTitles(page)).toHaveText([location]);
    });

    test('an exported file is named after the title', async ({ device }) => {
      await device.signIn(await createAccount());
      await device.importFile(`${location}.fountain`, script);
      await device.tapButton('Export');

      const file = await shareAs(device, 'Fountain');

      expect(file.name).toBe(`${location}.fountain`);
    });
  });
}

test('the Library sorts titles in the order of their script', async ({
  device,
  page,
}) => {
  const sortedTitles = ['கடல்', 'மழை', 'வீடு'];
  await signInWithTitles(device, ['மழை', 'கடல்', 'வீடு']);

  await device.tapButton(/^Sort by/);
  await page.getByRole('radio', { name: 'Title' }).click();

  await expect(getScriptTitles(page)).toHaveText(sortedTitles);
});

test('Find matches a canonically equivalent spelling', async ({
  device,
  page,
}) => {
  const editor = await openNewScript(device, 'கொஞ்சம்'.normalize('NFD'));
  await editor.hideKeyboard();
  await device.tapButton('Find and replace');

  await page.getByLabel('Find', { exact: true }).fill('கொஞ்சம்'.normalize('NFC'));

  await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
});

test('a cue is upper-cased in its Latin letters only', async ({ device }) => {
  const editor = await openNewScript(device, 'Rain.\n\nzoë иван ελένη');

  await editor.tap('Character');

  await editor.expectText('Rain.\n\n@ZOË иван ελένη');
});

for (const format of ['Fountain', 'FDX', 'TXT']) {
  test(`joiners survive editing and ${format} export`, async ({ device }) => {
    const editor = await openNewScript(device);
    await editor.compose(TEXT_WITH_JOINERS);
    await editor.waitUntilSaved();
    await device.tapButton('Export');

    const file = await shareAs(device, format);

    expect(file.bytes.toString()).toContain(TEXT_WITH_JOINERS);
  });
}

test('joiners survive sync', async ({ device, createDevice }) => {
  const account = await createAccount({ tier: 'pro' });
  await device.signIn(account);
  await createScript(device, TEXT_WITH_JOINERS);
  const otherDevice = await createDevice();

  await otherDevice.signIn(account);

  await openScript(otherDevice.page, 'Untitled');
  await new ScriptEditor(otherDevice.page).expectText(TEXT_WITH_JOINERS);
});

import { generateText } from './support/ai';
import { openNewScript } from './support/editor';
import { expect, test, type Device } from './support/fixtures';
import { enableLanguages, openLanguages } from './support/languages';

const CUE = 'NILA\n';

async function openDialogue(
  device: Device,
  languageNames = ['Tamil'],
  text = '',
) {
  const editor = await openNewScript(device, text);
  await enableLanguages(device, languageNames);
  await editor.type(CUE);
  return editor;
}

async function openWithEverything(device: Device) {
  const editor = await openNewScript(device);
  await enableLanguages(device, ['Tamil'], 'Everything');
  return editor;
}

for (const [language, latin, expected] of [
  ['Tamil', 'Vanakkam, eppadi irukeenga?', 'வணக்கம், எப்படி இருக்கீங்க?'],
  ['Telugu', 'Nenu intiki vastanu.', 'నేను ఇంటికి వస్తాను.'],
  ['Kannada', 'Namaskara, oota aytha?', 'ನಮಸ್ಕಾರ, ಊಟ ಆಯ್ತಾ?'],
  ['Malayalam', 'Enikku malayalam ariyilla.', 'എനിക്ക് മലയാളം അറിയില്ല.'],
  ['Hindi', 'Kya haal hai?', 'क्या हाल है?'],
]) {
  test(`${language} dialogue is typed in Latin letters, offline`, async ({
    device,
  }) => {
    const editor = await openNewScript(device);
    await device.goOffline();
    await enableLanguages(device, [language]);

    await editor.type(CUE + latin);

    await editor.expectText(CUE + expected);
  });
}

test('the strip shows five candidates and the Latin word', async ({
  device,
}) => {
  const editor = await openDialogue(device);

  await editor.type('vanakkam');

  await expect(editor.suggestions.first()).toHaveText('வணக்கம்');
  await expect(editor.suggestions.nth(5)).toHaveText('vanakkam');
  await editor.expectText(`${CUE}vanakkam`);
});

test('typing that outruns the word list keeps every word in order', async ({
  device,
  page,
}) => {
  let releaseWordList = () => {};
  const isReleased = new Promise<void>(resolve => (releaseWordList = resolve));
  await page.route('**/ta.bin', route =>
    isReleased.then(() => route.continue()),
  );
  const editor = await openDialogue(device);
  await editor.type(
    'naan nee avan aval amma appa akka thambi mazhai veedu oru.\nRain.',
  );

  releaseWordList();

  await editor.expectText(
    `${CUE}நான் நீ அவன் அவள் அம்மா அப்பா அக்கா தம்பி மழை வீடு ஒரு.\n\nRain.`,
  );
});

test('words that the keyboard composes are converted', async ({
  device,
  page,
}) => {
  const editor = await openDialogue(device);

  for (const word of ['romba', 'nandri']) {
    await editor.compose(word);
    await page.keyboard.insertText(' ');
  }

  await editor.expectText(`${CUE}ரொம்ப நன்றி `);
});

test('typing during an AI stream is converted, and the stream is not', async ({
  device,
}) => {
  const editor = await openDialogue(device);
  await editor.type('vaa.');
  await generateText(device, { prompt: '[slow]' });
  await expect(editor.getLine('He reads')).toBeVisible();

  await editor.moveCaretAfter('வா.');
  await editor.type(' romba nandri.');

  await expect
    .poll(() => editor.getText(), { timeout: 30_000 })
    .toMatch(
      /^NILA\nவா\. ரொம்ப நன்றி\.\n\nHe reads her ticket[^]*stutter and hold\.$/,
    );
});

test('Backspace restores the Latin word, and Space then keeps it', async ({
  device,
}) => {
  const editor = await openDialogue(device);
  await editor.type('Amma ');
  await editor.expectText(`${CUE}அம்மா `);

  await editor.press('Backspace');
  await editor.expectText(`${CUE}Amma`);
  await editor.type(' vaa ');

  await editor.expectText(`${CUE}Amma வா `);
});

test('a tapped candidate comes first after a relaunch', async ({ device }) => {
  const editor = await openDialogue(device);
  await editor.type('nila');
  await editor.tap('நீலா');
  await editor.expectText(`${CUE}நீலா `);
  await editor.press('ControlOrMeta+a');
  await editor.type(CUE);
  await editor.waitUntilSaved();

  await device.launch();
  await editor.type('nila');

  await expect(editor.suggestions.first()).toHaveText('நீலா');
});

test("the script's own words come first", async ({ device }) => {
  const editor = await openDialogue(device, ['Tamil'], 'நிலா waits.\n\n');

  await editor.type('nila ');

  await editor.expectText(`நிலா waits.\n\n${CUE}நிலா `);
});

test('one tap switches to Latin and back', async ({ device, page }) => {
  const editor = await openDialogue(device);
  const toggle = page.getByRole('switch', { name: 'Tamil typing' });

  await toggle.click();
  await expect(editor.content).toHaveAttribute('autocorrect', 'on');
  await editor.type('ticket ');
  await toggle.click();
  await expect(editor.content).toHaveAttribute('autocorrect', 'off');
  await editor.type('enga?');

  await editor.expectText(`${CUE}ticket எங்க?`);
});

test('a long press goes to the next language', async ({ device, page }) => {
  const editor = await openDialogue(device, ['Hindi', 'Tamil']);

  await page
    .getByRole('switch', { name: 'Tamil typing' })
    .click({ delay: 800 });
  await expect(
    page.getByRole('switch', { name: 'Hindi typing' }),
  ).toBeChecked();
  await editor.type('kya?');

  await editor.expectText(`${CUE}क्या?`);
});

test('with Everything, a cue typed in capitals stays a cue', async ({
  device,
}) => {
  const editor = await openWithEverything(device);

  await editor.type('MEERA\nvaa.');

  await editor.expectText('@மீரா\nவா.');
});

test('with Everything, a heading keeps its prefix and time', async ({
  device,
}) => {
  const editor = await openWithEverything(device);

  await editor.type('int. veedu - night\n');

  await editor.expectText('INT. வீடு - NIGHT\n\n');
});

test('a word list that fails to load leaves the words as typed', async ({
  device,
  page,
}) => {
  await page.route('**/ta.bin', route => route.abort());
  const editor = await openDialogue(device);

  await expect(
    page.getByText(/Couldn’t load the Tamil word list/),
  ).toBeVisible();
  await editor.type('vanakkam.');

  await editor.expectText(`${CUE}vanakkam.`);
});

test('the Account row names the languages', async ({ device, page }) => {
  await openNewScript(device);
  await enableLanguages(device, ['Tamil']);

  await device.tapButton('Back');
  await device.tapButton('Account');

  await expect(page.getByText('English · தமிழ்')).toBeVisible();
});

test('the spelling guide shows the candidates of a word', async ({
  device,
  page,
}) => {
  await openNewScript(device);
  await openLanguages(device);
  await page.getByRole('switch', { name: 'Malayalam' }).click();

  await page.getByLabel('Try a word').fill('Sukhamano?');

  await expect(page.getByRole('listitem').first()).toHaveText('സുഖമാണോ');
});

test('learned words can be forgotten', async ({ device, page }) => {
  const editor = await openDialogue(device);
  await editor.type('nila');
  await editor.tap('நீலா');
  await openLanguages(device);

  await device.tapButton(/^Forget learned words/);
  await device.tapButton('Forget');

  await expect(page.getByText('No learned words yet')).toBeVisible();
});

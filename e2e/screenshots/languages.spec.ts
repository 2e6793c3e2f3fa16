import { openNewScript } from '../support/editor';
import { enableLanguages, openLanguages } from '../support/languages';
import { expect, test } from '../support/screenshots';

test('Languages and keyboard', async ({ device, page, capture }) => {
  await openNewScript(device);
  await openLanguages(device);
  await capture('languages-off');

  await page.getByRole('switch', { name: 'Hindi' }).click();
  await page.getByRole('switch', { name: 'Tamil' }).click();
  await capture('languages-on');

  await page.getByLabel('Try a word').fill('kaadhal');
  await page
    .getByRole('heading', { name: 'Spelling guide' })
    .evaluate(heading => heading.scrollIntoView());
  await capture('languages-guide');

  await page.getByText(/^Any language works/).scrollIntoViewIfNeeded();
  await capture('languages-system-keyboard');
});

test('phonetic typing', async ({ device, page, capture }) => {
  const editor = await openNewScript(
    device,
    'INT. SLEEPER CAR - NIGHT\n\nBlue light. MEERA writes on her knee.\n\nCONDUCTOR\nThat berth was sold twice.\n\n',
  );
  await enableLanguages(device, ['Tamil']);
  await editor.type('MEERA\nNaan iranga maatten');
  await expect(editor.suggestions.first()).toHaveText('மாட்டேன்');
  await capture('phonetic-candidates');

  const toggle = page.getByRole('switch', { name: 'Tamil typing' });
  await editor.type('.\n');
  await toggle.click();
  await capture('phonetic-latin');

  await toggle.click();
  await capture('phonetic-outside-dialogue');
});

test('a word list that fails to load', async ({ device, page, capture }) => {
  await page.route('**/ta.bin', route => route.abort());
  await openNewScript(device);
  await enableLanguages(device, ['Tamil']);
  await capture('phonetic-load-failed');
});

test('right-to-left dialogue', async ({ device, capture }) => {
  await openNewScript(
    device,
    '.داخلي. القطار - ليل\n\nليلى تكتب على ركبتها بينما ينام الركاب.\n\n@ليلى\n(بهدوء)\nلن أنزل في المحطة 12.\n\n@דנה\nחדר 12, עכשיו!',
  );
  await capture('editor-right-to-left');
});

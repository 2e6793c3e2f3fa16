import { generateText, openAiSheet } from '../support/ai';
import { openNewScript } from '../support/editor';
import { expect, test } from '../support/screenshots';

const SCRIPT =
  'INT. SLEEPER CAR - NIGHT\n\nBlue light. MEERA (30s) writes on her knee while the carriage sleeps.\n\n' +
  'CONDUCTOR\n(whispering)\nThat berth was sold twice.\n\n@மீரா\nநான் இறங்க மாட்டேன்.';

test('AI generation', async ({ device, page, capture }) => {
  const editor = await openNewScript(device, SCRIPT, { aiUsedToday: 1 });
  await openAiSheet(device);
  await page
    .getByLabel('Your request')
    .fill('The conductor recognises her, but pretends not to.');
  await capture('ai-sheet');
  await device.tapButton('Close');
  await generateText(device, { prompt: '[slow]' });
  await expect(editor.getLine('Your father')).toBeVisible();
  await capture('ai-streaming');
  await device.tapButton('Stop');
  await capture('ai-result');
});

test('AI refusals', async ({ device, page, capture }) => {
  await openNewScript(device, 'Rain falls.', {
    aiUsedToday: 3,
    welcomeCredits: 0,
  });
  await openAiSheet(device);
  await capture('ai-limit');
  await page.getByRole('radio', { name: 'Rewrite dialogue' }).click();
  await device.goOffline();
  await capture('ai-offline');
});

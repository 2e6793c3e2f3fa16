import { fillField, revokeSessions } from './support/accountFlows';
import { createAccount, type ProfileFields } from './support/accounts';
import { generateText, openAiSheet } from './support/ai';
import { createScript, openNewScript } from './support/editor';
import { expect, test, type Device } from './support/fixtures';

const SCRIPT = 'INT. SLEEPER CAR - NIGHT\n\nMEERA\nThat berth is mine.';
const CONTINUATION =
  'He reads her ticket, then her face. His thumb covers the name.\n\n' +
  'CONDUCTOR\nYour father took this train every Friday.\n\nThe carriage lights stutter and hold.';
const REWRITE = 'Two tickets, one berth. Somebody sleeps standing up.';
const DAY_MS = 24 * 60 * 60 * 1000;

function openScript(device: Device, profile?: ProfileFields) {
  return openNewScript(device, SCRIPT, profile);
}

test('acceptance 6: a generation after the daily allowance costs one credit', async ({
  device,
  page,
}) => {
  const editor = await openScript(device, { aiUsedToday: 3 });
  await generateText(device);
  await editor.expectText(`${SCRIPT}\n\n${CONTINUATION}`);
  await openAiSheet(device);
  await expect(page.getByText('0 of 3 today · 29 credits')).toBeVisible();
});

test('acceptance 7: an exhausted allowance is refused and the script is unchanged', async ({
  device,
  page,
}) => {
  const editor = await openScript(device, {
    aiUsedToday: 3,
    welcomeCredits: 0,
  });
  const response = page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/ai/generate') &&
      candidate.request().method() === 'POST',
  );
  await generateText(device);
  expect((await response).status()).toBe(429);
  await expect(page.getByText('Daily limit reached')).toBeVisible();
  expect(await editor.getText()).toBe(SCRIPT);
});

test('acceptance 8: Stop keeps the partial text and one undo removes it', async ({
  device,
  page,
}) => {
  const editor = await openScript(device);
  await generateText(device, { prompt: '[slow]' });
  await expect(editor.getLine('He reads her')).toBeVisible();
  await device.tapButton('Stop');
  await expect(
    page.getByText('Stopped. The text so far is kept.'),
  ).toBeVisible();
  const partialText = (await editor.getText()).slice(`${SCRIPT}\n\n`.length);
  expect(
    CONTINUATION.startsWith(partialText) && partialText !== CONTINUATION,
  ).toBe(true);
  await editor.press('Control+z');
  await editor.expectText(SCRIPT);
});

test('the limit notice leads to the Upgrade screen', async ({
  device,
  page,
}) => {
  await openScript(device, { aiUsedToday: 3, welcomeCredits: 0 });
  await openAiSheet(device);
  await device.tapButton('Upgrade');
  await expect(page.getByText(/Yearly/).first()).toBeVisible();
});

test('offline, the sheet is disabled and says why', async ({
  device,
  page,
}) => {
  await openScript(device);
  await device.goOffline();
  await openAiSheet(device);
  await expect(page.getByText('AI needs a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('offline, the daily allowance returns at midnight UTC', async ({
  device,
  page,
}) => {
  await openScript(device, { aiUsedToday: 3 });
  await device.goOffline();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await openAiSheet(device);
  await expect(page.getByText('3 of 3 today · 30 credits')).toBeVisible();
});

test('after the sign-in has expired, the sheet leads to a new one', async ({
  device,
  page,
}) => {
  const account = await createAccount();
  await device.signIn(account);
  const editor = await createScript(device, SCRIPT);
  await revokeSessions(account);
  await openAiSheet(device);
  await device.tapButton('Sign in again');
  await fillField(device, 'Password', account.password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await generateText(device);
  await editor.expectText(`${SCRIPT}\n\n${CONTINUATION}`);
});

test('a stalled stream shows a toast', async ({ device, page }) => {
  await openScript(device);
  await page.route('**/ai/generate', () => new Promise(() => {}));
  await page.clock.install();
  await generateText(device);
  await expect(page.getByText('Writing…')).toBeVisible();
  await page.clock.fastForward('00:20');
  await expect(page.getByText(/^AI lost its connection/)).toBeVisible();
});

test('an over-long prompt is kept and cannot be sent', async ({
  device,
  page,
}) => {
  await openScript(device);
  await openAiSheet(device);
  await page.getByLabel('Your request').fill('x'.repeat(1001));
  await expect(
    page.getByText('Shorten your request to 1,000 characters.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('a mid-stream error shows a toast and is refunded', async ({
  device,
  page,
}) => {
  const editor = await openScript(device);
  await generateText(device, { prompt: '[error]' });
  await expect(
    page.getByText('AI couldn’t finish. You weren’t charged.'),
  ).toBeVisible();
  await editor.expectText(`${SCRIPT}\n\nHe reads her ticket,`);
  await openAiSheet(device);
  await expect(page.getByText('3 of 3 today · 30 credits')).toBeVisible();
});

test('an unreachable server shows a toast and changes nothing', async ({
  device,
  page,
}) => {
  const editor = await openScript(device);
  await page.route('**/ai/generate', route => route.abort());
  await generateText(device);
  await expect(page.getByText(/^AI lost its connection/)).toBeVisible();
  expect(await editor.getText()).toBe(SCRIPT);
});

test('text typed during a stream survives the undo of that stream', async ({
  device,
}) => {
  const editor = await openScript(device);
  await generateText(device, { prompt: '[slow]' });
  await expect(editor.getLine('He reads')).toBeVisible();
  await editor.moveCaretAfter('is mine.');
  await editor.type(' Go.');
  await device.tapButton('Stop');
  await device.tapButton('Undo AI text');
  await editor.expectText(`${SCRIPT} Go.`);
});

test('undo during a stream stops it and removes its text', async ({
  device,
  page,
}) => {
  const editor = await openScript(device);
  await generateText(device, { prompt: '[slow]' });
  await expect(editor.getLine('He reads')).toBeVisible();
  await editor.press('Control+z');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeHidden();
  await editor.expectText(SCRIPT);
});

test('a completed rewrite replaces the speech', async ({ device }) => {
  const editor = await openScript(device);
  await generateText(device, { mode: 'Rewrite dialogue' });
  await editor.expectText(SCRIPT.replace('That berth is mine.', REWRITE));
});

test('a failed rewrite keeps the original and the new text', async ({
  device,
}) => {
  const editor = await openScript(device);
  await generateText(device, { mode: 'Rewrite dialogue', prompt: '[error]' });
  await editor.expectText(`${SCRIPT}\nTwo tickets, one berth.`);
});

test('a rewrite that the length limit cut short keeps the original', async ({
  device,
  page,
}) => {
  const editor = await openScript(device);
  await generateText(device, { mode: 'Rewrite dialogue', prompt: '[length]' });
  await expect(page.getByText(/^Kept both/)).toBeVisible();
  await editor.expectText(`${SCRIPT}\n${REWRITE}`);
});

test('a speech that is edited during its rewrite is kept', async ({
  device,
}) => {
  const editor = await openScript(device);
  await generateText(device, { mode: 'Rewrite dialogue', prompt: '[slow]' });
  await editor.moveCaretAfter('That berth');
  await editor.type(' here');
  await editor.expectText(
    `${SCRIPT.replace('berth', 'berth here')}\n${REWRITE}`,
  );
});

test('Try again replaces the last result', async ({ device, page }) => {
  const editor = await openScript(device);
  await generateText(device);
  await device.tapButton('Try again');
  await expect(page.getByText('Added to your script')).toBeVisible();
  await editor.expectText(`${SCRIPT}\n\n${CONTINUATION}`);
  await openAiSheet(device);
  await expect(page.getByText('1 of 3 today · 30 credits')).toBeVisible();
});

test('Try again rewrites the same selection', async ({ device, page }) => {
  const editor = await openScript(device);
  const from = SCRIPT.indexOf('berth');
  await editor.select(from, from + 'berth'.length);
  await generateText(device, { mode: 'Rewrite dialogue' });
  await device.tapButton('Try again');
  await expect(page.getByText('Rewritten')).toBeVisible();
  await editor.expectText(SCRIPT.replace('berth', REWRITE));
});

test('Try again writes at the same position after the cursor has moved', async ({
  device,
  page,
}) => {
  const editor = await openScript(device);
  await generateText(device, { prompt: '[slow]' });
  await editor.moveCaretAfter('SLEEPER');
  await expect(editor.getLine('He reads')).toBeVisible();
  await device.tapButton('Stop');
  await device.tapButton('Try again');
  await expect(page.getByText('Writing…')).toBeVisible();
  await expect.poll(() => editor.getText()).toContain(`${SCRIPT}\n\nHe reads`);
});

test('Copy puts the generated text on the clipboard', async ({
  device,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openScript(device);
  await generateText(device);
  await device.tapButton('Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(CONTINUATION);
});

const WORDS = {
  Tamil: 'வணக்கம்',
  Telugu: 'నమస్తే',
  Kannada: 'ನಮಸ್ಕಾರ',
  Malayalam: 'നന്ദി',
  Hindi: 'क्षमा',
  Arabic: 'مرحبا',
  Hebrew: 'שלום',
};

for (const [language, word] of Object.entries(WORDS)) {
  test(`a word in ${language} composed during a stream arrives once`, async ({
    device,
  }) => {
    const editor = await openScript(device);
    await generateText(device, { prompt: '[slow]' });
    await editor.moveCaretAfter('SLEEPER CAR');
    await editor.startComposition([word.slice(0, 1), word.slice(0, 2)]);
    const { length } = await editor.getText();
    // Waits for a chunk, so that it arrives while the word is uncommitted.
    await expect
      .poll(async () => (await editor.getText()).length)
      .toBeGreaterThan(length);
    await editor.compose(word);
    await device.tapButton('Stop');
    await device.tapButton('Undo AI text');
    await editor.expectText(SCRIPT.replace('CAR', `CAR${word}`));
  });
}

test('a word composed at the insertion point is not interleaved with the stream', async ({
  device,
}) => {
  const editor = await openScript(device);
  await generateText(device, { prompt: '[slow]' });
  await expect(editor.getLine('He reads')).toBeVisible();
  await editor.moveCaretAfter('is mine.');
  await editor.compose(WORDS.Tamil);
  await expect(editor.getLine('Your father')).toBeVisible();
  await editor.expectText(`${SCRIPT}${WORDS.Tamil}\n\n${CONTINUATION}`);
});

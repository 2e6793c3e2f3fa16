import { openNewScript } from './support/editor';
import { expect, test } from './support/fixtures';

test('acceptance 4: scene heading completion', async ({ device }) => {
  const editor = await openNewScript(device);
  await editor.type('int');
  await expect(editor.suggestions.first()).toHaveText('INT.');

  await editor.tap('INT.');
  await editor.type('mill -');
  await expect(editor.suggestions).toContainText(['DAY', 'NIGHT']);

  await editor.tap('NIGHT');
  await editor.expectText('INT. MILL - NIGHT');
});

test('acceptance 5: toolbar element switch', async ({ device }) => {
  const editor = await openNewScript(device);
  await editor.type('nila');
  await editor.tap('Character');
  await expect(editor.getLine(/NILA/)).toHaveCSS('text-align', 'center');

  await editor.type('\nWait for me.');
  await expect(editor.getLine('Wait for me.')).toHaveClass(/dialogue/);
  await editor.expectText('NILA\nWait for me.');
});

test('every type of a speech is reachable by touch', async ({ device }) => {
  const editor = await openNewScript(device);
  await editor.tap('Character');
  await editor.type('nila\n');
  await editor.tap('Parenthetical');
  await editor.type('softly\nGo.\n');
  await editor.tap('More');
  await editor.tap('Transition');
  await editor.tap('CUT TO:');

  await editor.expectText('NILA\n(softly)\nGo.\n\nCUT TO:');
});

test('the More menu writes the other elements', async ({ device }) => {
  const editor = await openNewScript(device, 'INT. MILL\n\nA\nNo.\n\nB\nYes.');
  for (const [item, keys] of [
    ['Scene number', ''],
    ['Dual dialogue', ''],
    ['Line break', ''],
    ['Lyric', 'La\n'],
    ['Section', 'Two\n'],
    ['Synopsis', 'Plan\n'],
    ['Bold', 'b\n'],
    ['Italic', 'i\n'],
    ['Underline', 'u\n'],
    ['Note', 'n\n'],
    ['Boneyard', 'x\n'],
    ['Page break', ''],
    ['Centred', 'End'],
  ]) {
    await editor.tap('More');
    await editor.tap(item);
    await editor.type(keys);
  }

  await editor.expectText(
    'INT. MILL #1#\n\nA\nNo.\n\nB ^\nYes.\n~La\n\n# Two\n\n= Plan\n\n**b**\n\n*i*\n\n_u_\n\n[[n]]\n\n/*x*/\n\n===\n\n>End<',
  );
});

test('a command that cannot apply says why', async ({ device, page }) => {
  const editor = await openNewScript(device, '“Rain”');
  await editor.tap('Scene Heading');

  await expect(page.getByText(/Remove the symbol/)).toBeVisible();
  await editor.expectText('“Rain”');
});

test('text added to action stays action', async ({ device }) => {
  const editor = await openNewScript(device, 'INT. MILL - DAY\n\nDust falls.');
  await editor.type(' Slowly.');

  await editor.expectText('INT. MILL - DAY\n\nDust falls. Slowly.');
  await expect(editor.getLine('Dust')).toHaveClass(/action/);
});

test('the likely next speaker is suggested first', async ({ device }) => {
  const editor = await openNewScript(device, 'ANU\nNo.\n\nRAVI\nYes.\n\n');
  await editor.tap('Character');
  await expect(editor.suggestions).toHaveText(['ANU', 'RAVI']);

  await editor.tap('ANU');
  await editor.type('\nNever.');
  await editor.expectText('ANU\nNo.\n\nRAVI\nYes.\n\nANU\nNever.');
});

test('the Undo and Redo buttons step through edits', async ({ device }) => {
  const editor = await openNewScript(device, 'Rain falls.');
  await editor.tap('More');
  await editor.tap('Centred');
  await editor.tap('Undo');
  await editor.expectText('Rain falls.');

  await editor.tap('Redo');
  await editor.expectText('>Rain falls.<');
});

test('hardware shortcuts switch types and emphasis', async ({ device }) => {
  const editor = await openNewScript(device, 'nila');
  await editor.press('Tab');
  await editor.type('\nGo');
  await editor.press('Shift+Enter');
  await editor.press('Control+b');
  await editor.type('now\n');
  await editor.press('Control+1');
  await editor.type('roof');

  await editor.expectText('NILA\nGo\n**now**\n\n.ROOF');
});

test('markup in a script stays text', async ({ device }) => {
  const text = 'He types </script><img src=x> and "\\u2028".';
  const editor = await openNewScript(device, text);
  await editor.waitUntilSaved();
  await device.launch();

  await expect(editor.getLine('He types')).toHaveText(text);
});

test('a paste past the length limit is refused', async ({ device, page }) => {
  const editor = await openNewScript(device, 'Rain.');
  await editor.paste('word\n'.repeat(600_000));

  await expect(page.getByText(/reached its limit/)).toBeVisible();
  await editor.expectText('Rain.');
});

test.describe('find and replace', () => {
  const text = 'Zoë waits.\n\nZOE\u0308\nHi.\n\nZoë leaves.';

  test('replaces the selected match', async ({ device, page }) => {
    const editor = await openNewScript(device, text);
    await editor.hideKeyboard();
    await editor.tap('Find and replace');
    await page.getByLabel('Find', { exact: true }).fill('zoë');
    await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();

    await editor.tap('Previous match');
    await page.getByLabel('Replace with').fill('Anu');
    await editor.tap('Replace');
    await editor.expectText('Zoë waits.\n\nZOE\u0308\nHi.\n\nAnu leaves.');
  });

  test('replaces all matches of one case', async ({ device, page }) => {
    const editor = await openNewScript(device, text);
    await editor.press('Control+f');
    await page.getByLabel('Find', { exact: true }).fill('Zoë');
    await page.getByRole('switch', { name: 'Match case' }).click();
    await page.getByLabel('Replace with').fill('Anu');
    await editor.tap('Replace all');

    await editor.expectText('Anu waits.\n\nZOE\u0308\nHi.\n\nAnu leaves.');
    await expect(page.getByText('No matches')).toBeVisible();
  });
});

test('a scene can be edited as plain text', async ({ device, page }) => {
  const editor = await openNewScript(
    device,
    'INT. A\n\nOne.\n\nINT. B\n\nTwo.',
  );
  await editor.tap('Script menu');
  await device.tapButton(/^Edit scene as plain text/);
  await device.tapButton('Previous scene');
  await expect(page.getByLabel('Scene text')).toHaveValue('INT. A\n\nOne.\n\n');
  await page.getByLabel('Scene text').fill('INT. A\n\nOne more.\n\n');
  await device.tapButton('Close');

  await editor.expectText('INT. A\n\nOne more.\n\nINT. B\n\nTwo.');
});

test('the caret stays visible when the space for text shrinks', async ({
  device,
  page,
}) => {
  const editor = await openNewScript(device, `${'Rain.\n\n'.repeat(15)}Last.`);
  await page.setViewportSize({ width: 390, height: 540 });
  await editor.tap('More');

  await expect(editor.getLine('Last.')).toBeInViewport({ ratio: 1 });
});

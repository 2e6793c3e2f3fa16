import type { Page } from '@playwright/test';
import { generateScript } from '../dev/generateScript';
import { openNewScript, ScriptEditor } from './support/editor';
import { createAccount, expect, test } from './support/fixtures';
import {
  getScriptTitles,
  openScript,
  readStoredValues,
  signInWithData,
  truncateChunks,
} from './support/library';

const TEXT = 'INT. MILL - DAY\n\nDust falls.';

function setWritesFailing(page: Page, isFailing: boolean): Promise<void> {
  return page.evaluate(shouldFail => {
    const prototype: IDBObjectStore & { realPut?: IDBObjectStore['put'] } =
      IDBObjectStore.prototype;
    prototype.realPut ??= prototype.put;
    prototype.put = shouldFail
      ? () => {
          throw new DOMException('The disk is full.', 'QuotaExceededError');
        }
      : prototype.realPut;
  }, isFailing);
}

test('acceptance 1: text typed offline is there after a force-quit', async ({
  device,
  page,
}) => {
  await device.signIn(await createAccount());
  await device.goOffline();
  await device.tapButton('New Script');
  const editor = new ScriptEditor(page);
  await editor.type('Rain starts.\nNila runs.\nA door shuts.');
  await editor.waitUntilSaved();

  await device.launch();

  await editor.expectText('Rain starts.\n\nNila runs.\n\nA door shuts.');
  await expect(page.getByText(/^Saved locally/)).toBeVisible();
});

test('a sentence typed just before backgrounding survives a kill', async ({
  device,
  page,
}) => {
  const editor = await openNewScript(device);
  await editor.waitUntilSaved();
  // With the timers stopped, only the backgrounding can start the save.
  await page.evaluate(() => Object.assign(window, { setTimeout: () => 0 }));
  await editor.paste('Nila runs.');
  await device.setAppState('background');
  // The status line needs a timer too, so it cannot report this save.
  await expect.poll(() => readStoredValues(page)).toContain('Nila runs.');

  await device.launch();

  await editor.expectText('Nila runs.');
});

test('a failed save shows an error, keeps the text and is retried', async ({
  device,
  page,
}) => {
  const editor = await openNewScript(device);
  await setWritesFailing(page, true);
  await editor.type('The kettle boils.');
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await expect(page.getByText(/^Saved locally/)).toBeHidden();

  await setWritesFailing(page, false);
  await editor.waitUntilSaved();
  await device.launch();

  await editor.expectText('The kettle boils.');
});

test('a relaunch returns to the caret in a long script', async ({
  device,
  page,
}) => {
  await signInWithData(device, ({ storage }) =>
    storage.createScript({
      title: 'Feature',
      text: generateScript({ pageCount: 120 }),
    }),
  );
  await openScript(page, 'Feature');
  const editor = new ScriptEditor(page);
  await editor.select(60_000);
  await editor.paste('0123456789');
  await editor.waitUntilSaved();
  await device.setAppState('background');
  await editor.waitUntilSaved();

  await device.launch();

  await expect(editor.getLine('0123456789')).toBeInViewport();
  expect(await editor.getCaretOffset()).toBe(60_010);
});

test('a damaged script is repaired from its last good version', async ({
  device,
  page,
}) => {
  await signInWithData(
    device,
    ({ storage }) => storage.createScript({ title: 'The Mill', text: TEXT }),
    truncateChunks,
  );
  await openScript(page, 'The Mill');
  await expect(page.getByText('This script needs repair')).toBeVisible();

  await device.tapButton(/^Restore the last good version/);

  await new ScriptEditor(page).expectText(TEXT);
});

test('the Library is rebuilt from snapshots when the database is gone', async ({
  device,
  page,
}) => {
  await signInWithData(
    device,
    ({ storage }) => storage.createScript({ title: 'The Mill', text: TEXT }),
    entries => entries.clear(),
  );
  await expect(getScriptTitles(page)).toHaveText(['The Mill']);
  await openScript(page, 'The Mill');
  await new ScriptEditor(page).expectText(TEXT);
});

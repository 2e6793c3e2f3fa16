import { ChangeSet } from '@codemirror/state';
import { ScriptEditor } from './support/editor';
import { expect, test, type Device } from './support/fixtures';
import {
  openScript,
  selectScriptAction,
  signInWithData,
} from './support/library';

const DRAFT = 'INT. MILL - DAY\n\nDust falls.';
const REVISION = 'INT. MILL - DAY\n\nDust falls slowly.';

/** Opens the history from the editor of a script revised since "First draft". */
async function openHistory(device: Device): Promise<void> {
  await signInWithData(device, async ({ storage }) => {
    const { id } = storage.createScript({ title: 'The Mill', text: DRAFT });
    await storage.takeSnapshot(id, 'named', 'First draft');
    const spec = { from: DRAFT.length - 1, insert: ' slowly' };
    await storage.withDocument(id, document =>
      document.applyChanges(ChangeSet.of(spec, DRAFT.length), 'editor'),
    );
  });
  await openScript(device.page, 'The Mill');
  await device.tapButton('Script menu');
  await device.tapButton('Version history');
}

test('a version is compared with the current text', async ({
  device,
  page,
}) => {
  await openHistory(device);
  await device.tapButton(/^First draft/);
  await expect(page.getByLabel('Removed: Dust falls.')).toBeVisible();
  await expect(page.getByLabel('Added: Dust falls slowly.')).toBeVisible();
});

test('a restore is one undo step in the editor', async ({ device, page }) => {
  await openHistory(device);
  await device.tapButton(/^First draft/);
  await device.tapButton('Restore');
  await expect(page.getByText('Before a restore')).toBeVisible();
  await device.tapButton('Back');
  const editor = new ScriptEditor(page);
  await editor.expectText(DRAFT);
  await editor.press('Control+z');
  await editor.expectText(REVISION);
});

test('a version can be saved as a copy', async ({ device, page }) => {
  await openHistory(device);
  await device.tapButton(/^First draft/);
  await device.tapButton('Save as a copy');
  await device.tapButton('Back');
  await device.tapButton('Back');
  await openScript(page, 'The Mill (First draft)');
  await new ScriptEditor(page).expectText(DRAFT);
});

test('a named version holds the current text', async ({ device, page }) => {
  await openHistory(device);
  await device.tapButton('Save a named version');
  await page.getByLabel('Name', { exact: true }).fill('இரண்டாம் வரைவு');
  await device.tapButton('Save');
  await device.tapButton(/^இரண்டாம் வரைவு/);
  await expect(page.getByText('No changes')).toBeVisible();
});

test('a named version can be deleted', async ({ device, page }) => {
  await openHistory(device);
  await device.tapButton(/^First draft/);
  await device.tapButton('Delete this version');
  await device.tapButton('Delete');
  await expect(page.getByText('First draft')).toHaveCount(0);
});

test('leaving the editor after a change adds a version', async ({
  device,
  page,
}) => {
  await signInWithData(device, ({ storage }) =>
    storage.createScript({ title: 'The Mill' }),
  );
  await openScript(page, 'The Mill');
  await new ScriptEditor(page).paste(DRAFT);
  await device.tapButton('Back');
  await selectScriptAction(device, 'The Mill', 'Version history');
  await expect(page.getByText('While writing')).toHaveCount(1);
});

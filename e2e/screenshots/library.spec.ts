import { ChangeSet } from '@codemirror/state';
import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { generateScript } from '../../dev/generateScript';
import { sampleScript } from '../../dev/sampleScript';
import {
  openScript,
  selectScriptAction,
  signInWithData,
  truncateChunks,
  type SeedContext,
} from '../support/library';
import { createAccount, expect, test } from '../support/screenshots';

const TITLE = 'Night Train to Madurai';
const LONG_TITLE =
  'The Extremely Long and Winding Account of the Last Ferry to Leave Rameswaram Before the Storm';
const LONG_VERSION_NAME = 'இரண்டாம் வரைவு, as sent to the producers in Chennai';

function seedLibrary({ storage, setAge }: SeedContext): void {
  const scripts = [
    { title: TITLE, age: 2 * MINUTE, pageCount: 12 },
    { title: 'The Salt Year', age: DAY, pageCount: 3 },
    { title: 'மழைக்காலம்', age: 7 * DAY, pageCount: 5 },
    { title: 'הרכבת האחרונה', age: 14 * DAY, pageCount: 1 },
    { title: LONG_TITLE, age: 400 * DAY, pageCount: 2 },
  ];
  for (const { title, age, pageCount } of scripts) {
    setAge(age);
    storage.createScript({ title, text: generateScript({ pageCount }) });
  }
  ['Untitled short', LONG_TITLE].forEach((title, index) => {
    setAge((2 + index * 26) * DAY);
    storage.deleteScript(storage.createScript({ title }).id);
  });
}

async function seedHistory({ storage, setAge }: SeedContext): Promise<void> {
  setAge(9 * DAY);
  const { id } = storage.createScript({
    title: TITLE,
    text: sampleScript.fountain,
  });
  await storage.takeSnapshot(id, 'named', 'First draft');
  setAge(DAY);
  await storage.takeSnapshot(id, 'beforeMerge');
  setAge(20 * MINUTE);
  const changes = [...sampleScript.fountain.matchAll(/ the /g)]
    .filter((_, index) => index % 4 === 1)
    .map(({ index }) => ({ from: index, to: index + 4, insert: ' another' }));
  await storage.withDocument(id, document =>
    document.applyChanges(
      ChangeSet.of(changes, sampleScript.fountain.length),
      'editor',
    ),
  );
}

test('empty Library', async ({ device, capture }) => {
  await device.signIn(await createAccount());
  await capture('library-empty');
  await device.tapButton('New Script');
  await device.tapButton('Back');
  await selectScriptAction(device, 'Untitled', 'Version history');
  await capture('history-empty');
});

test('Library', async ({ device, page, capture }) => {
  await signInWithData(device, seedLibrary);
  await expect(page.getByText(/\d pages?/)).toHaveCount(5);
  await capture('library');
  await device.tapButton('Sort by');
  await capture('library-sort');
  await device.tapButton('Close');
  await device.tapButton(`Actions for ${TITLE}`);
  await capture('library-actions');
  await device.tapButton('Rename');
  await page.getByLabel('Title', { exact: true }).fill('');
  await device.tapButton('Save');
  await capture('library-rename-error');
  await device.tapButton('Close');
  await selectScriptAction(device, TITLE, 'Delete');
  await capture('library-delete');
  await device.tapButton('Cancel');
  await page.getByLabel('Search scripts').fill('monsoon');
  await capture('library-no-results');
  await device.tapButton('Clear search');
  await selectScriptAction(device, LONG_TITLE, 'Delete');
  await capture('library-delete-long-title');
  await device.tapButton('Delete');
  await capture('library-deleted');
});

test('Recently deleted', async ({ device, capture }) => {
  await signInWithData(device, seedLibrary);
  await device.tapButton(/^Recently deleted/);
  await capture('deleted');
  await device.tapButton('Restore Untitled short');
  await device.tapButton(`Delete ${LONG_TITLE} forever`);
  await capture('deleted-purge');
  await device.tapButton('Delete forever');
  await capture('deleted-empty');
});

test('History', async ({ device, page, capture }) => {
  await signInWithData(device, seedHistory);
  await selectScriptAction(device, TITLE, 'Version history');
  await capture('history');
  await device.tapButton(/^First draft/);
  await capture('history-changes');
  await page.getByRole('radio', { name: 'Full text' }).click();
  await capture('history-full-text');
  await device.tapButton('Close');
  await device.tapButton('Save a named version');
  await capture('history-name');
  await page.getByLabel('Name', { exact: true }).fill(LONG_VERSION_NAME);
  await device.tapButton('Save');
  await device.tapButton(new RegExp(`^${LONG_VERSION_NAME}`));
  await expect(page.getByText('No changes')).toBeVisible();
  await capture('history-identical');
  await device.tapButton('Delete this version');
  await capture('history-delete');
});

test('a long title in the Editor', async ({ device, page, capture }) => {
  await signInWithData(device, seedLibrary);
  await openScript(page, LONG_TITLE);
  await expect(page.getByText(/^Page 1 of/)).toBeVisible();
  await capture('editor-long-title');
});

test('recovery', async ({ device, page, capture }) => {
  await signInWithData(device, seedHistory, truncateChunks);
  await openScript(page, TITLE);
  await capture('recovery');
});

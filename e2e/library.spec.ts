import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { ScriptEditor } from './support/editor';
import { createAccount, expect, test, type Device } from './support/fixtures';
import {
  getScriptTitles,
  openScript,
  selectScriptAction,
  signInWithData,
} from './support/library';

/** The first title is the last edited. */
function signInWithScripts(device: Device, titles: string[]): Promise<void> {
  return signInWithData(device, ({ storage, setAge }) =>
    titles.forEach((title, index) => {
      setAge((index + 1) * millisecondsInHour);
      storage.createScript({ title, text: `${title} begins.` });
    }),
  );
}

test('a new script replaces the empty state', async ({ device, page }) => {
  await device.signIn(await createAccount());
  await expect(page.getByText('No scripts yet')).toBeVisible();
  await device.tapButton('New Script');
  await new ScriptEditor(page).type('Dust falls.');
  await device.tapButton('Back');
  await expect(page.getByTestId('script-row')).toHaveText(
    /Untitled.*1 page · Edited just now.*Local/,
  );
});

test('the edited script moves to the top', async ({ device, page }) => {
  await signInWithScripts(device, ['Salt', 'Rain']);
  await openScript(page, 'Rain');
  await new ScriptEditor(page).paste('More. ');
  await device.tapButton('Back');
  await expect(getScriptTitles(page)).toHaveText(['Rain', 'Salt']);
});

test('search filters by title', async ({ device, page }) => {
  await signInWithScripts(device, ['Salt', 'மழைக்காலம்']);
  await page.getByLabel('Search scripts').fill('மழை');
  await expect(getScriptTitles(page)).toHaveText(['மழைக்காலம்']);
  await page.getByLabel('Search scripts').fill('snow');
  await expect(page.getByText('No title contains “snow”.')).toBeVisible();
});

test('scripts can be sorted by title', async ({ device, page }) => {
  await signInWithScripts(device, ['Part 10', 'Part 2', 'été']);
  await device.tapButton('Sort by');
  await page.getByRole('radio', { name: 'Title' }).click();
  await expect(getScriptTitles(page)).toHaveText(['été', 'Part 2', 'Part 10']);
});

test('a script can be renamed', async ({ device, page }) => {
  await signInWithScripts(device, ['Salt']);
  await selectScriptAction(device, 'Salt', 'Rename');
  await page.getByLabel('Title', { exact: true }).fill('<b>{{Salt}} $t(x)');
  await device.tapButton('Save');
  await expect(getScriptTitles(page)).toHaveText(['<b>{{Salt}} $t(x)']);
});

for (const [title, message] of [
  [' ', 'Enter a title.'],
  ['a'.repeat(121), 'A title can have up to 120 characters.'],
]) {
  test(`a bad title is kept, with "${message}"`, async ({ device, page }) => {
    await signInWithScripts(device, ['Salt']);
    await selectScriptAction(device, 'Salt', 'Rename');
    await page.getByLabel('Title', { exact: true }).fill(title);
    await device.tapButton('Save');
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByLabel('Title', { exact: true })).toHaveValue(title);
  });
}

test('a duplicate has the same text', async ({ device, page }) => {
  await signInWithScripts(device, ['Salt']);
  await selectScriptAction(device, 'Salt', 'Duplicate');
  await openScript(page, 'Salt (copy)');
  await new ScriptEditor(page).expectText('Salt begins.');
});

test('cancelling a deletion keeps the script', async ({ device, page }) => {
  await signInWithScripts(device, ['Salt']);
  await selectScriptAction(device, 'Salt', 'Delete');
  await device.tapButton('Cancel');
  await expect(getScriptTitles(page)).toHaveText(['Salt']);
});

test('a deleted script can be restored', async ({ device, page }) => {
  await signInWithScripts(device, ['Salt']);
  await selectScriptAction(device, 'Salt', 'Delete');
  await device.tapButton('Delete');
  await device.tapButton('Recently deleted (1)');
  await expect(page.getByText('30 days left')).toBeVisible();
  await device.tapButton('Restore Salt');
  await device.tapButton('Back');
  await expect(getScriptTitles(page)).toHaveText(['Salt']);
});

test('a deleted script can be deleted forever', async ({ device, page }) => {
  await signInWithData(device, ({ storage }) =>
    storage.deleteScript(storage.createScript({ title: 'Salt' }).id),
  );
  await device.tapButton('Recently deleted (1)');
  await device.tapButton('Delete Salt forever');
  await device.tapButton('Delete forever');
  await expect(page.getByText('No deleted scripts')).toBeVisible();
});

test('a script deleted 31 days ago is purged', async ({ device, page }) => {
  await signInWithData(device, ({ storage, setAge }) => {
    for (const dayCount of [31, 29]) {
      setAge(dayCount * millisecondsInDay);
      storage.deleteScript(storage.createScript({ title: 'Salt' }).id);
    }
  });
  await device.tapButton('Recently deleted (1)');
  await expect(page.getByText('1 day left')).toBeVisible();
});

test('only the nearby rows of 500 scripts are rendered', async ({
  device,
  page,
}) => {
  await signInWithData(device, ({ storage }) => {
    for (let number = 1; number <= 500; number += 1) {
      storage.createScript({ title: `Draft ${number}` });
    }
  });
  await expect(getScriptTitles(page).first()).toBeVisible();
  expect(await getScriptTitles(page).count()).toBeLessThan(80);
  await page.getByLabel('Search scripts').fill('draft 499');
  await expect(getScriptTitles(page)).toHaveText(['Draft 499']);
});

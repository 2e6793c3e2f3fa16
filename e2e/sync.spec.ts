import { createScript } from './support/editor';
import { createAccount, expect, test, updateProfile } from './support/fixtures';
import {
  createConflict,
  getScriptRow,
  launchHeadlessDevice,
  openScript,
  replaceText,
  TITLE,
  uploadScript,
} from './sync/scenarios';

const TEXT = 'INT. BOATHOUSE - DAY\n\nANU\nWe sail on Monday.\n\nRain starts.';
const NEW_TITLE = 'Untitled';
const COPY_TITLE = `${TITLE} (conflict copy)`;

test('acceptance 2: an offline edit syncs on reconnect and reaches device B', async ({
  device,
  createDevice,
}) => {
  const account = await createAccount({ tier: 'pro' });
  const deviceB = await createDevice();
  await device.signIn(account);
  await deviceB.signIn(account);
  const editor = await createScript(device, TEXT);
  const editorB = await openScript(deviceB, NEW_TITLE);
  await editorB.expectText(TEXT);
  await device.goOffline();
  await replaceText(editor, 'Monday', 'Friday');
  await device.tapButton('Back');
  await expect(getScriptRow(device, NEW_TITLE)).toContainText('Local');

  await device.goOnline();

  await expect(getScriptRow(device, NEW_TITLE)).toContainText('Synced');
  await editorB.expectText(TEXT.replace('Monday', 'Friday'));
});

test('acceptance 3: the second device shows a conflict, and Keep mine makes a copy', async ({
  device,
  createDevice,
}) => {
  const { account } = await uploadScript(TEXT);
  const deviceB = await createDevice();
  await device.signIn(account);
  await deviceB.signIn(account);
  const editor = await openScript(device);
  const editorB = await openScript(deviceB);
  await device.goOffline();
  await deviceB.goOffline();
  await replaceText(editor, 'Monday', 'Sunday');
  await replaceText(editorB, 'Monday', 'Friday');
  await deviceB.tapButton('Back');

  await device.goOnline();
  await expect(device.page.getByText('Saved locally · Synced')).toBeVisible();
  await deviceB.goOnline();
  await expect(getScriptRow(deviceB)).toContainText('Conflict');
  await getScriptRow(deviceB).getByText(TITLE).click();
  await expect(deviceB.page.getByTestId('version-mine')).toContainText(
    'Friday',
  );
  await expect(deviceB.page.getByTestId('version-theirs')).toContainText(
    'Sunday',
  );
  await deviceB.tapButton('Keep mine');

  await expect(getScriptRow(deviceB)).toContainText('Synced');
  await editor.expectText(TEXT.replace('Monday', 'Friday'));
  const copyEditor = await openScript(deviceB, COPY_TITLE);
  await copyEditor.expectText(TEXT.replace('Monday', 'Sunday'));
});

test('Keep theirs, chosen offline, applies to the open editor on reconnect', async ({
  device,
}) => {
  const { editor } = await createConflict(device, TEXT, [
    ['Monday', 'Friday', 'Sunday'],
  ]);
  await device.goOffline();
  await device.tapButton(/^Resolve/);
  await device.tapButton('Keep theirs');
  await expect(device.page.getByText('Your choice is saved')).toBeVisible();
  await device.tapButton('Open script');

  await device.goOnline();

  await editor.expectText(TEXT.replace('Monday', 'Sunday'));
});

test('a live edit keeps the caret and the undo history', async ({ device }) => {
  const { account, author, scriptId } = await uploadScript(TEXT);
  await device.signIn(account);
  const editor = await openScript(device);
  await editor.moveCaretAfter('Rain starts');
  await editor.paste(' again');
  await editor.waitUntilSaved();
  const remoteText = TEXT.replace('BOATHOUSE', 'OLD BOATHOUSE');
  const mergedText = remoteText.replace('starts', 'starts again');

  await author.replace(scriptId, 'BOATHOUSE', 'OLD BOATHOUSE');
  await author.sync();

  await editor.expectText(mergedText);
  expect(await editor.getCaretOffset()).toBe(mergedText.length - 1);
  await editor.press('Control+z');
  await editor.expectText(remoteText);
});

test('a pulled script is there after an offline relaunch, with nothing queued', async ({
  device,
}) => {
  const { account } = await uploadScript(TEXT);
  await device.signIn(account);
  await expect(getScriptRow(device)).toContainText('Synced');
  await (await openScript(device)).waitUntilSaved();
  await device.goOffline();

  await device.launch();

  await device.tapButton('Back');
  await expect(getScriptRow(device)).toContainText('Synced');
  await (await openScript(device)).expectText(TEXT);
});

test('a free profile sends nothing, and upgrading uploads its scripts', async ({
  device,
}) => {
  const syncUrls: string[] = [];
  device.page.on('request', request => {
    if (request.url().includes('/sync/')) {
      syncUrls.push(request.url());
    }
  });
  const account = await createAccount();
  await device.signIn(account);
  const editor = await createScript(device, TEXT);
  await editor.waitUntilSaved();
  await device.tapButton('Back');
  await device.setAppState('background');
  await expect(getScriptRow(device, NEW_TITLE)).toContainText('Local');
  expect(syncUrls).toEqual([]);

  await updateProfile(account, { tier: 'pro' });
  await device.setAppState('active');

  await expect(getScriptRow(device, NEW_TITLE)).toContainText('Synced');
  const otherDevice = await launchHeadlessDevice(account);
  await otherDevice.sync();
  expect(await otherDevice.readLibrary()).toMatchObject([{ text: TEXT }]);
});

test('a lapse says that sync is paused and keeps the script', async ({
  device,
}) => {
  const { account } = await uploadScript(TEXT);
  await device.signIn(account);
  const editor = await openScript(device);
  await updateProfile(account, { tier: 'free' });

  await replaceText(editor, 'Monday', 'Friday');

  await expect(device.page.getByText(/sync is paused/)).toBeVisible();
  await device.tapButton('Back');
  await expect(getScriptRow(device)).toContainText('Local');
});

test('an unreachable server gives a toast, and the retry syncs', async ({
  device,
}) => {
  const { account } = await uploadScript(TEXT);
  await device.signIn(account);
  const editor = await openScript(device);
  await device.page.route('**/sync/push', route => route.abort());

  await replaceText(editor, 'Monday', 'Friday');

  await expect(device.page.getByText(/^Couldn’t sync/)).toBeVisible();
  await device.page.unroute('**/sync/push');
  await expect(device.page.getByText('Saved locally · Synced')).toBeVisible();
});

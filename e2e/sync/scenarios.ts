import type { Locator } from '@playwright/test';
import type { SyncParticipant } from '../../src/sync/types';
import { type Account, createAccount, getApiUrl } from '../support/accounts';
import type { Device } from '../support/Device';
import { ScriptEditor } from '../support/editor';
import { expect } from '../support/fixtures';
import { HeadlessDevice, signIn } from './HeadlessDevice';

export const TITLE = 'The Salt Year';

export interface SharedScript {
  account: Account;
  scriptId: string;
  /** The device that uploaded the script. */
  author: HeadlessDevice;
}

export async function launchHeadlessDevice(
  account: Account,
  apiUrl = getApiUrl(),
): Promise<HeadlessDevice> {
  return new HeadlessDevice(await signIn(account, apiUrl)).launch();
}

/** Creates a Pro account that has one script on the server. */
export async function uploadScript(
  text: string,
  apiUrl = getApiUrl(),
): Promise<SharedScript> {
  const account = await createAccount({ tier: 'pro' }, apiUrl);
  const author = await launchHeadlessDevice(account, apiUrl);
  const { id } = author.storage.createScript({ title: TITLE, text });
  expect(await author.sync()).toBe('synced');
  return { account, scriptId: id, author };
}

/** Returns two devices that have both synced a script. */
export async function shareScript(text: string, apiUrl = getApiUrl()) {
  const { account, scriptId, author } = await uploadScript(text, apiUrl);
  const deviceB = await launchHeadlessDevice(account, apiUrl);
  await deviceB.sync();
  await deviceB.storage.flush();
  return { account, scriptId, deviceA: author, deviceB };
}

export async function syncInTurn(...devices: HeadlessDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
  }
}

/** Returns a participant that has one change to send. */
export function createChangedParticipant(): SyncParticipant {
  let hasChange = true;
  return {
    name: 'cards',
    applyPull: () => undefined,
    hasUnsyncedChanges: () => hasChange,
    async push() {
      hasChange = false;
    },
  };
}

export function getScriptRow({ page }: Device, title = TITLE): Locator {
  return page
    .getByTestId('script-row')
    .filter({ has: page.getByText(title, { exact: true }) });
}

export async function openScript(
  device: Device,
  title = TITLE,
): Promise<ScriptEditor> {
  await getScriptRow(device, title).getByTestId('script-title').click();
  const editor = new ScriptEditor(device.page);
  await expect(editor.content).toBeVisible();
  return editor;
}

export async function replaceText(
  editor: ScriptEditor,
  oldText: string,
  newText: string,
): Promise<void> {
  const from = (await editor.getText()).indexOf(oldText);
  await editor.select(from, from + oldText.length);
  await editor.paste(newText);
  await editor.waitUntilSaved();
}

/** Leaves `device` in the editor of a script whose edits conflict. */
export async function createConflict(
  device: Device,
  text: string,
  edits: [oldText: string, mine: string, theirs: string][],
): Promise<SharedScript & { editor: ScriptEditor }> {
  const shared = await uploadScript(text);
  await device.signIn(shared.account);
  const editor = await openScript(device);
  await device.goOffline();
  for (const [oldText, mine, theirs] of edits) {
    await replaceText(editor, oldText, mine);
    await shared.author.replace(shared.scriptId, oldText, theirs);
  }
  await shared.author.sync();
  await device.goOnline();
  await expect(device.page.getByText('Saved locally · Conflict')).toBeVisible();
  return { ...shared, editor };
}

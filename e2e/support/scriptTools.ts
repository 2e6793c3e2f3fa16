import { expect, type Locator } from '@playwright/test';
import { createAccount } from './accounts';
import type { Device } from './Device';
import { ScriptEditor } from './editor';

/** Signs in to a new account, imports `text` and waits for its editor. */
export async function openImportedScript(
  device: Device,
  text: string,
): Promise<ScriptEditor> {
  await device.signIn(await createAccount());
  await device.importFile('Script.fountain', text);
  const editor = new ScriptEditor(device.page);
  await expect(editor.content).toBeVisible();
  return editor;
}

export async function openNavigator(editor: ScriptEditor): Promise<void> {
  if (await editor.content.evaluate(content => content.matches(':focus'))) {
    await editor.hideKeyboard();
  }
  await editor.tap('Scenes');
}

/** Returns the navigator's rows whose scene heading matches `heading`. */
export function getSceneRows({ page }: Device, heading = ''): Locator {
  return page.getByRole('button', {
    name: new RegExp(`^Scene [^,]+, .*${heading}`),
  });
}

export async function openMenuItem(
  device: Device,
  label: string,
): Promise<void> {
  await device.tapButton('Script menu');
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: label })
    .click();
}

import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Device } from './Device';

export interface SharedFile {
  name: string;
  bytes: Buffer;
}

/** From the Library, imports `text` and opens its Export screen. */
export async function openExport(
  device: Device,
  text: string,
  fileName = 'Draft.fountain',
): Promise<void> {
  await device.importFile(fileName, text);
  await device.tapButton('Export');
  await expect(device.page.getByRole('radio', { name: 'PDF' })).toBeVisible();
}

/** Chooses a format, shares it, and returns what the share sheet received. */
export async function shareAs(
  device: Device,
  formatName: string,
): Promise<SharedFile> {
  await device.page.getByRole('radio', { name: formatName }).click();
  const pendingDownload = device.page.waitForEvent('download');
  await device.tapButton(`Share ${formatName}`);
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

/** Makes the preview's file system refuse writes, as a full phone does. */
export async function setStorageFull(
  device: Device,
  isFull: boolean,
): Promise<void> {
  await device.page.evaluate(value => {
    const { prototype } = IDBObjectStore;
    const scope = window as { originalPut?: IDBObjectStore['put'] };
    scope.originalPut ??= prototype.put;
    prototype.put = value
      ? () => {
          throw new DOMException('No space left', 'QuotaExceededError');
        }
      : scope.originalPut;
  }, isFull);
}

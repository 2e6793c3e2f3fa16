import { expect, type Locator, type Page } from '@playwright/test';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { openStorage } from '../../src/storage/openStorage';
import type { ScriptRepository } from '../../src/storage/ScriptRepository';
import { createAccount, getApiUrl, type Account } from './accounts';
import type { Device } from './Device';

export interface SeedContext {
  storage: ScriptRepository;
  /** Makes the changes that follow `ageMs` old. */
  setAge(ageMs: number): void;
}

interface DatabaseContent {
  databaseName: string;
  entries: [key: string, value: string][];
}

async function fetchProfileId(account: Account): Promise<string> {
  const response = await fetch(`${getApiUrl()}/auth/signin`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(account),
  });
  const { profile } = (await response.json()) as { profile: { id: string } };
  return profile.id;
}

/** Runs in the page. The values of the `files` database are bytes. */
async function putEntries({
  databaseName,
  entries,
}: DatabaseContent): Promise<void> {
  const request = indexedDB.open(databaseName);
  request.onupgradeneeded = () => request.result.createObjectStore('entries');
  await new Promise(resolve => (request.onsuccess = resolve));
  const transaction = request.result.transaction('entries', 'readwrite');
  for (const [key, value] of entries) {
    transaction
      .objectStore('entries')
      .put(
        databaseName === 'files' ? new TextEncoder().encode(value) : value,
        key,
      );
  }
  await new Promise(resolve => (transaction.oncomplete = resolve));
}

/**
 * Signs in to a new account on a device that already holds what `seed` stored.
 * `damage` may change the database entries first.
 */
export async function signInWithData(
  device: Device,
  seed: (context: SeedContext) => unknown,
  damage?: (entries: Map<string, string>) => void,
): Promise<void> {
  const account = await createAccount();
  const entries = new Map<string, string>();
  const blobs = new Map<string, Uint8Array>();
  let age = 0;
  const storage = await openStorage({
    profileId: await fetchProfileId(account),
    keyValueStore: createMemoryKeyValueStore(entries),
    files: createMemoryFiles(blobs),
    now: () => Date.now() - age,
  });
  await seed({ storage, setAge: ageMs => (age = ageMs) });
  await storage.suspend();
  storage.dispose();
  damage?.(entries);

  const files = [...blobs].map(([path, bytes]): [string, string] => [
    path,
    Buffer.from(bytes).toString(),
  ]);
  await device.launch();
  await device.page.evaluate(putEntries, {
    databaseName: 'storage',
    entries: [...entries],
  });
  await device.page.evaluate(putEntries, {
    databaseName: 'files',
    entries: files,
  });
  await device.signIn(account);
}

export function truncateChunks(entries: Map<string, string>): void {
  for (const [key, value] of entries) {
    if (key.includes('/chunk/')) {
      entries.set(key, value.slice(0, value.length / 2));
    }
  }
}

/** The titles that the Library shows, in order. */
export function getScriptTitles(page: Page): Locator {
  return page.getByTestId('script-title');
}

export async function openScript(page: Page, title: string): Promise<void> {
  await getScriptTitles(page).getByText(title, { exact: true }).click();
}

export async function selectScriptAction(
  device: Device,
  title: string,
  action: string,
): Promise<void> {
  await device.tapButton(`Actions for ${title}`);
  await device.tapButton(action);
  await expect(
    device.page.getByRole('button', { name: 'Duplicate' }),
  ).toBeHidden();
}

/** Returns every value of the device's key-value store, joined. */
export function readStoredValues(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const opening = indexedDB.open('storage');
    await new Promise(resolve => (opening.onsuccess = resolve));
    const reading = opening.result
      .transaction('entries')
      .objectStore('entries')
      .getAll();
    await new Promise(resolve => (reading.onsuccess = resolve));
    return reading.result.join('\n');
  });
}

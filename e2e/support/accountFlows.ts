import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { getApiUrl, type Account } from './accounts';
import type { Device } from './Device';

export function createUnregisteredAccount(): Account {
  return {
    email: `new-${randomUUID().slice(0, 8)}@example.com`,
    password: 'end-to-end-password',
  };
}

export function fillField(
  { page }: Device,
  label: string,
  text: string,
): Promise<void> {
  return page.getByLabel(label, { exact: true }).fill(text);
}

export async function submitPassword(
  device: Device,
  { email, password }: Account,
): Promise<void> {
  await fillField(device, 'E-mail', email);
  await fillField(device, 'Password', password);
  await device.tapButton('Sign in');
}

export async function requestLink(
  device: Device,
  email: string,
): Promise<void> {
  await fillField(device, 'E-mail', email);
  await device.tapButton('E-mail me a sign-in link');
}

/** Returns the links that the SMTP sink has received for `email`, oldest first. */
export async function listMailedLinks(email: string): Promise<string[]> {
  const response = await fetch(
    `${getApiUrl()}/dev/mail?to=${encodeURIComponent(email)}`,
  );
  const messages: { link: string }[] = await response.json();
  return messages.map(message => message.link);
}

export async function expireMagicLinks(email: string): Promise<void> {
  const response = await fetch(
    `${getApiUrl()}/dev/magic-links/expire?to=${encodeURIComponent(email)}`,
    { method: 'POST' },
  );
  expect(response.status).toBe(204);
}

/** Opens the latest mailed link in a browser and returns the deep link that its page offers. */
export async function getDeepLink(
  device: Device,
  email: string,
): Promise<string> {
  await expect.poll(() => listMailedLinks(email)).not.toHaveLength(0);
  const links = await listMailedLinks(email);
  const page = await device.page.context().newPage();
  await page.goto(links[links.length - 1]);
  const deepLink = await page
    .getByRole('link', { name: 'Open Sceneway' })
    .getAttribute('href');
  await page.close();
  return String(deepLink);
}

/** Delivers a deep link to the running app. */
export async function openDeepLink(
  { page }: Device,
  deepLink: string,
): Promise<void> {
  await page.evaluate(hash => {
    location.hash = hash;
  }, deepLink);
}

export async function tapRow({ page }: Device, label: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
}

export async function tapDialogButton(
  { page }: Device,
  name: string,
): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

/** From the Library. */
export async function signOut(device: Device): Promise<void> {
  await device.tapButton('Account');
  await device.tapButton('Sign out');
  await tapDialogButton(device, 'Sign out');
}

/** From the Library. */
export async function openUpgradeScreen(device: Device): Promise<void> {
  await device.tapButton('Account');
  await device.tapButton('Upgrade to Pro');
}

/** Writes one entry of dev/standIns/fakeBilling.ts. */
export async function setFakeStoreEntry(
  { page }: Device,
  key: string,
  value: string,
): Promise<void> {
  await page.evaluate(
    entry =>
      new Promise(resolve => {
        const request = indexedDB.open('billing');
        request.onupgradeneeded = () =>
          request.result.createObjectStore('entries');
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'entries',
            'readwrite',
          );
          transaction.objectStore('entries').put(entry.value, entry.key);
          transaction.oncomplete = () => resolve(null);
        };
      }),
    { key, value },
  );
}

/** Changes the password on another device, which ends every other sign-in. */
export async function revokeSessions(account: Account): Promise<void> {
  const headers = { 'Content-Type': 'application/json' };
  const signIn = await fetch(`${getApiUrl()}/auth/signin`, {
    method: 'POST',
    headers,
    body: JSON.stringify(account),
  });
  const { accessToken }: { accessToken: string } = await signIn.json();
  const change = await fetch(`${getApiUrl()}/account/password`, {
    method: 'PUT',
    headers: { ...headers, Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify({
      currentPassword: account.password,
      newPassword: account.password,
    }),
  });
  expect(change.status).toBe(204);
}

import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import {
  fillField,
  getDeepLink,
  openDeepLink,
  revokeSessions,
  signOut,
  submitPassword,
  tapDialogButton,
  tapRow,
} from './support/accountFlows';
import { createAccount, expect, test, type Device } from './support/fixtures';

const TITLE = 'Night Train';
const SCRIPT = 'INT. SLEEPER CAR - NIGHT\n\nBlue light.\n';

/** Imports a script and returns to the Library. */
async function addScript(device: Device) {
  await device.importFile(`${TITLE}.fountain`, SCRIPT);
  await device.tapButton('Back');
  await expect(device.page.getByText(TITLE)).toBeVisible();
}

async function deleteAccount(device: Device) {
  await device.tapButton('Account');
  await device.tapButton('Delete account');
  await device.tapButton('Delete my account');
  await device.tapButton('Delete forever');
}

/** Returns the keys of the preview's key-value store, keychain and file system. */
function listStoredKeys({ page }: Device) {
  return page.evaluate(async () => {
    const keys = ['storage', 'keychain', 'files'].map(
      name =>
        new Promise<IDBValidKey[]>(resolve => {
          const request = indexedDB.open(name);
          request.onsuccess = () => {
            const store = request.result
              .transaction('entries')
              .objectStore('entries');
            const query = store.getAllKeys();
            query.onsuccess = () => resolve(query.result);
          };
        }),
    );
    return (await Promise.all(keys)).flat();
  });
}

test('shows the last known profile after an offline launch', async ({
  device,
  page,
}) => {
  await device.signIn(
    await createAccount({ aiUsedToday: 2, welcomeCredits: 17 }),
  );
  await device.goOffline();
  await device.launch();

  await device.tapButton('Account');

  await expect(page.getByLabel('AI used today: 2 of 3')).toBeVisible();
  await expect(page.getByLabel('Credits: 17')).toBeVisible();
});

test('shows the licence of a font', async ({ device, page }) => {
  await device.signIn(await createAccount());
  await device.tapButton('Account');
  await device.tapButton('Licences');

  await tapRow(device, 'Courier Prime');

  await expect(page.getByRole('dialog')).toContainText('Open Font License');
});

test.describe('password', () => {
  test('can be changed', async ({ device, page, createDevice }) => {
    const account = await createAccount();
    await device.signIn(account);
    await device.tapButton('Account');
    await device.tapButton('Change password');

    await fillField(device, 'Current password', account.password);
    await fillField(device, 'New password', 'platform number 4');
    await device.tapButton('Save password');

    await expect(page.getByText('Password saved').first()).toBeVisible();
    const otherDevice = await createDevice();
    await otherDevice.signIn({ ...account, password: 'platform number 4' });
  });

  test('that is forgotten can be replaced through a link', async ({
    device,
    page,
  }) => {
    const account = await createAccount();
    await device.signIn(account);
    await device.tapButton('Account');
    await device.tapButton('Change password');
    await device.tapButton('Forgot it? E-mail me a link');
    await openDeepLink(device, await getDeepLink(device, account.email));
    await expect(page.getByLabel('Current password')).toBeHidden();

    await fillField(device, 'New password', 'platform number 4');
    await device.tapButton('Save password');

    await expect(page.getByText('Password saved').first()).toBeVisible();
  });
});

test.describe('sign-out', () => {
  test('warns about changes that have not synced', async ({ device, page }) => {
    await device.signIn(await createAccount({ tier: 'pro' }));
    await device.goOffline();
    await addScript(device);
    await device.tapButton('Account');

    await device.tapButton('Sign out');

    await expect(page.getByText('Some changes haven’t synced')).toBeVisible();
  });

  test('hides the scripts from the next account until their owner returns', async ({
    device,
    page,
  }) => {
    const owner = await createAccount();
    await device.signIn(owner);
    await addScript(device);
    await signOut(device);

    await device.signIn(await createAccount());
    await expect(page.getByText('No scripts yet')).toBeVisible();
    await signOut(device);
    await device.signIn(owner);

    await expect(page.getByText(TITLE)).toBeVisible();
  });
});

test.describe('an expired sign-in', () => {
  test('hides no script', async ({ device, page }) => {
    const account = await createAccount();
    await device.signIn(account);
    await addScript(device);
    await revokeSessions(account);

    await device.setAppState('active');

    await expect(page.getByText('sign-in has expired')).toBeVisible();
    await expect(page.getByText(TITLE)).toBeVisible();
  });

  test('is renewed from the Account screen', async ({ device, page }) => {
    const account = await createAccount();
    await device.signIn(account);
    await revokeSessions(account);
    await device.tapButton('Account');

    await device.tapButton('Sign in again');
    await fillField(device, 'Password', account.password);
    await tapDialogButton(device, 'Sign in');

    await expect(page.getByText('Your scripts are safe')).toHaveCount(0);
  });
});

test.describe('deletion', () => {
  test('offers an export of all scripts', async ({ device, page }) => {
    await device.signIn(await createAccount());
    await addScript(device);
    await device.tapButton('Account');
    await device.tapButton('Delete account');
    const download = page.waitForEvent('download');

    await device.tapButton('Export all scripts first');

    const files = unzipSync(await readFile(await (await download).path()));
    expect(strFromU8(files[`${TITLE}.fountain`])).toContain(SCRIPT);
  });

  test('leaves nothing on the phone', async ({ device, page }) => {
    await device.signIn(await createAccount({ tier: 'pro' }));
    await addScript(device);

    await deleteAccount(device);

    await expect(page.getByText('has been deleted').first()).toBeVisible();
    await expect.poll(() => listStoredKeys(device)).toEqual([]);
  });

  test('frees the address on the server', async ({ device, page }) => {
    const account = await createAccount({ tier: 'pro' });
    await device.signIn(account);
    await addScript(device);
    await deleteAccount(device);

    await submitPassword(device, account);

    await expect(page.getByText('Your account is ready')).toBeVisible();
  });

  test('while offline fails and keeps the scripts', async ({
    device,
    page,
  }) => {
    await device.signIn(await createAccount());
    await addScript(device);
    await device.goOffline();

    await deleteAccount(device);

    await expect(page.getByRole('alert')).toContainText('Can’t reach Sceneway');
    await device.launch();
    await expect(page.getByText(TITLE)).toBeVisible();
  });
});

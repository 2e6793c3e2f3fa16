import {
  createUnregisteredAccount,
  expireMagicLinks,
  fillField,
  getDeepLink,
  listMailedLinks,
  openDeepLink,
  requestLink,
  signOut,
  submitPassword,
  tapDialogButton,
} from './support/accountFlows';
import { createAccount, expect, test } from './support/fixtures';

const LIBRARY_HEADING = { name: 'Scripts', exact: true };

test.beforeEach(({ device }) => device.launch());

test.describe('password', () => {
  test('the first sign-in shows the address of the new account', async ({
    device,
    page,
  }) => {
    const account = createUnregisteredAccount();

    await submitPassword(device, account);

    await expect(page.getByRole('dialog')).toContainText(account.email);
  });

  test('a wrong password shows an inline error and keeps the address', async ({
    device,
    page,
  }) => {
    const { email } = await createAccount();

    await submitPassword(device, { email, password: 'mistyped' });

    await expect(page.getByRole('alert')).toContainText('don’t match');
    await expect(page.getByLabel('E-mail', { exact: true })).toHaveValue(email);
  });

  test('an unreachable server shows an inline error', async ({
    device,
    page,
  }) => {
    await device.goOffline();

    await submitPassword(device, createUnregisteredAccount());

    await expect(page.getByRole('alert')).toContainText('Can’t reach Sceneway');
  });

  test('a launch does not wait for a server that never answers', async ({
    device,
    page,
  }) => {
    await device.signIn(await createAccount());
    await page.route('**/account', () => new Promise(() => {}));

    await device.launch();

    await expect(page.getByRole('heading', LIBRARY_HEADING)).toBeVisible();
  });
});

test.describe('magic link', () => {
  test('signs in to the running app', async ({ device, page }) => {
    const { email } = await createAccount();
    await requestLink(device, email);
    await expect(page.getByText('Check your e-mail')).toBeVisible();

    await openDeepLink(device, await getDeepLink(device, email));

    await expect(page.getByRole('heading', LIBRARY_HEADING)).toBeVisible();
  });

  test('signs in from a cold start', async ({ device, page }) => {
    const { email } = await createAccount();
    await requestLink(device, email);

    await device.launch(await getDeepLink(device, email));

    await expect(page.getByRole('heading', LIBRARY_HEADING)).toBeVisible();
  });

  test('can be sent again after 30 seconds', async ({ device, page }) => {
    const { email } = createUnregisteredAccount();
    await requestLink(device, email);
    await expect(page.getByRole('button', { name: /again in/ })).toBeDisabled();
    await page.clock.setFixedTime(Date.now() + 31_000);

    await device.tapButton('Send it again');

    await expect.poll(() => listMailedLinks(email)).toHaveLength(2);
  });

  test('that was already used shows an inline error', async ({
    device,
    page,
  }) => {
    const { email } = await createAccount();
    await requestLink(device, email);
    const deepLink = await getDeepLink(device, email);
    await device.launch(deepLink);
    await signOut(device);
    await expect(page.getByText('New here?')).toBeVisible();

    await openDeepLink(device, deepLink);

    await expect(page.getByRole('alert')).toContainText('already used');
  });

  test('that has expired shows an inline error', async ({ device, page }) => {
    const { email } = await createAccount();
    await requestLink(device, email);
    const deepLink = await getDeepLink(device, email);
    await expireMagicLinks(email);

    await openDeepLink(device, deepLink);

    await expect(page.getByRole('alert')).toContainText('has expired');
  });

  test('opened during a server outage can be retried', async ({
    device,
    page,
  }) => {
    const { email } = await createAccount();
    await requestLink(device, email);
    await page.route(
      '**/auth/magic/verify',
      route => route.fulfill({ status: 503 }),
      { times: 1 },
    );
    await openDeepLink(device, await getDeepLink(device, email));

    await device.tapButton('Try again');

    await expect(page.getByRole('heading', LIBRARY_HEADING)).toBeVisible();
  });

  test('opened offline can be retried', async ({ device, page }) => {
    const { email } = await createAccount();
    await requestLink(device, email);
    const deepLink = await getDeepLink(device, email);
    await device.goOffline();
    await device.launch(deepLink);
    await expect(page.getByRole('alert')).toContainText('Can’t reach Sceneway');
    await device.goOnline();

    await device.tapButton('Try again');

    await expect(page.getByRole('heading', LIBRARY_HEADING)).toBeVisible();
  });

  test('that the mail server refuses shows an inline error', async ({
    device,
    page,
  }) => {
    await requestLink(device, 'nila@mail-failure.test');

    await expect(page.getByRole('alert')).toContainText('couldn’t send');
  });

  test('for another account switches only when confirmed', async ({
    device,
    page,
  }) => {
    const { email } = await createAccount();
    await requestLink(device, email);
    await device.tapButton('Back to sign-in');
    await device.signIn(await createAccount());
    await openDeepLink(device, await getDeepLink(device, email));

    await tapDialogButton(device, 'Switch account');
    await expect(page.getByRole('dialog')).toBeHidden();
    await device.tapButton('Account');

    await expect(page.getByText(email)).toBeVisible();
  });

  test('lets the owner replace a password that someone else set', async ({
    device,
    page,
    createDevice,
  }) => {
    const { email } = createUnregisteredAccount();
    const otherDevice = await createDevice();
    await otherDevice.launch();
    await submitPassword(otherDevice, { email, password: 'not the owner' });
    await otherDevice.tapButton('Start writing');
    await requestLink(device, email);
    await openDeepLink(device, await getDeepLink(device, email));

    await tapDialogButton(device, 'Set a password');
    await fillField(device, 'New password', 'the real owner');
    await device.tapButton('Save password');
    await otherDevice.launch();

    await expect(
      otherDevice.page.getByText('sign-in has expired'),
    ).toBeVisible();
    await signOut(device);
    await submitPassword(device, { email, password: 'the real owner' });
    await expect(page.getByRole('heading', LIBRARY_HEADING)).toBeVisible();
  });
});

import { randomUUID } from 'node:crypto';
import { BEHAVIOUR_KEY, RECEIPT_KEY } from '../dev/standIns/fakeBilling';
import {
  openUpgradeScreen,
  setFakeStoreEntry,
  tapDialogButton,
} from './support/accountFlows';
import {
  createAccount,
  expect,
  test,
  updateProfile,
  type Account,
  type Device,
} from './support/fixtures';

let account: Account;

async function subscribe(device: Device) {
  await device.tapButton('Subscribe');
  await expect(device.page.getByText('You’re on Pro')).toBeVisible();
}

function addStorePurchase(device: Device) {
  return setFakeStoreEntry(device, RECEIPT_KEY, `dev:yearly:${randomUUID()}`);
}

test.beforeEach(async ({ device }) => {
  account = await createAccount();
  await device.signIn(account);
  await openUpgradeScreen(device);
});

test('buying the monthly plan grants Pro', async ({ device, page }) => {
  await page.getByRole('radio', { name: /Monthly.*\$4\.99/ }).click();

  await subscribe(device);

  await expect(page.getByText('Monthly plan')).toBeVisible();
});

test('a cancellation in the store shows on return to the app', async ({
  device,
  page,
}) => {
  await subscribe(device);
  await expect(page.getByText(/^Renews on/)).toBeVisible();
  await device.setAppState('background');
  await page.route('**/billing/subscription', async route => {
    const { subscription } = await (await route.fetch()).json();
    const canceled = { ...subscription, status: 'canceled' };
    await route.fulfill({ json: { subscription: canceled } });
  });

  await device.setAppState('active');

  await expect(page.getByText(/^Ends on/)).toBeVisible();
});

test('restoring a purchase grants Pro', async ({ device, page }) => {
  await addStorePurchase(device);

  await device.tapButton('Restore purchases');

  await expect(page.getByText('You’re on Pro')).toBeVisible();
});

test('restoring without a purchase says so', async ({ device, page }) => {
  await device.tapButton('Restore purchases');

  await expect(page.getByText('no active Pro subscription')).toBeVisible();
});

for (const [behaviour, expectedMessage] of [
  ['pending', 'waiting for approval'],
  ['cancelled', 'You weren’t charged'],
  ['failed', 'didn’t go through'],
]) {
  test(`a ${behaviour} purchase is explained`, async ({ device, page }) => {
    await setFakeStoreEntry(device, BEHAVIOUR_KEY, behaviour);

    await device.tapButton('Subscribe');

    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}

test('a purchase approved in the background grants Pro on return', async ({
  device,
  page,
}) => {
  await device.setAppState('background');
  await addStorePurchase(device);

  await device.setAppState('active');

  await expect(page.getByText('You’re on Pro')).toBeVisible();
});

test('a purchase whose verification failed is verified at the next launch', async ({
  device,
  page,
}) => {
  await page.route('**/billing/verify', route => route.abort());
  await device.tapButton('Subscribe');
  await expect(page.getByText('couldn’t confirm it yet')).toBeVisible();
  await page.unroute('**/billing/verify');

  await device.launch();
  await device.tapButton('Account');

  await expect(page.getByText('Pro plan')).toBeVisible();
});

test('another account on the phone cannot claim the purchase', async ({
  device,
  page,
}) => {
  await subscribe(device);
  await device.tapButton('Back');
  await device.tapButton('Sign out');
  await tapDialogButton(device, 'Sign out');
  await device.signIn(await createAccount());
  await openUpgradeScreen(device);

  await device.tapButton('Restore purchases');

  await expect(page.getByText('belongs to another Sceneway')).toBeVisible();
});

test('a lapse returns to the free plan and keeps the scripts', async ({
  device,
  page,
}) => {
  await subscribe(device);
  await device.launch();
  await device.importFile('Night Train.fountain', 'Blue light.');
  await device.tapButton('Back');

  await updateProfile(account, { tier: 'free' });
  await device.setAppState('active');

  await expect(page.getByText('Night Train')).toBeVisible();
  await openUpgradeScreen(device);
  await expect(page.getByText('Pro ended on')).toBeVisible();
});

test('a lapsed account can subscribe again', async ({ device, page }) => {
  await subscribe(device);
  await updateProfile(account, { tier: 'free' });
  await device.setAppState('active');

  await device.tapButton('Subscribe');

  await expect(page.getByText('Renews on')).toBeVisible();
});

test('offline, the plans give way to an explanation', async ({
  device,
  page,
}) => {
  await device.goOffline();

  await expect(page.getByText('Connect to see the plans')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeHidden();
});

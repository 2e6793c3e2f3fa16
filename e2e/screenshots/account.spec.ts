import { BEHAVIOUR_KEY } from '../../dev/standIns/fakeBilling';
import {
  createUnregisteredAccount,
  fillField,
  openDeepLink,
  openUpgradeScreen,
  requestLink,
  revokeSessions,
  setFakeStoreEntry,
  submitPassword,
  tapRow,
} from '../support/accountFlows';
import {
  createAccount,
  expect,
  test,
  updateProfile,
} from '../support/screenshots';

test('sign-in', async ({ device, page, capture }) => {
  const { email } = await createAccount();
  await device.launch();
  await submitPassword(device, { email, password: 'mistyped' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');

  await requestLink(device, email);
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await capture('sign-in-check-mail');

  await openDeepLink(device, 'sceneway://sign-in?token=unknown');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-bad-link');

  await submitPassword(device, createUnregisteredAccount());
  await expect(page.getByText('Your account is ready')).toBeVisible();
  await capture('sign-in-account-created');
});

test('account', async ({ device, page, capture }) => {
  await device.signIn(await createAccount({ aiUsedToday: 1 }));
  await device.importFile('Night Train.fountain', 'Blue light.');
  await device.tapButton('Back');
  await device.tapButton('Account');
  await capture('account-free');

  await device.tapButton('Change password');
  await fillField(device, 'New password', 'platform number 4');
  await device.tapButton('Save password');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('account-password');
  await device.tapButton('Close');

  await device.tapButton('Sign out');
  await capture('account-sign-out');
  await device.tapButton('Cancel');

  await device.tapButton('Delete account');
  await capture('account-delete');
  await device.tapButton('Close');

  await device.tapButton('Licences');
  await capture('licences');
  await tapRow(device, 'Courier Prime');
  await capture('licences-notice');
});

test('account, offline and expired', async ({ device, page, capture }) => {
  const account = await createAccount({ tier: 'pro' });
  await device.signIn(account);
  await device.tapButton('Account');
  await device.goOffline();
  await capture('account-pro-offline');

  await revokeSessions(account);
  await device.goOnline();
  await expect(page.getByText('Your scripts are safe')).toBeVisible();
  await capture('account-expired');
  await device.tapButton('Sign in again');
  await capture('account-sign-in-again');
});

test('upgrade', async ({ device, page, capture }) => {
  const account = await createAccount();
  await device.signIn(account);
  await setFakeStoreEntry(device, BEHAVIOUR_KEY, 'unavailable');
  await openUpgradeScreen(device);
  await capture('upgrade-store-unavailable');

  await setFakeStoreEntry(device, BEHAVIOUR_KEY, 'pending');
  await device.tapButton('Try again');
  await capture('upgrade');
  await device.tapButton('Subscribe');
  await capture('upgrade-pending');

  await setFakeStoreEntry(device, BEHAVIOUR_KEY, '');
  await device.tapButton('Subscribe');
  await expect(page.getByText('Yearly plan')).toBeVisible();
  await capture('upgrade-pro');

  await updateProfile(account, { tier: 'free' });
  await device.setAppState('active');
  await expect(page.getByText('Pro ended on')).toBeVisible();
  await capture('upgrade-lapsed');
  await device.goOffline();
  await capture('upgrade-offline');
});

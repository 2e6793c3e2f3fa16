import { createAccount, test } from '../support/screenshots';

test('Appearance', async ({ device, capture }) => {
  await device.signIn(await createAccount());
  await device.tapButton('Account');
  await device.tapButton(/^Appearance/);
  await capture('appearance');
});

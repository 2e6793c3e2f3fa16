/** Entry point of debug builds: the native adapters, with a fake store. */
import '../src/polyfills';
import { createNativePlatform } from '../src/platform/native';
import { registerBackgroundTask } from '../src/platform/native/backgroundTask';
import { registerApp } from '../src/registerApp';
import { seedFreeLogin } from './seedSampleScript';
import { createFakeBilling } from './standIns/fakeBilling';

registerBackgroundTask();
registerApp(apiUrl => {
  const platform = createNativePlatform(apiUrl);
  seedFreeLogin(platform).catch(console.warn);
  return { ...platform, billing: createFakeBilling(platform.keyValueStore) };
});

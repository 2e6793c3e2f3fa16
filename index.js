import './src/polyfills';
import { createNativePlatform } from './src/platform/native';
import { registerBackgroundTask } from './src/platform/native/backgroundTask';
import { registerApp } from './src/registerApp';

registerBackgroundTask();
registerApp(createNativePlatform);

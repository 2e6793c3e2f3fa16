import './src/polyfills';
import { createNativePlatform } from './src/platform/native';
import { registerApp } from './src/registerApp';

registerApp(createNativePlatform);

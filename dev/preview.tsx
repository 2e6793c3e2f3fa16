/** Entry point of the browser preview: the app on stand-ins for the device. */
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import type { Platform } from '../src/platform';
import { registerApp } from '../src/registerApp';
import { seedFreeLogin } from './seedSampleScript';
import { browserPicker, createBrowserShare } from './standIns/browserDocuments';
import { createBrowserRecorder } from './standIns/browserRecorder';
import {
  browserAppState,
  browserLinks,
  browserNetwork,
} from './standIns/browserSignals';
import {
  createBrowserFiles,
  createBrowserKeyValueStore,
} from './standIns/browserStorage';
import { preventClickInNewModal } from './standIns/browserTouch';
import { createFakeBilling } from './standIns/fakeBilling';
import { IframeWebView } from './standIns/IframeWebView';
import { createStoreKeychain } from './standIns/storeKeychain';

/** Defined by dev/stack/previewServer.ts. */
declare const PREVIEW_API_URL: string;

const files = createBrowserFiles();

const platform: Platform = {
  apiUrl: PREVIEW_API_URL,
  keyValueStore: createBrowserKeyValueStore('storage'),
  keychain: createStoreKeychain(createBrowserKeyValueStore('keychain')),
  files,
  share: createBrowserShare(files),
  picker: browserPicker,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  network: browserNetwork,
  appState: browserAppState,
  links: browserLinks,
  WebView: IframeWebView,
  recorder: createBrowserRecorder(files),
  billing: createFakeBilling(createBrowserKeyValueStore('billing')),
  // The preview draws no keyboard and no system sheet.
  setColorScheme: () => {},
};

// End-to-end tests run the production build and start from empty storage.
if (__DEV__) {
  seedFreeLogin(platform).catch(console.warn);
}
document.addEventListener('touchend', preventClickInNewModal, true);
registerApp(() => platform);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});

/** Entry point of the browser preview: the app on stand-ins for the device. */
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { registerApp } from '../src/registerApp';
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
import { createFakeBilling } from './standIns/fakeBilling';
import { IframeWebView } from './standIns/IframeWebView';
import { createStoreKeychain } from './standIns/storeKeychain';

/** Defined by dev/stack/previewServer.ts. */
declare const PREVIEW_API_URL: string;

const files = createBrowserFiles();

registerApp(apiUrl => ({
  apiUrl,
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
}));

AppRegistry.runApplication(appName, {
  initialProps: { apiUrl: PREVIEW_API_URL },
  rootTag: document.getElementById('root'),
});

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import type { Platform } from '../types';
import { nativeAppState } from './appState';
import { createNativeBilling } from './billing';
import { nativeFiles } from './files';
import { nativeKeychain } from './keychain';
import { nativeLinks } from './links';
import { NativeWebView } from './NativeWebView';
import { createNativeNetwork } from './network';
import { nativePicker } from './picker';
import { createNativeRecorder } from './recorder';
import { nativeShare } from './share';

export function createNativePlatform(apiUrl: string): Platform {
  return {
    apiUrl,
    // Unlike the default export, a named storage runs setMany as one transaction.
    keyValueStore: createAsyncStorage('sceneway'),
    keychain: nativeKeychain,
    files: nativeFiles,
    share: nativeShare,
    picker: nativePicker,
    clipboard: { copyText: text => Clipboard.setString(text) },
    network: createNativeNetwork(),
    appState: nativeAppState,
    links: nativeLinks,
    WebView: NativeWebView,
    recorder: createNativeRecorder(),
    billing: createNativeBilling(),
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme ?? 'unspecified'),
  };
}

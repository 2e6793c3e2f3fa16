import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Billing } from './billing';
import type { Recorder } from './recorder';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. Writes that are not awaited are unordered. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Keychain {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

/** Paths are absolute. Writes create missing parent directories and are not atomic. */
export interface Files {
  /** Included in the system backup. Its path can change between launches. */
  documentsDirectory: string;
  /** The system may empty it at any time. */
  cacheDirectory: string;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  createDirectory(path: string): Promise<void>;
  /** Replaces an existing file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Reads a bundled file; `relativePath` is relative to `assets/`. */
  readAsset(relativePath: string): Promise<Uint8Array>;
}

export interface Share {
  /** Opens the share sheet. `path` must be under `Files.cacheDirectory`. Cancelling resolves. */
  shareFile(file: { path: string; mimeType: string }): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** `null` when the document provider does not report a size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface Picker {
  /** Resolves with `null` when the writer cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Network {
  /** `true` until the device is known to have no connection. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type AppStateName = 'active' | 'inactive' | 'background';

export interface AppState {
  /** `inactive` is iOS only: the app switcher, a call or a system prompt covers the app. */
  subscribe(listener: (state: AppStateName) => void): Unsubscribe;
}

export interface Links {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface WebViewHandle {
  /** Delivers `data` to the page as a `message` event. */
  postMessage(data: string): void;
  requestFocus(): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  html: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onMessage(data: string): void;
  /** The page's process ended. The owner must remount the component. */
  onTerminated(): void;
}

/** Everything that the app needs from the device. An entry point builds it. */
export interface Platform {
  apiUrl: string;
  keyValueStore: KeyValueStore;
  keychain: Keychain;
  files: Files;
  share: Share;
  picker: Picker;
  clipboard: Clipboard;
  network: Network;
  appState: AppState;
  links: Links;
  WebView: ComponentType<WebViewProps>;
  recorder: Recorder;
  billing: Billing;
  /** Sets the scheme of the keyboard and of system sheets; `null` follows the system. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
}

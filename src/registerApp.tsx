import { useState, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Platform } from './platform';

/** The initial properties that the native project passes, from its build settings. */
interface Props {
  apiUrl: string;
}

export function registerApp(
  createPlatform: (apiUrl: string) => Platform,
): void {
  function Root({ apiUrl }: Props): ReactElement {
    const [platform] = useState(() => createPlatform(apiUrl));
    return <App platform={platform} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}

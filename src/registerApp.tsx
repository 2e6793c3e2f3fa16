import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Platform } from './platform';

export function registerApp(platform: Platform): void {
  function Root(): ReactElement {
    return <App platform={platform} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}

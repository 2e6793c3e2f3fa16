import { Linking } from 'react-native';
import type { Links } from '../types';

export const nativeLinks: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

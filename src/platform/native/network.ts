import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

export function createNativeNetwork(apiUrl: string): Network {
  // The default reachability probe is a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });

  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  NetInfo.addEventListener(state => {
    const nextIsOnline = state.isConnected !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../types';

export function createNativeNetwork(): Network {
  // Only `isConnected` is read, and the default probe calls a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  NetInfo.addEventListener(state => {
    const nextIsOnline = state.isConnected !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    }
  });
  // A suspended app receives no network events.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh().catch(console.warn);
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

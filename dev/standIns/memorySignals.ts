import { createStore } from 'zustand/vanilla';
import type { AppState, AppStateName, Network } from '../../src/platform/types';

export interface MemoryNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export interface MemoryAppState extends AppState {
  setState(state: AppStateName): void;
}

export function createMemoryNetwork(isInitiallyOnline = true): MemoryNetwork {
  const store = createStore(() => isInitiallyOnline);
  return {
    isOnline: store.getState,
    setOnline: isOnline => store.setState(isOnline),
    subscribe: listener => store.subscribe(isOnline => listener(isOnline)),
  };
}

export function createMemoryAppState(): MemoryAppState {
  const store = createStore<AppStateName>(() => 'active');
  return {
    setState: state => store.setState(state),
    subscribe: listener => store.subscribe(state => listener(state)),
  };
}

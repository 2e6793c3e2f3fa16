import { AppState as NativeAppState } from 'react-native';
import type { AppState } from '../types';

export const nativeAppState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', state =>
      listener(
        state === 'active' || state === 'background' ? state : 'inactive',
      ),
    );
    return () => subscription.remove();
  },
};

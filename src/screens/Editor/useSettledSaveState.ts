import { useEffect, useState } from 'react';
import { useStorage } from '../../storage/StorageProvider';
import type { SaveState } from '../../storage/types';

/** Longer than the gap between two keys, so that typing shows one steady state. */
const SETTLE_DELAY_MS = 400;

/** The save state, which turns to `saved` only after a pause. */
export function useSettledSaveState(): SaveState {
  const storage = useStorage();
  const [saveState, setSaveState] = useState(() => storage.getSaveState());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function update(): void {
      clearTimeout(timer);
      const nextState = storage.getSaveState();
      if (nextState === 'saved') {
        timer = setTimeout(() => setSaveState(nextState), SETTLE_DELAY_MS);
      } else {
        setSaveState(nextState);
      }
    }
    const unsubscribe = storage.subscribeToSaveState(update);
    update();
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [storage]);

  return saveState;
}

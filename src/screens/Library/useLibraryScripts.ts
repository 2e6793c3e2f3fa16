import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';
import { useStorage } from '../../storage/StorageProvider';
import type { ScriptMetadata } from '../../storage/types';

/** Coalesces a burst of changes, such as a first sync, into one render. */
const REFRESH_DELAY_MS = 16;

interface LibraryScripts {
  scripts: readonly ScriptMetadata[];
  currentMinute: number;
}

/**
 * Follows the scripts only while the screen has the focus, so that saves made
 * in the editor do not sort and render the list under it.
 */
export function useLibraryScripts(): LibraryScripts {
  const storage = useStorage();
  const readScripts = useCallback(
    () => ({
      scripts: storage.listScripts(),
      currentMinute: Math.floor(Date.now() / millisecondsInMinute),
    }),
    [storage],
  );
  const [state, setState] = useState(readScripts);

  useFocusEffect(
    useCallback(() => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function refreshScripts(): void {
        timeout = undefined;
        setState(readScripts());
      }
      refreshScripts();
      const interval = setInterval(refreshScripts, millisecondsInMinute);
      const unsubscribe = storage.subscribeToScripts(() => {
        timeout ??= setTimeout(refreshScripts, REFRESH_DELAY_MS);
      });
      return () => {
        unsubscribe();
        clearInterval(interval);
        clearTimeout(timeout);
      };
    }, [storage, readScripts]),
  );
  return state;
}

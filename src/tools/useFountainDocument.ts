import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { FountainDocument } from '../fountain';
import type { ScriptDocument } from '../storage/types';

/**
 * Returns the parsed script, or null on the first render. Renders on every
 * edit, so call it only from a part that is unmounted while the writer types.
 */
export function useFountainDocument(
  document: ScriptDocument,
): FountainDocument | null {
  const [store] = useState(() =>
    createStore<FountainDocument | null>(() => null),
  );

  useEffect(() => {
    let parsed = FountainDocument.parse(document.getText());
    store.setState(parsed, true);
    return document.subscribe(({ changes, text }) => {
      parsed = parsed.update(changes, text);
      store.setState(parsed, true);
    });
  }, [document, store]);

  return useStore(store);
}

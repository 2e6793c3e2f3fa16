import { useCallback, useSyncExternalStore } from 'react';

import type { ScriptDocument } from '../storage/types';
import type { PageMap } from './PageMap';
import { usePageService } from './PagesProvider';

export type { PageBreak, PageMap } from './PageMap';

/** Null until the first pagination. Renders after a pause in typing, not per key. */
export function usePageMap(document: ScriptDocument | null): PageMap | null {
  const service = usePageService();
  const subscribe = useCallback(
    (listener: () => void) =>
      document ? service.subscribe(document, listener) : () => {},
    [service, document],
  );
  return useSyncExternalStore(
    subscribe,
    () => document && service.getPageMap(document),
  );
}

import type { Text } from '@codemirror/state';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useStorage } from './context';
import { DamagedDataError } from './errors';
import type { DocumentLease } from './text/DocumentCache';
import type { SaveState, ScriptDocument, ScriptMetadata } from './types';

export type ScriptDocumentState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'damaged'; reload(): void }
  | { status: 'failed'; reload(): void }
  | { status: 'ready'; document: ScriptDocument };

/** `select` must return the same value until the metadata changes. */
function useCatalogValue<Value>(select: () => Value): Value {
  const storage = useStorage();
  const subscribe = useCallback(
    (listener: () => void) => storage.subscribeToScripts(listener),
    [storage],
  );
  return useSyncExternalStore(subscribe, select);
}

export function useScript(scriptId: string): ScriptMetadata | undefined {
  const storage = useStorage();
  return useCatalogValue(() => storage.getScript(scriptId));
}

/** Renders only when `field` changes; `useScript` renders after every save. */
export function useScriptField<Field extends keyof ScriptMetadata>(
  scriptId: string,
  field: Field,
): ScriptMetadata[Field] | undefined {
  const storage = useStorage();
  return useCatalogValue(() => storage.getScript(scriptId)?.[field]);
}

/** Includes deleted scripts. */
export function useScripts(): readonly ScriptMetadata[] {
  const storage = useStorage();
  return useCatalogValue(() => storage.listScripts());
}

export function useSaveState(): SaveState {
  const storage = useStorage();
  const subscribe = useCallback(
    (listener: () => void) => storage.subscribeToSaveState(listener),
    [storage],
  );
  return useSyncExternalStore(subscribe, () => storage.getSaveState());
}

function releaseLease(lease: DocumentLease): void {
  lease.release();
}

export function useScriptDocument(scriptId: string): ScriptDocumentState {
  const storage = useStorage();
  const exists = useCatalogValue(() => !!storage.getScript(scriptId));
  const [state, reload] = useAsyncValue(
    useCallback(() => storage.openDocument(scriptId), [storage, scriptId]),
    releaseLease,
  );

  if (!exists) {
    return { status: 'missing' };
  }
  if (state.status === 'failed') {
    const isDamaged = state.error instanceof DamagedDataError;
    return { status: isDamaged ? 'damaged' : 'failed', reload };
  }
  return state.status === 'ready'
    ? { status: 'ready', document: state.value.document }
    : state;
}

/** Renders on every edit, so keep it out of the editor screen. */
export function useDocumentText(document: ScriptDocument): Text {
  const subscribe = useCallback(
    (listener: () => void) => document.subscribe(listener),
    [document],
  );
  return useSyncExternalStore(subscribe, () => document.getText());
}

/** Makes a relaunch reopen `scriptId` while the calling screen is mounted. */
export function useRememberOpenScript(scriptId: string): void {
  const storage = useStorage();
  useEffect(() => {
    storage.setOpenScriptId(scriptId);
    return () => {
      // A screen that replaces this one may have mounted already.
      if (storage.getOpenScriptId() === scriptId) {
        storage.setOpenScriptId(null);
      }
    };
  }, [storage, scriptId]);
}

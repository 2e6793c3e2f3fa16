import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { EditorHandle, EditorHostState } from './types';

export const EditorContext = createContext<EditorHandle | null>(null);

/** Returns the open editor. Only descendants of the Editor screen can call it. */
export function useEditor(): EditorHandle {
  const editor = useContext(EditorContext);
  if (editor === null) {
    throw new Error('useEditor requires an EditorContext provider.');
  }
  return editor;
}

/** Select a narrow value: the state changes on every keystroke. */
export function useEditorState<Value>(
  selector: (state: EditorHostState) => Value,
): Value {
  return useStore(useEditor().store, selector);
}

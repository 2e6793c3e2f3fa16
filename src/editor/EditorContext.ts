import { useStore } from 'zustand';
import { createRequiredContext } from '../hooks/createRequiredContext';
import type { EditorHandle, EditorHostState } from './types';

export const [EditorContext, useEditor] =
  createRequiredContext<EditorHandle>('EditorContext');

/** Select a narrow value: the state changes on every keystroke. */
export function useEditorState<Value>(
  selector: (state: EditorHostState) => Value,
): Value {
  return useStore(useEditor().store, selector);
}

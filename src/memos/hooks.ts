import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createRequiredContext } from '../hooks/createRequiredContext';
import type { MemoService } from './MemoService';
import type { RecordingState } from './RecordingController';
import type { Memo } from './types';

export const [MemoContext, useMemoService] =
  createRequiredContext<MemoService>('MemosProvider');

/** The script's saved memos, newest first. */
export function useScriptMemos(scriptId: string): Memo[] {
  return useStore(
    useMemoService().repository.store,
    useShallow(({ memos }) =>
      Object.values(memos)
        .filter(
          memo => memo.scriptId === scriptId && memo.status !== 'recording',
        )
        .sort((first, second) => second.createdAt - first.createdAt),
    ),
  );
}

/** Select a narrow value: the state changes ten times a second while recording. */
export function useRecordingState<Value>(
  selector: (state: RecordingState) => Value,
): Value {
  return useStore(useMemoService().recording.store, selector);
}

import {
  type ChangeSpec,
  type EditorState,
  MapMode,
  StateEffect,
  StateField,
} from '@codemirror/state';
import { classifyLine } from '../../fountain';
import { fountainField, getContextBefore, isBeforeText } from './fountainState';

export const trackCueMark = StateEffect.define<number>();

/** The offset of the last `@` that the editor wrote. A typed `@` is kept. */
export const cueMarkField = StateField.define<number | null>({
  create: () => null,
  update(offset, { changes, effects }) {
    const effect = effects.find(candidate => candidate.is(trackCueMark));
    if (effect) {
      return effect.value;
    }
    return offset === null
      ? null
      : changes.mapPos(offset, 1, MapMode.TrackAfter);
  },
});

/** Returns the deletion of the tracked `@` once the cue parses without it. */
export function findRedundantCueMark(state: EditorState): ChangeSpec | null {
  const offset = state.field(cueMarkField);
  if (offset === null) {
    return null;
  }
  const line = state.field(fountainField).getLineAt(offset);
  const { head } = state.selection.main;
  const context = getContextBefore(state, line);
  const isRedundant =
    line.type === 'character' &&
    line.from === offset &&
    (head < line.from || head > line.to) &&
    classifyLine(line.text.slice(1), context, () =>
      isBeforeText(state, line),
    ) === 'character';
  return isRedundant ? { from: offset, to: offset + 1 } : null;
}

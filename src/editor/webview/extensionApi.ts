import { type EditorState, Facet } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

export interface Suggestion {
  /** The text on the chip; unique among the current suggestions. */
  label: string;
  /** Runs after any composition has been committed. */
  apply(view: EditorView): void;
}

/**
 * Sources for the suggestion strip, read after each update. The strip shows the
 * first non-empty result, in precedence order.
 */
export const suggestionSource =
  Facet.define<(state: EditorState) => readonly Suggestion[]>();

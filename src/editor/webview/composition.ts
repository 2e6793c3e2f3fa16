import type { EditorView } from '@codemirror/view';

/**
 * Ends the keyboard's composition and keeps its text. Call it before an edit at
 * the caret: the keyboard would otherwise insert its composed word again.
 */
export function commitComposition(view: EditorView): void {
  if (view.compositionStarted && view.hasFocus) {
    // Both calls are in one task, so the keyboard stays open.
    view.contentDOM.blur();
    view.focus();
  }
}

import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { InlineMarkup, TextRange } from '../../protocol';

const DELIMITERS: Record<InlineMarkup, readonly [string, string]> = {
  bold: ['**', '**'],
  italic: ['*', '*'],
  underline: ['_', '_'],
  note: ['[[', ']]'],
  boneyard: ['/*', '*/'],
};

/** Emphasis stays within a line, and its markers must touch the text. */
function splitIntoLines(state: EditorState, range: TextRange): TextRange[] {
  const text = state.sliceDoc(range.from, range.to);
  return [...text.matchAll(/\S(?:.*\S)?/g)].map(match => ({
    from: range.from + match.index,
    to: range.from + match.index + match[0].length,
  }));
}

function isWrapped(
  state: EditorState,
  { from, to }: TextRange,
  markup: InlineMarkup,
): boolean {
  const [opening, closing] = DELIMITERS[markup];
  const before = state.sliceDoc(Math.max(0, from - 3), from);
  const isBoldOnly = before.endsWith('**') && before !== '***';
  return (
    before.endsWith(opening) &&
    state.sliceDoc(to, to + closing.length) === closing &&
    !(markup === 'italic' && isBoldOnly)
  );
}

function planMarkup(state: EditorState, markup: InlineMarkup): TransactionSpec {
  const [opening, closing] = DELIMITERS[markup];
  const selection = state.selection.main;
  const { from, to } = selection;
  if (isWrapped(state, selection, markup)) {
    return {
      changes: [
        { from: from - opening.length, to: from },
        { from: to, to: to + closing.length },
      ],
    };
  }
  if (selection.empty) {
    const isAtClosing = state.sliceDoc(to, to + closing.length) === closing;
    const isAfterText = /[^\s*_]/.test(state.sliceDoc(from - 1, from));
    return isAtClosing && from > 0 && isAfterText
      ? { selection: { anchor: to + closing.length } }
      : {
          changes: { from, insert: opening + closing },
          selection: { anchor: from + opening.length },
        };
  }
  const ranges =
    markup === 'boneyard' ? [selection] : splitIntoLines(state, selection);
  if (ranges.length === 0) {
    return {};
  }
  const changes = state.changes(
    ranges.flatMap(range => [
      { from: range.from, insert: opening },
      { from: range.to, insert: closing },
    ]),
  );
  return {
    changes,
    selection: {
      anchor: changes.mapPos(ranges[0].from, 1),
      head: changes.mapPos(ranges[ranges.length - 1].to, -1),
    },
  };
}

/**
 * Wraps or unwraps the selection. At a caret, opens an empty pair of markers,
 * or steps over the closing one.
 */
export function toggleMarkup(
  state: EditorState,
  markup: InlineMarkup,
): TransactionSpec {
  return {
    ...planMarkup(state, markup),
    annotations: isolateHistory.of('full'),
    scrollIntoView: true,
  };
}

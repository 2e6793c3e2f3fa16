import { isolateHistory } from '@codemirror/commands';
import { type EditorState, type TransactionSpec } from '@codemirror/state';
import {
  type FountainLine,
  getLineLayout,
  preserveLineTypes,
} from '../../../fountain';
import type { InlineMarkup, TextRange } from '../../protocol';
import { fountainField } from '../fountainState';
import { DELIMITERS, findWrappedText, isComment } from './wrappedText';

const WORD = /[\p{L}\p{M}\p{N}\u200c\u200d'’]+/gu;

/** Returns the part of `line` that markers can enclose without changing its type. */
function getMarkableRange(line: FountainLine): TextRange {
  const { content } = getLineLayout(line);
  const text = line.text.slice(content.from, content.to);
  const bracketLength = line.type === 'parenthetical' ? 1 : 0;
  // A heading must start with a letter or a digit.
  const prefixLength = line.type === 'sceneHeading' ? text.search(/\s|$/) : 0;
  return {
    from: line.from + content.from + bracketLength + prefixLength,
    to: line.from + content.to - bracketLength,
  };
}

/** Emphasis stays within a line, and its markers must touch the text. */
function splitIntoLines(
  state: EditorState,
  range: TextRange,
  markup: InlineMarkup,
): TextRange[] {
  const ranges: TextRange[] = [];
  state.field(fountainField).forEachLine(
    line => {
      const markable = markup === 'note' ? line : getMarkableRange(line);
      const start = Math.max(range.from, markable.from);
      const text = state.sliceDoc(start, Math.min(range.to, markable.to));
      const from = start + text.length - text.trimStart().length;
      if (text.trim() !== '') {
        ranges.push({ from, to: from + text.trim().length });
      }
    },
    state.doc.lineAt(range.from).number,
    state.doc.lineAt(range.to).number,
  );
  return ranges;
}

/** A keyboard adds a space after a word, and a closing marker must precede it. */
function stepOverClosing(
  state: EditorState,
  offset: number,
  closing: string,
): TransactionSpec | null {
  const before = state.sliceDoc(state.doc.lineAt(offset).from, offset);
  const text = before.trimEnd();
  const end = offset + closing.length;
  const isBoldClosing =
    closing === '*' && /^\*\*(?!\*)/.test(state.sliceDoc(offset, offset + 3));
  if (
    state.sliceDoc(offset, end) !== closing ||
    isBoldClosing ||
    !/[^*_[]$/.test(text)
  ) {
    return null;
  }
  const spaces = before.slice(text.length);
  const isOpeningOfNextWord = /^[\p{L}\p{N}]/u.test(
    state.sliceDoc(end, end + 1),
  );
  if (spaces !== '' && isOpeningOfNextWord) {
    return null;
  }
  return {
    changes: [
      { from: offset - spaces.length, to: offset },
      { from: end, insert: spaces },
    ],
    selection: { anchor: end },
  };
}

function findWordAround(
  state: EditorState,
  offset: number,
): TextRange | undefined {
  const line = state.doc.lineAt(offset);
  return [...line.text.matchAll(WORD)]
    .map(({ 0: word, index }) => ({
      from: line.from + index,
      to: line.from + index + word.length,
    }))
    .find(({ from, to }) => from < offset && offset < to);
}

function wrapRanges(
  state: EditorState,
  ranges: readonly TextRange[],
  markup: InlineMarkup,
): TransactionSpec {
  if (ranges.length === 0) {
    return {};
  }
  const [opening, closing] = DELIMITERS[markup];
  const markers = state.changes(
    ranges.flatMap(range => [
      { from: range.from, insert: opening },
      { from: range.to, insert: closing },
    ]),
  );
  const changes = isComment(markup)
    ? markers
    : preserveLineTypes(state.field(fountainField), markers);
  if (state.selection.main.empty) {
    return { changes };
  }
  return {
    changes,
    selection: {
      anchor: changes.mapPos(ranges[0].from, 1),
      head: changes.mapPos(ranges[ranges.length - 1].to, -1),
    },
  };
}

function planMarkup(state: EditorState, markup: InlineMarkup): TransactionSpec {
  const [opening, closing] = DELIMITERS[markup];
  const selection = state.selection.main;
  const { from, empty } = selection;
  const step = empty && stepOverClosing(state, from, closing);
  if (step) {
    return step;
  }
  const wrapped = findWrappedText(state, selection, markup);
  if (wrapped) {
    return {
      changes: [
        { from: wrapped.from - opening.length, to: wrapped.from },
        { from: wrapped.to, to: wrapped.to + closing.length },
      ],
    };
  }
  const range = empty ? findWordAround(state, from) : selection;
  if (!range || (empty && markup === 'note')) {
    return {
      changes: { from, insert: opening + closing },
      selection: { anchor: from + opening.length },
    };
  }
  const ranges =
    markup === 'boneyard' ? [range] : splitIntoLines(state, range, markup);
  return wrapRanges(state, ranges, markup);
}

/**
 * Wraps or unwraps the selection, or the word around the caret. Between words,
 * opens an empty pair of markers, or steps over the closing one.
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

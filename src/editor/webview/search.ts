import { isolateHistory } from '@codemirror/commands';
import {
  type ChangeSet,
  type EditorState,
  StateEffect,
  StateField,
  type Text,
  type Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';
import { type LineType, preserveLineTypes } from '../../fountain';
import { upperCaseLatin } from '../../text/letterCase';
import type { SearchQuery, SearchStatus, TextRange } from '../protocol';
import { createLineMatcher } from './findMatches';
import { fountainField } from './fountainState';

interface Search {
  matchLine: (line: string) => TextRange[];
  /** In document order. */
  matches: readonly TextRange[];
}

export const setSearchQuery = StateEffect.define<SearchQuery | null>();

const UPPER_CASE_TYPES: readonly LineType[] = [
  'sceneHeading',
  'character',
  'transition',
];

const matchMark = Decoration.mark({ class: 'search-match' });
const selectedMatchMark = Decoration.mark({ class: 'search-match selected' });

/** Searches the whole lines that `range` touches. */
function searchLines(
  text: Text,
  range: TextRange,
  matchLine: Search['matchLine'],
): TextRange[] {
  const firstLine = text.lineAt(range.from);
  const endNumber = text.lineAt(range.to).number + 1;
  const matches: TextRange[] = [];
  let lineStart = firstLine.from;
  for (const line of text.iterLines(firstLine.number, endNumber)) {
    for (const { from, to } of matchLine(line)) {
      matches.push({ from: lineStart + from, to: lineStart + to });
    }
    lineStart += line.length + 1;
  }
  return matches;
}

function updateMatches(
  { matchLine, matches }: Search,
  { changes, startState, newDoc }: Transaction,
): Search {
  let from = Infinity;
  let to = 0;
  changes.iterChangedRanges((fromA, toA) => {
    from = Math.min(from, startState.doc.lineAt(fromA).from);
    to = startState.doc.lineAt(toA).to;
  });
  const shift = changes.newLength - changes.length;
  return {
    matchLine,
    matches: [
      ...matches.filter(match => match.to < from),
      ...searchLines(newDoc, { from, to: to + shift }, matchLine),
      ...matches
        .filter(match => match.from > to)
        .map(match => ({ from: match.from + shift, to: match.to + shift })),
    ],
  };
}

const searchField = StateField.define<Search | null>({
  create: () => null,
  update(search, transaction) {
    const effect = transaction.effects.find(item => item.is(setSearchQuery));
    if (effect?.value) {
      const { newDoc } = transaction;
      const matchLine = createLineMatcher(effect.value);
      const range = { from: 0, to: newDoc.length };
      return { matchLine, matches: searchLines(newDoc, range, matchLine) };
    }
    if (effect || search === null) {
      return null;
    }
    return transaction.docChanged ? updateMatches(search, transaction) : search;
  },
});

function getMatches(state: EditorState): readonly TextRange[] {
  return state.field(searchField)?.matches ?? [];
}

export function getSearchStatus(state: EditorState): SearchStatus {
  const matches = getMatches(state);
  const { from, to } = state.selection.main;
  return {
    matchCount: matches.length,
    matchIndex: matches.findIndex(item => item.from === from && item.to === to),
  };
}

function highlightMatches({ state, viewport }: EditorView): DecorationSet {
  const selection = state.selection.main;
  return Decoration.set(
    getMatches(state)
      .filter(({ from, to }) => to >= viewport.from && from <= viewport.to)
      .map(({ from, to }) =>
        from === selection.from && to === selection.to
          ? selectedMatchMark.range(from, to)
          : matchMark.range(from, to),
      ),
  );
}

export const searchExtension = [
  searchField,
  EditorView.decorations.of(highlightMatches),
];

/** Selects a match relative to the selection, wrapping at the script's ends. */
export function selectMatch(
  state: EditorState,
  direction: 'nearest' | 'next' | 'previous',
): TransactionSpec {
  const matches = getMatches(state);
  if (matches.length === 0) {
    return {};
  }
  const { from, to } = state.selection.main;
  const start = direction === 'next' ? to : from;
  const followingIndex = Math.max(
    0,
    matches.findIndex(match => match.from >= start),
  );
  const step = direction === 'previous' ? matches.length - 1 : 0;
  const match = matches[(followingIndex + step) % matches.length];
  return {
    selection: { anchor: match.from, head: match.to },
    effects: EditorView.scrollIntoView(match.from, { y: 'center' }),
  };
}

/** `Anu` in place of a cue would otherwise turn its speech into action. */
function replaceRanges(
  state: EditorState,
  ranges: readonly TextRange[],
  replacement: string,
): ChangeSet {
  const script = state.field(fountainField);
  const upperCaseReplacement = upperCaseLatin(replacement);
  const changes = ranges.map(({ from, to }) => {
    const isInCapitals =
      UPPER_CASE_TYPES.includes(script.getLineAt(from).type) &&
      !/\p{Ll}/u.test(state.sliceDoc(from, to));
    return {
      from,
      to,
      insert: isInCapitals ? upperCaseReplacement : replacement,
    };
  });
  return preserveLineTypes(script, state.changes(changes));
}

export function replaceMatch(
  state: EditorState,
  replacement: string,
): TransactionSpec {
  if (getSearchStatus(state).matchIndex === -1) {
    return {};
  }
  const match = state.selection.main;
  const changes = replaceRanges(state, [match], replacement);
  return {
    changes,
    selection: { anchor: changes.mapPos(match.to, 1) },
    annotations: isolateHistory.of('full'),
  };
}

export function replaceAllMatches(
  state: EditorState,
  replacement: string,
): TransactionSpec {
  return {
    changes: replaceRanges(state, getMatches(state), replacement),
    annotations: isolateHistory.of('full'),
  };
}

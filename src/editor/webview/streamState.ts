import { isolateHistory } from '@codemirror/commands';
import {
  type ChangeSet,
  type EditorState,
  StateEffect,
  StateField,
  Transaction,
  type TransactionSpec,
} from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';
import type { StreamPlacement, TextRange } from '../protocol';

/**
 * `outer` is `body` with the prefix and the suffix. Text that the writer types
 * at the end of `body` stays outside it, so chunks are never interleaved with it.
 */
interface Stream {
  placement: StreamPlacement;
  hasText: boolean;
  outer: TextRange;
  body: TextRange;
  /** Null when there is no target, or when it has been edited. */
  target: TextRange | null;
  /** Whether the writer has edited `outer` outside `body`. */
  isPaddingEdited: boolean;
}

const setStream = StateEffect.define<Stream | null>();
const outsideHistory = Transaction.addToHistory.of(false);
const streamLine = Decoration.line({ class: 'streaming' });

/** Text inserted at either end stays outside the range. */
function mapRange({ from, to }: TextRange, changes: ChangeSet): TextRange {
  const mappedTo = changes.mapPos(to, -1);
  return { from: Math.min(changes.mapPos(from, 1), mappedTo), to: mappedTo };
}

function mapStream(stream: Stream, changes: ChangeSet): Stream {
  const { outer, body, target } = stream;
  const mappedTarget =
    target === null || changes.touchesRange(target.from, target.to)
      ? null
      : mapRange(target, changes);
  if (!stream.hasText) {
    // Until the first chunk, the stream starts after what the writer types.
    const offset = changes.mapPos(body.to, 1);
    const range = { from: offset, to: offset };
    return { ...stream, outer: range, body: range, target: mappedTarget };
  }
  const mappedOuter = mapRange(outer, changes);
  const mappedBody = mapRange(body, changes);
  return {
    ...stream,
    outer: {
      from: Math.min(mappedOuter.from, mappedBody.from),
      to: Math.max(mappedOuter.to, mappedBody.to),
    },
    body: mappedBody,
    target: mappedTarget,
    isPaddingEdited:
      stream.isPaddingEdited ||
      changes.touchesRange(outer.from, body.from) !== false ||
      changes.touchesRange(body.to, outer.to) !== false,
  };
}

export const streamField = StateField.define<Stream | null>({
  create: () => null,
  update(stream, { changes, effects }) {
    const effect = effects.find(candidate => candidate.is(setStream));
    if (effect) {
      return effect.value;
    }
    return stream && !changes.empty ? mapStream(stream, changes) : stream;
  },
  provide: field => EditorView.decorations.compute([field], highlightStream),
});

function highlightStream(state: EditorState): DecorationSet {
  const stream = state.field(streamField);
  if (!stream?.hasText) {
    return Decoration.none;
  }
  const firstNumber = state.doc.lineAt(stream.body.from).number;
  const lastNumber = state.doc.lineAt(stream.body.to).number;
  const lines = [];
  for (let number = firstNumber; number <= lastNumber; number += 1) {
    lines.push(streamLine.range(state.doc.line(number).from));
  }
  return Decoration.set(lines);
}

/** The caret moves to the stream, and follows it until the writer moves it. */
export function startStream(placement: StreamPlacement): TransactionSpec {
  const range = { from: placement.offset, to: placement.offset };
  return {
    selection: { anchor: placement.offset },
    scrollIntoView: true,
    effects: setStream.of({
      placement,
      hasText: false,
      outer: range,
      body: range,
      target: placement.target ?? null,
      isPaddingEdited: false,
    }),
  };
}

/** Inserts `chunk`, which has only LF line breaks, outside the history. */
export function appendToStream(
  state: EditorState,
  chunk: string,
): TransactionSpec {
  const stream = state.field(streamField);
  if (stream === null || chunk === '') {
    return {};
  }
  const { outer, body, hasText, placement } = stream;
  const prefix = hasText ? '' : placement.prefix;
  const insert = prefix + chunk + (hasText ? '' : placement.suffix);
  const changes = state.changes({ from: body.to, insert });
  const bodyEnd = body.to + prefix.length + chunk.length;
  const { empty, head } = state.selection.main;
  const isFollowing = empty && head === body.to;
  return {
    changes,
    selection: isFollowing ? { anchor: bodyEnd } : undefined,
    scrollIntoView: isFollowing,
    annotations: outsideHistory,
    effects: setStream.of({
      ...stream,
      hasText: true,
      outer: { from: outer.from, to: outer.to + insert.length },
      body: { from: body.from + prefix.length, to: bodyEnd },
    }),
  };
}

/**
 * Returns transactions that remove the streamed text outside the history and
 * insert it again as one undo step. Dispatch them together.
 */
export function finishStream(
  state: EditorState,
  isComplete: boolean,
): { transactions: Transaction[]; isReplaced: boolean } {
  const stream = state.field(streamField);
  const effects = setStream.of(null);
  if (!stream?.hasText) {
    return { transactions: [state.update({ effects })], isReplaced: false };
  }
  const { outer, body, isPaddingEdited } = stream;
  const target = isComplete ? stream.target : null;
  // Padding that holds the writer's own text is not the stream's to remove.
  const removed = isPaddingEdited ? { from: outer.from, to: body.to } : outer;
  const moved = target ? body : removed;
  const removal = state.update({
    changes: target && isPaddingEdited ? body : removed,
    effects,
    annotations: outsideHistory,
    filter: false,
  });
  const destination = target ?? { from: removed.from, to: removed.from };
  const changes = removal.state.changes({
    ...destination,
    insert: state.doc.slice(moved.from, moved.to),
  });
  const { head } = state.selection.main;
  const isCaretNear = head >= destination.from && head <= removed.to;
  const replacementEnd = destination.from + body.to - body.from;
  const selectionAfterReplacement = isCaretNear
    ? { anchor: replacementEnd }
    : undefined;
  const insertion = removal.state.update({
    changes,
    selection: target ? selectionAfterReplacement : state.selection,
    annotations: isolateHistory.of('full'),
    filter: false,
  });
  return { transactions: [removal, insertion], isReplaced: target !== null };
}

import type { EditorState } from '@codemirror/state';
import { type CommentKind, getLineSpans } from '../../../fountain';
import type { InlineMarkup, TextRange } from '../../protocol';
import { fountainField, getCaretLine } from '../fountainState';

export const DELIMITERS: Record<InlineMarkup, readonly [string, string]> = {
  bold: ['**', '**'],
  italic: ['*', '*'],
  underline: ['_', '_'],
  note: ['[[', ']]'],
  boneyard: ['/*', '*/'],
};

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

export function isComment(markup: InlineMarkup): markup is CommentKind {
  return markup === 'note' || markup === 'boneyard';
}

/** Returns the whole text of each comment of `kind` that touches the caret's line. */
function findCommentTexts(state: EditorState, kind: CommentKind): TextRange[] {
  const script = state.field(fountainField);
  const [opening, closing] = DELIMITERS[kind];
  const caretLine = getCaretLine(state);
  return caretLine.comments
    .filter(comment => comment.kind === kind)
    .map(comment => {
      let first = { line: caretLine, comment };
      while (!first.comment.hasOpeningDelimiter) {
        const line = script.getLine(first.line.number - 1);
        first = { line, comment: line.comments[line.comments.length - 1] };
      }
      let last = { line: caretLine, comment };
      while (!last.comment.hasClosingDelimiter) {
        const line = script.getLine(last.line.number + 1);
        last = { line, comment: line.comments[0] };
      }
      return {
        from: first.line.from + first.comment.from + opening.length,
        to: last.line.from + last.comment.to - closing.length,
      };
    });
}

/** Returns the text between the markers of `markup` that `range` lies in or covers. */
export function findWrappedText(
  state: EditorState,
  range: TextRange,
  markup: InlineMarkup,
): TextRange | undefined {
  const [opening, closing] = DELIMITERS[markup];
  const texts = isComment(markup)
    ? findCommentTexts(state, markup)
    : getLineSpans(getCaretLine(state)).filter(span => span[markup]);
  const enclosingTexts = texts.filter(
    ({ from, to }) => from <= range.from && range.to <= to,
  );
  const innerText = {
    from: range.from + opening.length,
    to: range.to - closing.length,
  };
  return [range, innerText, ...enclosingTexts].find(
    text => text.from <= text.to && isWrapped(state, text, markup),
  );
}

import type { EditorState, Range } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import {
  type FountainLine,
  getLineSpans,
  isDualCue,
  isPlainLine,
  type LineSpan,
} from '../../fountain';
import { getCaretElement } from './caretElement';
import { findCue } from './commands/structure';
import { fountainField } from './fountainState';

function getSpanClass({ kind, bold, italic, underline }: LineSpan): string {
  return [
    kind !== 'text' && `span-${kind}`,
    bold && 'bold',
    italic && 'italic',
    underline && kind === 'text' && 'underline',
  ]
    .filter(Boolean)
    .join(' ');
}

function createLineDecoration(className: string): Decoration {
  return Decoration.line({ class: className, attributes: { dir: 'auto' } });
}

/** `lineDecorations` is a cache by class: CodeMirror compares identical ones faster. */
function decorateViewport(
  { state, viewport }: EditorView,
  lineDecorations: Map<string, Decoration>,
): DecorationSet {
  const script = state.field(fountainField);
  const firstLine = script.getLineAt(viewport.from);
  const ranges: Range<Decoration>[] = [];
  const firstCue = findCue(state, firstLine);
  let isDual = firstCue !== null && isDualCue(firstCue);

  function decorateLine(line: FountainLine): void {
    isDual =
      line.type === 'character'
        ? isDualCue(line)
        : isDual && line.nextContext === 'speech';
    const className = isDual ? `${line.type} dual` : line.type;
    const decoration =
      lineDecorations.get(className) ?? createLineDecoration(className);
    lineDecorations.set(className, decoration);
    ranges.push(decoration.range(line.from));
    for (const span of isPlainLine(line) ? [] : getLineSpans(line)) {
      const spanClass = getSpanClass(span);
      if (spanClass !== '' && span.from < span.to) {
        ranges.push(
          Decoration.mark({ class: spanClass }).range(span.from, span.to),
        );
      }
    }
  }

  const lastNumber = state.doc.lineAt(viewport.to).number;
  script.forEachLine(decorateLine, firstLine.number, lastNumber);
  return Decoration.set(ranges, true);
}

const lineStyles = ViewPlugin.define(
  view => {
    const lineDecorations = new Map<string, Decoration>();
    return {
      decorations: decorateViewport(view, lineDecorations),
      update(update: ViewUpdate) {
        if (update.docChanged || update.viewportChanged) {
          this.decorations = decorateViewport(update.view, lineDecorations);
        }
      },
    };
  },
  { decorations: plugin => plugin.decorations },
);

/** Shows an empty line under the caret as the type that its text will have. */
function decoratePendingLine(state: EditorState): DecorationSet {
  const line = state.doc.lineAt(state.selection.main.head);
  return line.length > 0
    ? Decoration.none
    : Decoration.set(
        Decoration.line({ class: `pending ${getCaretElement(state)}` }).range(
          line.from,
        ),
      );
}

export const styling = [
  lineStyles,
  EditorView.decorations.of(view => decoratePendingLine(view.state)),
  EditorView.perLineTextDirection.of(true),
  EditorView.lineWrapping,
];

import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import { type FountainLine, getLineLayout } from '../../../fountain';
import { fountainField, getCaretLine, isBeforeText } from '../fountainState';

const asOneStep = {
  annotations: isolateHistory.of('full'),
  scrollIntoView: true,
};

/** Returns the cue of the speech that holds `line`. */
export function findCue(
  state: EditorState,
  line: FountainLine,
): FountainLine | null {
  const script = state.field(fountainField);
  let current = line;
  while (current.type !== 'character' && current.number > 1) {
    current = script.getLine(current.number - 1);
    if (current.nextContext !== 'speech') {
      return null;
    }
  }
  return current.type === 'character' ? current : null;
}

/** Adds `suffix` to `line`, or removes the suffix that it has. */
function toggleSuffix(line: FountainLine, suffix: string): TransactionSpec {
  const layout = getLineLayout(line);
  const from = line.from + layout.content.to;
  return {
    ...asOneStep,
    changes: layout.suffix
      ? { from, to: line.from + layout.suffix.to }
      : { from, insert: ` ${suffix}` },
  };
}

/** Returns null when the caret is outside a speech. */
export function toggleDualDialogue(state: EditorState): TransactionSpec | null {
  const cue = findCue(state, getCaretLine(state));
  return cue && toggleSuffix(cue, '^');
}

/** Numbers the caret's scene by its position. Returns null before any scene. */
export function toggleSceneNumber(state: EditorState): TransactionSpec | null {
  const headings: FountainLine[] = [];
  state.field(fountainField).forEachLine(
    line => {
      if (line.type === 'sceneHeading') {
        headings.push(line);
      }
    },
    1,
    getCaretLine(state).number,
  );
  return headings.length === 0
    ? null
    : toggleSuffix(headings[headings.length - 1], `#${headings.length}#`);
}

export function insertPageBreak(state: EditorState): TransactionSpec {
  const line = getCaretLine(state);
  const pageBreak = line.type === 'blank' ? '===\n\n' : '\n\n===\n\n';
  const separator = isBeforeText(state, line) ? '\n' : '';
  return {
    ...asOneStep,
    changes: { from: line.to, insert: pageBreak + separator },
    selection: { anchor: line.to + pageBreak.length },
  };
}

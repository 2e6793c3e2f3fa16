import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import { type FountainLine, getLineLayout } from '../../../fountain';
import { getBlockInsertion } from '../../../fountain/blockInsertion';
import { caretLineField } from '../caretElement';
import {
  fountainField,
  getCaretLine,
  getContextBefore,
} from '../fountainState';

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
  const line = getCaretLine(state);
  // After a typed name and Enter, the name is action until its dialogue exists.
  const isAfterName =
    line.type === 'blank' &&
    state.field(caretLineField).chosenElement === 'dialogue' &&
    getContextBefore(state, line) === 'paragraph';
  if (isAfterName) {
    const name = state.field(fountainField).getLine(line.number - 1);
    return toggleSuffix({ ...name, type: 'character' }, '^');
  }
  const cue = findCue(state, line);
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
  const { offset, prefix, suffix } = getBlockInsertion(
    state.field(fountainField),
    getCaretLine(state).to,
  );
  const pageBreak = `${prefix}===\n\n`;
  return {
    ...asOneStep,
    changes: { from: offset, insert: pageBreak + suffix },
    selection: { anchor: offset + pageBreak.length },
  };
}

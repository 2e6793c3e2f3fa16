import type { Text } from '@codemirror/state';
import { splitLines, type FountainDocument } from './FountainDocument';
import { getRunsText } from './inline';
import { createLineSource, INITIAL_LINE_STATE, scanLine } from './lineScanner';
import { ScriptBuilder } from './ScriptBuilder';
import type { ElementLine, Script } from './types';

/**
 * Returns the title page and the elements of the lines `firstLine` to
 * `lastLine`. A partial range must start at an element outside dual dialogue.
 */
export function readScript(
  document: FountainDocument,
  firstLine?: number,
  lastLine?: number,
): Script {
  const builder = new ScriptBuilder();
  document.forEachLine(line => builder.addLine(line), firstLine, lastLine);
  return builder.script;
}

/** Equals `readScript` of the whole document, in one pass that keeps no line states. */
export function parseScript(input: Text | string): Script {
  const lines = typeof input === 'string' ? splitLines(input) : input.toJSON();
  const source = createLineSource(lines);
  const builder = new ScriptBuilder();
  let state = INITIAL_LINE_STATE;
  let from = 0;
  for (let number = 1; number <= lines.length; number++) {
    const text = lines[number - 1];
    const to = from + text.length;
    state = scanLine(source, number, state);
    const { type, nextContext } = state;
    const { comments } = state.commentState;
    if (type === 'blank') {
      builder.addBlankLine();
    } else {
      builder.addLine({ number, from, to, text, type, nextContext, comments });
    }
    from = to + 1;
  }
  return builder.script;
}

/** Returns the unstyled text of an element or a title page field. */
export function getElementText(element: {
  lines: readonly ElementLine[];
}): string {
  return element.lines.map(line => getRunsText(line.runs)).join('\n');
}

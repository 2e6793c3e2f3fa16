import type { Text } from '@codemirror/state';
import { FountainDocument } from './FountainDocument';
import { getRunsText } from './inline';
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

export function parseScript(source: Text | string): Script {
  return readScript(FountainDocument.parse(source));
}

/** Returns the unstyled text of an element or a title page field. */
export function getElementText(element: {
  lines: readonly ElementLine[];
}): string {
  return element.lines.map(line => getRunsText(line.runs)).join('\n');
}

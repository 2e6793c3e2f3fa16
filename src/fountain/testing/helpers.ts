import type { ChangeSet } from '@codemirror/state';
import { FountainDocument } from '../FountainDocument';
import { getElementText, parseScript } from '../script';
import type { FountainLine, LineType } from '../types';

export function getLines(document: FountainDocument): FountainLine[] {
  const lines: FountainLine[] = [];
  document.forEachLine(line => lines.push(line));
  return lines;
}

export function getLineTypes(text: string): LineType[] {
  return getLines(FountainDocument.parse(text)).map(line => line.type);
}

/** Returns each element as `type: text`. */
export function describeElements(text: string): string[] {
  return parseScript(text).elements.map(
    element => `${element.type}: ${getElementText(element)}`,
  );
}

export function applyToString(
  document: FountainDocument,
  changes: ChangeSet,
): string {
  return changes.apply(document.text).toString();
}

import { ChangeSet, type Text } from '@codemirror/state';
import {
  createPlainRuns,
  formatLine,
  type FountainDocument,
  getOutline,
} from '../fountain';
import { cleanTitle } from '../storage/limits';
import { upperCaseLatin } from '../text/letterCase';
import type { BeatKind } from './beat';
import { getHeadingKind, type Heading, HeadingIndex } from './HeadingIndex';

export interface HeadingInsertion {
  changes: ChangeSet;
  /** The heading as it is in the text after `changes`. */
  heading: Heading;
}

function formatHeading(kind: BeatKind, title: string): string {
  return kind === 'scene'
    ? formatLine('sceneHeading', createPlainRuns(upperCaseLatin(title)))
    : formatLine('section', createPlainRuns(title), {
        depth: kind === 'act' ? 1 : 2,
      });
}

/** Returns the line breaks that put a blank line after `text`. */
function getSeparator(text: Text): string {
  const ending = text.sliceString(Math.max(0, text.length - 2));
  if (ending === '' || ending === '\n\n') {
    return '';
  }
  return ending.endsWith('\n') ? '\n' : '\n\n';
}

/** Returns null when Fountain cannot express `title` as a heading of `kind`. */
export function appendHeading(
  document: FountainDocument,
  kind: BeatKind,
  title: string,
): HeadingInsertion | null {
  const { text } = document;
  const line = formatHeading(kind, cleanTitle(title));
  const changes = ChangeSet.of(
    { from: text.length, insert: `${getSeparator(text)}${line}\n\n` },
    text.length,
  );
  const outline = getOutline(document.update(changes, changes.apply(text)));
  const heading = new HeadingIndex(outline).headings.find(
    ({ item }) =>
      item.from >= text.length && item.kind === getHeadingKind(kind),
  );
  return heading ? { changes, heading } : null;
}

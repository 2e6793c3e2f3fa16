import {
  getLineLayout,
  type FountainDocument,
  type FountainLine,
  type LineType,
} from '../../fountain';
import { createPlainRuns, formatRuns } from '../../fountain/formatRuns';
import { formatTitleField } from '../../fountain/formatScript';
import type { TaskSlicer } from '../../pagination/task';
import { forEachInSlices } from '../forEachInSlices';

const NON_ASCII_CHARACTER = /[^\t -~]/;
const PLAIN_TRANSITION = /^[\t -~]*TO:$/;
const LOWER_CASE_LETTER = /\p{Ll}/u;
const BLOCK_START_TYPES: readonly LineType[] = [
  'sceneHeading',
  'character',
  'transition',
];
const BLOCK_END_TYPES: readonly LineType[] = ['sceneHeading', 'transition'];

interface Neighbours {
  previous?: FountainLine;
  next?: FountainLine;
}

function isTitleLine({ type }: FountainLine): boolean {
  return type === 'titleKey' || type === 'titleValue';
}

function isText(line?: FountainLine): line is FountainLine {
  return line !== undefined && line.type !== 'blank';
}

/** A blank line must not be put inside a note or boneyard. */
function startsInsideComment({ comments }: FountainLine): boolean {
  return comments[0]?.hasOpeningDelimiter === false;
}

/** Fountain 1.1 requires these blank lines; our parser does not. */
function lacksBlankLine(line: FountainLine, previous?: FountainLine): boolean {
  return (
    isText(line) &&
    isText(previous) &&
    !startsInsideComment(line) &&
    (BLOCK_START_TYPES.includes(line.type) ||
      BLOCK_END_TYPES.includes(previous.type))
  );
}

/** Returns the forcing mark without which other tools misread `line`, or ''. */
function getForcingMark(
  line: FountainLine,
  { previous, next }: Neighbours,
): string {
  // Any first line with a colon is a title page key to most parsers.
  const resemblesKey = previous === undefined && line.text.includes(':');
  switch (line.type) {
    case 'character':
      return resemblesKey || NON_ASCII_CHARACTER.test(line.text) ? '@' : '';
    case 'transition':
      return resemblesKey || !PLAIN_TRANSITION.test(line.text) ? '>' : '';
    case 'action': {
      const resemblesCueOrTransition =
        previous?.type !== 'action' &&
        (isText(next) || line.text.includes('TO:')) &&
        !LOWER_CASE_LETTER.test(line.text);
      return resemblesKey || resemblesCueOrTransition ? '!' : '';
    }
    default:
      return '';
  }
}

function writeLine(line: FountainLine, neighbours: Neighbours): string {
  const mark = getForcingMark(line, neighbours);
  const needsMark =
    mark !== '' && !startsInsideComment(line) && !getLineLayout(line).prefix;
  const text = needsMark ? mark + line.text : line.text;
  return lacksBlankLine(line, neighbours.previous) ? `\n${text}` : text;
}

/** Other parsers need the further lines of a field to be indented. */
function writeTitleLine({ type, text }: FountainLine): string {
  return type === 'titleValue' && !/^(?: {3}|\t)/.test(text)
    ? `    ${text.trimStart()}`
    : text;
}

/** Returns the index of the first line after the title page and its blank lines. */
function findBodyIndex(lines: readonly FountainLine[]): number {
  let index = lines.map(isTitleLine).lastIndexOf(true) + 1;
  while (index < lines.length && !isText(lines[index])) {
    index += 1;
  }
  return index;
}

export interface FountainOptions {
  includeTitlePage: boolean;
  /** Written when the script has no title page of its own. */
  fallbackTitle: string;
}

/**
 * Writes the source as typed, notes and boneyard included, adding only what
 * other Fountain tools need to read each line as we do.
 */
export async function writeFountain(
  document: FountainDocument,
  { includeTitlePage, fallbackTitle }: FountainOptions,
  slicer: TaskSlicer,
): Promise<string> {
  const lines: FountainLine[] = [];
  document.forEachLine(line => lines.push(line));
  const bodyIndex = findBodyIndex(lines);
  const bodyLines = lines.slice(bodyIndex);

  const titleText =
    lines.slice(0, bodyIndex).map(writeTitleLine).join('\n').trim() ||
    formatTitleField('Title', [formatRuns(createPlainRuns(fallbackTitle))]);
  const texts = includeTitlePage ? [titleText, ''] : [];
  await forEachInSlices(bodyLines, slicer, (line, index) => {
    const previous = bodyLines[index - 1];
    texts.push(writeLine(line, { previous, next: bodyLines[index + 1] }));
  });
  const text = texts.join('\n');
  return text.endsWith('\n') ? text : `${text}\n`;
}

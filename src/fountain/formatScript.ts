import { formatLine, formatNote } from './formatLine';
import { createPlainRuns, formatRuns } from './formatRuns';
import { splitLines } from './FountainDocument';
import { getRunsText } from './inline';
import { classifyLine } from './syntax';
import type { ElementType, TextRun } from './types';

/** An element to write. The text of `runs` can hold line breaks. */
export interface DraftElement {
  type: ElementType;
  runs: readonly TextRun[];
  sceneNumber?: string;
  /** Set on the cue of the second speech of dual dialogue. */
  isDual?: boolean;
  depth?: number;
  /** Keeps a lyric in the preceding speech. */
  isInSpeech?: boolean;
  notes?: readonly string[];
}

export interface DraftTitleField {
  key: string;
  runs: readonly TextRun[];
}

export interface DraftScript {
  titlePage?: readonly DraftTitleField[];
  elements: readonly DraftElement[];
}

const SINGLE_LINE_TYPES: readonly ElementType[] = [
  'sceneHeading',
  'character',
  'parenthetical',
  'transition',
  'section',
  'pageBreak',
];

function splitRunsIntoLines(runs: readonly TextRun[]): TextRun[][] {
  const lines: TextRun[][] = [[]];
  for (const run of runs) {
    splitLines(run.text).forEach((text, index) => {
      if (index > 0) {
        lines.push([]);
      }
      lines[lines.length - 1].push({ ...run, text });
    });
  }
  return lines;
}

function hasText(runs: readonly TextRun[] | undefined): boolean {
  return runs !== undefined && getRunsText(runs).trim() !== '';
}

function isSpeechPart(element: DraftElement | undefined): boolean {
  return (
    element?.type === 'dialogue' ||
    element?.type === 'parenthetical' ||
    (element?.type === 'lyric' && element.isInSpeech === true)
  );
}

function formatElement(element: DraftElement, isBeforeText: boolean): string {
  const { type, runs, notes = [] } = element;
  let text: string;
  if (type === 'note') {
    text = formatNote(getRunsText(runs));
  } else if (SINGLE_LINE_TYPES.includes(type)) {
    const lineRuns = runs.map(run => ({
      ...run,
      text: splitLines(run.text).join(' '),
    }));
    text = formatLine(type, lineRuns, { ...element, isBeforeText });
  } else {
    text = splitRunsIntoLines(runs)
      .map((line, index, lines) =>
        formatLine(type, line, {
          isFirstLine: !hasText(lines[index - 1]),
          isBeforeText: hasText(lines[index + 1]),
        }),
      )
      .join('\n');
  }
  return [text, ...notes.map(formatNote)].join('\n');
}

/** Writes a title page key with `lines`, which are Fountain text already. */
export function formatTitleField(
  key: string,
  lines: readonly string[],
): string {
  const values = lines.map(line => line.trim()).filter(line => line !== '');
  return values.length === 1
    ? `${key}: ${values[0]}`
    : [`${key}:`, ...values].join('\n    ');
}

/** Adds an empty `Title:` when the first key would not start a title page. */
export function joinTitleFields(fields: readonly string[]): string {
  const text = fields.join('\n');
  return text === '' || classifyLine(text, 'start', () => false) === 'titleKey'
    ? text
    : `Title:\n${text}`;
}

/**
 * Writes Fountain text that parses as the given elements, with no final line
 * break. Empty elements are skipped, and speech without a cue becomes action.
 */
export function formatScript({
  titlePage = [],
  elements,
}: DraftScript): string {
  let result = joinTitleFields(
    titlePage.map(({ key, runs }) =>
      formatTitleField(key, splitRunsIntoLines(runs).map(formatRuns)),
    ),
  );
  const writtenElements = elements.filter(
    ({ type, runs, notes }) =>
      type === 'pageBreak' || hasText(runs) || notes?.length,
  );
  let isInSpeech = false;
  writtenElements.forEach((element, index) => {
    const isBeforeSpeech = isSpeechPart(writtenElements[index + 1]);
    const continuesSpeech =
      isInSpeech &&
      (isSpeechPart(element) || (element.type === 'note' && isBeforeSpeech));
    const lacksCue =
      !isInSpeech && isSpeechPart(element) && element.type !== 'lyric';
    isInSpeech = continuesSpeech || element.type === 'character';
    if (result !== '') {
      result += continuesSpeech ? '\n' : '\n\n';
    }
    result += formatElement(
      lacksCue ? { ...element, type: 'action' } : element,
      isInSpeech && isBeforeSpeech,
    );
  });
  return result;
}

/**
 * Writes unstyled `text`, which can have several lines, so that it parses as
 * `type`. The result belongs between blank lines, or for dialogue after a cue.
 */
export function formatPlainText(type: ElementType, text: string): string {
  return formatElement({ type, runs: createPlainRuns(text) }, false);
}

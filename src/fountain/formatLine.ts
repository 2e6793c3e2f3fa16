/** Writes a line that parses as a given type, whatever its text. */
import { createPlainRuns, formatRuns } from './formatRuns';
import { getRunsText } from './inline';
import { classifyLine, CONTINUATION_LINE } from './syntax';
import type { ElementType, LineContext, TextRun } from './types';

export interface LineOptions {
  /** False when the line directly follows another line of its paragraph. */
  isFirstLine?: boolean;
  /** True when text directly follows. The default is true only for a cue. */
  isBeforeText?: boolean;
  sceneNumber?: string;
  isDual?: boolean;
  depth?: number;
}

const NON_ASCII_CHARACTER = /[^\t -~]/;
const INVALID_SCENE_NUMBER_CHARACTERS = /[^\p{L}\p{M}\p{N}.-]+/gu;

function escapeFinalMark(text: string, mark: string): string {
  return text.endsWith(mark)
    ? `${text.slice(0, -1).replace(/(^|[^\\])((?:\\\\)*\\)$/, '$1$2\\')}\\${mark}`
    : text;
}

function addMarkIfNeeded(
  mark: string,
  text: string,
  type: ElementType,
  { isFirstLine = true, isBeforeText = type === 'character' }: LineOptions,
): string {
  // `start` is stricter than `boundary`: it also recognises title page keys.
  const context: LineContext = isFirstLine ? 'start' : 'paragraph';
  const isInferred =
    !text.trimStart().startsWith(mark) &&
    classifyLine(text, context, () => isBeforeText) === type;
  // Other parsers take caseless text for a cue, and miss a cue that is not ASCII.
  const isAmbiguous =
    isFirstLine &&
    isBeforeText &&
    NON_ASCII_CHARACTER.test(text) &&
    (type === 'character' || text === text.toUpperCase());
  return isInferred && !isAmbiguous ? text : mark + text;
}

/**
 * A heading must start with a letter or digit. One that starts with emphasis
 * loses its styles, and one that starts with punctuation becomes action.
 */
function formatSceneHeading(
  runs: readonly TextRun[],
  options: LineOptions,
): string {
  const number = options.sceneNumber
    ?.trim()
    .replace(INVALID_SCENE_NUMBER_CHARACTERS, '-');
  for (const candidate of [runs, createPlainRuns(getRunsText(runs))]) {
    const text = escapeFinalMark(formatRuns(candidate).trim(), '#');
    const line = addMarkIfNeeded('.', text, 'sceneHeading', options);
    if (classifyLine(line, 'boundary', () => false) === 'sceneHeading') {
      return number ? `${line} #${number}#` : line;
    }
  }
  return formatLine('action', runs, options);
}

/** Writes the brackets outside the emphasis markers, adding missing ones. */
function formatParenthetical(runs: readonly TextRun[]): string {
  const text = getRunsText(runs);
  const from = /^\s*\(?/.exec(text)?.[0].length ?? 0;
  const to = text.trimEnd().replace(/\)$/, '').length;
  let offset = 0;
  const innerRuns = runs.map(run => {
    const start = offset;
    offset += run.text.length;
    return {
      ...run,
      text: run.text.slice(Math.max(from - start, 0), Math.max(to - start, 0)),
    };
  });
  return `(${formatRuns(innerRuns)})`;
}

function formatDialogue(text: string): string {
  if (text === '') {
    return CONTINUATION_LINE;
  }
  return classifyLine(text, 'speech', () => false) === 'dialogue'
    ? text
    : `\\${text}`;
}

export function formatNote(text: string): string {
  const lines = text
    .replace(/\](?=\]|$)/g, '] ')
    .split(/\r\n?|\n/)
    .map(line => (line.trim() === '' ? CONTINUATION_LINE : line));
  return `[[${lines.join('\n')}]]`;
}

/** `runs` must hold no line break. Forcing marks are added only where needed. */
export function formatLine(
  type: ElementType,
  runs: readonly TextRun[],
  options: LineOptions = {},
): string {
  const indentedText = formatRuns(runs);
  const text = indentedText.trimStart();
  switch (type) {
    case 'action':
      return text && addMarkIfNeeded('!', indentedText, type, options);
    case 'sceneHeading':
      return formatSceneHeading(runs, options);
    case 'character': {
      const cue = escapeFinalMark(text, '^') + (options.isDual ? ' ^' : '');
      return addMarkIfNeeded('@', cue, type, options);
    }
    case 'parenthetical':
      return formatParenthetical(runs);
    case 'dialogue':
      return formatDialogue(text);
    case 'transition':
      return addMarkIfNeeded('>', escapeFinalMark(text, '<'), type, options);
    case 'centered':
      return `> ${text} <`;
    case 'lyric':
      return `~${text}`;
    case 'pageBreak':
      return '===';
    case 'section':
      return `${'#'.repeat(options.depth ?? 1)} ${text}`;
    case 'synopsis':
      return `= ${text}`;
    case 'note':
      return formatNote(getRunsText(runs));
  }
}

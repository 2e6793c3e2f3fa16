import { createPlainRuns, type DraftElement } from '../../fountain';
import { getMinIndent, parseRow, type Row } from './blocks';
import { splitByWidth, unwrapRows } from './columns';
import { DUAL_COLUMN_WIDTH, DUAL_SPEECH, type SpeechLayout } from './layout';

const MIN_CUE_INDENT = 8;
const MORE = '(MORE)';
const SECOND_CUE_INDENT = DUAL_COLUMN_WIDTH + DUAL_SPEECH.cueIndent;

function countCueRows(rows: readonly Row[]): number {
  return rows.findIndex(row => row.indent !== rows[0].indent);
}

/** A speech is an indented cue over rows that are indented less. */
export function isSpeech(rows: readonly Row[]): boolean {
  const cueRowCount = countCueRows(rows);
  return (
    rows[0].indent >= MIN_CUE_INDENT &&
    cueRowCount > 0 &&
    rows
      .slice(cueRowCount)
      .every(row => row.indent < rows[0].indent || row.text === MORE)
  );
}

/** Reports whether a page break cut the speech, which the next one continues. */
export function isUnfinishedSpeech(rows: readonly Row[]): boolean {
  return rows[rows.length - 1].text === MORE;
}

/** Replaces the `(MORE)` of `rows` with `continuedRows`, less their cue. */
export function continueSpeech(
  rows: Row[],
  continuedRows: readonly Row[],
): void {
  rows.pop();
  continuedRows
    .slice(countCueRows(continuedRows))
    .forEach(row => rows.push(row));
}

function splitColumns({ indent, text }: Row): [Row, Row] {
  const line = ' '.repeat(indent) + text;
  const [leftText] = splitByWidth(line, DUAL_COLUMN_WIDTH);
  return [parseRow(leftText), parseRow(line.slice(leftText.length))];
}

/** Returns the rows of both speeches, or null unless `rows` are dual dialogue. */
export function splitDualDialogue(rows: readonly Row[]): Row[][] | null {
  const [first] = rows;
  if (first.indent >= SECOND_CUE_INDENT || !first.text.includes('   ')) {
    return null;
  }
  const columnRows = rows.map(splitColumns);
  const speeches = [0, 1].map(column =>
    columnRows.map(pair => pair[column]).filter(row => row.text !== ''),
  );
  const isDual = speeches.every(
    speech => speech[0]?.indent === DUAL_SPEECH.cueIndent && isSpeech(speech),
  );
  return isDual ? speeches : null;
}

interface SpeechPart {
  type: 'parenthetical' | 'dialogue';
  rowTexts: string[];
}

function groupSpeechParts(rows: readonly Row[]): SpeechPart[] {
  const minIndent = getMinIndent(rows);
  const parts: SpeechPart[] = [];
  let part: SpeechPart | null = null;
  for (const { indent, text } of rows) {
    const startsParenthetical =
      text.startsWith('(') && (indent > minIndent || text.endsWith(')'));
    if (part === null || (startsParenthetical && part.type === 'dialogue')) {
      const type = startsParenthetical ? 'parenthetical' : 'dialogue';
      part = { type, rowTexts: [] };
      parts.push(part);
    }
    part.rowTexts.push(text);
    if (part.type === 'parenthetical' && text.endsWith(')')) {
      part = null;
    }
  }
  return parts;
}

/** Reads the parentheticals and dialogue in `rows`, which hold no cue. */
export function readSpeechParts(
  rows: readonly Row[],
  layout: SpeechLayout,
): DraftElement[] {
  return groupSpeechParts(rows).map(({ type, rowTexts }) => ({
    type,
    runs: createPlainRuns(
      type === 'dialogue'
        ? unwrapRows(rowTexts, layout.dialogueWidth).join('\n')
        : rowTexts.join(' '),
    ),
  }));
}

export function readSpeech(
  rows: readonly Row[],
  layout: SpeechLayout,
  isDual = false,
): DraftElement[] {
  const cueRowCount = countCueRows(rows);
  const cueTexts = rows.slice(0, cueRowCount).map(row => row.text);
  return [
    { type: 'character', runs: createPlainRuns(cueTexts.join(' ')), isDual },
    ...readSpeechParts(rows.slice(cueRowCount), layout),
  ];
}

import type { Text } from '@codemirror/state';
import { diffArrays } from 'diff';
import { FountainDocument, getOutline, getScenes } from '../../fountain';
import { diffLines, type Hunk } from '../../storage/comparison/diffLines';

export interface LineRow {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
  /** The line that this one replaced, or was replaced by. */
  counterpart?: string;
}

export type ComparisonRow =
  | LineRow
  /** `title` is null before the first scene. */
  | { kind: 'scene'; title: string | null }
  | { kind: 'gap' };

export interface Comparison {
  rows: ComparisonRow[];
  removedLineCount: number;
  addedLineCount: number;
}

export interface WordRun {
  text: string;
  isChanged: boolean;
}

const CONTEXT_LINE_COUNT = 2;
const MAX_WORD_EDIT_LENGTH = 100;

function createChangedRows(
  kind: LineRow['kind'],
  lines: string[],
  counterparts: string[],
): LineRow[] {
  const isPaired = lines.length === counterparts.length;
  return lines.map((text, index) => ({
    kind,
    text,
    counterpart: isPaired ? counterparts[index] : undefined,
  }));
}

/** Joins the hunks whose context lines touch. */
function groupHunks(hunks: Hunk[]): Hunk[][] {
  const groups: Hunk[][] = [];
  hunks.forEach((hunk, index) => {
    const previousEnd = hunks[index - 1]?.newEnd ?? -Infinity;
    if (hunk.newStart - previousEnd > 2 * CONTEXT_LINE_COUNT) {
      groups.push([]);
    }
    groups[groups.length - 1].push(hunk);
  });
  return groups;
}

function createGroupRows(
  hunks: Hunk[],
  oldLines: string[],
  newLines: string[],
): LineRow[] {
  const createContextRows = (start: number, end: number): LineRow[] =>
    newLines
      .slice(Math.max(0, start), end)
      .map(text => ({ kind: 'unchanged', text }));
  const { newStart: start } = hunks[0];
  const rows = [
    createContextRows(start - CONTEXT_LINE_COUNT, start),
    ...hunks.flatMap(({ oldStart, oldEnd, newStart, newEnd }, index) => {
      const removedLines = oldLines.slice(oldStart, oldEnd);
      const addedLines = newLines.slice(newStart, newEnd);
      return [
        createChangedRows('removed', removedLines, addedLines),
        createChangedRows('added', addedLines, removedLines),
        createContextRows(
          newEnd,
          hunks[index + 1]?.newStart ?? newEnd + CONTEXT_LINE_COUNT,
        ),
      ];
    }),
  ].flat();
  return rows.filter(row => row.kind !== 'unchanged' || row.text !== '');
}

/** Lists what changed from `oldText` to `currentText`, scene by scene. */
export function compareVersions(
  oldText: string,
  currentText: Text,
): Comparison {
  const oldLines = oldText.split('\n');
  const newLines = currentText.toJSON();
  const groups = groupHunks(diffLines(oldLines, newLines));
  const scenes = getScenes(getOutline(FountainDocument.parse(currentText)));
  let sceneIndex = -1;
  let previousSceneIndex: number | undefined;

  const rows = groups.flatMap((hunks): ComparisonRow[] => {
    const lineNumber = Math.min(hunks[0].newStart + 1, currentText.lines);
    const offset = currentText.line(lineNumber).from;
    while (scenes[sceneIndex + 1]?.from <= offset) {
      sceneIndex += 1;
    }
    const separator: ComparisonRow =
      sceneIndex === previousSceneIndex
        ? { kind: 'gap' }
        : { kind: 'scene', title: scenes[sceneIndex]?.title ?? null };
    previousSceneIndex = sceneIndex;
    return [separator, ...createGroupRows(hunks, oldLines, newLines)];
  });
  const countRows = (kind: LineRow['kind']) =>
    rows.filter(row => row.kind === kind).length;
  return {
    rows,
    removedLineCount: countRows('removed'),
    addedLineCount: countRows('added'),
  };
}

/**
 * Marks the words of `text` that `counterpart` lacks. Words end at white space
 * only, because a boundary inside a word would break its letters' shaping.
 */
export function markChangedWords(text: string, counterpart: string): WordRun[] {
  const parts = diffArrays(counterpart.split(/(\s+)/), text.split(/(\s+)/), {
    maxEditLength: MAX_WORD_EDIT_LENGTH,
  });
  const hasSharedWord = parts?.some(
    part => !part.added && !part.removed && part.value.join('').trim() !== '',
  );
  if (!parts || !hasSharedWord) {
    return [{ text, isChanged: false }];
  }
  return parts
    .filter(part => !part.removed)
    .map(part => ({ text: part.value.join(''), isChanged: part.added }));
}

import { FountainDocument, type LineType } from '../../fountain';
import type { ConflictPassage } from '../../sync/TrackedScript';
import type { Resolution } from '../../sync/types';
import { markChangedWords, type WordRun } from '../History/compareVersions';

const MAX_LEADING_LINE_COUNT = 3;

export interface ExcerptLine {
  type: LineType;
  runs: WordRun[];
}

/** One side of a conflicting passage, with enough around it to recognise it. */
export interface Excerpt {
  /** The scene heading and the start of the passage's paragraph. */
  context: ExcerptLine[];
  /** Empty when this side removed the passage. */
  lines: ExcerptLine[];
}

function splitRunsIntoLines(runs: WordRun[]): WordRun[][] {
  const lines: WordRun[][] = [[]];
  for (const { text, isChanged } of runs) {
    text.split('\n').forEach((part, index) => {
      if (index > 0) {
        lines.push([]);
      }
      if (part !== '') {
        lines[lines.length - 1].push({ text: part, isChanged });
      }
    });
  }
  return lines;
}

function selectContext(precedingLines: ExcerptLine[]): ExcerptLine[] {
  const types = precedingLines.map(line => line.type);
  const headingIndex = types.lastIndexOf('sceneHeading');
  const paragraph = precedingLines
    .slice(Math.max(types.lastIndexOf('blank'), headingIndex) + 1)
    .slice(-MAX_LEADING_LINE_COUNT);
  return headingIndex < 0
    ? paragraph
    : [precedingLines[headingIndex], { type: 'blank', runs: [] }, ...paragraph];
}

export function createExcerpt(
  passage: ConflictPassage,
  side: Resolution,
): Excerpt {
  const text = passage[side];
  const counterpart = passage[side === 'mine' ? 'theirs' : 'mine'];
  const document = FountainDocument.parse(
    passage.before + text + passage.after,
  );
  const precedingLines = passage.before
    .split('\n')
    .slice(0, -1)
    .map((line, index) => ({
      type: document.getLineType(index + 1),
      runs: [{ text: line, isChanged: false }],
    }));
  const lines = splitRunsIntoLines(markChangedWords(text, counterpart))
    .slice(0, -1)
    .map((runs, index) => ({
      type: document.getLineType(precedingLines.length + index + 1),
      runs,
    }));
  const startsScene = lines[0]?.type === 'sceneHeading';
  return { context: startsScene ? [] : selectContext(precedingLines), lines };
}

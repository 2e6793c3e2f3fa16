import { ChangeSet, type Text } from '@codemirror/state';
import { diffArrays } from 'diff';
import { findAnchors } from './findAnchors';

/** Old lines `[oldStart, oldEnd)` became new lines `[newStart, newEnd)`. */
export interface Hunk {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

/** Myers' algorithm is quadratic in this number. */
const MAX_EDIT_LENGTH = 300;

function trimEqualLines(
  oldLines: string[],
  newLines: string[],
  { oldStart, oldEnd, newStart, newEnd }: Hunk,
): Hunk {
  const hasLines = () => oldStart < oldEnd && newStart < newEnd;
  while (hasLines() && oldLines[oldStart] === newLines[newStart]) {
    oldStart += 1;
    newStart += 1;
  }
  while (hasLines() && oldLines[oldEnd - 1] === newLines[newEnd - 1]) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return { oldStart, oldEnd, newStart, newEnd };
}

/** Returns the fewest changed lines, or null past `MAX_EDIT_LENGTH`. */
function diffExactly(
  oldLines: string[],
  newLines: string[],
  untrimmedRange: Hunk,
): Hunk[] | null {
  const range = trimEqualLines(oldLines, newLines, untrimmedRange);
  const oldCount = range.oldEnd - range.oldStart;
  const newCount = range.newEnd - range.newStart;
  if (oldCount === 0 || newCount === 0) {
    return oldCount === newCount ? [] : [range];
  }
  const parts = diffArrays(
    oldLines.slice(range.oldStart, range.oldEnd),
    newLines.slice(range.newStart, range.newEnd),
    { maxEditLength: MAX_EDIT_LENGTH },
  );
  if (!parts) {
    return null;
  }
  const hunks: Hunk[] = [];
  let { oldStart, newStart } = range;
  for (const { added, removed, count } of parts) {
    const oldEnd = oldStart + (added ? 0 : count);
    const newEnd = newStart + (removed ? 0 : count);
    const lastHunk = hunks.at(-1);
    if (added && lastHunk?.oldEnd === oldStart) {
      lastHunk.newEnd = newEnd;
    } else if (added || removed) {
      hunks.push({ oldStart, oldEnd, newStart, newEnd });
    }
    oldStart = oldEnd;
    newStart = newEnd;
  }
  return hunks;
}

/**
 * Returns the differing line ranges in ascending order. Texts with many
 * differences are first divided at matching lines, which bounds the time.
 */
export function diffLines(oldLines: string[], newLines: string[]): Hunk[] {
  const exactHunks = diffExactly(oldLines, newLines, {
    oldStart: 0,
    oldEnd: oldLines.length,
    newStart: 0,
    newEnd: newLines.length,
  });
  if (exactHunks) {
    return exactHunks;
  }
  const end = { oldIndex: oldLines.length, newIndex: newLines.length };
  let oldStart = 0;
  let newStart = 0;
  return [...findAnchors(oldLines, newLines), end].flatMap(
    ({ oldIndex, newIndex }) => {
      const range = { oldStart, oldEnd: oldIndex, newStart, newEnd: newIndex };
      oldStart = oldIndex + 1;
      newStart = newIndex + 1;
      return (
        diffExactly(oldLines, newLines, range) ?? [
          trimEqualLines(oldLines, newLines, range),
        ]
      );
    },
  );
}

/** Returns the changes that turn `oldText` into `newLines`. */
export function toChangeSet(
  oldText: Text,
  newLines: string[],
  hunks: Hunk[],
): ChangeSet {
  const specs = hunks.map(({ oldStart, oldEnd, newStart, newEnd }) => {
    const lines = newLines.slice(newStart, newEnd);
    if (oldEnd < oldText.lines) {
      return {
        from: oldText.line(oldStart + 1).from,
        to: oldText.line(oldEnd + 1).from,
        insert: [...lines, ''].join('\n'),
      };
    }
    // The last line has no line break of its own, so take the preceding one.
    return {
      from: oldStart === 0 ? 0 : oldText.line(oldStart).to,
      to: oldText.length,
      insert: (oldStart === 0 ? lines : ['', ...lines]).join('\n'),
    };
  });
  return ChangeSet.of(specs, oldText.length, '\n');
}

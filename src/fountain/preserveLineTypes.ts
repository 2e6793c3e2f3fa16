import { ChangeSet } from '@codemirror/state';
import type { FountainDocument } from './FountainDocument';
import { getLineLayout } from './lineLayout';
import type { LineType } from './types';

const FORCING_MARKS: Partial<Record<LineType, string>> = {
  character: '@',
  action: '!',
  transition: '>',
};

/**
 * Adds a forcing mark to each line whose type `changes` would alter, unless
 * they empty it. `changes` must keep every line break.
 */
export function preserveLineTypes(
  document: FountainDocument,
  changes: ChangeSet,
): ChangeSet {
  const changed = document.update(changes, changes.apply(document.text));
  const marks: { from: number; insert: string }[] = [];
  changes.iterChangedRanges(offset => {
    const line = document.getLineAt(offset);
    const { from, type } = changed.getLine(line.number);
    const insert = FORCING_MARKS[line.type];
    const isMarked =
      getLineLayout(line).prefix || marks[marks.length - 1]?.from === from;
    if (insert && type !== line.type && type !== 'blank' && !isMarked) {
      marks.push({ from, insert });
    }
  });
  return changes.compose(ChangeSet.of(marks, changes.newLength));
}

import { ChangeSet } from '@codemirror/state';
import { z } from 'zod';
import { toText } from '../storage/text/toText';

/** Ascending, non-overlapping ranges in UTF-16 code units of the base text. */
export const patchSchema = z.array(
  z.object({ start: z.int(), end: z.int(), text: z.string() }),
);
export type Patch = z.infer<typeof patchSchema>;

export function convertChangesToPatch(changes: ChangeSet): Patch {
  const patch: Patch = [];
  changes.iterChanges((start, end, _newStart, _newEnd, inserted) => {
    patch.push({ start, end, text: inserted.toString() });
  });
  return patch;
}

/** Throws `RangeError` when a range lies outside `baseLength`. */
export function convertPatchToChanges(
  patch: Patch,
  baseLength: number,
): ChangeSet {
  return ChangeSet.of(
    patch.map(({ start, end, text }) => ({
      from: start,
      to: end,
      insert: toText(text),
    })),
    baseLength,
  );
}

/**
 * Composes a non-empty sequence of changes. Halving costs O(n log n), where a
 * left fold over scattered edits costs O(n²).
 */
export function composeChanges(sequence: readonly ChangeSet[]): ChangeSet {
  if (sequence.length === 1) {
    return sequence[0];
  }
  const middle = Math.floor(sequence.length / 2);
  return composeChanges(sequence.slice(0, middle)).compose(
    composeChanges(sequence.slice(middle)),
  );
}

import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { diffLines, toChangeSet } from './diffLines';

function applyDifference(oldLines: string[], newLines: string[]): string[] {
  const oldText = Text.of(oldLines);
  const hunks = diffLines(oldLines, newLines);
  return toChangeSet(oldText, newLines, hunks).apply(oldText).toJSON();
}

test.each([
  { name: 'few', line: fc.constantFrom('', 'a', 'b', 'மழை'), maxLength: 8 },
  { name: 'many', line: fc.nat(400).map(String), maxLength: 600 },
])(
  '$name differences turn the old text into the new',
  ({ line, maxLength }) => {
    const lines = fc.array(line, { minLength: 1, maxLength, size: 'max' });
    fc.assert(
      fc.property(lines, lines, (oldLines, newLines) => {
        expect(applyDifference(oldLines, newLines)).toEqual(newLines);
      }),
      { seed: 4126, numRuns: maxLength > 100 ? 30 : 2000 },
    );
  },
);

test('a replaced line is one hunk', () => {
  expect(diffLines(['a', 'b', 'c'], ['a', 'x', 'c'])).toEqual([
    { oldStart: 1, oldEnd: 2, newStart: 1, newEnd: 2 },
  ]);
});

test('a rename throughout a repetitive script marks only the cues', () => {
  const createLines = (name: string) =>
    Array.from({ length: 2000 }, () => [name, 'Go.', '']).flat();
  const hunks = diffLines(createLines('NILA'), createLines('MEERA'));
  expect(hunks.map(hunk => hunk.oldEnd - hunk.oldStart)).toEqual(
    Array(2000).fill(1),
  );
});

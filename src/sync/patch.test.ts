import { ChangeSet } from '@codemirror/state';
import { toText } from '../storage/text/toText';
import { convertChangesToPatch, convertPatchToChanges } from './patch';

test('ranges are UTF-16 code units of the base text', () => {
  const changes = ChangeSet.of(
    [
      { from: 0, insert: 'Take ' },
      { from: 3, to: 5, insert: 'வா' },
    ],
    '🎬 go'.length,
  );

  expect(convertChangesToPatch(changes)).toEqual([
    { start: 0, end: 0, text: 'Take ' },
    { start: 3, end: 5, text: 'வா' },
  ]);
});

test('a carriage return in a patch stays as it is', () => {
  const changes = convertPatchToChanges(
    [{ start: 0, end: 0, text: 'a\r\nb' }],
    0,
  );

  expect(changes.apply(toText('')).toString()).toBe('a\r\nb');
});

test('a range outside the base text is refused', () => {
  expect(() =>
    convertPatchToChanges([{ start: 2, end: 9, text: '' }], 4),
  ).toThrow(RangeError);
});

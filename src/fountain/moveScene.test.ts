import fc from 'fast-check';
import { FountainDocument } from './FountainDocument';
import { moveScene } from './moveScene';
import { getOutline } from './outline';
import { PROPERTY_OPTIONS } from './testing/arbitraries';
import { applyToString, describeElements } from './testing/helpers';

function move(text: string, sourceIndex: number, targetIndex: number) {
  const document = FountainDocument.parse(text);
  const result = moveScene(
    document,
    getOutline(document),
    sourceIndex,
    targetIndex,
  );
  return (
    result && {
      text: applyToString(document, result.changes),
      offset: result.offset,
    }
  );
}

test('the first scene moves to the end', () => {
  expect(move('INT. A\n\nOne.\n\nINT. B\n\nTwo.\n', 0, 1)).toEqual({
    text: 'INT. B\n\nTwo.\n\nINT. A\n\nOne.\n',
    offset: 14,
  });
});

test('the last scene moves to the start, below the title page', () => {
  expect(move('Title: T\n\nINT. A\n\nINT. B\n\nTwo.', 1, 0)).toEqual({
    text: 'Title: T\n\nINT. B\n\nTwo.\n\nINT. A',
    offset: 10,
  });
});

test('a scene moves into the next section', () => {
  expect(move('INT. A\n\n# Act\n\nINT. B', 0, 1)?.text).toBe(
    '# Act\n\nINT. A\n\nINT. B',
  );
});

test('a move that would hide text in a boneyard is refused', () => {
  expect(move('INT. A\n\nOne. */\n\nINT. B\n\n/* Two.', 1, 0)).toBeNull();
});

test('a move reorders the items and keeps every element', () => {
  const block = fc.constantFrom(
    'INT. A\n\nOne.\n\n',
    'INT. B\nTwo.\n\n\n',
    '.C\n\nNILA\nHi.\n\n',
    'INT. D\n\nCUT TO:\n\n',
    'INT. E\n\nThree.\n# Act\n',
    'INT. F\n\nFour.\n.G\n\n',
  );
  fc.assert(
    fc.property(
      fc.array(block, { minLength: 2, maxLength: 5 }),
      fc.nat(),
      fc.nat(),
      (blocks, source, target) => {
        const text = blocks.join('');
        const outline = getOutline(FountainDocument.parse(text));
        const sourceIndex = source % outline.length;
        const targetIndex = target % outline.length;
        fc.pre(
          sourceIndex !== targetIndex && outline[sourceIndex].kind === 'scene',
        );
        const expected = outline.map(({ from, to }) =>
          describeElements(text.slice(from, to)),
        );
        expected.splice(targetIndex, 0, ...expected.splice(sourceIndex, 1));

        expect(
          describeElements(move(text, sourceIndex, targetIndex)?.text ?? ''),
        ).toEqual(expected.flat());
      },
    ),
    PROPERTY_OPTIONS,
  );
});

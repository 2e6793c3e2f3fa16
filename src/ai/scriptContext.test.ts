import { Text } from '@codemirror/state';
import { FountainDocument } from '../fountain';
import { getCharacterNames, getContext } from './scriptContext';

function getContextAtEnd(text: string) {
  return getContext(Text.of([text]), text.length);
}

test('the context ends at the offset', () => {
  expect(getContext(Text.of(['One.', 'Two.']), 4)).toBe('One.');
});

test('the context holds the last 6,000 code units', () => {
  expect(getContextAtEnd(`${'a'.repeat(500)}${'b'.repeat(6000)}`)).toBe(
    'b'.repeat(6000),
  );
});

test.each(['🎬', 'கொ'])('the context does not start inside %s', grapheme => {
  expect(getContextAtEnd(`${grapheme.repeat(4000)}.`)).toBe(
    `${grapheme.repeat(2999)}.`,
  );
});

test('character names come once each, without extensions or marks', () => {
  const script = FountainDocument.parse(
    '@மீனா\nவா.\n\nRAVI (V.O.)\nHi.\n\nRAVI\nHi.',
  );
  expect(getCharacterNames(script)).toEqual(['RAVI', 'மீனா']);
});

import { FountainDocument } from './FountainDocument';
import { findNameOccurrences, renameCharacter } from './renameCharacter';
import { applyToString } from './testing/helpers';

function rename(text: string, oldName: string, newName: string): string {
  const document = FountainDocument.parse(text);
  const occurrences = findNameOccurrences(document, oldName);
  return applyToString(
    document,
    renameCharacter(document, occurrences, newName),
  );
}

test('a cue keeps its extension, dual mark and note', () => {
  expect(rename('NILA (V.O.) ^ [[n]]\nHi.', 'NILA', 'devi')).toBe(
    'DEVI (V.O.) ^ [[n]]\nHi.',
  );
});

test('a caseless name gets a forcing mark', () => {
  expect(rename('NILA\nHi.', 'NILA', 'நிலா')).toBe('@நிலா\nHi.');
});

test('a name that reads as a heading gets a forcing mark', () => {
  expect(rename('NILA\nHi.', 'NILA', 'Est Ray')).toBe('@EST RAY\nHi.');
});

test('action that would become a cue gets a forcing mark', () => {
  expect(rename('நிலா!\nRain.', 'நிலா', 'R2')).toBe('!R2!\nRain.');
});

test('a mention keeps its case', () => {
  expect(
    rename("INT. NILA'S ROOM\n\nNILA runs. Nila stops.", 'NILA', 'mrs. paul'),
  ).toBe("INT. MRS. PAUL'S ROOM\n\nMRS. PAUL runs. Mrs. Paul stops.");
});

test('a lower-case word, a longer word and the title page stay', () => {
  const text = 'Author: Will\n\nWilliam will go.';
  expect(rename(text, 'WILL', 'Tom')).toBe(text);
});

test('a canonically equivalent spelling is renamed', () => {
  expect(rename('ZOE\u0308\nI am Zoe\u0308.', 'ZO\u00cb', 'Anu')).toBe(
    'ANU\nI am Anu.',
  );
});

test('a right-to-left name is renamed', () => {
  expect(rename('@דנה\nאני דנה.', 'דנה', 'נועה')).toBe('@נועה\nאני נועה.');
});

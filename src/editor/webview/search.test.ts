import fc from 'fast-check';
import {
  getSearchStatus,
  replaceAllMatches,
  selectMatch,
  setSearchQuery,
} from './search';
import { TestEditor } from './testing/TestEditor';

function search(editor: TestEditor, text: string, isCaseSensitive = false) {
  return editor.run(() => ({
    effects: setSearchQuery.of({ text, isCaseSensitive }),
  }));
}

function replaceAll(editor: TestEditor): string {
  return editor.run(state => replaceAllMatches(state, 'X')).text;
}

test.each([
  ['any letter case', 'Nila, NILA', 'nila', 'X, X'],
  ['a decomposed accent', 'Zoe\u0308 and Zoë', 'zoë', 'X and X'],
  ['a decomposed Tamil vowel', 'க\u0bc6\u0bbeடு கொடு', 'கொடு', 'X X'],
  ['a precomposed nukta', '\u095bरा', 'ज\u093cरा', 'X'],
  ['a final sigma', 'ΟΔΟΣΑ', 'οδος', 'XΑ'],
  ['no part of a grapheme', 'மீரா', 'மீர', 'மீரா'],
  ['pattern syntax as text', 'a.c abc', 'a.c', 'X abc'],
  ['nothing for an empty query', 'abc', '', 'abc'],
])('finds %s', (_, text, query, expected) => {
  expect(replaceAll(search(new TestEditor(`|${text}`), query))).toBe(expected);
});

test('a case-sensitive search skips other cases', () => {
  const editor = search(new TestEditor('|Nila, NILA'), 'Nila', true);
  expect(replaceAll(editor)).toBe('X, NILA');
});

test('replacing all matches is one undo step', () => {
  const editor = search(new TestEditor('|a b a'), 'a');
  replaceAll(editor);
  expect(editor.undo().text).toBe('a b a');
});

test.each([
  ['next', 'a b |a|', '|a| b a'],
  ['previous', '|a| b a', 'a b |a|'],
  ['previous', 'a b a|', 'a b |a|'],
  ['nearest', 'a b |a|', 'a b |a|'],
] as const)('the %s match of %j is %j', (direction, before, expected) => {
  const editor = search(new TestEditor(before), 'a');
  editor.run(state => selectMatch(state, direction));
  expect(editor.markedText).toBe(expected);
});

test('the matches after any edit equal those of a new search', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n') });
  fc.assert(
    fc.property(text, fc.nat(), fc.nat(3), text, (start, at, count, insert) => {
      const from = at % (start.length + 1);
      const to = Math.min(from + count, start.length);
      const edited = search(new TestEditor(`|${start}`), 'ab');
      edited.run(() => ({ changes: { from, to, insert } }));
      const fresh = search(new TestEditor(`|${edited.text}`), 'ab');
      expect(getSearchStatus(edited.state).matchCount).toBe(
        getSearchStatus(fresh.state).matchCount,
      );
      expect(replaceAll(edited)).toBe(replaceAll(fresh));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['Anu', 'INT. ANU\n\nANU\nHi.\n\nAnu runs.'],
  ['மீனா', 'INT. மீனா\n\n@மீனா\nHi.\n\nமீனா runs.'],
])('replacing a name with %s keeps every element', (name, expected) => {
  const editor = new TestEditor('|INT. NILA\n\nNILA\nHi.\n\nNila runs.');
  search(editor, 'nila').run(state => replaceAllMatches(state, name));
  expect(editor.text).toBe(expected);
});

import { includesQuery } from './comparison';
import { truncateGraphemes } from './graphemes';
import { upperCaseLatin } from './letterCase';

test('upperCaseLatin changes Latin letters only', () => {
  expect(upperCaseLatin('zoë việt мир αβ மீனா')).toBe('ZOË VIỆT мир αβ மீனா');
});

test('truncateGraphemes keeps a vowel sign with its consonant', () => {
  expect(truncateGraphemes('மீனா', 1)).toBe('மீ');
});

test('includesQuery matches canonically equivalent spellings', () => {
  expect(includesQuery('கொடி'.normalize('NFD'), 'கொ'.normalize('NFC'))).toBe(
    true,
  );
});

import fc from 'fast-check';
import { createFileName, createUniqueFileNames } from './fileNames';

test.each([
  ['The Salt Year', 'The Salt Year.pdf'],
  ['இரவு ரயில்', 'இரவு ரயில்.pdf'],
  ['می\u200cخواهم', 'می\u200cخواهم.pdf'],
  ['../../Act 1: "Why?"', 'Act 1 Why.pdf'],
  ['100% #2', '100 2.pdf'],
  ['draft\u202etxt', 'drafttxt.pdf'],
  ['CON', 'CON_.pdf'],
  ['???', 'Screenplay.pdf'],
])('names %j %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('shortens a long title between graphemes', () => {
  expect(createFileName('கொ'.repeat(60), 'pdf')).toBe(`${'கொ'.repeat(33)}.pdf`);
});

test('numbers names that differ only in case', () => {
  expect(createUniqueFileNames(['Salt', 'SALT', 'Salt (2)'], 'txt')).toEqual([
    'Salt.txt',
    'SALT (2).txt',
    'Salt (2) (2).txt',
  ]);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), title => {
      const name = createFileName(title, 'fountain');

      expect(name).toMatch(/^[^. ][^\\/:\p{Cc}]*\.fountain$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

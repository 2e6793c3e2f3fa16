import { extractNativeWords } from './nativeWords';

test('leaves out Latin words, digits and punctuation', () => {
  expect(extractNativeWords('@மீனா (V.O.) 12 वह रुकती है।')).toEqual([
    'மீனா',
    'वह',
    'रुकती',
    'है',
  ]);
});

test('composes a vowel sign that is written in two parts', () => {
  expect(extractNativeWords('ப\u0bc7\u0bbe')).toEqual(['ப\u0bcb']);
});

test('converts a chillu that is written with a joiner', () => {
  expect(extractNativeWords('അവന\u0d4d\u200d')).toEqual(['അവ\u0d7b']);
});

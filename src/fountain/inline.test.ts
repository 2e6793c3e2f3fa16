import fc from 'fast-check';
import { PLAIN_STYLE } from './emphasis';
import { FountainDocument } from './FountainDocument';
import { getLineRuns, getLineSpans, getPlainText } from './inline';
import { PROPERTY_OPTIONS, scriptText } from './testing/arbitraries';
import { getLines } from './testing/helpers';

function parseLine(text: string) {
  return FountainDocument.parse(text).getLine(1);
}

function describeSpans(text: string): string[] {
  return getLineSpans(parseLine(text)).map(
    ({ kind, from, to }) => `${kind} ${text.slice(from, to)}`,
  );
}

test.each([
  ['*a*', { italic: true }],
  ['**a**', { bold: true }],
  ['***a***', { bold: true, italic: true }],
  ['_a_', { underline: true }],
  ['_**a**_', { bold: true, underline: true }],
])('%s is styled %j', (text, style) => {
  expect(getLineRuns(parseLine(text))).toEqual([
    { text: 'a', ...PLAIN_STYLE, ...style },
  ]);
});

test('emphasis nests', () => {
  expect(getLineRuns(parseLine('**a*b***'))).toEqual([
    { text: 'a', ...PLAIN_STYLE, bold: true },
    { text: 'b', ...PLAIN_STYLE, bold: true, italic: true },
  ]);
});

test.each([
  'He dials *69',
  '2 * 3 * 4',
  'Sign here: ____',
  'a [[ b',
  'C:\\temp',
])('%s is literal', text => {
  expect(getPlainText(parseLine(text))).toBe(text);
});

test('a backslash escapes a marker', () => {
  expect(getPlainText(parseLine('a \\*9765\\*'))).toBe('a *9765*');
});

test('a comment leaves no gap', () => {
  expect(getPlainText(parseLine('One [[note]] two /* cut */ three'))).toBe(
    'One two three',
  );
});

test('action keeps its indentation, with a tab as four spaces', () => {
  expect(getPlainText(parseLine('\t One'))).toBe('     One');
});

test.each([
  ['.MILL #2A#', ['marker .', 'text MILL', 'sceneNumber #2A#']],
  ['@மீனா ^', ['marker @', 'text மீனா', 'marker ^']],
  ['> END <', ['marker >', 'text END', 'marker <']],
  ['Title: A', ['titleKey Title:', 'text A']],
  ['*a* [[b]]', ['marker *', 'text a', 'marker *', 'note [[b]]']],
])('%s has the spans %j', (text, expected) => {
  expect(describeSpans(text)).toEqual(expected);
});

test('spans do not overlap, and cover all but white space', () => {
  fc.assert(
    fc.property(scriptText, text => {
      const covered = getLines(FountainDocument.parse(text))
        .flatMap(getLineSpans)
        .map(span => text.slice(span.from, span.to))
        .join('');
      expect(covered.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    PROPERTY_OPTIONS,
  );
});

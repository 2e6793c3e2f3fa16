import { getCompletions } from './completion';
import { CompletionIndex } from './CompletionIndex';
import { FountainDocument } from './FountainDocument';
import type { LineType } from './types';

const SCRIPT = `INT. RICE MILL - DAY

KIRAN
One.

KIRAN
Two.

@மீனா
வா.

EXT. YARD - MAGIC HOUR, LATER

NILA (radio)
Three.

RAVI
Four.

`;

/** `line` is the script's last line; `|` marks a caret that is not at its end. */
function complete(line: string, pendingType?: LineType) {
  const text = SCRIPT + line.replace('|', '');
  const caretOffset = SCRIPT.length + `${line}|`.indexOf('|');
  const index = CompletionIndex.build(FountainDocument.parse(text));
  return getCompletions(index, caretOffset, pendingType).map(
    ({ from, to, insert }) =>
      (text.slice(0, from) + insert + text.slice(to)).slice(SCRIPT.length),
  );
}

test('an empty heading offers the prefixes', () => {
  expect(complete('', 'sceneHeading')).toEqual([
    'INT. ',
    'EXT. ',
    'INT./EXT. ',
  ]);
});

test('a prefix replaces the forcing mark', () => {
  expect(complete('.E')).toEqual(['EXT. ']);
});

test('a heading offers the used locations', () => {
  expect(complete('INT. ri')).toEqual(['INT. RICE MILL - ']);
});

test('the location being typed is not offered', () => {
  expect(complete('INT. ZOO')).toEqual([]);
});

test('a dash offers the times of day', () => {
  expect(complete('INT. ZOO -')).toContain('INT. ZOO - NIGHT');
});

test("the script's own times come first", () => {
  expect(complete('INT. ZOO - M')[0]).toBe('INT. ZOO - MAGIC HOUR, LATER');
});

test('the speaker before the latest one comes first', () => {
  expect(complete('@')).toEqual(['@NILA', '@RAVI', '@KIRAN', '@மீனா']);
});

test('the start of a paragraph completes to a cue', () => {
  expect(complete('மீ')).toEqual(['@மீனா']);
});

test('the start of a paragraph completes to a transition', () => {
  expect(complete('Diss')).toEqual(['DISSOLVE TO:']);
});

test('a complete name offers the extensions', () => {
  expect(complete('@RAVI')).toContain('@RAVI (V.O.)');
});

test('an extension replaces the closing bracket after the caret', () => {
  expect(complete('@RAVI (r|)')).toEqual(['@RAVI (radio)']);
});

test.each(['@NI|LA', 'RAVI\nNi', 'Rain.\nNi', '!Ni'])(
  '%j offers nothing',
  line => {
    expect(complete(line)).toEqual([]);
  },
);

test('canonically equivalent names are one character', () => {
  const document = FountainDocument.parse('ZO\u00cb\nHi.\n\nZOE\u0308\nHi.');
  expect(CompletionIndex.build(document).getCharacters()).toMatchObject([
    { count: 2 },
  ]);
});

test.each([
  ['INT ', 'INT. '],
  ['INT.', 'INT./EXT. '],
  ['INT./', 'INT./EXT. '],
  ['INT. BARN ', 'INT. BARN - DAY'],
  ['INT. RICE MILL', 'INT. RICE MILL - NIGHT'],
])('the heading %j can become %j', (typed, expected) => {
  expect(complete(typed)).toContain(expected);
});

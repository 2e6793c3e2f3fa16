import { getElementText, parseScript } from './script';
import { describeElements } from './testing/helpers';

test('a cue can have a lower-case extension', () => {
  expect(describeElements('RAVI (on phone)\nHi.')).toEqual([
    'character: RAVI (on phone)',
    'dialogue: Hi.',
  ]);
});

test('a forced cue and an accented cue are two speeches, without the @', () => {
  expect(describeElements('@மீனா\nவா.\n\nZOË\nHi.')).toEqual([
    'character: மீனா',
    'dialogue: வா.',
    'character: ZOË',
    'dialogue: Hi.',
  ]);
});

test('two Hindi lines are action, not a cue and dialogue', () => {
  expect(describeElements('वह रुकती है।\nबारिश होती है।')).toEqual([
    'action: वह रुकती है।\nबारिश होती है।',
  ]);
});

test.each(['/*\nTwo.\n\nThree.\n*/', '[[note]]', '# Act'])(
  '%j leaves no gap',
  text => {
    const { elements } = parseScript(`One.\n\n${text}\n\nFour.`);
    expect(elements[elements.length - 1].blankLinesBefore).toBe(1);
  },
);

test('extra blank lines are counted', () => {
  expect(parseScript('One.\n\n\n\nTwo.').elements[1].blankLinesBefore).toBe(3);
});

test('a note of several lines does not split the line that holds it', () => {
  expect(describeElements('One [[a\nb]] two')).toEqual(['action: One two']);
});

test('each of several such notes continues the same line', () => {
  expect(describeElements('Zero\nOne [[a\nb]] two [[c\nd]] three')).toEqual([
    'action: Zero\nOne two three',
  ]);
});

test('a note belongs to the element of its paragraph', () => {
  expect(parseScript('One [[a]]\n[[b\nc]]').elements[0].notes).toEqual([
    'a',
    'b\nc',
  ]);
});

test('a note between blank lines is an element', () => {
  expect(describeElements('One.\n\n[[a]]')).toEqual([
    'action: One.',
    'note: a',
  ]);
});

test('dual dialogue marks both speeches', () => {
  const { elements } = parseScript('ANU\nNo.\n\nRAVI ^\n(loud)\nYes.\n\nEnd.');
  expect(elements.map(element => element.dualColumn)).toEqual([
    'left',
    'left',
    'right',
    'right',
    'right',
    undefined,
  ]);
});

test('a dual cue after action is an ordinary cue', () => {
  const { elements } = parseScript('ANU\nNo.\n\nRain.\n\nRAVI ^\nYes.');
  expect(elements.filter(element => element.dualColumn)).toEqual([]);
});

test('a heading has its scene number and source offsets', () => {
  expect(parseScript('One.\n\nINT. MILL #12A#').elements[1]).toMatchObject({
    sceneNumber: '12A',
    from: 6,
    to: 21,
  });
});

test('a title value can continue on indented lines', () => {
  const { titlePage } = parseScript('Title: A\nContact:\n\tOne\n   Two');
  expect(titlePage.map(field => [field.key, getElementText(field)])).toEqual([
    ['Title', 'A'],
    ['Contact', 'One\nTwo'],
  ]);
});

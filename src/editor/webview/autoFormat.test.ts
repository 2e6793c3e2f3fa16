import { TestEditor } from './testing/TestEditor';

describe('upper-casing', () => {
  test.each([
    ['a typed heading', '|', 'int. mill - day', 'INT. MILL - DAY'],
    ['a forced cue', '@|', 'zoë', '@ZOË'],
    ['an existing cue', 'NIL|\nHi.', 'a', 'NILA\nHi.'],
    ['only the typed letters', '@McKAY|\nHi.', ' jr', '@McKAY JR\nHi.'],
    ['no Cyrillic letter', '@|', 'жанна', '@жанна'],
    ['no note', 'INT. A |', '[[fix', 'INT. A [[fix]]'],
    ['no sentence above other text', '|\nRain.', 'A man', 'A man\n\nRain.'],
    ['no action', 'INT. A\n\nDust.|', ' Slowly.', 'INT. A\n\nDust. Slowly.'],
  ])('changes %s', (_, before, keys, expected) => {
    expect(new TestEditor(before).type(keys).text).toBe(expected);
  });

  test('is undone together with the typing', () => {
    expect(new TestEditor('|').type('int. mill').undo().text).toBe('');
  });
});

describe('forcing marks', () => {
  test.each([
    ['sceneHeading', 'the mill', '.THE MILL|'],
    ['sceneHeading', 'int. mill', 'INT. MILL|'],
    ['transition', 'fade out.', '>FADE OUT.|'],
    ['transition', 'cut to:', 'CUT TO:|'],
  ] as const)('a pending %s typed as %j is %j', (element, keys, expected) => {
    const editor = new TestEditor('|').choose(element).type(keys);
    expect(editor.markedText).toBe(expected);
  });

  test('a redundant @ goes once the cue has dialogue', () => {
    const editor = new TestEditor('|').choose('character').type('nila\nHi.');
    expect(editor.markedText).toBe('NILA\nHi.|');
  });

  test('the @ of a caseless name stays', () => {
    const editor = new TestEditor('|').choose('character').type('மீனா\nவா.');
    expect(editor.text).toBe('@மீனா\nவா.');
  });

  test('an @ that was already in the script stays', () => {
    expect(new TestEditor('@NILA|').type('\nHi.').text).toBe('@NILA\nHi.');
  });

  test('the caret lands after a mark', () => {
    const editor = new TestEditor('|Rain.\n\n@NILA').moveCaret(7);
    expect(editor.markedText).toBe('Rain.\n\n@|NILA');
  });

  test('the caret steps back over a mark to the previous line', () => {
    const editor = new TestEditor('Rain.\n\n@|NILA').moveCaret(7);
    expect(editor.markedText).toBe('Rain.\n|\n@NILA');
  });
});

describe('typing on the blank line between two elements', () => {
  test.each([
    [
      'keeps a speech below',
      'Rain.\n|\nA\nHi.',
      'Go.',
      'Rain.\n\nGo.\n\nA\nHi.',
    ],
    [
      'continues a speech above',
      'A\nHi.\n|\nRain.',
      'Go.',
      'A\nHi.\nGo.\n\nRain.',
    ],
    [
      'can start a scene',
      'Rain.\n|\nDust.',
      'int. a',
      'Rain.\n\nINT. A\n\nDust.',
    ],
    [
      'after Enter keeps a heading below',
      'Rain.\n|\nINT. A',
      '\nGo.',
      'Rain.\n\nGo.\n\nINT. A',
    ],
    [
      'makes no cue of capitals above',
      'BANG!\n|\nDust.',
      'Go.',
      'BANG!\n\nGo.\n\nDust.',
    ],
  ])('%s', (_, before, keys, expected) => {
    expect(new TestEditor(before).type(keys).text).toBe(expected);
  });

  test('is undone together with the added blank lines', () => {
    const editor = new TestEditor('Rain.\n|\nDust.').type('Go.').undo();
    expect(editor.text).toBe('Rain.\n\nDust.');
  });
});

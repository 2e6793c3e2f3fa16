import fc from 'fast-check';
import { getPlainText } from '../../../fountain';
import { getCaretLine } from '../fountainState';
import { TestEditor } from '../testing/TestEditor';
import { cycleElement } from './setElement';

describe('setElement', () => {
  test.each([
    ['character', 'nila|', '@NILA|'],
    ['character', 'Rain.\nni|la', 'Rain.\n\n@NI|LA'],
    ['character', 'மீனா|', '@மீனா|'],
    ['character', 'жанна zoë|', '@жанна ZOË|'],
    ['character', 'One.\n|\nTwo.', 'One.\n\n@|\n\nTwo.'],
    ['sceneHeading', 'the mill|\nDust.', '.THE MILL|\n\nDust.'],
    ['sceneHeading', '!int. mill|', 'INT. MILL|'],
    ['sceneHeading', 'கோயில்|', '.கோயில்|'],
    ['transition', 'Go.\ncut to:|', 'Go.\n\nCUT TO:|'],
    ['transition', 'fade out.|', '>FADE OUT.|'],
    ['action', 'INT. MILL|', '!INT. MILL|'],
    ['action', 'NILA|\nHi.', '!NILA|\nHi.'],
    ['action', 'NILA\nHi.\nShe runs.|', 'NILA\nHi.\n\nShe runs.|'],
    ['action', '>THE END|<', 'THE END|'],
    ['parenthetical', 'NILA\nsoftly|', 'NILA\n(softly|)'],
    ['parenthetical', 'NILA\nHi.\n\n|', 'NILA\nHi.\n(|)'],
    ['parenthetical', 'softly|', '@\n(softly|)'],
    ['dialogue', 'NILA\n(softly|)', 'NILA\nsoftly|'],
    ['dialogue', 'NILA\nHi.\n\nBye.|', 'NILA\nHi.\nBye.|'],
    ['dialogue', 'Rain.\n\nBye.|', 'Rain.\n\n@|\nBye.'],
    ['dialogue', 'Rain.\n\n|', 'Rain.\n\n@|'],
    ['dialogue', 'A\nHi.\n\n@NILA|', 'A\nHi.\n\n@NILA\n|'],
    ['parenthetical', '@NILA|', '@NILA\n(|)'],
    ['centered', 'The end|', '>The end|<'],
    ['lyric', 'NILA\nLa la|', 'NILA\n~La la|'],
    ['section', 'Act one|', '# Act one|'],
    ['synopsis', '# She leaves|', '= She leaves|'],
  ] as const)('%s turns %j into %j', (element, before, expected) => {
    expect(new TestEditor(before).choose(element).markedText).toBe(expected);
  });

  test('a second switch restores the original case', () => {
    const editor = new TestEditor('Nila waits|').choose('character');
    expect(editor.choose('action').text).toBe('Nila waits');
  });

  test('a switch after the caret has left keeps the upper case', () => {
    const editor = new TestEditor('Rain.\n\nNila|').choose('character');
    editor.moveCaret(0).moveCaret(10).choose('action');
    expect(editor.text).toBe('Rain.\n\nNILA');
  });

  test('an empty line holds a pending type without any text', () => {
    const editor = new TestEditor('|').choose('sceneHeading');
    expect([editor.text, editor.element]).toEqual(['', 'sceneHeading']);
  });

  test('the pending type ends when the caret leaves', () => {
    const editor = new TestEditor('Rain.\n\n|').choose('transition');
    expect(editor.moveCaret(0).moveCaret(7).element).toBe('action');
  });

  test('a full cycle of Tab returns to the original text', () => {
    const editor = new TestEditor('NILA\nHi there.|\n\nRain.');
    for (let count = 0; count < 6; count += 1) {
      editor.run(state => cycleElement(state, 1));
    }
    expect(editor.markedText).toBe('NILA\nHi there.|\n\nRain.');
  });

  const line = fc.constantFrom(
    ...['', '', 'Rain falls.', 'NILA', '@மீனா', '(softly)', 'INT. MILL - DAY'],
    ...['CUT TO:', '>The end<', '~La la', '# Act', '= Plan', '!BANG'],
  );
  const editorAtLineEnd = fc
    .tuple(fc.array(line), line, fc.array(line))
    .map(([before, text, after]) =>
      [...before, `${text}|`, ...after].join('\n'),
    );
  const element = fc.constantFrom(
    ...(['sceneHeading', 'action', 'character', 'transition'] as const),
    ...(['parenthetical', 'centered', 'lyric', 'section', 'synopsis'] as const),
  );

  test('any line that starts with no symbol takes the chosen type', () => {
    fc.assert(
      fc.property(editorAtLineEnd, element, (text, chosen) => {
        const editor = new TestEditor(text);
        fc.pre(
          !/^[\p{P}\p{S}]/u.test(getPlainText(getCaretLine(editor.state))),
        );
        expect(editor.choose(chosen).element).toBe(chosen);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('any switch is one undo step', () => {
    fc.assert(
      fc.property(editorAtLineEnd, element, (text, chosen) => {
        const editor = new TestEditor(text).choose(chosen).undo();
        expect(editor.text).toBe(text.replace('|', ''));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

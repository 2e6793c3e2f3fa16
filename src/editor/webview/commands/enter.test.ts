import { FountainDocument } from '../../../fountain';
import { TestEditor } from '../testing/TestEditor';
import { insertLineBreak } from './enter';

describe('pressEnter', () => {
  test.each([
    ['after action', 'Rain.|', 'Rain.\n\n|', 'action'],
    ['after a heading', 'INT. MILL|', 'INT. MILL\n\n|', 'action'],
    ['before a scene number', 'INT. A| #1#', 'INT. A #1#\n\n|', 'action'],
    ['after a forced cue', '@மீனா|', '@மீனா\n|', 'dialogue'],
    ['after a short upper-case line', 'NILA|', 'NILA\n|', 'dialogue'],
    ['inside an extension', 'NILA (V.O.|)', 'NILA (V.O.)\n|', 'dialogue'],
    ['after final punctuation', 'BANG!|', 'BANG!\n\n|', 'action'],
    ['inside a parenthetical', 'A\n(low|)', 'A\n(low)\n|', 'dialogue'],
    ['after dialogue', 'NILA\nHi.|', 'NILA\nHi.\n\n|', 'action'],
    ['on empty dialogue', '@NILA\n|', '@NILA\n\n|', 'action'],
    ['on an empty cue', 'Rain.\n\n@|', 'Rain.\n\n|', 'action'],
    ['on an empty parenthetical', 'A\n(|)\nHi.', 'A\n|Hi.', 'dialogue'],
    ['on a cue that has dialogue', 'NILA|\nHi.', 'NILA\n|Hi.', 'dialogue'],
    ['after a forcing mark', '@|NILA\nHi.', '\n\n@|NILA\nHi.', 'character'],
    ['inside action', 'One. |Two.', 'One. \n\n|Two.', 'action'],
    ['on the title page', 'Title: Rain|', 'Title: Rain\n|', 'action'],
    ['inside a note', '[[one| two]]', '[[one\n| two]]', null],
    ['before a closing marker', '**Go|**', '**Go**\n\n|', 'action'],
    ['before a space', 'One.| Two.', 'One.\n\n|Two.', 'action'],
    ['inside dialogue', 'A\nOne.| Two.', 'A\nOne.\n|Two.', 'dialogue'],
    ['between dialogue lines', 'A\nOne.\n|Two.', 'A\nOne.\n\n|Two.', 'action'],
    ['before first dialogue', 'A\n|One.', '@A\n|  \nOne.', 'dialogue'],
    ['before more speech', 'A\nHi.|\n(low)', 'A\nHi.\n|  \n(low)', 'dialogue'],
    ['on an opened line', 'A\nHi.\n|  \nGo', 'A\nHi.\n\n|\nGo', 'action'],
    ['before an extension', 'A| (V.O.)\nHi.', 'A (V.O.)\n|Hi.', 'dialogue'],
    ['amid a parenthetical', 'A\n(lo|w)', 'A\n(low)\n|', 'dialogue'],
    ['inside centred text', '>THE| END<', '>THE END<\n\n|', 'action'],
    ['after a dangling dash', 'INT. MILL - |', 'INT. MILL\n\n|', 'action'],
    ['on empty centred text', '>|<', '|', 'action'],
    ['on an empty transition', '>|', '|', 'action'],
    ['on an empty section', '# |', '|', 'action'],
    ['on an empty synopsis', '= |', '|', 'action'],
    ['on an empty lyric', '~|', '|', 'action'],
  ])('%s', (_, before, expectedText, expectedElement) => {
    const editor = new TestEditor(before).type('\n');
    expect(editor.markedText).toBe(expectedText);
    expect(editor.element).toBe(expectedElement);
  });

  test('a known name in lower case starts a speech', () => {
    const editor = new TestEditor('NILA\nHi.\n\n|').type('nila\nBye.');
    expect(editor.text).toBe('NILA\nHi.\n\nNILA\nBye.');
  });

  test('a known name in a caseless script is forced', () => {
    const editor = new TestEditor('@மீனா\nவா.\n\n|').type('மீனா\nபோ.');
    expect(editor.text).toBe('@மீனா\nவா.\n\n@மீனா\nபோ.');
  });

  test('a second Enter leaves an upper-case line as action', () => {
    const editor = new TestEditor('|').type('THE DOOR\n\nIt opens.');
    expect(editor.text).toBe('THE DOOR\n\nIt opens.');
  });
});

describe('a line opened inside a speech', () => {
  const openLine = () => new TestEditor('NILA\nHi.|\nBye.').type('\n');

  test('takes dialogue', () => {
    expect(openLine().type('Wait.').text).toBe('NILA\nHi.\nWait.\nBye.');
  });

  test('takes a parenthetical', () => {
    const editor = openLine().choose('parenthetical').type('low');
    expect(editor.text).toBe('NILA\nHi.\n(low)\nBye.');
  });
});

describe('insertLineBreak', () => {
  test('stays inside a paragraph of action', () => {
    const editor = new TestEditor('One.|\nThree.').run(insertLineBreak);
    expect(editor.type('Two.').text).toBe('One.\nTwo.\nThree.');
  });

  test('twice in dialogue keeps the speech', () => {
    const editor = new TestEditor('NILA\nHi.|');
    editor.run(insertLineBreak).run(insertLineBreak).type('Bye.');
    expect(editor.text).toBe('NILA\nHi.\n  \nBye.');
  });
});

test('a new line at any line end leaves the types of the other lines', () => {
  const script =
    'INT. MILL\n\nRain.\n\nNILA\n(low)\nHi.\n~La\nBye.\n\n@மீனா\nவா.\n\nCUT TO:\n\n>End<';
  const getTypes = (text: string) => {
    const types: string[] = [];
    FountainDocument.parse(text).forEachLine(line => {
      if (line.type !== 'blank' && !line.text.includes('new')) {
        types.push(line.type);
      }
    });
    return types;
  };
  for (const { index } of script.matchAll(/(?<!NILA|மீனா|\))$/gm)) {
    const editor = new TestEditor(`|${script}`).moveCaret(index).type('\nnew');
    expect(getTypes(editor.text)).toEqual(getTypes(script));
  }
});

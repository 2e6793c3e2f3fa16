import { TestEditor } from '../testing/TestEditor';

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

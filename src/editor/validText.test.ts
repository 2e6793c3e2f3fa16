import { TestEditor } from './webview/testing/TestEditor';

function insertText(editor: TestEditor, text: string): TestEditor {
  return editor.run(state => state.replaceSelection(text));
}

test('NUL and lone surrogates are dropped, and pairs and joiners kept', () => {
  const editor = insertText(new TestEditor('|'), 'a\0b\ud83dc🎬क्\u200dष');
  expect(editor.markedText).toBe('abc🎬क्\u200dष|');
});

test('deleting half of a surrogate pair deletes the pair', () => {
  const editor = new TestEditor('a🎬b|');
  expect(editor.run(() => ({ changes: { from: 2, to: 3 } })).text).toBe('ab');
});

test('an edit past the length limit is refused whole', () => {
  expect(insertText(new TestEditor('abc|', 5), 'def').text).toBe('abc');
});

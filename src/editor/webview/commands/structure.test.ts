import { TestEditor } from '../testing/TestEditor';
import {
  insertPageBreak,
  toggleDualDialogue,
  toggleSceneNumber,
} from './structure';

test.each([
  [toggleDualDialogue, 'A\nNo.\n\nB\nYes.|', 'A\nNo.\n\nB ^\nYes.|'],
  [toggleDualDialogue, 'B ^\nYes.|', 'B\nYes.|'],
  [toggleSceneNumber, 'INT. A\n\nINT. B\n\nGo|', 'INT. A\n\nINT. B #2#\n\nGo|'],
  [toggleSceneNumber, 'INT. A #7#\n\nGo|', 'INT. A\n\nGo|'],
  [insertPageBreak, 'Rain.|', 'Rain.\n\n===\n\n|'],
  [insertPageBreak, 'NILA|\nHi.', 'NILA\nHi.\n\n===\n\n|'],
])('%p turns %j into %j', (command, before, expected) => {
  expect(new TestEditor(before).run(command).markedText).toBe(expected);
});

test('dual dialogue needs a speech', () => {
  expect(toggleDualDialogue(new TestEditor('A\nNo.\n\nGo|').state)).toBeNull();
});

test('a scene number needs a scene', () => {
  expect(toggleSceneNumber(new TestEditor('Rain.|').state)).toBeNull();
});

test('a name that still lacks its dialogue can be made dual', () => {
  const editor = new TestEditor('A\nNo.\n\n|').type('RAVI\n');
  editor.run(toggleDualDialogue).type('Yes.');
  expect(editor.text).toBe('A\nNo.\n\nRAVI ^\nYes.');
});
